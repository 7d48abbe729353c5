import { type Task, task } from '@trades/domain/projects/task';
import { Button, Columns } from '@trades/ui';
import { type Fix, FormDate, FormDialog, FormSelect, FormText, useAction, useForm } from '../../../platform/forms';
import { useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { useMemberOptions } from '../../team/names';
import { texts } from './texts';

const schema = task.schema.omit({ id: true, projectId: true });

export function useAssigneeOptions(assigneeId: string | null) {
  return [{ value: null, label: useTexts(texts)('nobody') }, ...useMemberOptions(assigneeId)];
}

export function TaskDialog({ row, fix, onClose }: { row: Task; fix?: Fix; onClose(): void }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const people = useAssigneeOptions(row.assigneeId);
  const form = useForm({
    schema,
    values: row,
    draft: `task/${row.id}`,
    fix,
    onSubmit: (_, changed) => device.patch(task, row.id, changed).then(onClose),
  });

  function remove() {
    const { id, ...values } = task.schema.parse(row);
    form.discard();
    onClose();
    return act(() => device.delete(task, id), { done: t('deleted'), undo: () => device.create(task, values, id) });
  }

  return (
    <FormDialog
      form={form}
      title={t('edit')}
      actions={<Button label={t('delete')} variant="danger" onPress={remove} />}
      onClose={onClose}
    >
      <FormText form={form} name="title" label={t('title')} />
      <Columns>
        <FormSelect form={form} name="assigneeId" label={t('assignee')} hint={t('assigneeHint')} options={people} />
        <FormDate form={form} name="dueDate" label={t('dueDate')} />
      </Columns>
    </FormDialog>
  );
}
