import type { Entity, Row } from '@trades/kernel';
import { Button } from '@trades/ui';
import { useTexts } from '../language';
import { defineTexts } from '../language/texts';
import { useDevice } from '../session/device-context';
import { useAction } from './use-action';

const texts = defineTexts({
  en: { delete: 'Delete', deleted: 'Deleted' },
  de: { delete: 'Löschen', deleted: 'Gelöscht' },
});

/** For the dialog of a plain row that nothing refers to, which Undo can therefore create again. */
export function DeleteButton({ entity, row, onClose }: { entity: Entity; row: Row; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();

  function remove() {
    const { fields = [], createWith = [] } = entity.edit ?? {};
    const values = Object.fromEntries([...fields, ...createWith].map((name) => [name, row[name]]));
    onClose();
    return act(() => device.delete(entity, row.id), {
      done: t('deleted'),
      undo: () => device.create(entity, values, row.id),
    });
  }

  return <Button label={t('delete')} variant="danger" onPress={remove} />;
}
