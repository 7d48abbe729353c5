import type { Job } from '@trades/domain/time/clock';
import { Button, Inline, makeStyles } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';
import { useClock } from './use-clock';
import { useNextProject } from './use-next-project';
import { useRest } from './use-rest';
import { useProjectTitles } from './words';

const OTHER_JOBS_MAX = 2;

/** What may come next, each in one tap: a break, travel, work after travel, or another job of today's plan. */
export function ClockSteps() {
  const t = useTexts(texts);
  const styles = useStyles();
  const { running, clockIn, switchJob, startBreak, endBreak } = useClock();
  const next = useNextProject();
  const { resting, thenRest } = useRest();
  const otherJobs = next.plannedIds
    .filter((id) => id !== running?.projectId)
    .slice(0, OTHER_JOBS_MAX)
    .map((projectId): Job => ({ projectId, kind: 'work' }));
  const titleOf = useProjectTitles(otherJobs);
  const step = (action: () => Promise<unknown>) => ({
    style: styles.step,
    disabled: resting || !next.ready,
    onPress: thenRest(action),
  });

  if (!running) {
    const setOff = () => clockIn({ projectId: next.id, kind: 'travel' }).then(next.forgetChoice);
    return (
      <Inline>
        <Button label={t('startTravel')} icon="travel" {...step(setOff)} />
      </Inline>
    );
  }
  const switchTo = (job: Job) => step(() => switchJob(running, job));
  const { projectId } = running;
  return (
    <Inline wrap>
      {running.breakStartedAt ? (
        <Button label={t('endBreak')} icon="play" variant="primary" {...step(() => endBreak(running))} />
      ) : (
        <Button label={t('startBreak')} icon="break" {...step(() => startBreak(running))} />
      )}
      {running.kind === 'travel' ? (
        <Button label={t('startWork')} icon="clock" {...switchTo({ projectId, kind: 'work' })} />
      ) : (
        <Button label={t('startTravel')} icon="travel" {...switchTo({ projectId, kind: 'travel' })} />
      )}
      {otherJobs.map((job) => (
        <Button
          key={job.projectId}
          label={t('switchTo', { title: titleOf(job) })}
          icon="arrowRight"
          {...switchTo(job)}
        />
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ isOffice }) => ({ step: { flexGrow: isOffice ? 0 : 1 } }));
