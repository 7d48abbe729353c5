import { customer } from '@trades/domain/customers/customer';
import { project } from '@trades/domain/projects/project';
import { isAdmin } from '@trades/kernel';
import { Screen, Stack, Tabs, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useRow } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useActor } from '../../platform/session/device-context';
import { RequestList } from '../acceptance/request-list';
import { ProjectChat } from '../chat/project-chat';
import { UnreadMessages } from '../chat/unread';
import { DocumentList } from '../invoicing/list/document-list';
import { ProjectMeasurements } from '../measurements/project-measurements';
import { AddPhotos } from '../media/add-photos';
import { AttachFiles, ProjectAttachments } from '../media/project-attachments';
import { ProjectPhotos } from '../media/project-photos';
import { ProjectCrew } from '../planning/project-crew';
import { ProjectReports } from '../reports/project-reports';
import { VoiceReportButton } from '../reports/voice-report';
import { MissingRecordScreen } from '../shell/dead-ends';
import { ClockButton } from '../time/clock-button';
import { ProjectHours } from '../time/project-hours';
import { ProjectActions } from './project-actions';
import { ProjectSummary } from './project-summary';
import { ProjectTasks } from './tasks/project-tasks';
import { texts } from './texts';

// A `Scrolling` panel is a long list, which takes what stands above it as its header.
// A `Filling` one keeps that header still, so the summary is left out where it would crowd the panel.
const CREW_TABS = [
  { name: 'tasks', Panel: ProjectTasks },
  { name: 'chat', Filling: ProjectChat, Badge: UnreadMessages },
  { name: 'reports', Panel: ProjectReports, Action: VoiceReportButton },
  { name: 'measurements', Panel: ProjectMeasurements },
  { name: 'photos', Scrolling: ProjectPhotos, Action: AddPhotos },
  { name: 'plans', Panel: ProjectAttachments, Action: AttachFiles },
  { name: 'crew', Panel: ProjectCrew },
  { name: 'hours', Panel: ProjectHours },
] as const;
const OFFICE_TABS = [...CREW_TABS, { name: 'documents', Panel: DocumentList }] as const;

const TALL_WINDOW_MIN = 800;

export function ProjectPage({ id, listHref }: { id: string; listHref: string }) {
  const t = useTexts(texts);
  const forOffice = isAdmin(useActor());
  const { isOffice, size } = useTheme();
  const isTall = useWindowDimensions().height >= TALL_WINDOW_MIN;
  const atDesk = isOffice && forOffice;
  const row = useRow(project, id);
  const client = useRow(customer, row?.customerId);
  const [tabName, setTabName] = useUrlState('tab', CREW_TABS[0].name as string);
  const [tabChosen, setTabChosen] = useState(false);
  if (row === undefined) return null;
  if (!row)
    return <MissingRecordScreen kind={t('project')} title={t('missing')} text={t('missingText')} back={listHref} />;

  const tabs = forOffice ? OFFICE_TABS : CREW_TABS;
  const shown = tabs.find(({ name }) => name === tabName) ?? tabs[0];
  const tabBar = (
    <Tabs
      label={t('project')}
      tabs={tabs.map((tab) => ({
        value: tab.name,
        label: t(`tab.${tab.name}`),
        badge: 'Badge' in tab && <tab.Badge projectId={id} />,
      }))}
      value={shown.name}
      focused={tabChosen}
      onChange={(name) => {
        setTabChosen(true);
        setTabName(name);
      }}
    />
  );
  const header = (
    <Stack gap={isOffice ? 8 : 6}>
      <ProjectSummary row={row} customer={client} />
      <RequestList projectId={id} />
      {tabBar}
    </Stack>
  );
  const paddedHeader = <Stack style={{ padding: size.gutter, paddingBottom: 0 }}>{header}</Stack>;
  const clock = !atDesk && !('Filling' in shown) && row.status !== 'archived' && <ClockButton projectId={id} />;
  return (
    <Screen
      title={row.title}
      back={listHref}
      actions={forOffice && <ProjectActions row={row} listHref={listHref} />}
      mainAction={'Action' in shown ? <shown.Action projectId={id} variant="primary" /> : clock}
      layout={'Panel' in shown ? 'page' : 'fill'}
    >
      {'Filling' in shown ? (
        <shown.Filling
          projectId={id}
          header={
            isOffice && isTall ? paddedHeader : <Stack style={{ paddingHorizontal: size.gutter }}>{tabBar}</Stack>
          }
        />
      ) : 'Scrolling' in shown ? (
        <shown.Scrolling projectId={id} header={paddedHeader} />
      ) : (
        <Stack gap={5}>
          {header}
          <Stack role="tabpanel" aria-label={t(`tab.${shown.name}`)} gap={8}>
            <shown.Panel projectId={id} />
          </Stack>
        </Stack>
      )}
    </Screen>
  );
}
