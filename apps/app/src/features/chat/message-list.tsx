import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { Button, makeStyles, space } from '@trades/ui';
import { type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { useTexts } from '../../platform/language';
import { useToday } from '../../platform/session/use-today';
import { useUserNames } from '../team/names';
import { MessageRow } from './message-row';
import { texts } from './texts';
import { useUnreadCount } from './unread';
import type { Shown } from './use-messages';
import { useReadMark } from './use-read-mark';

/** Within this share of its height from the end, the list follows new messages, and they count as read. */
const END_SHARE = 0.2;

const FROM_THE_END = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_SHARE,
  animateAutoScrollToBottom: false,
};

export interface MessageListHandle {
  showLatest(): void;
}

interface MessageListProps {
  ref: Ref<MessageListHandle>;
  projectId: string;
  messages: readonly Shown[];
  onNearOldest(): void;
}

export function MessageList({ ref, projectId, messages, onNearOldest }: MessageListProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const names = useUserNames();
  const today = useToday();
  const list = useRef<FlashListRef<Shown>>(null);
  const [atEnd, setAtEnd] = useState(true);
  const firstNewId = useReadMark(projectId, messages, atEnd);
  const count = useUnreadCount(projectId);
  const showLatest = () => void list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ showLatest }));

  const renderMessage = useCallback(
    ({ item, index }: { item: Shown; index: number }) => (
      <MessageRow
        message={item}
        previous={messages[index - 1]}
        author={names.get(item.authorId) ?? ''}
        today={today}
        isFirstNew={item.id === firstNewId}
      />
    ),
    [messages, names, today, firstNewId],
  );

  return (
    <>
      <FlashList
        ref={list}
        role="list"
        data={messages}
        keyExtractor={({ id }) => id}
        getItemType={({ photoIds }) => (photoIds.length > 0 ? 'photos' : 'text')}
        renderItem={renderMessage}
        maintainVisibleContentPosition={FROM_THE_END}
        onStartReached={onNearOldest}
        onStartReachedThreshold={2}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
          setAtEnd(contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + END_SHARE))
        }
        keyboardShouldPersistTaps="handled"
      />
      {!atEnd && (
        <Button
          label={count > 0 ? t('unread', { count }) : t('toLatest')}
          icon="arrowDown"
          iconOnly={count === 0}
          variant={count > 0 ? 'primary' : 'secondary'}
          onPress={showLatest}
          style={styles.toLatest}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ size, shadow }) => ({
  toLatest: { position: 'absolute', right: size.gutter, bottom: space(2), boxShadow: shadow },
}));
