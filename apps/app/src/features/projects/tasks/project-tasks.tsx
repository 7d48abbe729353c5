import { byUrgency, type Task, task } from '@trades/domain/projects/task';
import { isAdmin } from '@trades/kernel';
import { Button, Inline, makeStyles, Section, Select, Stack, space, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../../platform/database/hooks';
import { Form, FormText, useAction, useEditFix, useForm } from '../../../platform/forms';
import { useTexts } from '../../../platform/language';
import { clearUrlState } from '../../../platform/navigation/url-state';
import { useActor, useDevice } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { SomeRows } from '../../shell/some-rows';
import { useUserNames } from '../../team/names';
import { TaskDialog, useAssigneeOptions } from './task-dialog';
import { TaskRow } from './task-row';
import { TemplatesDialog } from './templates-dialog';
import { texts } from './texts';

const OPEN_TASKS_SHOWN = 100;

const newTask = task.schema.pick({ title: true });

export function ProjectTasks({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { isOffice } = useTheme();
  const mayEdit = isAdmin(useActor());
  const names = useUserNames();
  const today = useToday();
  const [editedId, setEditedId] = useState<string>();
  const [suggesting, setSuggesting] = useState(false);
  const fix = useEditFix(task, 'patch');
  const tasks = useRows(task, { where: { projectId }, orderBy: { id: 'asc' } });
  if (!tasks) return null;

  const finished = tasks.filter(({ done }) => done);
  const edited = tasks.find(({ id }) => id === (fix?.rowId ?? editedId));
  const assignsInRow = mayEdit && isOffice;
  const renderRow = (row: Task) => (
    <TaskRow
      row={row}
      today={today}
      context={row.assigneeId && !assignsInRow ? names.get(row.assigneeId) : undefined}
      after={assignsInRow && <AssigneeCell row={row} />}
      onPress={mayEdit ? () => setEditedId(row.id) : undefined}
    />
  );

  return (
    <>
      <Stack gap={0}>
        <Inline align="start" style={styles.adding}>
          <Stack grow>
            <QuickAdd projectId={projectId} />
          </Stack>
          <Button
            label={t('suggestions')}
            icon="task"
            variant="secondary"
            iconOnly={!isOffice}
            onPress={() => setSuggesting(true)}
          />
        </Inline>
        <SomeRows
          rows={byUrgency(tasks.filter(({ done }) => !done))}
          firstCount={OPEN_TASKS_SHOWN}
          none={t(finished.length > 0 ? 'allDone' : 'none')}
        >
          {renderRow}
        </SomeRows>
      </Stack>
      {finished.length > 0 && (
        <Section title={t('done', { count: finished.length })} flush>
          <SomeRows rows={finished}>{renderRow}</SomeRows>
        </Section>
      )}
      {edited && (
        <TaskDialog row={edited} fix={fix} onClose={() => (fix ? clearUrlState('fix') : setEditedId(undefined))} />
      )}
      {suggesting && <TemplatesDialog projectId={projectId} tasks={tasks} onClose={() => setSuggesting(false)} />}
    </>
  );
}

function QuickAdd({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const device = useDevice();
  const form = useForm({
    schema: newTask,
    values: { title: '' },
    draft: `task/new/${projectId}`,
    clearOnSave: true,
    fix: useEditFix(task, 'create'),
    onSubmit: ({ title }) => device.create(task, { projectId, title }),
  });
  return (
    <Form form={form}>
      <FormText
        form={form}
        name="title"
        label={t('new')}
        hideLabel
        placeholder={t('new')}
        autoComplete="off"
        buttons={<Button label={t('add')} icon="add" iconOnly skipTab onPress={form.submit} />}
      />
    </Form>
  );
}

function AssigneeCell({ row: { id, title, assigneeId } }: { row: Task }) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  return (
    <Stack style={useStyles().assignee}>
      <Select
        cell
        label={t('assigneeOf', { title })}
        options={useAssigneeOptions(assigneeId)}
        value={assigneeId}
        onChange={(chosen) => act(() => device.patch(task, id, { assigneeId: chosen }))}
      />
    </Stack>
  );
}

const useStyles = makeStyles(() => ({ adding: { marginBottom: space(2) }, assignee: { width: space(38) } }));
