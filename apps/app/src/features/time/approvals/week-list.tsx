import { awaitsDecision } from '@trades/domain/time/decide';
import { Button, Inline, List, makeStyles, Stack, Status, space, Text, Touchable } from '@trades/ui';
import type { ReactElement } from 'react';
import { joined, useFormat, useTexts } from '../../../platform/language';
import { EntryStatus } from '../entry-status';
import { WarningMarks } from '../warnings/warning-marks';
import { useProjectTitles, useShiftWords } from '../words';
import { DecisionButtons } from './decision-buttons';
import type { Line, LinesProps } from './lines';
import { texts } from './texts';
import { useDecisions } from './use-decisions';

export function WeekList({ lines, warnings, header, empty, onOpen, onReject }: LinesProps & { header: ReactElement }) {
  const format = useFormat();
  const styles = useStyles();
  const words = useShiftWords();
  const titleOf = useProjectTitles(lines.flatMap(({ entry }) => entry ?? []));

  function renderRow(line: Line) {
    const { entry, minutes } = line;
    if (!entry) return <PersonHead {...line} />;
    return (
      <Stack gap={2} style={styles.row}>
        <Touchable onPress={() => onOpen(entry.id)}>
          <Inline wrap justify="between">
            <Text strong figures>
              {joined(words.day(entry), minutes > 0 && format.duration(minutes))}
            </Text>
            <EntryStatus entry={entry} />
          </Inline>
          <Text>{words.shift(entry)}</Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {joined(titleOf(entry), entry.note)}
          </Text>
        </Touchable>
        <WarningMarks warnings={warnings.get(entry.id)} />
        <DecisionButtons entry={entry} onReject={onReject} />
      </Stack>
    );
  }

  return <List rows={lines} header={header} empty={empty} renderRow={renderRow} />;
}

function PersonHead({ person, entries, minutes }: Line) {
  const t = useTexts(texts);
  const format = useFormat();
  const styles = useStyles();
  const { approve } = useDecisions();
  const words = useShiftWords();
  const waiting = entries.filter(awaitsDecision);
  return (
    <Inline style={[styles.row, styles.head]}>
      <Stack gap={0} grow>
        <Text variant="heading">{person.name}</Text>
        <Text color="secondary" figures>
          {joined(format.duration(minutes), words.travel(entries))}
        </Text>
        {!person.active && <Status tone="waiting" icon="warning" label={t('deactivated')} />}
      </Stack>
      {waiting.length > 1 && (
        <Button label={t('approveAll', { count: waiting.length })} variant="quiet" onPress={() => approve(waiting)} />
      )}
    </Inline>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  row: { paddingVertical: space(3), paddingHorizontal: size.gutter, borderBottomWidth: 1, borderColor: color.line },
  head: { backgroundColor: color.ground },
}));
