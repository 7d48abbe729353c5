import { holdsNextLine, type Strip, space } from './flow';
import type { Pen } from './pen';
import { INK, LEFT, lineHeight, mm, STYLES, type Style } from './style';

const GAP = mm(4);
const PADDING = 4.5;
const DENSE = { gap: mm(2.5), padding: 1.2, scale: 0.85 };
const ROOMY = { gap: GAP, padding: PADDING, scale: 1 };
const DESCRIPTION_WIDTH_MIN = mm(42);

const CARRY_HEIGHT = lineHeight(STYLES.aside) + 2 * PADDING;

export interface TableRow {
  /** By the columns' keys. Only `description` wraps. */
  cells: Record<string, string>;
  isHeading?: boolean;
  /** Small lines under the description. */
  details?: string[];
  /** The sum up to and including this row. */
  carried?: string;
}

export interface Table {
  /** One of them has the key `description`. */
  columns: { key: string; label: string; align: 'left' | 'right' }[];
  rows: TableRow[];
  sums: { label: string; value: string; strong: boolean }[];
  /** The labels under which a page break shows the rows' `carried`. */
  carry?: { forward: string; brought: string };
  /** Smaller and tighter, so that a month of days fits a page. */
  dense?: boolean;
}

/** Each column is as wide as its content, and the description takes the rest. Very long figures shrink the type. */
function measureColumns(pen: Pen, { columns, rows, dense }: Table) {
  const { gap, padding, scale: scaleMax } = dense ? DENSE : ROOMY;
  const widths = columns.map(({ key, label }) =>
    key === 'description'
      ? 0
      : Math.max(
          pen.width(label, STYLES.columnHead),
          ...rows.map((row) => pen.width(row.cells[key] ?? '', STYLES.body)),
        ),
  );
  const room = pen.right - LEFT - gap * (columns.length - 1);
  const taken = widths.reduce((all, width) => all + width);
  const scale = Math.min(scaleMax, (room - DESCRIPTION_WIDTH_MIN) / taken);
  const textWidth = room - taken * scale;

  let left = LEFT;
  const placed = columns.map((column, index) => {
    const width = column.key === 'description' ? textWidth : (widths[index] ?? 0) * scale;
    const x = column.align === 'left' ? left : left + width;
    left += width + gap;
    return { ...column, x };
  });
  return { columns: placed, textWidth, padding, scaled: (style: Style) => ({ ...style, size: style.size * scale }) };
}

function rowStrips(
  pen: Pen,
  row: TableRow,
  { columns, textWidth, padding, scaled }: ReturnType<typeof measureColumns>,
): Strip[] {
  const { isHeading, details = [] } = row;
  const style = scaled(isHeading ? STYLES.strong : STYLES.body);
  const wrapped = (words: string, style: Style) => pen.wrap(words, style, textWidth).map((line) => ({ line, style }));
  const lines = [
    ...wrapped(row.cells.description ?? '', style),
    ...details.flatMap((each) => wrapped(each, scaled(STYLES.small))),
  ];

  return lines.map((each, index) => {
    const isLast = index === lines.length - 1;
    const above = index === 0 ? padding * (isHeading ? 2.5 : 1) : 0;
    const height = above + lineHeight(each.style) + (isLast ? padding : 0);
    return {
      height,
      keepWithNext: isHeading || holdsNextLine(index, lines.length),
      draw(top) {
        for (const { key, x, align } of columns) {
          if (key === 'description') pen.write(each.line, each.style, x, top + above);
          else if (index === 0) pen.write(row.cells[key] ?? '', style, x, top + above, align);
        }
        if (isLast) pen.rule(top + height);
      },
    };
  });
}

function sumStrips(pen: Pen, { sums }: Table): Strip[] {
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

/** The rows and their sums. A page that breaks them repeats the head, and carries the sum over. */
export function table(pen: Pen, given: Table): Strip[] {
  const { rows, carry: labels } = given;
  const measured = measureColumns(pen, given);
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
  const breakAfter = (row: TableRow | undefined): Strip['atBreak'] =>
    row &&
    (() =>
      labels && row.carried
        ? { foot: carry(labels.forward, row.carried, false), head: [head, carry(labels.brought, row.carried, true)] }
        : { foot: space(0), head: [head] });

  // A row's amount stands on its first line, so a break within the row carries it too.
  const body = rows.flatMap((row, index) =>
    rowStrips(pen, row, measured).map((strip, line) => ({
      ...strip,
      atBreak: breakAfter(line === 0 ? rows[index - 1] : row),
    })),
  );
  if (given.sums.length === 0) return [head, ...body];
  const last = body.at(-1);
  if (last) last.keepWithNext = true;
  return [head, ...body, ...sumStrips(pen, given)];
}
