import { timeCorrection } from '@trades/domain/time/correction';
import { groupByDay } from '@trades/domain/time/group';
import { workedMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import type { Warnings } from '@trades/domain/time/warnings';
import { Button, Divider, Facts, ListRow, Screen, Stack, useTheme } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFix } from '../../platform/forms';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useActor, useCompany } from '../../platform/session/device-context';
import { OwnTimeAccounts } from '../timesheets/own-accounts';
import { ClockButton } from './clock-button';
import { ClockCard } from './clock-card';
import { DeletedHours } from './deleted-hours';
import { EntryDialog } from './entry-dialog';
import { EntryForm } from './entry-form';
import { EntryStatus } from './entry-status';
import { FixDialog } from './fix-dialog';
import { NoHours } from './no-hours';
import { texts } from './texts';
import { useNextProject } from './use-next-project';
import { useWeekWarnings } from './warnings/use-week-warnings';
import { WarningMarks } from './warnings/warning-marks';
import { useWeek, WeekPicker } from './week';
import { useProjectTitles, useShiftWords } from './words';

const NEW = 'new';

export function TimeScreen() {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { userId } = useActor();
  const week = useWeek();
  const fix = useFix();
  const [openId, open] = useUrlState('entry', '');
  const entries = useRows(timeEntry, { where: { userId, startedAt: week.span }, orderBy: { startedAt: 'desc' } });
  const warnings = useWeekWarnings(week.monday, entries, userId);
  const suggested = { date: week.monday === week.present ? week.today : week.monday, projectId: useNextProject().id };
  const close = () => open('');
  return (
    <Screen
      title={t('time')}
      layout="form"
      actions={<Button label={t('addEntry')} icon="add" iconOnly={!isOffice} onPress={() => open(NEW)} />}
      mainAction={<ClockButton />}
    >
      <ClockCard />
      <OwnTimeAccounts />
      <WeekPicker week={week} entries={entries ?? []} />
      {entries?.length === 0 && <NoHours hint={t('noHoursHint')} />}
      <Days entries={entries ?? []} warnings={warnings} onOpen={open} />
      <DeletedHours week={week} userId={userId} />
      {openId === NEW && <EntryForm title={t('addEntry')} suggested={suggested} onClose={close} />}
      {openId !== NEW && openId !== '' && <EntryDialog id={openId} onClose={close} />}
      {fix && <FixDialog key={fix.operation.id} fix={fix} />}
    </Screen>
  );
}

function Days({ entries, warnings, onOpen }: { entries: TimeEntry[]; warnings: Warnings; onOpen(id: string): void }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const { timeZone } = useCompany();
  const titleOf = useProjectTitles(entries);
  const requests = useRows(timeCorrection, { where: { userId: useActor().userId, status: 'open' } });
  const remark = ({ id, note }: TimeEntry) =>
    requests?.some(({ entryId }) => entryId === id) ? t('correction_open') : note;

  return groupByDay(entries, timeZone).map((day) => (
    <Stack key={day.id} gap={2}>
      <Facts figures facts={[{ label: format.day(day.id), value: format.duration(day.minutes), strong: true }]} />
      <WarningMarks warnings={day.entries.flatMap(({ id }) => warnings.get(id) ?? [])} />
      <Stack gap={0}>
        <Divider />
        {day.entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={titleOf(entry)}
            subtitle={joined(words.shift(entry), remark(entry))}
            value={entry.endedAt ? format.duration(workedMinutes(entry)) : undefined}
            trailing={<EntryStatus entry={entry} />}
            onPress={() => onOpen(entry.id)}
          />
        ))}
      </Stack>
    </Stack>
  ));
}
