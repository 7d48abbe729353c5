import { type Absence, absence } from '@trades/domain/absences/absence';
import { dayPlans, daysAway, workingDaysIn } from '@trades/domain/absences/day-plan';
import { Inline, ListRow, Section, Status } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { joined, useTexts } from '../../platform/language';
import { useToday } from '../../platform/session/use-today';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { useUserNames } from '../team/names';
import { useOpenAbsence } from './absence-dialog';
import { texts } from './texts';
import { useLeaveRecords } from './use-leave';
import { useAbsenceWords } from './words';
import { useYear } from './year';

const FIRST_SHOWN = 20;
const LOOKS = {
  requested: { tone: 'waiting' },
  approved: { tone: 'done' },
  rejected: { tone: 'problem', icon: 'rejected' },
} as const;

/** One person's absences, or everyone's. What is coming up is not cut off at the end of the year. */
export function AbsenceLists({ userId }: { userId?: string }) {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const names = useUserNames();
  const today = useToday();
  const { year, present } = useYear();
  const [, open] = useOpenAbsence();
  const recordsOf = useLeaveRecords();
  const where = { to: { gte: `${year}-01-01` }, ...(userId && { userId }) };
  const rows = useRows(absence, { where, orderBy: { from: 'asc' } });
  if (!rows || !recordsOf) return null;

  const renderRow = (row: Absence) => {
    const records = recordsOf(row.userId);
    const days = workingDaysIn(records, row);
    const isTaken = row.type === 'vacation' && row.status === 'approved';
    const givenBack = isTaken ? days - daysAway(dayPlans(records, row.from, row.to), ({ id }) => id === row.id) : 0;
    return (
      <ListRow
        title={joined(!userId && names.get(row.userId), words.name(row))}
        subtitle={joined(
          words.range(row),
          givenBack > 0 && t('givenBack', { days: words.days(givenBack) }),
          row.type === 'sick' && row.certified && t('certified'),
          row.rejectionReason || row.note,
        )}
        value={words.days(days)}
        trailing={
          <Inline gap={1}>
            <Status label={t(row.status)} {...LOOKS[row.status]} />
            <UnsentMark rowId={row.id} />
          </Inline>
        }
        onPress={() => open(row.id)}
      />
    );
  };

  const upcoming = year < present ? [] : rows.filter(({ to }) => to >= today);
  const earlier = rows.filter((row) => row.from <= `${year}-12-31` && !upcoming.includes(row)).reverse();
  return (
    <>
      {year >= present && (
        <Section title={t('upcoming')} flush>
          <SomeRows rows={upcoming} firstCount={FIRST_SHOWN} none={t('noneUpcoming')}>
            {renderRow}
          </SomeRows>
        </Section>
      )}
      {earlier.length > 0 && (
        <Section title={t('earlier', { year })} flush>
          <SomeRows rows={earlier}>{renderRow}</SomeRows>
        </Section>
      )}
    </>
  );
}
