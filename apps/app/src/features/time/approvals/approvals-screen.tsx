import { awaitsDecision, canReopen } from '@trades/domain/time/decide';
import { timeDeletion } from '@trades/domain/time/deletion';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Button, EmptyState, makeStyles, Screen, Stack, space, Tabs, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useCount, useRows } from '../../../platform/database/hooks';
import { useTexts } from '../../../platform/language';
import { useUrlState } from '../../../platform/navigation/url-state';
import { useWaitingAbsences } from '../../absences/use-leave';
import { WaitingAbsences } from '../../absences/waiting-absences';
import { DeletedHours } from '../deleted-hours';
import { EntryDialog } from '../entry-dialog';
import { NoHours } from '../no-hours';
import { texts as timeTexts } from '../texts';
import { useWeekWarnings } from '../warnings/use-week-warnings';
import { useWeek, WeekPicker } from '../week';
import { CrewHoursDialog } from './crew-hours-dialog';
import { Elsewhere } from './elsewhere';
import { useLines } from './lines';
import { RejectDialog } from './reject-dialog';
import { Review, useReview } from './review';
import { texts } from './texts';
import { useDecisions } from './use-decisions';
import { WeekList } from './week-list';
import { WeekTable } from './week-table';

const VIEWS = ['all', 'waiting', 'warned', 'review', 'absences', 'deleted'] as const;
type View = (typeof VIEWS)[number];
const NEW = 'new';
const NONE: ReadonlySet<string> = new Set();

export function ApprovalsScreen() {
  const t = useTexts(texts);
  const word = useTexts(timeTexts);
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { approve, reopen } = useDecisions();
  const week = useWeek();
  const [view, setView] = useUrlState('show', 'all', VIEWS);
  const [openId, open] = useUrlState('entry', '');
  const [selectedIds, select] = useState(NONE);
  const [rejecting, setRejecting] = useState<TimeEntry[]>();

  const read = useRows(timeEntry, { where: { startedAt: week.span }, orderBy: { startedAt: 'asc' } });
  const entries = read ?? [];
  const waiting = entries.filter(awaitsDecision);
  const warnings = useWeekWarnings(week.monday, read);
  const warned = entries.filter(({ id }) => warnings.has(id));
  const listed = { all: entries, waiting, warned, review: undefined, absences: undefined, deleted: undefined }[view];
  const shown = listed ?? [];
  const counts = {
    all: undefined,
    waiting: waiting.length,
    warned: warned.length,
    review: useReview().count,
    absences: useWaitingAbsences()?.length,
    deleted: useCount(timeDeletion, { startedAt: week.span }),
  };
  const rare: Partial<Record<View, boolean>> = {
    warned: isOffice && warned.length > 0,
    deleted: Boolean(counts.deleted),
  };
  const isOffered = (each: View) => each === view || (rare[each] ?? true);
  const selected = shown.filter(({ id }) => selectedIds.has(id));
  const toDecide = (selected.length > 0 ? selected : shown).filter(awaitsDecision);
  const toReopen = selected.filter(canReopen);
  const deselect = (done: boolean) => done && select(NONE);

  const header = (
    <>
      <Stack style={styles.week}>
        <WeekPicker week={week} entries={entries} />
      </Stack>
      <Elsewhere week={week} onReview={() => setView('review')} />
    </>
  );
  const allClear = <EmptyState icon="done" title={t(view === 'warned' ? 'noWarnings' : 'nothingWaiting')} />;
  const empty = entries.length > 0 ? allClear : <NoHours hint={t('noHoursHint')} />;
  const shared = {
    lines: useLines(shown),
    warnings,
    empty: read && shown.length === 0 && empty,
    onOpen: open,
    onReject: setRejecting,
  };
  const count = toDecide.length;
  const approveShown = view === 'warned' ? 'approveAll' : 'approveWeek';

  return (
    <Screen
      title={t('approvals')}
      back={isOffice ? undefined : '/more'}
      layout={listed ? 'fill' : 'form'}
      toolbar={
        <Tabs
          label={t('show')}
          tabs={VIEWS.filter(isOffered).map((value) => ({ value, label: t(value), count: counts[value] }))}
          value={view}
          onChange={setView}
        />
      }
      actions={
        <>
          {listed && selected.length === 0 && (
            <Button label={word('addEntry')} icon="add" iconOnly={!isOffice} onPress={() => open(NEW)} />
          )}
          {toReopen.length > 0 && (
            <Button
              label={t('reopenSelection', { count: toReopen.length })}
              onPress={() => reopen(toReopen).then(deselect)}
            />
          )}
          {selected.length > 0 && count > 0 && (
            <Button label={t('rejectSelection', { count })} onPress={() => setRejecting(toDecide)} />
          )}
        </>
      }
      mainAction={
        count > 0 && (
          <Button
            label={t(selected.length > 0 ? 'approveSelection' : approveShown, { count })}
            icon="check"
            variant="primary"
            onPress={() => approve(toDecide).then(deselect)}
          />
        )
      }
    >
      {view === 'review' && <Review onOpen={open} />}
      {view === 'absences' && <WaitingAbsences />}
      {listed && !isOffice && <WeekList {...shared} header={header} />}
      {listed && isOffice && (
        <>
          {header}
          <WeekTable {...shared} selectedIds={selectedIds} onSelect={select} />
        </>
      )}
      {view === 'deleted' && (
        <>
          <WeekPicker week={week} entries={entries} />
          <DeletedHours week={week} />
          {counts.deleted === 0 && <EmptyState icon="done" title={t('nothingDeleted')} />}
        </>
      )}
      {openId === NEW && <CrewHoursDialog monday={week.monday} onClose={() => open('')} />}
      {openId !== NEW && openId !== '' && <EntryDialog id={openId} onClose={() => open('')} />}
      {rejecting && (
        <RejectDialog entries={rejecting} onRejected={() => select(NONE)} onClose={() => setRejecting(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ size }) => ({
  week: { paddingTop: space(1), paddingBottom: space(3), paddingHorizontal: size.gutter },
}));
