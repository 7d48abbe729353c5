import { EmptyState, makeStyles } from '@trades/ui';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useTexts } from '../../platform/language';
import { EmptyList } from '../shell/empty-list';
import { Composer } from './composer';
import { MessageList, type MessageListHandle } from './message-list';
import { texts } from './texts';
import { useMessages } from './use-messages';

const ROOMY_HEIGHT_MIN = 480;

/** Takes the whole height. `header` gives way to a phone's keyboard. */
export function ProjectChat({ projectId, header }: { projectId: string; header: ReactNode }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const list = useRef<MessageListHandle>(null);
  const { messages, readOlder } = useMessages(projectId);
  const [typing, setTyping] = useState(false);
  const [roomy, setRoomy] = useState(true);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setRoomy(nativeEvent.layout.height >= ROOMY_HEIGHT_MIN)}>
      <View style={typing && !roomy && styles.hidden}>{header}</View>
      <View role="tabpanel" aria-label={t('messages')} style={styles.fill}>
        {messages?.length === 0 && (
          <ScrollView>
            <EmptyList>
              <EmptyState icon="chat" title={t('none')} text={t('noneText')} />
            </EmptyList>
          </ScrollView>
        )}
        {messages?.[0] && <MessageList ref={list} projectId={projectId} messages={messages} onNearOldest={readOlder} />}
      </View>
      <Composer projectId={projectId} onTyping={setTyping} onSent={() => list.current?.showLatest()} />
    </View>
  );
}

const useStyles = makeStyles(({ isOffice }) => ({
  fill: { flex: 1 },
  hidden: { display: isOffice ? 'flex' : 'none' },
}));
