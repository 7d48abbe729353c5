import { project } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import { Columns, Notice, Screen, Section, Stack, useTheme } from '@trades/ui';
import { useCount } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useActor, useSyncState } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { RequestList } from '../acceptance/request-list';
import { VoiceReport, VoiceReportButton } from '../reports/voice-report';
import { ClockButton } from '../time/clock-button';
import { ClockCard } from '../time/clock-card';
import { AtWork } from './at-work';
import { FirstSteps, useIsNewFirm } from './first-steps';
import { Needs } from './needs';
import { OpenTasks } from './open-tasks';
import { FirmPlan, NextPlan, OwnPlan } from './plan';
import { texts } from './texts';

const GAP = 8;

export function TodayScreen() {
  const t = useTexts(texts);
  const today = useToday();
  const Sections = isAdmin(useActor()) ? ForOffice : ForWorker;
  return (
    <Screen
      title={t('today')}
      subtitle={useFormat().day(today)}
      mainAction={
        <>
          <VoiceReportButton />
          <ClockButton />
        </>
      }
    >
      <Sections today={today} />
      <UnsentCount />
      <VoiceReport />
    </Screen>
  );
}

function ForWorker({ today }: { today: string }) {
  const { userId } = useActor();
  return (
    <Columns gap={GAP}>
      <Stack gap={GAP}>
        <ClockCard />
        <OwnPlan today={today} />
        <RequestList />
      </Stack>
      <Stack gap={GAP}>
        <OpenTasks today={today} assigneeId={userId} />
        <NextPlan today={today} />
      </Stack>
    </Columns>
  );
}

function ForOffice({ today }: { today: string }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const isNew = useIsNewFirm();
  const hasProjects = Boolean(useCount(project));
  if (isNew === undefined) return null;
  return (
    <Columns gap={isOffice ? 1.5 * GAP : GAP} shares={[4, 3]}>
      <Stack gap={GAP}>
        <Needs hideEmpty={isNew} />
        {isNew && <FirstSteps />}
        {hasProjects && <FirmPlan today={today} />}
        {hasProjects && <OpenTasks today={today} />}
      </Stack>
      <Stack gap={GAP}>
        <Section title={t('ownClock')}>
          <ClockCard />
        </Section>
        <AtWork hideEmpty={isNew} />
        <RequestList />
      </Stack>
    </Columns>
  );
}

function UnsentCount() {
  const t = useTexts(texts);
  const { outbox, connection = 'online' } = useSyncState();
  const count = outbox.filter(({ state }) => state === 'waiting').length;
  return connection !== 'online' && count > 0 && <Notice tone="waiting" icon="offline" text={t('unsent', { count })} />;
}
