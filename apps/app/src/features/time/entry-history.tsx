import { timeCorrection } from '@trades/domain/time/correction';
import { workedMinutes } from '@trades/domain/time/shift';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { ListRow, Notice, Section } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useUserNames } from '../team/names';
import { texts } from './texts';
import { useShiftWords } from './words';

const CORRECTION_TONES = { open: 'waiting', accepted: 'done', declined: 'neutral' } as const;

/** The corrections that were asked for, and the times that the entry had before. */
export function EntryHistory({ entry }: { entry: TimeEntry }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const names = useUserNames();
  const corrections = useRows(timeCorrection, { where: { entryId: entry.id }, orderBy: { id: 'desc' } });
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
      {entry.revisions.length > 0 && (
        <Section title={t('earlierVersions')} flush>
          {[...entry.revisions].reverse().map((revision) => (
            <ListRow
              key={Object.values(revision).join()}
              title={words.dayAndShift(revision)}
              subtitle={t('changedBy', {
                name: names.get(revision.changedBy) ?? '',
                when: format.dateTime(revision.changedAt),
              })}
              value={revision.endedAt ? format.duration(workedMinutes(revision)) : undefined}
            />
          ))}
        </Section>
      )}
    </>
  );
}
