import type { Entity } from '@trades/kernel';
import { ConfirmDialog } from '@trades/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { hasHistory } from '../database/history';
import { useOpenDevice } from '../session/device-context';
import { useAction } from './use-action';

interface Deletion {
  words: Record<'question' | 'warning' | 'confirm' | 'deleted' | 'archived', string>;
  /** Undoes the archiving. */
  restore(): unknown;
  listHref: string;
}

/** A row with history is archived at once, with Undo. Any other would be gone for good, so `dialog` asks first. */
export function useDeletion(entity: Entity, id: string, { words, restore, listHref }: Deletion) {
  const { device, store } = useOpenDevice();
  const act = useAction();
  const [asking, setAsking] = useState(false);
  const remove = () => device.delete(entity, id);

  async function start() {
    if (await hasHistory(store, entity, id)) await act(remove, { done: words.archived, undo: restore });
    else setAsking(true);
  }

  async function confirm() {
    if (await act(remove, { done: words.deleted })) router.dismissTo(listHref);
  }

  const dialog = asking && (
    <ConfirmDialog
      title={words.question}
      text={words.warning}
      confirmLabel={words.confirm}
      danger
      onConfirm={confirm}
      onClose={() => setAsking(false)}
    />
  );
  return { start, dialog };
}
