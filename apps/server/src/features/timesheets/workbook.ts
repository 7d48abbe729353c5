import { countedMinutes } from '@trades/domain/timesheets/balance';
import { FIGURES, type SheetLine } from '@trades/domain/timesheets/wording';
import writeXlsxFile, { type Cell } from 'write-excel-file/node';
import type { WordedSheets } from './read';

type Column<Row> = [title: string, width: number, cell: (row: Row) => Cell];

// Typed as a string, so that `=…` in a name or a note never becomes a formula.
const text = (value = ''): Cell => (value ? { value, type: String, format: '@' } : null);

// Decimal hours, as payroll wants them. A spreadsheet cannot show a negative time.
const hours = (minutes?: number | null): Cell =>
  typeof minutes === 'number' ? { value: minutes / 60, type: Number, format: '0.00' } : null;

const inHours = (title: string) => `${title} (h)`;

const worksheet = <Row>(sheet: string, rows: Row[], columns: Column<Row>[]) => ({
  sheet,
  stickyRowsCount: 1,
  columns: columns.map(([, width]) => ({ width })),
  data: [
    columns.map(([value]): Cell => ({ value, fontWeight: 'bold' })),
    ...rows.map((row) => columns.map(([, , cell]) => cell(row))),
  ],
});

/** One worksheet with every line, to filter and add up, and one with each person's sums. */
export function sheetsWorkbook({ sheets, wording: { words, lines, cells } }: WordedSheets): Promise<Buffer> {
  const all = sheets.flatMap(({ person, sheet }) => lines(sheet).map((line) => ({ ...line, person })));
  const worked = ({ entry }: SheetLine) => hours(entry && countedMinutes([entry]));
  const days = worksheet(words.days, all, [
    [words.person, 24, ({ person }) => text(person.name)],
    [words.day, 12, ({ date }) => ({ value: new Date(date), type: Date, format: 'yyyy-mm-dd' })],
    [words.start, 8, (line) => text(cells(line).start)],
    [words.end, 8, (line) => text(cells(line).end)],
    [inHours(words.break), 10, ({ entry }) => hours(entry?.breakMinutes)],
    [inHours(words.minutes.worked), 14, worked],
    [inHours(words.minutes.travel), 18, (line) => (line.entry?.kind === 'travel' ? worked(line) : null)],
    [words.project, 36, ({ project }) => text(project)],
    [words.away, 26, ({ away }) => text(away)],
    [inHours(words.minutes.credited), 14, ({ day }) => hours(day?.creditedMinutes || null)],
    [inHours(words.minutes.target), 10, ({ day }) => hours(day?.targetMinutes)],
    [inHours(words.minutes.difference), 14, ({ day }) => hours(day?.differenceMinutes)],
    [words.status, 14, (line) => text(cells(line).status)],
    [words.remarks, 50, ({ remarks }) => text(remarks.join('; '))],
    [words.note, 50, ({ entry }) => text(entry?.note)],
  ]);
  const totals = worksheet(words.totals, sheets, [
    [words.person, 24, ({ person }) => text(person.name)],
    ...FIGURES.map(
      (name): Column<(typeof sheets)[number]> => [
        inHours(words.minutes[name]),
        20,
        ({ sheet }) => hours(sheet.minutes[name]),
      ],
    ),
    [words.vacationDays, 15, ({ sheet }) => sheet.vacationDays],
    [words.sickDays, 15, ({ sheet }) => sheet.sickDays],
  ]);
  return writeXlsxFile([days, totals]).toBuffer();
}
