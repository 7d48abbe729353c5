import { type Changes, type Context, type Entity, type Model, type Row, refuse } from '@trades/kernel';
import { commandNamed, entityNamed } from './lookup';
import type { Operation } from './protocol';
import { parseOrRefuse, validChanges } from './validate';

type Edit = Exclude<Operation, { kind: 'command' }>;

/** Picks those of a patch's changes that win against concurrent edits. */
type Merge = (entity: Entity, patch: Extract<Operation, { kind: 'patch' }>, changes: Changes, row: Row) => Changes;

/** What an operation means. The device and the server both run this; only the server has a `merge`. */
export async function applyOperation(model: Model, context: Context, operation: Operation, merge?: Merge) {
  if (operation.kind !== 'command') return applyEdit(entityNamed(model, operation.entity), context, operation, merge);
  const command = commandNamed(model, operation.name);
  if (!command.roles.includes(context.actor.role)) refuse('access.denied');
  await command.run(context, parseOrRefuse(command.input, operation.input));
}

async function applyEdit(entity: Entity, context: Context, operation: Edit, merge?: Merge): Promise<void> {
  const { tx, actor } = context;
  const { kind, rowId: id } = operation;
  const rule = entity.edit ?? refuse('access.denied');
  const given = operation.kind === 'delete' ? {} : operation.values;
  const fields = Object.keys(given);
  const writable = {
    create: rule.createWith && [...rule.fields, ...rule.createWith],
    patch: rule.fields,
    delete: rule.deletable && fields,
  }[kind];
  if (!writable || !fields.every((key) => writable.includes(key))) refuse('access.denied');

  const values = validChanges(entity, given);
  const row: Row = kind === 'create' ? { ...entity.initial, ...values, id } : await tx.get(entity, id);
  if (!rule.allow(actor, row, { kind, fields })) refuse('access.denied');
  // Not the whole row yet, since `also` may fill in a field.
  const missing = Object.keys(entity.fields).filter((key) => writable.includes(key) && row[key] === undefined);
  if (missing.length > 0) refuse('input.invalid', { fields: missing });
  await rule.guard?.(row, tx, kind);

  if (operation.kind === 'delete') return tx.delete(entity, id);
  if (operation.kind === 'create') return tx.insert(entity, { ...row, ...rule.also?.(row, undefined, context) });
  const changes = merge?.(entity, operation, values, row) ?? values;
  if (Object.keys(changes).length === 0) return;
  await tx.update(entity, id, { ...changes, ...rule.also?.({ ...row, ...changes }, row, context) });
}
