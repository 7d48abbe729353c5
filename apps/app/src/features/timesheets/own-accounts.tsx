import { leaveAccount } from '@trades/domain/absences/leave';
import { monthOf, yearOf } from '@trades/domain/calendar/dates';
import { figureText } from '@trades/domain/timesheets/wording';
import { WORDS } from '@trades/domain/timesheets/words';
import { Divider, Icon, ListRow, Stack } from '@trades/ui';
import { useMemo } from 'react';
import { useLanguage, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { texts as absenceTexts } from '../absences/texts';
import { useLeaveRecords } from '../absences/use-leave';
import { useAbsenceWords } from '../absences/words';
import { texts } from './texts';
import { useTimesheet } from './use-timesheet';

/** The way to one's own timesheet and absences, each with the figure that people look for. */
export function OwnTimeAccounts() {
  const t = useTexts(texts);
  const word = useTexts(absenceTexts);
  const { language } = useLanguage();
  const { days } = useAbsenceWords();
  const { userId } = useActor();
  const today = useToday();
  const recordsOf = useLeaveRecords();
  const left = useMemo(
    () => recordsOf && leaveAccount(recordsOf(userId), yearOf(today)).left,
    [recordsOf, userId, today],
  );
  const balance = figureText('balance', useTimesheet(userId, monthOf(today))?.minutes.balance);
  return (
    <Stack gap={0}>
      <Divider />
      <ListRow
        leading={<Icon name="timesheet" />}
        title={WORDS[language].timesheet}
        subtitle={balance && t('balanceIs', { balance })}
        href={`/timesheets/${userId}`}
      />
      <ListRow
        leading={<Icon name="absence" />}
        title={word('absences')}
        subtitle={left === undefined ? undefined : word('leaveLeft', { days: days(left) })}
        href={`/absences/${userId}`}
      />
    </Stack>
  );
}
