import { type Absence, absence } from '@trades/domain/absences/absence';
import { field } from '@trades/kernel';
import { Button, Columns, Divider, EmptyState, Stack, Text } from '@trades/ui';
import { Fragment, useRef, useState } from 'react';
import * as z from 'zod';
import { useRows } from '../../platform/database/hooks';
import { FormDialog, FormText, useForm } from '../../platform/forms';
import { joined, useTexts } from '../../platform/language';
import { EmptyList } from '../shell/empty-list';
import { useUserNames } from '../team/names';
import { texts } from './texts';
import { useAbsenceActions } from './use-absence-actions';
import { useCost } from './use-cost';
import { useWaitingAbsences } from './use-leave';
import { useAbsenceWords } from './words';

const DOUBLE_TAP_MS = 500;
const reasonOnly = z.object({ reason: field.name(500).schema });

/** The requests, each with what the office needs to know to decide it. */
export function WaitingAbsences() {
  const t = useTexts(texts);
  const waiting = useWaitingAbsences();
  const { decide } = useAbsenceActions();
  const [rejecting, setRejecting] = useState<Absence>();
  const approvedAtMs = useRef(0);

  // The next request moves up under the finger, where the second half of a double tap would approve it too.
  async function approve(row: Absence) {
    if (Date.now() - approvedAtMs.current < DOUBLE_TAP_MS) return;
    approvedAtMs.current = Date.now();
    await decide(row, 'approved');
  }

  return (
    <Stack>
      {waiting?.length === 0 && (
        <EmptyList>
          <EmptyState icon="done" title={t('noneWaiting')} />
        </EmptyList>
      )}
      {waiting?.map((row) => (
        <Fragment key={row.id}>
          <Columns shares={[5, 3]} gap={3}>
            <Request row={row} />
            <Columns always gap={2}>
              <Button label={t('reject')} onPress={() => setRejecting(row)} />
              <Button label={t('approve')} onPress={() => approve(row)} />
            </Columns>
          </Columns>
          <Divider />
        </Fragment>
      ))}
      {rejecting && <RejectDialog row={rejecting} onClose={() => setRejecting(undefined)} />}
    </Stack>
  );
}

function Request({ row }: { row: Absence }) {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const names = useUserNames();
  const cost = useCost()(row);
  const meanwhile = useRows(absence, {
    where: { to: { gte: row.from }, from: { lte: row.to }, status: { not: 'rejected' }, userId: { not: row.userId } },
  });
  const others = [...new Set(meanwhile?.map(({ userId }) => names.get(userId)))].join(', ');
  return (
    <Stack gap={0.5}>
      <Text strong>{joined(names.get(row.userId), words.name(row))}</Text>
      <Text>{joined(words.range(row), cost?.days, row.note)}</Text>
      {cost?.remark ? (
        <Text variant="small" color={cost.isOverdrawn ? 'problem' : 'secondary'}>
          {cost.remark}
        </Text>
      ) : null}
      {others ? (
        <Text variant="small" color="secondary">
          {t('alsoAway', { names: others })}
        </Text>
      ) : null}
    </Stack>
  );
}

function RejectDialog({ row, onClose }: { row: Absence; onClose(): void }) {
  const t = useTexts(texts);
  const { decide } = useAbsenceActions();
  const form = useForm({
    schema: reasonOnly,
    values: { reason: '' },
    draft: `rejection/${row.id}`,
    async onSubmit({ reason }) {
      if (await decide(row, 'rejected', reason)) onClose();
    },
  });
  return (
    <FormDialog form={form} title={t('rejectTitle')} submitLabel={t('reject')} onClose={onClose}>
      <Request row={row} />
      <FormText form={form} name="reason" label={t('reason')} autoFocus />
    </FormDialog>
  );
}
