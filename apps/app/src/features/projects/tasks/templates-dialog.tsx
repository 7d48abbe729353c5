import { type Task, task } from '@trades/domain/projects/task';
import { taskTemplates } from '@trades/domain/projects/task-templates';
import { Button, Checkbox, Dialog, Select, Stack } from '@trades/ui';
import { useState } from 'react';
import { useAction } from '../../../platform/forms';
import { useLanguage, useTexts } from '../../../platform/language';
import { useCompany, useDevice } from '../../../platform/session/device-context';
import { texts } from './texts';

interface TemplatesDialogProps {
  projectId: string;
  /** Those that the project has. */
  tasks: Task[];
  onClose(): void;
}

export function TemplatesDialog({ projectId, tasks, onClose }: TemplatesDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const templates = taskTemplates(useCompany().trades, useLanguage().language);
  const [jobIndex, setJobIndex] = useState(0);
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  const titles = templates[jobIndex]?.titles ?? [];
  const isPresent = (title: string) => tasks.some((each) => each.title === title);
  const chosen = titles.filter((title) => choices[title] ?? !isPresent(title));

  function add() {
    const rows = chosen.map((title) => ({ id: device.newId(), title }));
    onClose();
    return act(() => Promise.all(rows.map(({ id, title }) => device.create(task, { projectId, title }, id))), {
      done: t('added', { count: rows.length }),
      undo: () => Promise.all(rows.map(({ id }) => device.delete(task, id))),
    });
  }

  const count = chosen.length;
  return (
    <Dialog
      title={t('suggestions')}
      actions={<Button label={t('addSome', { count })} variant="primary" disabled={count === 0} onPress={add} />}
      onClose={onClose}
    >
      <Select
        label={t('job')}
        options={templates.map(({ name }, value) => ({ value, label: name }))}
        value={jobIndex}
        onChange={setJobIndex}
      />
      <Stack gap={0}>
        {titles.map((title) => (
          <Checkbox
            key={title}
            label={title}
            hint={isPresent(title) ? t('present') : undefined}
            value={chosen.includes(title)}
            onChange={(checked) => setChoices({ ...choices, [title]: checked })}
          />
        ))}
      </Stack>
    </Dialog>
  );
}
