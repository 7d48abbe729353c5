import { type Assignment, assignment } from '@trades/domain/planning/assignment';
import { planStint, type Stint, stintWish } from '@trades/domain/planning/stint';
import { Button, Columns } from '@trades/ui';
import { FormCheckbox, FormDate, FormDialog, FormSelect, FormText, useAction, useForm } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { useMemberOptions } from '../team/names';
import { texts } from './texts';

interface StintDialogProps {
  projectId: string;
  /** All of the project's assignments. */
  planned: Assignment[];
  /** The stint to change. Without one, a new one is planned. */
  stint?: Stint;
  onClose(): void;
}

export function StintDialog({ projectId, planned, stint, onClose }: StintDialogProps) {
  const t = useTexts(texts);
  const device = useDevice();
  const act = useAction();
  const today = useToday();
  const people = useMemberOptions(stint?.userId);
  const form = useForm({
    schema: stintWish,
    values: stint ?? { userId: null, from: today, to: null, weekends: false, note: '' },
    draft: `stint/${stint?.id ?? `new/${projectId}`}`,
    async onSubmit(wish) {
      const { added, reworded, removed } = planStint(planned, wish, stint);
      // New days go first, so that the person never loses the project in between.
      for (const day of added) await device.create(assignment, { ...day, projectId });
      for (const { id } of reworded) await device.patch(assignment, id, { note: wish.note });
      for (const { id } of removed) await device.delete(assignment, id);
      onClose();
    },
  });

  function remove({ assignments }: Stint) {
    const restore = ({ id, userId, date, note }: Assignment) =>
      device.create(assignment, { projectId, userId, date, note }, id);
    form.discard();
    onClose();
    return act(() => Promise.all(assignments.map(({ id }) => device.delete(assignment, id))), {
      done: t('removed'),
      undo: () => Promise.all(assignments.map(restore)),
    });
  }

  return (
    <FormDialog
      form={form}
      title={t(stint ? 'edit' : 'plan')}
      actions={stint && <Button label={t('remove')} variant="danger" onPress={() => remove(stint)} />}
      onClose={onClose}
    >
      <FormSelect form={form} name="userId" label={t('person')} hint={t('personHint')} options={people} />
      <Columns>
        <FormDate form={form} name="from" label={t('from')} />
        <FormDate form={form} name="to" label={t('to')} hint={t('toHint')} />
      </Columns>
      <FormCheckbox form={form} name="weekends" label={t('weekends')} />
      <FormText form={form} name="note" label={t('note')} />
    </FormDialog>
  );
}
