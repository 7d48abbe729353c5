import type { Timesheet } from '@trades/domain/timesheets/timesheet';
import type { Wording } from '@trades/domain/timesheets/wording';
import { PAGE_BREAK, paragraph, type Strip, space } from '../../platform/pdf/flow';
import { oneLine } from '../../platform/pdf/letterhead';
import { type Paper, plainLetterhead } from '../../platform/pdf/paper';
import type { Pen } from '../../platform/pdf/pen';
import { signatureLines } from '../../platform/pdf/signature-lines';
import { LEFT, lineHeight, mm, STYLES } from '../../platform/pdf/style';
import { type Table, table } from '../../platform/pdf/table';
import type { WordedSheets } from './read';

const FIGURES_PER_ROW = 5;
const FIGURE_HEIGHT = lineHeight(STYLES.small) + lineHeight(STYLES.title) + 4;

const daysOf = (sheet: Timesheet, { words, formats, lines, cells }: Wording): Table => ({
  dense: true,
  columns: [
    { key: 'day', label: words.day, align: 'left' },
    ...(['start', 'end', 'break', 'duration'] as const).map((key) => ({
      key,
      label: words[key],
      align: 'right' as const,
    })),
    { key: 'description', label: words.activity, align: 'left' },
    { key: 'status', label: words.status, align: 'left' },
    ...(['credited', 'target', 'difference'] as const).map((key) => ({
      key,
      label: words.minutes[key],
      align: 'right' as const,
    })),
  ],
  rows: lines(sheet).map((line) => {
    const { activity, ...rest } = cells(line);
    // Every line has its date, since a page may break within a day.
    return { cells: { ...rest, day: formats.day(line.date), description: oneLine(activity) }, details: line.remarks };
  }),
  sums: [],
});

const figureGrid = (pen: Pen, figures: ReturnType<Wording['figures']>): Strip => ({
  height: Math.ceil(figures.length / FIGURES_PER_ROW) * FIGURE_HEIGHT,
  draw(top) {
    for (const [index, { label, value, strong }] of figures.entries()) {
      const x = LEFT + ((index % FIGURES_PER_ROW) * (pen.right - LEFT)) / FIGURES_PER_ROW;
      const y = top + Math.floor(index / FIGURES_PER_ROW) * FIGURE_HEIGHT;
      pen.write(label, STYLES.small, x, y);
      pen.write(value, strong ? STYLES.title : STYLES.address, x, y + lineHeight(STYLES.small));
    }
  },
});

const continuedUnder = (title: Strip[], strips: Strip[]): Strip[] =>
  strips.map((strip) => {
    const broken = strip.atBreak?.();
    return broken ? { ...strip, atBreak: () => ({ ...broken, head: [...title, ...broken.head] }) } : strip;
  });

/** Each person begins a page, so that the sheets can be handed out. */
export function sheetsPaper({ firm, month, language, sheets, wording }: WordedSheets): Paper {
  const { words, formats } = wording;
  const heading = `${words.timesheet} ${formats.month(month)}`;
  return {
    ...plainLetterhead(firm),
    language,
    heading,
    content: (pen) =>
      sheets.flatMap(({ person, sheet }, index) => {
        const title = (text: string) => paragraph(pen, oneLine(text), STYLES.title, 0);
        return [
          // Later pages have the heading in their running head.
          ...(index === 0 ? title(`${heading} · ${person.name}`) : [PAGE_BREAK, ...title(person.name)]),
          space(6),
          figureGrid(pen, wording.figures(sheet)),
          ...paragraph(pen, sheet.isOver ? '' : words.unfinished, STYLES.small, 0),
          space(8),
          ...continuedUnder([...title(person.name), space(6)], table(pen, daysOf(sheet, wording))),
          signatureLines(pen, [words.employeeSigns, words.employerSigns], mm(13)),
        ];
      }),
  };
}
