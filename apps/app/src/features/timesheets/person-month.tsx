import { present } from '@trades/domain/locale/present';
import { type SheetLine, type Wording, wordingOf } from '@trades/domain/timesheets/wording';
import { Inline, ListRow, makeStyles, Notice, Stack, space, Table, Text, useTheme } from '@trades/ui';
import { joined, useFormat, useLanguage, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useCompany } from '../../platform/session/device-context';
import { SomeRows } from '../shell/some-rows';
import { useUserNames } from '../team/names';
import { EntryDialog } from '../time/entry-dialog';
import { EntryStatus } from '../time/entry-status';
import { useProjectTitles } from '../time/words';
import { useMonth } from './month';
import { texts } from './texts';
import { useTimesheet } from './use-timesheet';

type Line = SheetLine & { cells: ReturnType<Wording['cells']> };

interface LinesProps {
  lines: Line[];
  words: Wording['words'];
  onOpen(entryId: string): void;
}

export function PersonMonth({ userId }: { userId: string }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { isOffice } = useTheme();
  const formats = useFormat();
  const place = { language: useLanguage().language, timeZone: useCompany().timeZone };
  const [openId, open] = useUrlState('entry', '');
  const sheet = useTimesheet(userId, useMonth().month);
  const names = useUserNames();
  const titleOf = useProjectTitles(sheet?.days.flatMap(({ entries }) => entries) ?? []);
  if (!sheet) return null;

  const wording = wordingOf(place, formats, (id) => names.get(id) ?? titleOf({ projectId: id }));
  const lines = wording.lines(sheet).map((line) => ({ ...line, cells: wording.cells(line) }));
  const Lines = isOffice ? LineTable : LineList;
  return (
    <Stack>
      <Inline wrap gap={isOffice ? 6 : 3} align="start">
        {wording.figures(sheet).map(({ label, value, strong }) => (
          <Stack key={label} gap={0} accessible role="group" aria-label={`${label} ${value}`} style={styles.figure}>
            <Text variant="small" color="secondary">
              {label}
            </Text>
            <Text figures strong={strong}>
              {value}
            </Text>
          </Stack>
        ))}
      </Inline>
      {sheet.minutes.target === null && <Notice text={t('noSchedule')} />}
      {sheet.minutes.target !== null && !sheet.isOver && (
        <Text variant="small" color="secondary">
          {wording.words.unfinished}
        </Text>
      )}
      <Lines lines={lines} words={wording.words} onOpen={open} />
      {openId !== '' && <EntryDialog id={openId} onClose={() => open('')} />}
    </Stack>
  );
}

function LineTable({ lines, words, onOpen }: LinesProps) {
  const styles = useStyles();
  const figure = (key: keyof Line['cells'], title: string, width: number, hideBelow = 0) => ({
    key,
    title,
    width,
    hideBelow,
    numeric: true,
    cell: ({ cells }: Line) => cells[key],
  });
  const activity = ({ cells, remarks }: Line) => (
    <Stack gap={0} grow style={styles.activity}>
      <Text numberOfLines={1}>{cells.activity}</Text>
      {remarks.length > 0 && (
        <Text variant="small" color="waiting">
          {remarks.join('\n')}
        </Text>
      )}
    </Stack>
  );
  return (
    <Table
      label={words.days}
      rows={lines}
      onOpen={({ entry }) => entry && onOpen(entry.id)}
      columns={[
        {
          key: 'day',
          title: words.day,
          width: 112,
          cell: ({ cells, day }) => (
            <Text color={day?.isWorkday ? 'text' : 'secondary'} strong={day?.isWorkday}>
              {cells.day}
            </Text>
          ),
        },
        figure('start', words.start, 60),
        figure('end', words.end, 60),
        figure('break', words.break, 56, 720),
        figure('duration', words.duration, 72),
        { key: 'activity', title: words.activity, cell: activity },
        {
          key: 'status',
          title: words.status,
          width: 140,
          hideBelow: 660,
          cell: ({ entry }) => entry && <EntryStatus entry={entry} />,
        },
        figure('credited', words.minutes.credited, 80, 1000),
        figure('target', words.minutes.target, 60, 860),
        figure('difference', words.minutes.difference, 84),
      ]}
    />
  );
}

function LineList({ lines, words, onOpen }: LinesProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const told = lines.filter(({ cells, remarks }) => cells.activity || cells.difference || remarks.length > 0);
  return (
    <Stack gap={0}>
      <SomeRows rows={told} firstCount={Number.POSITIVE_INFINITY} none={t('nothing')}>
        {({ cells, day, entry, remarks }) => (
          <>
            {day && (
              <Inline wrap justify="between" style={styles.day}>
                <Text strong>{cells.day}</Text>
                <Text variant="small" color="secondary" figures>
                  {joined(cells.target && `${words.minutes.target} ${cells.target}`, cells.difference)}
                </Text>
              </Inline>
            )}
            {cells.activity ? (
              <ListRow
                title={cells.activity}
                subtitle={joined(
                  present(cells.start, cells.end).join('–'),
                  cells.break && `${words.break} ${cells.break}`,
                )}
                value={cells.duration || cells.credited}
                trailing={entry && <EntryStatus entry={entry} />}
                onPress={entry && (() => onOpen(entry.id))}
              />
            ) : null}
            {remarks.length > 0 && (
              <Text variant="small" color="waiting" style={styles.activity}>
                {remarks.join('\n')}
              </Text>
            )}
          </>
        )}
      </SomeRows>
    </Stack>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  figure: isOffice ? {} : { flexBasis: '46%', flexGrow: 1 },
  activity: { paddingVertical: space(1.5) },
  day: {
    marginHorizontal: -size.gutter,
    paddingHorizontal: size.gutter,
    paddingVertical: space(2),
    backgroundColor: color.ground,
  },
}));
