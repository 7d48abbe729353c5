import type { Model } from '@trades/kernel';
import { entityNamed } from '../lookup';
import type { Effect } from '../workspace';
import { type OutboxItem, type Upload, upload } from './tables';

/** An upload for each file that an operation's effects put into a record. */
export function uploadsOf(model: Model, operationId: string, effects: Effect[]): Upload[] {
  return effects.flatMap(({ entity, id: rowId, values, before }) => {
    const { fields } = entityNamed(model, entity);
    return Object.entries(values).flatMap(([field, hash]): Upload[] => {
      if (!fields[field]?.file || typeof hash !== 'string' || hash === before?.[field]) return [];
      const id = [entity, rowId, field, hash].join('/');
      return [{ ...upload.initial, id, entity, rowId, field, hash, operationId, state: 'waiting' }];
    });
  });
}

/** The unsent files whose operation has left the outbox. Until then, the operation stands for its files. */
export function dueUploads(state: { outbox: readonly OutboxItem[]; uploads: readonly Upload[] }): Upload[] {
  const unsent = new Set(state.outbox.map(({ id }) => id));
  return state.uploads.filter(({ operationId }) => !unsent.has(operationId));
}
