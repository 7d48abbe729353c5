import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Button, Notice } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useActor } from '../../platform/session/device-context';
import { EntryDialog } from './entry-dialog';
import { texts } from './texts';
import { useShiftWords } from './words';

const SHOWN_MAX = 2;

/** The latest entries that wait for their owner, whichever week they lie in. */
export function Reminders({ unended }: { unended: TimeEntry[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const words = useShiftWords();
  const [openId, setOpenId] = useState<string>();
  const rejected = useRows(timeEntry, {
    where: { userId: useActor().userId, status: 'rejected' },
    orderBy: { startedAt: 'desc' },
    limit: SHOWN_MAX,
  });
  return (
    <>
      {unended.slice(0, SHOWN_MAX).map(({ id, status, startedAt }) => (
        <Notice
          key={id}
          tone="waiting"
          title={t('whenEnded')}
          text={t(status === 'running' ? 'forgotten' : 'withoutEnd', { start: format.dateTime(startedAt) })}
          action={<Button label={t('enterEnd')} onPress={() => setOpenId(id)} />}
        />
      ))}
      {rejected?.map((entry) => (
        <Notice
          key={entry.id}
          tone="problem"
          title={t('rejectedOn', { day: words.day(entry) })}
          text={entry.rejectionReason}
          action={<Button label={t('correct')} onPress={() => setOpenId(entry.id)} />}
        />
      ))}
      {openId && <EntryDialog id={openId} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
