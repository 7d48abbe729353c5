import type { OutboxItem } from '@trades/sync/device';
import { useLocalSearchParams } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { useDevice } from '../session/device-context';
import type { Typed } from './drafts';

export interface Fix extends Pick<OutboxItem, 'operation' | 'refusal'> {
  /** What was typed. Replace it where the form's fields are not the operation's. */
  values: Typed;
  /** Takes the rejected operation off the sync list. */
  settle(): Promise<unknown>;
}

/** The rejected operation that `?fix=<id>` names, for a form's `fix`. */
export function useFix(): Fix | undefined {
  const { fix: id } = useLocalSearchParams<{ fix?: string }>();
  const device = useDevice();
  const item = useSyncExternalStore(device.subscribe, () =>
    device.getState().outbox.find((each) => each.id === id && each.state === 'rejected'),
  );
  if (!item) return undefined;
  const { operation, refusal } = item;
  const values = 'values' in operation ? operation.values : 'input' in operation ? operation.input : {};
  return { operation, refusal, values, settle: () => device.discard(item.id) };
}
