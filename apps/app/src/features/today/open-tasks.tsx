import { project } from '@trades/domain/projects/project';
import { byUrgency, task } from '@trades/domain/projects/task';
import { Section } from '@trades/ui';
import { useRead } from '../../platform/database/hooks';
import type { Store } from '../../platform/database/store';
import { joined, useTexts } from '../../platform/language';
import { TaskRow } from '../projects/tasks/task-row';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { texts } from './texts';

async function readOpenTasks(store: Store, assigneeId?: string) {
  const tasks = await store.select(task, { where: { done: false, assigneeId } });
  const id = { in: [...new Set(tasks.map(({ projectId }) => projectId))] };
  const projects = await store.pick(project, ['title'], { id, status: { not: 'archived' } });
  const titles = new Map(projects.map((row) => [row.id, row.title]));
  return { titles, tasks: byUrgency(tasks.filter(({ projectId }) => titles.has(projectId))) };
}

/** One person's, or without `assigneeId` the whole firm's. */
export function OpenTasks({ today, assigneeId }: { today: string; assigneeId?: string }) {
  const t = useTexts(texts);
  const names = useUserNames();
  const open = useRead([task, project], ['open tasks', assigneeId], (store) => readOpenTasks(store, assigneeId));
  return (
    <Section title={t(assigneeId ? 'ownTasks' : 'tasks')} flush>
      <SomeRows rows={open?.tasks} none={t('noTasks')}>
        {(row) => (
          <TaskRow
            row={row}
            today={today}
            context={joined(open?.titles.get(row.projectId), !assigneeId && names.get(row.assigneeId ?? ''))}
            href={`/projects/${row.projectId}`}
          />
        )}
      </SomeRows>
    </Section>
  );
}
