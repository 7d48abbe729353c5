import { isOverdue, type Task, task } from '@trades/domain/projects/task';
import { Checkbox, Inline, ListRow, Status } from '@trades/ui';
import type { ComponentProps } from 'react';
import { useAction } from '../../../platform/forms';
import { joined, useFormat, useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { UnsentMark } from '../../shell/unsent-mark';
import { texts } from './texts';

interface TaskRowProps extends Pick<ComponentProps<typeof ListRow>, 'href' | 'onPress' | 'after'> {
  row: Task;
  today: string;
  /** Stands before the due date, such as the project or the person. */
  context?: string;
}

export function TaskRow({ row, today, context, ...rest }: TaskRowProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const device = useDevice();
  const act = useAction();
  const { id, title, dueDate } = row;
  const mark = (done: boolean) => () => device.patch(task, id, { done });
  const tick = (done: boolean) =>
    act(mark(done), done ? { done: t('ticked', { title }), undo: mark(false) } : undefined);
  const due = dueDate !== null && (dueDate === today ? t('dueToday') : t('due', { day: format.day(dueDate) }));
  return (
    <ListRow
      before={<Checkbox label={title} hideLabel value={row.done} onChange={tick} />}
      title={title}
      subtitle={joined(context, !row.done && due)}
      trailing={
        <Inline>
          <UnsentMark rowId={id} />
          {isOverdue(row, today) && <Status tone="problem" label={t('overdue')} />}
        </Inline>
      }
      {...rest}
    />
  );
}
