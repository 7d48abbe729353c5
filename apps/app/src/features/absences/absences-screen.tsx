import { isAdmin } from '@trades/kernel';
import { Button, Screen, Section, Tabs, useTheme } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useActor } from '../../platform/session/device-context';
import { NEW, OpenAbsence, useOpenAbsence } from './absence-dialog';
import { AbsenceLists } from './absence-lists';
import { Holidays } from './holidays';
import { LeaveAccountSection } from './leave-account';
import { TeamLeave } from './team-leave';
import { texts } from './texts';
import { useWaitingAbsences } from './use-leave';
import { type Person, usePerson } from './use-person';
import { WaitingAbsences } from './waiting-absences';
import { YearPicker } from './year';

const VIEWS = ['absences', 'accounts', 'holidays'] as const;

export function AbsencesScreen() {
  const person = usePerson();
  return person ? <PersonScreen person={person} /> : <TeamScreen />;
}

function NewButton() {
  const t = useTexts(texts);
  const [, open] = useOpenAbsence();
  const label = t(isAdmin(useActor()) ? 'enter' : 'request');
  return <Button label={label} icon="add" variant="primary" onPress={() => open(NEW)} />;
}

function PersonScreen({ person: { id, name } }: { person: Person }) {
  const t = useTexts(texts);
  const forOffice = isAdmin(useActor());
  return (
    <Screen
      title={forOffice ? name : t('absences')}
      subtitle={forOffice ? t('absences') : undefined}
      back={forOffice ? '/absences?show=accounts' : '/time'}
      layout="form"
      mainAction={<NewButton />}
    >
      <YearPicker />
      <LeaveAccountSection userId={id} />
      <AbsenceLists userId={id} />
      <OpenAbsence userId={id} />
    </Screen>
  );
}

function TeamScreen() {
  const t = useTexts(texts);
  const [view, setView] = useUrlState('show', 'absences', VIEWS);
  const someWait = Boolean(useWaitingAbsences()?.length);
  const tabs = VIEWS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={t('absences')}
      back={useTheme().isOffice ? undefined : '/more'}
      layout={view === 'accounts' ? 'page' : 'form'}
      toolbar={<Tabs label={t('absences')} tabs={tabs} value={view} onChange={setView} />}
      mainAction={view !== 'holidays' && <NewButton />}
    >
      {view === 'absences' && someWait && (
        <Section title={t('toDecide')}>
          <WaitingAbsences />
        </Section>
      )}
      <YearPicker />
      {view === 'absences' && <AbsenceLists />}
      {view === 'accounts' && <TeamLeave />}
      {view === 'holidays' && <Holidays />}
      <OpenAbsence />
    </Screen>
  );
}
