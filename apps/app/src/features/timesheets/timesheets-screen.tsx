import { linkTimesheets } from '@trades/domain/timesheets/api';
import { WORDS } from '@trades/domain/timesheets/words';
import { isAdmin } from '@trades/kernel';
import { Button, Menu, Screen, Tabs, useTheme } from '@trades/ui';
import { downloadFile, openFile } from '../../platform/browser/files';
import { useAction } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { catchUp } from '../../platform/session/catch-up';
import { useActor, useOpenDevice } from '../../platform/session/device-context';
import { type Person, usePerson } from '../absences/use-person';
import { Adjustments } from './adjustments';
import { MonthPicker, useMonth } from './month';
import { PersonMonth } from './person-month';
import { Schedules } from './schedules';
import { TeamMonth } from './team-month';
import { texts } from './texts';

const VIEWS = ['month', 'account'] as const;

export function TimesheetsScreen() {
  const words = WORDS[useLanguage().language];
  const { isOffice } = useTheme();
  const person = usePerson();
  if (person) return <PersonScreen person={person} />;
  return (
    <Screen title={words.timesheets} back={isOffice ? undefined : '/more'} actions={<Exports userId={null} />}>
      <MonthPicker />
      <TeamMonth />
    </Screen>
  );
}

function PersonScreen({ person: { id, name } }: { person: Person }) {
  const t = useTexts(texts);
  const words = WORDS[useLanguage().language];
  const forOffice = isAdmin(useActor());
  const { month } = useMonth();
  const [view, setView] = useUrlState('show', 'month', VIEWS);
  const tabs = VIEWS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={forOffice ? name : words.timesheet}
      subtitle={forOffice ? words.timesheet : undefined}
      back={forOffice ? `/timesheets?month=${month}` : '/time'}
      layout={view === 'month' ? 'page' : 'form'}
      toolbar={<Tabs label={words.timesheet} tabs={tabs} value={view} onChange={setView} />}
      actions={view === 'month' && <Exports userId={id} />}
    >
      {view === 'month' ? <MonthPicker /> : <Schedules userId={id} />}
      {view === 'month' ? <PersonMonth userId={id} /> : <Adjustments userId={id} />}
    </Screen>
  );
}

function Exports({ userId }: { userId: string | null }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const { device, client } = useOpenDevice();
  const { language } = useLanguage();
  const { month } = useMonth();
  const act = useAction();

  const find = (format: 'pdf' | 'xlsx') => async () => {
    await catchUp(device);
    return client.link(linkTimesheets, { month, userId, language, format });
  };
  const items = [
    { label: t('xlsx'), icon: 'download' as const, onPress: () => act(() => downloadFile(find('xlsx'))) },
    { label: t('pdf'), icon: 'print' as const, onPress: () => act(() => openFile(find('pdf'))) },
  ];
  if (!isOffice) return <Menu items={items} />;
  return items.map((item) => <Button key={item.label} {...item} />);
}
