import { awaitsDecision, canReopen } from '@trades/domain/time/decide';
import { totalMinutes } from '@trades/domain/time/shift';
import { type TimeEntry, timeEntry } from '@trades/domain/time/time-entry';
import { Button, EmptyState, makeStyles, Screen, Stack, space, Tabs, useTheme } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../../platform/database/hooks';
import { useTexts } from '../../../platform/language';
import { useUrlState } from '../../../platform/navigation/url-state';
import { useWaitingAbsences } from '../../absences/use-leave';
import { WaitingAbsences } from '../../absences/waiting-absences';
import { EntryDialog } from '../entry-dialog';
import { NoHours } from '../no-hours';
import { useWeek, WeekPicker } from '../week';
import { Elsewhere } from './elsewhere';
import { useLines } from './lines';
import { RejectDialog } from './reject-dialog';
import { Review, useReview } from './review';
import { texts } from './texts';
import { useDecisions } from './use-decisions';
import { WeekList } from './week-list';
import { WeekTable } from './week-table';

const VIEWS = ['all', 'waiting', 'review', 'absences'] as const;
const NONE: ReadonlySet<string> = new Set();

export function ApprovalsScreen() {
  const t = useTexts(texts);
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
  const shown = { all: entries, waiting, review: [], absences: [] }[view];
  const showsWeek = view === 'all' || view === 'waiting';
  const counts = {
    all: undefined,
    waiting: waiting.length,
    review: useReview().count,
    absences: useWaitingAbsences()?.length,
  };
  const selected = shown.filter(({ id }) => selectedIds.has(id));
  const toDecide = (selected.length > 0 ? selected : shown).filter(awaitsDecision);
  const toReopen = selected.filter(canReopen);
  const deselect = (done: boolean) => done && select(NONE);

  const header = (
    <>
      <Stack style={styles.week}>
        <WeekPicker week={week} minutes={totalMinutes(entries)} />
      </Stack>
      <Elsewhere week={week} onReview={() => setView('review')} />
    </>
  );
  const empty =
    entries.length > 0 ? <EmptyState icon="done" title={t('nothingWaiting')} /> : <NoHours hint={t('noHoursHint')} />;
  const shared = {
    lines: useLines(shown),
    empty: read && shown.length === 0 && empty,
    onOpen: open,
    onReject: setRejecting,
  };
  const count = toDecide.length;

  return (
    <Screen
      title={t('approvals')}
      back={isOffice ? undefined : '/more'}
      layout={showsWeek ? 'fill' : 'form'}
      toolbar={
        <Tabs
          label={t('show')}
          tabs={VIEWS.map((value) => ({ value, label: t(value), count: counts[value] }))}
          value={view}
          onChange={setView}
        />
      }
      actions={
        <>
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
            label={t(selected.length > 0 ? 'approveSelection' : 'approveWeek', { count })}
            icon="check"
            variant="primary"
            onPress={() => approve(toDecide).then(deselect)}
          />
        )
      }
    >
      {view === 'review' && <Review onOpen={open} />}
      {view === 'absences' && <WaitingAbsences />}
      {showsWeek && !isOffice && <WeekList {...shared} header={header} />}
      {showsWeek && isOffice && (
        <>
          {header}
          <WeekTable {...shared} selectedIds={selectedIds} onSelect={select} />
        </>
      )}
      {openId !== '' && <EntryDialog id={openId} onClose={() => open('')} />}
      {rejecting && (
        <RejectDialog entries={rejecting} onRejected={() => select(NONE)} onClose={() => setRejecting(undefined)} />
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ size }) => ({
  week: { paddingTop: space(1), paddingBottom: space(3), paddingHorizontal: size.gutter },
}));
