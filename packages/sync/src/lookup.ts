import { type Command, type Entity, type Model, refuse } from '@trades/kernel';
import type { Operation } from './protocol';

const named = <Item extends { name: string }>(items: readonly Item[], name: string): Item =>
  items.find((item) => item.name === name) ?? refuse('sync.unknownOperation');

export const entityNamed = (model: Model, name: string): Entity => named(model.entities, name);
export const commandNamed = (model: Model, name: string): Command => named(model.commands, name);

export const isQuiet = (model: Model, operation: Operation): boolean =>
  operation.kind === 'command' && model.commands.some(({ name, quiet }) => quiet && name === operation.name);

/** The fields that are sent and merged as one with `key`, itself included. */
export const groupOf = (entity: Entity, key: string): string[] =>
  entity.together?.find((group) => group.includes(key)) ?? [key];

/** The field whose value must have been granted to a worker, if the entity is shared that way. */
export const scopeField = ({ workerSees }: Entity): string | undefined =>
  typeof workerSees === 'object' && 'granted' in workerSees ? workerSees.granted : undefined;

/** Changes whenever a declaration changes what a device would be sent. */
export const describeShape = (model: Model): string =>
  JSON.stringify(
    model.entities.map(({ name, workerSees, personal, fields }) => [
      name,
      workerSees,
      personal,
      Object.entries(fields).map(([key, { storage, adminOnly }]) => [key, storage, adminOnly]),
    ]),
  );
