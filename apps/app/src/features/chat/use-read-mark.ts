import { markRead, readMark } from '@trades/domain/chat/channel';
import type { ChatMessage } from '@trades/domain/chat/message';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRows } from '../../platform/database/hooks';
import { useActor, useDevice } from '../../platform/session/device-context';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the chat as read while its end is in view. Gives the id of the first message that was new on opening. */
export function useReadMark(projectId: string, messages: readonly ChatMessage[], atEnd: boolean): string | undefined {
  const device = useDevice();
  const { userId } = useActor();
  const inFront = useSyncExternalStore(onAppStateChange, () => AppState.currentState !== 'background');
  const inView = useIsFocused() && inFront && atEnd;
  const marks = useRows(readMark, { where: { projectId, userId } });
  const readNumber = marks && Math.max(0, ...marks.map(({ number }) => number));
  const [readOnOpening, setReadOnOpening] = useState(readNumber);
  if (readOnOpening === undefined && readNumber !== undefined) setReadOnOpening(readNumber);

  const fromOthersAfter = (after = Number.POSITIVE_INFINITY) =>
    messages.filter(({ number, authorId }) => authorId !== userId && number !== null && number > after);

  const messageId = fromOthersAfter(readNumber).at(-1)?.id;
  // A refused mark is undone, and must not be sent again and again.
  const markedId = useRef<string>(undefined);
  useEffect(() => {
    if (!inView || !messageId || messageId === markedId.current) return;
    markedId.current = messageId;
    // A mark that cannot be stored leaves the count standing, which says all there is to say.
    device.run(markRead, { messageId, newMarkId: device.newId() }).catch(() => {});
  }, [device, inView, messageId]);

  const [newestOnOpening] = useState(() => messages.findLast(({ number }) => number)?.number ?? 0);
  return fromOthersAfter(readOnOpening).find(({ number }) => number && number <= newestOnOpening)?.id;
}
