import { dateIn } from '@trades/domain/calendar/zone';
import { billHours, hoursOf, hoursToBill } from '@trades/domain/invoicing/bill-hours';
import { project } from '@trades/domain/projects/project';
import { workedMinutes } from '@trades/domain/time/shift';
import { timeEntry } from '@trades/domain/time/time-entry';
import { Button, Checkbox, Dialog, EmptyState, ListRow, Stack } from '@trades/ui';
import { useState } from 'react';
import { useRead } from '../../../platform/database/hooks';
import { useAction } from '../../../platform/forms';
import { joined, useFormat, useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { useUserNames } from '../../team/names';
import { texts as timeTexts } from '../../time/texts';
import { texts } from './texts';
import type { Editing } from './use-editing';

const OFFERED_MAX = 500;

/** The oldest unbilled hours of the project, or without one, of all the customer's projects. */
function useUnbilledHours(customerId: string, projectId: string | null) {
  return useRead([project, timeEntry], ['unbilled', customerId, projectId], async (store) => {
    const projects = await store.pick(project, ['title'], projectId ? { id: projectId } : { customerId });
    const titles = new Map<string | null, string>(projects.map(({ id, title }) => [id, title]));
    const entries = await store.select(timeEntry, {
      where: { projectId: { in: [...titles.keys()] }, status: 'approved', billedOnLineId: null },
      orderBy: { startedAt: 'asc' },
      limit: OFFERED_MAX,
    });
    return entries.map((entry) => ({ ...entry, projectTitle: titles.get(entry.projectId) }));
  });
}

export function HoursDialog({ editing, onClose }: { editing: Editing; onClose(): void }) {
  const { draft } = editing;
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const format = useFormat();
  const act = useAction();
  const device = useDevice();
  const names = useUserNames();
  const entries = useUnbilledHours(draft.document.customerId, draft.document.projectId);
  const [leftOut, setLeftOut] = useState<string[]>([]);
  if (!entries) return null;

  const chosen = entries.filter(({ id }) => !leftOut.includes(id));
  const hours = format.quantity(hoursOf(chosen.reduce((minutes, entry) => minutes + workedMinutes(entry), 0)));

  async function bill() {
    await editing.edits.save();
    await device.run(billHours, hoursToBill(draft, chosen, device.newId()));
    onClose();
    await editing.removeBlankLines();
  }

  if (entries.length === 0) {
    return (
      <Dialog title={t('addHours')} onClose={onClose}>
        <EmptyState
          icon="clock"
          title={t('noHours')}
          text={t('noHoursHint')}
          action={<Button label={t('approvals')} href="/approvals" onPress={onClose} />}
        />
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t('addHours')}
      onClose={onClose}
      actions={
        <Button
          label={t('addChosenHours', { hours })}
          variant="primary"
          disabled={chosen.length === 0}
          onPress={() => act(bill)}
        />
      }
    >
      <Stack gap={0}>
        <Checkbox
          label={t('allHours')}
          hint={chosen.length === 0 ? t('chooseHours') : undefined}
          value={chosen.length > 0 && (chosen.length === entries.length || 'mixed')}
          onChange={(all) => setLeftOut(all ? [] : entries.map(({ id }) => id))}
        />
        {entries.map((entry) => {
          const title = joined(format.day(dateIn(entry.startedAt, draft.company.timeZone)), names.get(entry.userId));
          const choose = (isChosen: boolean) =>
            setLeftOut(isChosen ? leftOut.filter((id) => id !== entry.id) : [...leftOut, entry.id]);
          return (
            <ListRow
              key={entry.id}
              title={title}
              subtitle={joined(
                entry.kind === 'travel' && word('travel'),
                !draft.project && entry.projectTitle,
                entry.note,
              )}
              value={format.duration(workedMinutes(entry))}
              before={<Checkbox label={title} hideLabel value={!leftOut.includes(entry.id)} onChange={choose} />}
            />
          );
        })}
      </Stack>
    </Dialog>
  );
}
