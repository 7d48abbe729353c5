import { type Changes, type Entity, type Model, refuse } from '@trades/kernel';
import { entityNamed } from '../lookup';
import type { Effect, Workspace } from '../workspace';

/** The rows that `values` point at. */
export function referencesIn(model: Model, entity: Entity, values: Changes) {
  return Object.entries(entity.fields).flatMap(([key, { references }]) => {
    const id = values[key];
    if (!references || typeof id !== 'string') return [];
    return [{ parent: entityNamed(model, references.entity), id, onDelete: references.onDelete }];
  });
}

/** History that arrives late brings its deleted parent back, archived. Anything else needs a live one. */
export async function secureReferences(model: Model, tx: Workspace, effect: Effect): Promise<void> {
  for (const { parent, id, onDelete } of referencesIn(model, entityNamed(model, effect.entity), effect.values)) {
    const slot = await tx.slot(parent, id);
    if (slot && !slot.deleted) continue;
    if (!slot || onDelete !== 'archive') refuse('record.missing', { entity: parent.name });
    await tx.insert(parent, { ...slot.row, ...parent.archive });
  }
}
