import type { Actor, Model } from '@trades/kernel';
import { applyOperation } from '../apply';
import { commandNamed } from '../lookup';
import type { Operation } from '../protocol';
import { parseOrRefuse } from '../validate';
import { type RowSource, Workspace } from '../workspace';
import { shadowId } from './rebase';
import type { Step } from './replica';
import type { DeviceStore, StoredRow } from './store';
import { outbox } from './tables';

function localRows(store: DeviceStore): RowSource {
  const live = (rows: StoredRow[]) => rows.map((row) => ({ row, deleted: false }));
  return {
    byIds: (entity, ids) => store.select(entity, { where: { id: { in: ids } } }).then(live),
    where: (entity, where) => store.select(entity, { where }).then(live),
  };
}

/** Runs an operation on the device's rows, and plans the step that stores it together with its effects. */
export async function planEnqueue(
  model: Model,
  store: DeviceStore,
  actor: Actor,
  operation: Operation,
  position: number,
) {
  const tx = new Workspace(model, localRows(store));
  const context = { tx, actor, at: operation.at };
  if (operation.kind === 'command') {
    const command = commandNamed(model, operation.name);
    await command.checkOnDevice?.(context, parseOrRefuse(command.input, operation.input));
  }
  await applyOperation(model, context, operation);

  const effects = tx.effects.map(({ before: _before, ...effect }) => effect);
  return {
    items: [{ ...outbox.initial, id: operation.id, position, state: 'waiting', operation, effects }],
    shadows: tx.effects.map((effect) => ({
      id: shadowId(effect),
      entity: effect.entity,
      rowId: effect.id,
      row: effect.before ?? null,
    })),
  } satisfies Step;
}
