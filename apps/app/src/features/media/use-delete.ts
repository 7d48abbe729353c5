import type { Changes, Entity, Row } from '@trades/kernel';
import { useAction } from '../../platform/forms';
import { useOpenDevice } from '../../platform/session/device-context';

/** Deletes a photo or an attachment. Undo makes it again under its id, to which its file still belongs. */
export function useDelete() {
  const act = useAction();
  const { device, files } = useOpenDevice();
  return (entity: Entity, row: Row, done: string) => {
    const { fields = [], createWith = [] } = entity.edit ?? {};
    const values: Changes = Object.fromEntries([...fields, ...createWith].map((key) => [key, row[key]]));
    async function undo(): Promise<void> {
      await device.create(entity, values, row.id);
      await files.disownOthers(row.id);
    }
    return act(() => device.delete(entity, row.id), { done, undo });
  };
}
