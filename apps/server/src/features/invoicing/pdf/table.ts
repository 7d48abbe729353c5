import type { Printable } from '@trades/domain/invoicing/print/printable';
import type { PrintedRow } from '@trades/domain/invoicing/print/rows';
import { WORDS } from '@trades/domain/invoicing/words';
import { holdsNextLine, type Strip } from './flow';
import type { Pen } from './pen';
import { INK, LEFT, lineHeight, mm, STYLES, type Style } from './style';

const GAP = mm(4);
const PADDING = 4.5;
const DESCRIPTION_WIDTH_MIN = mm(42);

const CARRY_HEIGHT = lineHeight(STYLES.aside) + 2 * PADDING;

/** Each column is as wide as its content, and the description takes the rest. Very long figures shrink the type. */
function measureColumns(pen: Pen, { columns, rows }: Printable) {
  const widths = columns.map(({ key, label }) =>
    key === 'description'
      ? 0
      : Math.max(pen.width(label, STYLES.columnHead), ...rows.map((row) => pen.width(row[key], STYLES.body))),
  );
  const room = pen.right - LEFT - GAP * (columns.length - 1);
  const taken = widths.reduce((all, width) => all + width);
  const scale = Math.min(1, (room - DESCRIPTION_WIDTH_MIN) / taken);
  const text = { left: LEFT + (widths[0] ?? 0) * scale + GAP, width: room - taken * scale };

  let left = LEFT;
  const placed = columns.map((column, index) => {
    const width = column.key === 'description' ? text.width : (widths[index] ?? 0) * scale;
    const x = column.align === 'left' ? left : left + width;
    left += width + GAP;
    return { ...column, x };
  });
  return { columns: placed, text, scaled: (style: Style) => ({ ...style, size: style.size * scale }) };
}

function rowStrips(pen: Pen, row: PrintedRow, { columns, text, scaled }: ReturnType<typeof measureColumns>): Strip[] {
  const isHeading = row.kind === 'heading';
  const style = scaled(isHeading ? STYLES.strong : STYLES.body);
  const wrapped = (words: string, style: Style) => pen.wrap(words, style, text.width).map((line) => ({ line, style }));
  const lines = [
    ...wrapped(row.description, style),
    ...row.details.flatMap((each) => wrapped(each, scaled(STYLES.small))),
  ];

  return lines.map((each, index) => {
    const isLast = index === lines.length - 1;
    const above = index === 0 ? PADDING * (isHeading ? 2.5 : 1) : 0;
    const height = above + lineHeight(each.style) + (isLast ? PADDING : 0);
    return {
      height,
      keepWithNext: isHeading || holdsNextLine(index, lines.length),
      draw(top) {
        for (const { key, x, align } of columns) {
          if (key === 'description') pen.write(each.line, each.style, x, top + above);
          else if (index === 0) pen.write(row[key], style, x, top + above, align);
        }
        if (isLast) pen.rule(top + height);
      },
    };
  });
}

function sumStrips(pen: Pen, { sums }: Printable): Strip[] {
  const styleOf = (strong: boolean) => (strong ? STYLES.title : STYLES.body);
  const widths = sums.map(({ label, value, strong }) => pen.width(label + value, styleOf(strong)) + 2 * GAP);
  const left = pen.right - Math.max(mm(72), ...widths);
  return sums.map(({ label, value, strong }, index) => {
    const above = strong || index === 0 ? 2 * PADDING : 2;
    return {
      height: above + lineHeight(styleOf(strong)),
      keepWithNext: true,
      draw(top) {
        if (strong && index > 0) pen.rule(top + PADDING, { from: left, color: INK.text });
        pen.write(label, styleOf(strong), left, top + above);
        pen.write(value, styleOf(strong), pen.right, top + above, 'right');
      },
    };
  });
}

/** The lines and their sums. A page that breaks them repeats the head, and carries the sum over. */
export function table(pen: Pen, printable: Printable): Strip[] {
  const words = WORDS[printable.language];
  const measured = measureColumns(pen, printable);
  const headHeight = lineHeight(STYLES.columnHead) + PADDING;
  const head: Strip = {
    height: headHeight,
    keepWithNext: true,
    draw(top) {
      for (const { label, x, align } of measured.columns)
        pen.write(label, measured.scaled(STYLES.columnHead), x, top, align);
      pen.rule(top + headHeight, { color: INK.text });
    },
  };
  const carry = (label: string, sum: string, isRuled: boolean): Strip => ({
    height: CARRY_HEIGHT,
    draw(top) {
      pen.write(`${label}   ${sum}`, STYLES.aside, pen.right, top + PADDING, 'right');
      if (isRuled) pen.rule(top + CARRY_HEIGHT);
    },
  });
  const breakAfter = (row: PrintedRow | undefined): Strip['atBreak'] =>
    row &&
    (() => ({
      foot: carry(words.carriedForward, row.carried, false),
      head: [head, carry(words.broughtForward, row.carried, true)],
    }));

  const { rows } = printable;
  // A row's amount stands on its first line, so a break within the row carries it too.
  const body = rows.flatMap((row, index) =>
    rowStrips(pen, row, measured).map((strip, line) => ({
      ...strip,
      atBreak: breakAfter(line === 0 ? rows[index - 1] : row),
    })),
  );
  const last = body.at(-1);
  if (last) last.keepWithNext = true;
  return [head, ...body, ...sumStrips(pen, printable)];
}
