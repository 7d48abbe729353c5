import type { Pen } from './pen';
import { LEFT, lineHeight, type Style } from './style';

/** A slice of the page's width, which is never split. */
export interface Strip {
  height: number;
  /** Absent for space, which is dropped at the top of a page. */
  draw?(top: number): void;
  keepWithNext?: boolean;
  /** If a page breaks before this strip: what ends the old page, and what starts the new. */
  atBreak?(): { foot: Strip; head: Strip[] };
}

interface Frame {
  firstTop: number;
  top: number;
  bottom: number;
  addPage(): void;
}

export const space = (height: number): Strip => ({ height, keepWithNext: true });

export const PAGE_BREAK: Strip = space(0);

const UNBROKEN_LINES_MAX = 8;

/** A short text stays whole. A long one leaves at least two lines on either side of a break. */
export const holdsNextLine = (index: number, count: number): boolean =>
  index < count - 1 && (count <= UNBROKEN_LINES_MAX || index === 0 || index === count - 2);

export function paragraph(pen: Pen, text: string, style: Style, spaceBefore: number): Strip[] {
  if (!text) return [];
  const strips = pen.wrap(text, style, pen.right - LEFT).map((line, index, { length }) => ({
    height: lineHeight(style),
    keepWithNext: holdsNextLine(index, length),
    draw: (top: number) => pen.write(line, style, LEFT, top),
  }));
  return [space(spaceBefore), ...strips];
}

/** Keeps `strips` on the page of what follows them. */
export const leading = (strips: Strip[]): Strip[] => strips.map((strip) => ({ ...strip, keepWithNext: true }));

const heightOf = (strips: Strip[]) => strips.reduce((all, { height }) => all + height, 0);

function blocksOf(strips: Strip[], heightMax: number): Strip[][] {
  const blocks: Strip[][] = [[]];
  for (const strip of strips) {
    blocks.at(-1)?.push(strip);
    if (!strip.keepWithNext) blocks.push([]);
  }
  return blocks.flatMap((block) => (heightOf(block) > heightMax ? block.map((strip) => [strip]) : [block]));
}

export function flow(strips: Strip[], frame: Frame): void {
  let y = frame.firstTop;
  function place(strip: Strip) {
    if (!strip.draw && y === frame.top) return;
    strip.draw?.(y);
    y += strip.height;
  }
  // What is kept together must also fit under a repeated head.
  const blocks = blocksOf(strips, (frame.bottom - frame.top) * 0.75);
  for (const [index, block] of blocks.entries()) {
    const footHeight = blocks[index + 1]?.[0]?.atBreak?.().foot.height ?? 0;
    if (block[0] === PAGE_BREAK || y + heightOf(block) + footHeight > frame.bottom) {
      const carry = block[0]?.atBreak?.();
      if (carry) place(carry.foot);
      frame.addPage();
      y = frame.top;
      carry?.head.forEach(place);
    }
    block.forEach(place);
  }
}
