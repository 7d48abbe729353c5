import { isForgotten } from '@trades/domain/time/shift';
import { timeEntry } from '@trades/domain/time/time-entry';
import { Avatar, ListRow, Section } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { clockState } from '../time/clock-state';
import { EntryStatus } from '../time/entry-status';
import { useProjectTitles } from '../time/words';
import { texts } from './texts';

const PEOPLE_SHOWN = 12;

export function AtWork({ hideEmpty }: { hideEmpty: boolean }) {
  const t = useTexts(texts);
  const format = useFormat();
  const names = useUserNames();
  const now = useDevice().now();
  const started = useRows(timeEntry, { where: { status: 'running' }, orderBy: { startedAt: 'asc' } });
  const running = started?.filter((entry) => !isForgotten(entry, now));
  const titleOf = useProjectTitles(running ?? []);
  if (hideEmpty && !running?.length) return null;
  const nameOf = ({ userId }: { userId: string }) => names.get(userId) ?? '';
  return (
    <Section title={t('clockedIn')} flush>
      <SomeRows rows={running} firstCount={PEOPLE_SHOWN} none={t('nobodyClockedIn')}>
        {(entry) => (
          <ListRow
            leading={<Avatar name={nameOf(entry)} />}
            title={nameOf(entry)}
            subtitle={titleOf(entry)}
            value={t('since', { time: format.time(clockState(entry).since) })}
            trailing={entry.breakStartedAt && <EntryStatus entry={entry} />}
          />
        )}
      </SomeRows>
    </Section>
  );
}
