import { groupShifts } from '@trades/domain/time/group';
import { totalMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { isAdmin } from '@trades/kernel';
import { Divider, Facts, Section, Text } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useUserNames } from '../team/names';
import { texts } from './texts';

/** A section with a project's hours, leaving out rejected ones. A worker's device has only their own. */
export function ProjectHours({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const names = useUserNames();
  const forOffice = isAdmin(useActor());
  const entries = useRows(timeEntry, { where: { projectId, status: { not: 'rejected' }, endedAt: { not: null } } });
  if (!entries) return null;

  const sum = (some: TimeEntry[]) => some.length > 0 && format.duration(totalMinutes(some));
  const people = groupShifts(entries, ({ userId }) => userId)
    .sort((a, b) => b.minutes - a.minutes)
    .map(({ id, minutes }) => ({ label: names.get(id) ?? id, value: format.duration(minutes) }));
  const unbilled = entries.filter(({ status, billedOnLineId }) => status === 'approved' && !billedOnLineId);
  const sums = [
    { label: t('total'), value: sum(entries), strong: true },
    { label: t('ofWhichTravel'), value: sum(entries.filter(({ kind }) => kind === 'travel')) },
    { label: t('awaitingApproval'), value: sum(entries.filter(({ status }) => status === 'submitted')) },
    { label: t('unbilled'), value: forOffice && sum(unbilled) },
  ];
  return (
    <Section title={t(forOffice ? 'hours' : 'yourHours')}>
      {forOffice && entries.length > 0 && (
        <>
          <Facts figures facts={people} />
          <Divider />
        </>
      )}
      {entries.length > 0 ? <Facts figures facts={sums} /> : <Text color="secondary">{t('noProjectHours')}</Text>}
    </Section>
  );
}
