import { oneLine } from './letterhead';
import type { Paper } from './paper';
import type { Pen } from './pen';
import { LEFT, lineHeight, mm, STYLES } from './style';

const GAP_MIN = mm(4);
const BOTTOM_MARGIN = mm(11);

/** The widest that a column may be, once those that need less than their share have given the rest away. */
function widthMaxOf(widths: number[], room: number): number {
  const share = room / widths.length;
  const wide = widths.filter((width) => width > share);
  if (wide.length === 0 || wide.length === widths.length) return share;
  return widthMaxOf(
    wide,
    widths.reduce((rest, width) => (width > share ? rest : rest - width), room),
  );
}

/** Measured once, and drawn on every page. */
export function footer(pen: Pen, paper: Paper): { top: number; draw(): void } {
  const style = STYLES.fine;
  const room = pen.right - LEFT;
  const widthOf = (lines: string[]) => Math.max(...lines.map((line) => pen.width(line, style)));
  const given = paper.footer.map((column) => column.map(oneLine));
  const widthMax = widthMaxOf(given.map(widthOf), room - GAP_MIN * (given.length - 1));
  const columns = given.map((column) => column.flatMap((line) => pen.wrap(line, style, widthMax)));
  const gap = columns.reduce((rest, column) => rest - widthOf(column), room) / Math.max(1, columns.length - 1);

  const legal = paper.legalFooter ? pen.wrap(paper.legalFooter.replace(/\s+/g, ' '), style, room) : [];
  const legalTop = pen.pdf.page.height - BOTTOM_MARGIN - legal.length * lineHeight(style);
  const columnsTop = legalTop - 3 - Math.max(...columns.map(({ length }) => length)) * lineHeight(style);
  const top = columnsTop - 6;
  return {
    top,
    draw() {
      pen.rule(top);
      let left = LEFT;
      for (const column of columns) {
        pen.writeLines(column, style, left, columnsTop);
        left += widthOf(column) + gap;
      }
      pen.writeLines(legal, style, LEFT, legalTop);
    },
  };
}
