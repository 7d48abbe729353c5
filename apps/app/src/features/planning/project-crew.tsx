import { assignment } from '@trades/domain/planning/assignment';
import { type Stint, stintsOf } from '@trades/domain/planning/stint';
import { isAdmin } from '@trades/kernel';
import { Avatar, Button, ListRow, Section } from '@trades/ui';
import { useMemo, useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { joined, useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { useToday } from '../../platform/session/use-today';
import { SomeRows } from '../shell/some-rows';
import { UnsentMark } from '../shell/unsent-mark';
import { useUserNames } from '../team/names';
import { StintDialog } from './stint-dialog';
import { texts } from './texts';

const UPCOMING_SHOWN = 50;

export function ProjectCrew({ projectId }: { projectId: string }) {
  const t = useTexts(texts);
  const format = useFormat();
  const mayPlan = isAdmin(useActor());
  const names = useUserNames();
  const today = useToday();
  const [open, setOpen] = useState<{ stint?: Stint }>();
  const planned = useRows(assignment, { where: { projectId }, orderBy: { id: 'asc' } });
  const stints = useMemo(() => stintsOf(planned ?? []), [planned]);
  if (!planned) return null;

  function renderRow(stint: Stint) {
    const { id, userId, from, to, note, assignments } = stint;
    const name = names.get(userId) ?? '';
    const weekdays = from === to ? format.day(from) : `${format.day(from)} – ${format.day(to)}`;
    return (
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={joined(to < today ? format.dateRange(from, to) : weekdays, note)}
        value={t('days', { count: assignments.length })}
        trailing={<UnsentMark rowId={id} />}
        onPress={mayPlan ? () => setOpen({ stint }) : undefined}
      />
    );
  }

  const earlier = stints.filter(({ to }) => to < today).reverse();
  const plan = mayPlan && <Button label={t('plan')} icon="add" onPress={() => setOpen({})} />;
  return (
    <>
      <Section title={t('upcoming')} action={plan} flush>
        <SomeRows rows={stints.filter(({ to }) => to >= today)} firstCount={UPCOMING_SHOWN} none={t('none')}>
          {renderRow}
        </SomeRows>
      </Section>
      {earlier.length > 0 && (
        <Section title={t('earlier')} flush>
          <SomeRows rows={earlier}>{renderRow}</SomeRows>
        </Section>
      )}
      {open && (
        <StintDialog projectId={projectId} planned={planned} stint={open.stint} onClose={() => setOpen(undefined)} />
      )}
    </>
  );
}
