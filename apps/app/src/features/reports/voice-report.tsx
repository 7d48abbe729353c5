import { project } from '@trades/domain/projects/project';
import { Button, Select } from '@trades/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { RecorderDialog } from '../../platform/audio/deferred';
import { useCount } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { clearUrlState, useUrlState } from '../../platform/navigation/url-state';
import { useActor, useOpenDevice } from '../../platform/session/device-context';
import { useProjectOptions } from '../projects/options';
import { useClock } from '../time/use-clock';
import { useNextProject } from '../time/use-next-project';
import { reportPath } from './paths';
import { saveTape } from './save-tape';
import { texts } from './texts';
import { useNewReport } from './use-new-report';

// Button and dialog meet in the URL: turning a phone rebuilds a screen's buttons, which must not end a recording.
const PARAMETER = 'record';

export function VoiceReportButton({ variant }: { projectId?: string; variant?: 'primary' }) {
  const t = useTexts(texts);
  const [, open] = useUrlState(PARAMETER, '');
  if (!useCount(project, { status: { not: 'archived' } })) return null;
  return <Button label={t('voiceReport')} icon="microphone" variant={variant} onPress={() => open('report')} />;
}

/** What that button opens. Without `projectId`, it offers the project that the person is likely to be on. */
export function VoiceReport({ projectId }: { projectId?: string }) {
  const [opened] = useUrlState(PARAMETER, '');
  return opened === 'report' && <NewRecording givenId={projectId} />;
}

function NewRecording({ givenId }: { givenId?: string }) {
  const t = useTexts(texts);
  const open = useOpenDevice();
  const { userId: authorId } = useActor();
  const newReport = useNewReport();
  const options = useProjectOptions();
  const { ready, running } = useClock();
  const next = useNextProject();
  const [chosenId, choose] = useState(givenId);
  const [started, setStarted] = useState<{ id: string; projectId: string }>();
  const projectId = chosenId ?? running?.projectId ?? next.id ?? options[0]?.value;
  if (!projectId || !(chosenId || (ready && next.ready))) return null;

  const start = async () => {
    choose(projectId);
    // If the microphone was busy, the next try takes the same report.
    const id = started?.projectId === projectId ? started.id : await newReport(projectId);
    setStarted({ id, projectId });
    return { id, projectId, authorId };
  };

  return (
    <RecorderDialog
      title={t('voiceReport')}
      onStart={start}
      onTape={(tape) => saveTape(open, tape)}
      onClose={(saved) => {
        clearUrlState(PARAMETER);
        if (saved) router.push(reportPath(saved.subject.id));
      }}
    >
      {!givenId && <Select label={t('project')} options={options} value={projectId} onChange={choose} />}
    </RecorderDialog>
  );
}
