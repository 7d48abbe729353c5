import { dateIn } from '@trades/domain/calendar/zone';
import { resumedAt } from '@trades/domain/time/breaks';
import type { TimeEntry } from '@trades/domain/time/time-entry';
import { type Warning, warningsOf } from '@trades/domain/time/warnings';
import { Notice } from '@trades/ui';
import { useFormat, useTexts } from '../../../platform/language';
import { useActor, useCompany } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { useEntriesNear } from '../use-entries-near';
import { useNow } from '../use-now';
import { texts } from './texts';

const toFullMinute = (instant: string) => `${instant.slice(0, 16)}:00.000Z`;

/** The running clock counts too, so that a warning comes while something can still be done about it. */
export function WarningsOfToday({ running }: { running?: TimeEntry }) {
  const company = useCompany();
  const today = useToday();
  const now = useNow(toFullMinute);
  const near = useEntriesNear(today, [-2, 0], useActor().userId)?.filter(({ id }) => id !== running?.id) ?? [];
  const soFar = running ? [{ ...resumedAt(running, now), endedAt: now }] : [];
  const warnings = warningsOf([...near, ...soFar], company);
  const ofToday = [...near.filter(({ startedAt }) => dateIn(startedAt, company.timeZone) === today), ...soFar];
  return <WarningNotices warnings={ofToday.flatMap(({ id }) => warnings.get(id) ?? [])} />;
}

export function WarningsOfEntry({ entry }: { entry: TimeEntry }) {
  const company = useCompany();
  const near = useEntriesNear(dateIn(entry.startedAt, company.timeZone), [-1, 1], entry.userId);
  return <WarningNotices warnings={warningsOf(near ?? [], company).get(entry.id) ?? []} />;
}

function WarningNotices({ warnings }: { warnings: Warning[] }) {
  const t = useTexts(texts);
  const { duration } = useFormat();

  function sentence(warning: Warning): string {
    if (warning.kind === 'overlap') return t('overlapText', { minutes: duration(warning.minutes) });
    const { limit, source } = warning;
    if (warning.kind === 'recordedLate') return t('recordedLateText', { limit, source });
    const { kind, minutes } = warning;
    if (kind === 'shortBreak') return t('shortBreakText', { minutes, limit, source });
    return t(`${kind}Text`, { minutes: duration(minutes), limit: duration(limit), source });
  }

  const onePerKind = new Map(warnings.map((warning) => [warning.kind, warning]));
  return [...onePerKind].map(([kind, warning]) => (
    <Notice key={kind} tone="waiting" title={t(kind)} text={sentence(warning)} />
  ));
}
