import { deleteTime, restoreTime } from '@trades/domain/time/deletion';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { texts } from './texts';

export function useRemoval() {
  const t = useTexts(texts);
  const { run } = useDevice();
  const act = useAction();
  return {
    remove: (id: string) =>
      act(() => run(deleteTime, { id }), { done: t('deleted'), undo: () => run(restoreTime, { id }) }),
    restore: (id: string) => act(() => run(restoreTime, { id }), { done: t('restored') }),
  };
}
