import { timeCorrection } from '@trades/domain/time/correction';
import type { TimeDeletion } from '@trades/domain/time/deletion';
import { changedDetails, type ShiftDetails, type TimeEntry } from '@trades/domain/time/time-entry';
import { Notice, Section, Stack, Text } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useUserNames } from '../team/names';
import { texts } from './texts';
import { useProjectTitles, useShiftWords } from './words';

const CORRECTION_TONES = { open: 'waiting', accepted: 'done', declined: 'neutral' } as const;
const LABELS = {
  startedAt: 'start',
  endedAt: 'end',
  breakMinutes: 'break',
  kind: 'kind',
  projectId: 'project',
  note: 'note',
} as const;

/** The corrections that were asked for, and who changed what, newest first. */
export function EntryHistory({ entry }: { entry: TimeEntry | TimeDeletion }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const names = useUserNames();
  const corrections = useRows(timeCorrection, { where: { entryId: entry.id }, orderBy: { id: 'desc' } });
  const { revisions, enteredBy, recordedAt } = entry;
  const changes = revisions.map((before, index) => ({ index, before, after: revisions[index + 1] ?? entry })).reverse();
  const by = (userId: string, at: string) => ({ name: names.get(userId) ?? '', when: format.dateTime(at) });
  return (
    <>
      {corrections?.map((each) => (
        <Notice
          key={each.id}
          tone={CORRECTION_TONES[each.status]}
          title={t(`correction_${each.status}`)}
          text={words.dayAndShift(each)}
        />
      ))}
      {(changes.length > 0 || enteredBy) && (
        <Section title={t('history')}>
          {changes.map(({ index, before, after }) => (
            <Stack key={index} gap={0}>
              <Differences before={before} after={after} />
              <Text variant="small" color="secondary">
                {t('changedBy', by(before.changedBy, before.changedAt))}
              </Text>
            </Stack>
          ))}
          {enteredBy && recordedAt && (
            <Text variant="small" color="secondary">
              {t('enteredBy', by(enteredBy, recordedAt))}
            </Text>
          )}
        </Section>
      )}
    </>
  );
}

function Differences({ before, after }: { before: ShiftDetails; after: ShiftDetails }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const titleOf = useProjectTitles([before, after]);
  const instant = words.day(before) === words.day(after) ? format.time : format.dateTime;
  const spelled = ({ startedAt, endedAt, breakMinutes, kind, projectId, note }: ShiftDetails) => ({
    startedAt: instant(startedAt),
    endedAt: endedAt ? instant(endedAt) : '–',
    breakMinutes,
    kind: t(kind),
    projectId: titleOf({ projectId }),
    note: note || '–',
  });
  const [was, is] = [spelled(before), spelled(after)];
  return changedDetails(before, after).map((name) => (
    <Text key={name}>{`${t(LABELS[name])}: ${was[name]} → ${is[name]}`}</Text>
  ));
}
