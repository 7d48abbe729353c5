import type { Project } from '@trades/domain/projects/project';
import { Inline, ListRow, Status, type StatusProps } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { UnreadMessages } from '../chat/unread';
import { UnsentMark } from '../shell/unsent-mark';
import { texts } from './texts';

export const STATUS_LOOKS = {
  planned: { tone: 'neutral', icon: 'calendar' },
  active: { tone: 'action', icon: 'play' },
  done: { tone: 'done', icon: 'done' },
  archived: { tone: 'neutral', icon: 'archive' },
} satisfies Record<Project['status'], Omit<StatusProps, 'label'>>;

export function ProjectStatus({ status }: Pick<Project, 'status'>) {
  return <Status label={useTexts(texts)(status)} {...STATUS_LOOKS[status]} />;
}

export function ProjectRow({ row: { id, title, status }, subtitle }: { row: Project; subtitle: string }) {
  const marks = (
    <Inline>
      <UnsentMark rowId={id} />
      <UnreadMessages projectId={id} />
      <ProjectStatus status={status} />
    </Inline>
  );
  return <ListRow title={title} subtitle={subtitle} trailing={marks} href={`/projects/${id}`} />;
}
