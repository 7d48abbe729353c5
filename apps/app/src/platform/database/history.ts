import { model } from '@trades/domain/model';
import type { Entity } from '@trades/kernel';
import type { Store } from './store';

/** Whether other rows hold this one as history, so that a delete would archive it. */
export async function hasHistory(store: Store, entity: Entity, id: string): Promise<boolean> {
  const counts = model.entities.flatMap((holder) =>
    Object.entries(holder.fields)
      .filter(([, { references }]) => references?.entity === entity.name && references.onDelete === 'archive')
      .map(([key]) => store.count(holder, { [key]: id })),
  );
  return (await Promise.all(counts)).some((count) => count > 0);
}
