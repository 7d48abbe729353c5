import type { Changes, Entity, Row } from '@trades/kernel';
import { useAction } from '../../platform/forms';
import { useDevice } from '../../platform/session/device-context';

/** Deletes a photo or an attachment. Undo makes it again under its id, to which its file still belongs. */
export function useDelete() {
  const act = useAction();
  const device = useDevice();
  return (entity: Entity, row: Row, done: string) => {
    const { fields = [], createWith = [] } = entity.edit ?? {};
    const values: Changes = Object.fromEntries([...fields, ...createWith].map((key) => [key, row[key]]));
    return act(() => device.delete(entity, row.id), { done, undo: () => device.create(entity, values, row.id) });
  };
}
