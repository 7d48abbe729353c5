import type { Actor, Model } from '@trades/kernel';
import { applyOperation } from '../apply';
import { commandNamed } from '../lookup';
import type { Operation } from '../protocol';
import { parseOrRefuse } from '../validate';
import { type RowSource, Workspace } from '../workspace';
import { shadowId } from './rebase';
import type { Step } from './replica';
import type { DeviceStore, StoredRow } from './store';
import { type OutboxItem, outbox, type Upload } from './tables';
import { uploadsOf } from './uploads';

function localRows(store: DeviceStore, operations: Operation[]): RowSource {
  // The rows that commands name are read together when the first is needed, rather than with a query each.
  const named = operations.flatMap((each) =>
    each.kind === 'command' && typeof each.input.id === 'string' ? each.input.id : [],
  );
  const widened = (ids: string[]) => (ids.some((id) => named.includes(id)) ? [...ids, ...named] : ids);
  const live = (rows: StoredRow[]) => rows.map((row) => ({ row, deleted: false }));
  return {
    byIds: (entity, ids) => store.select(entity, { where: { id: { in: widened(ids) } } }).then(live),
    where: (entity, where) => store.select(entity, { where }).then(live),
  };
}

/** Runs operations in turn on the device's rows, and plans the step that stores them together with their effects. */
export async function planEnqueue(
  model: Model,
  store: DeviceStore,
  actor: Actor,
  operations: Operation[],
  firstPosition: number,
) {
  const tx = new Workspace(model, localRows(store, operations));
  const items: OutboxItem[] = [];
  const uploads: Upload[] = [];
  for (const operation of operations) {
    const context = { tx, actor, at: operation.at };
    const earlierEffects = tx.effects.length;
    if (operation.kind === 'command') {
      const command = commandNamed(model, operation.name);
      await command.checkOnDevice?.(context, parseOrRefuse(command.input, operation.input));
    }
    await applyOperation(model, context, operation);
    const effects = tx.effects.slice(earlierEffects).map(({ before: _before, ...effect }) => effect);
    const position = firstPosition + items.length;
    items.push({ ...outbox.initial, id: operation.id, position, state: 'waiting', operation, effects });
    uploads.push(...uploadsOf(model, operation.id, tx.effects.slice(earlierEffects)));
  }

  return {
    items,
    uploads,
    shadows: tx.effects.map((effect) => ({
      id: shadowId(effect),
      entity: effect.entity,
      rowId: effect.id,
      row: effect.before ?? null,
    })),
  } satisfies Step;
}
