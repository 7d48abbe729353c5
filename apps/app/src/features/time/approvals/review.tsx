import { decideCorrection, type TimeCorrection, timeCorrection } from '@trades/domain/time/correction';
import { isForgotten, workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Button, Columns, EmptyState, Inline, ListRow, Section, Stack, Text } from '@trades/ui';
import { useRow, useRows } from '../../../platform/database/hooks';
import { useAction } from '../../../platform/forms';
import { joined, useFormat, useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { useUserNames } from '../../team/names';
import { EntryStatus } from '../entry-status';
import { texts as timeTexts } from '../texts';
import { useProjectTitles, useShiftWords } from '../words';
import { texts } from './texts';

/** What needs more from the office than a yes or a no, from every week. */
export function useReview() {
  const now = useDevice().now();
  const corrections = useRows(timeCorrection, { where: { status: 'open' }, orderBy: { id: 'asc' } }) ?? [];
  const open = useRows(timeEntry, {
    where: { status: { in: ['running', 'needs_review'] } },
    orderBy: { startedAt: 'asc' },
  });
  const unended = open?.filter((entry) => entry.status === 'needs_review' || isForgotten(entry, now)) ?? [];
  return { corrections, unended, count: corrections.length + unended.length };
}

export function Review({ onOpen }: { onOpen(entryId: string): void }) {
  const t = useTexts(texts);
  const words = useShiftWords();
  const names = useUserNames();
  const { corrections, unended, count } = useReview();
  const titleOf = useProjectTitles(unended);
  if (count === 0) return <EmptyState icon="done" title={t('nothingToReview')} text={t('nothingToReviewHint')} />;
  return (
    <>
      {corrections.length > 0 && (
        <Section title={t('corrections')} hint={t('correctionsHint')}>
          {corrections.map((each) => (
            <Request key={each.id} correction={each} name={names.get(each.userId)} />
          ))}
        </Section>
      )}
      {unended.length > 0 && (
        <Section title={t('unended')} hint={t('unendedHint')} flush>
          {unended.map((entry) => (
            <ListRow
              key={entry.id}
              title={names.get(entry.userId) ?? ''}
              subtitle={joined(words.dayAndShift(entry), titleOf(entry))}
              trailing={<EntryStatus entry={entry} />}
              onPress={() => onOpen(entry.id)}
            />
          ))}
        </Section>
      )}
    </>
  );
}

function Request({ correction, name }: { correction: TimeCorrection; name?: string }) {
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const device = useDevice();
  const act = useAction();
  const entry = useRow(timeEntry, correction.entryId);
  const decide = (status: 'accepted' | 'declined') =>
    act(() => device.run(decideCorrection, { id: correction.id, status }), { done: word(`correction_${status}`) });
  if (!entry) return null;
  return (
    <Stack role="group" aria-label={name} gap={3}>
      <Text strong>{name}</Text>
      <Columns gap={3}>
        <Version label={t('was')} shift={entry} />
        <Version label={t('wanted')} shift={correction} />
      </Columns>
      <Inline wrap>
        <Button label={t('decline')} onPress={() => decide('declined')} />
        <Button label={t('accept')} variant="primary" onPress={() => decide('accepted')} />
      </Inline>
    </Stack>
  );
}

function Version({ label, shift }: { label: string; shift: TimeEntry | TimeCorrection }) {
  const format = useFormat();
  const words = useShiftWords();
  const titleOf = useProjectTitles([shift]);
  return (
    <Stack role="group" aria-label={label} gap={0}>
      <Text variant="small" color="secondary">
        {label}
      </Text>
      <Text strong figures>
        {format.duration(workedMinutes(shift))}
      </Text>
      <Text>{words.dayAndShift(shift)}</Text>
      <Text color="secondary">{joined(titleOf(shift), shift.note)}</Text>
    </Stack>
  );
}
