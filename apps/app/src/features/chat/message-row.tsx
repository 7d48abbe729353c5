import { addDays } from '@trades/domain/calendar/dates';
import { dateIn } from '@trades/domain/calendar/zone';
import { Inline, makeStyles, space, Text, useTheme } from '@trades/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor, useCompany } from '../../platform/session/device-context';
import { DeliveryMark, UnsentActions } from './delivery';
import { MessagePhotos } from './message-photos';
import { texts } from './texts';
import type { Shown } from './use-messages';

interface MessageRowProps {
  message: Shown;
  previous?: Shown;
  author: string;
  today: string;
  isFirstNew: boolean;
}

export const MessageRow = memo(function MessageRow({ message, previous, author, today, isFirstNew }: MessageRowProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const format = useFormat();
  const { timeZone } = useCompany();
  const { id, authorId, text, photoIds, writtenAt, unsent } = message;
  const isOwn = useActor().userId === authorId;
  const date = dateIn(writtenAt, timeZone);
  const startsDay = !previous || dateIn(previous.writtenAt, timeZone) !== date;
  const startsTurn = startsDay || isFirstNew || previous.authorId !== authorId;
  const dayName = () => ({ [today]: t('today'), [addDays(today, -1)]: t('yesterday') })[date] ?? format.date(date);
  const heading = joined(startsDay && dayName(), isFirstNew && t('new'));

  return (
    <View role="listitem" style={[styles.row, startsTurn && styles.turn]}>
      {heading ? <Rule label={heading} isNew={isFirstNew} /> : null}
      <View style={[styles.bubble, isOwn && styles.own]}>
        {startsTurn && !isOwn && (
          <Text variant="small" strong numberOfLines={1}>
            {author || ' '}
          </Text>
        )}
        {photoIds.length > 0 && <MessagePhotos key={id} message={message} />}
        <View style={styles.words}>
          {text ? (
            <Text selectable style={styles.text}>
              {text}
            </Text>
          ) : null}
          <Inline gap={1} style={styles.facts}>
            <Text variant="small" color="secondary" figures>
              {format.time(writtenAt)}
            </Text>
            {isOwn && <DeliveryMark message={message} />}
          </Inline>
        </View>
      </View>
      {unsent && <UnsentActions key={unsent.id} item={unsent} />}
    </View>
  );
});

function Rule({ label, isNew }: { label: string; isNew: boolean }) {
  const styles = useStyles();
  const line = <View style={[styles.line, { backgroundColor: useTheme().color[isNew ? 'action' : 'line'] }]} />;
  return (
    <Inline gap={3} style={styles.rule}>
      {line}
      <Text variant="small" color={isNew ? 'action' : 'secondary'} strong>
        {label}
      </Text>
      {line}
    </Inline>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  row: { paddingTop: space(1), paddingHorizontal: size.gutter },
  turn: { paddingTop: space(3) },
  rule: { paddingBottom: space(3) },
  line: { flex: 1, height: 1 },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: isOffice ? '75%' : '88%',
    gap: space(0.5),
    paddingVertical: space(isOffice ? 1.5 : 2),
    paddingHorizontal: space(3),
    borderRadius: size.radius,
    backgroundColor: color.hover,
  },
  own: { alignSelf: 'flex-end', backgroundColor: color.actionTint },
  words: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space(3) },
  text: { flexShrink: 1, maxWidth: '100%' },
  facts: { marginLeft: 'auto' },
}));
