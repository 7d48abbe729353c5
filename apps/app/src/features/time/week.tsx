import { addDays, mondayOf, weekOf } from '@trades/domain/calendar/dates';
import { weekSpan } from '@trades/domain/calendar/zone';
import { field } from '@trades/kernel';
import { Button, Inline, Stack, Text, useTheme } from '@trades/ui';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { texts } from './texts';

const calendarDate = field.date().schema;

export type Week = ReturnType<typeof useWeek>;

/** The week that `?week=` names by its Monday, or else the present one. */
export function useWeek() {
  const today = useToday();
  const present = mondayOf(today);
  const [given, show] = useUrlState('week', present);
  const monday = mondayOf(calendarDate.safeParse(given).data ?? today);
  return { monday, present, today, span: weekSpan(monday, useCompany().timeZone), show };
}

export function WeekPicker({ week: { monday, present, show }, minutes }: { week: Week; minutes: number }) {
  const t = useTexts(texts);
  const format = useFormat();
  const { isOffice } = useTheme();
  const words = (
    <Stack gap={0} grow={!isOffice}>
      <Text variant="heading" figures>
        {joined(t('week', weekOf(monday)), minutes > 0 && format.duration(minutes))}
      </Text>
      <Text variant="small" color="secondary">
        {format.dateRange(monday, addDays(monday, 6))}
      </Text>
    </Stack>
  );
  const step = { iconOnly: true, variant: 'secondary' } as const;
  const back = monday !== present && <Button label={t('thisWeek')} variant="quiet" onPress={() => show(present)} />;
  return (
    <Stack gap={0}>
      <Inline>
        {!isOffice && words}
        <Button label={t('previousWeek')} icon="chevronLeft" {...step} onPress={() => show(addDays(monday, -7))} />
        <Button label={t('nextWeek')} icon="chevronRight" {...step} onPress={() => show(addDays(monday, 7))} />
        {isOffice && words}
        {isOffice && back}
      </Inline>
      {!isOffice && back}
    </Stack>
  );
}
