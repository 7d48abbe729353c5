import { report } from '@trades/domain/reports/report';
import { useActor, useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';

/** Starts today's report on a project, and gives its id. */
export function useNewReport(): (projectId: string) => Promise<string> {
  const device = useDevice();
  const { userId: authorId } = useActor();
  const date = useToday();
  return (projectId) => device.create(report, { projectId, authorId, date, recordedAt: device.now() });
}
