import { copyDocument } from '@trades/domain/invoicing/copy';
import type { Draft } from '@trades/domain/invoicing/draft';
import { WRITABLE_KINDS } from '@trades/domain/invoicing/fields';
import type { MenuItem } from '@trades/ui';
import { router } from 'expo-router';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { documentPath, type ListKind } from './paths';
import { texts } from './texts';

/** `save` stores what is still being typed, since the copy is made of the stored rows. */
export function useCopyItems({ document, lines }: Draft, save?: () => Promise<void>): MenuItem[] {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();

  async function copy(kind: ListKind) {
    await save?.();
    const id = device.newId();
    await device.run(copyDocument, { id, kind, originalId: document.id, lineIds: lines.map((line) => line.id) });
    router.push(documentPath(id));
  }

  return WRITABLE_KINDS.map((kind) => ({
    label: t(`copy.${kind}`),
    icon: 'copy',
    onPress: () => act(() => copy(kind), { done: t('copied') }),
  }));
}
