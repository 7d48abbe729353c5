import type { Paper } from './paper';
import type { Pen } from './pen';
import { INK, LEFT, lineHeight, mm, STYLES, type Style } from './style';

// Form B of DIN 5008.
const ADDRESS = { top: mm(62.7), width: mm(80), height: mm(27.3) };
const INFO = { left: mm(125), top: mm(50) };
const SUBJECT_TOP = mm(98.5);
const MARKS = { A4: [mm(105), mm(148.5), mm(210)], Letter: [264, 528] };

const BAND = { top: mm(16), height: mm(22) };
export const LOGO_BOX = { width: mm(65), height: BAND.height };

/** The letterhead has room for so much text, but not for any number of line breaks. */
export const oneLine = (text: string): string => text.replace(/\s*[\n\u2028\u2029]\s*/g, ', ');

/** Shrinks the type until the texts fit the box. */
function fit(pen: Pen, texts: string[], style: Style, box: { width: number; height: number }) {
  const lines = texts.flatMap((text) => pen.wrap(oneLine(text), style, box.width));
  const height = lines.length * lineHeight(style);
  if (height <= box.height) return { lines, style, height };
  return fit(pen, texts, { ...style, size: style.size * 0.95 }, box);
}

function drawInfo(pen: Pen, { info }: NonNullable<Paper['letter']>): number {
  let top = INFO.top;
  for (const { label, value } of info) {
    const room = pen.right - INFO.left - pen.width(label, STYLES.aside) - mm(2);
    const lines = pen.wrap(oneLine(value), STYLES.value, room);
    pen.write(label, STYLES.aside, INFO.left, top);
    pen.writeLines(lines, STYLES.value, pen.right, top, 'right');
    top += lines.length * lineHeight(STYLES.value) + 2;
  }
  return top;
}

/** Draws the top of the first page, and gives the height at which the content starts. */
export function drawLetterhead(pen: Pen, paper: Paper, logo: Buffer | undefined): number {
  const logoLeft = pen.right - LOGO_BOX.width;
  const firm = fit(pen, [paper.firmName], STYLES.firm, {
    ...BAND,
    width: (logo ? logoLeft - mm(5) : pen.right) - LEFT,
  });
  pen.writeLines(firm.lines, firm.style, LEFT, BAND.top + (BAND.height - firm.height) / 2);
  if (logo) {
    pen.pdf.image(logo, logoLeft, BAND.top, {
      fit: [LOGO_BOX.width, LOGO_BOX.height],
      align: 'right',
      valign: 'center',
    });
  }

  const { letter } = paper;
  if (!letter) return BAND.top + BAND.height + mm(7);
  const sender = fit(pen, [letter.senderLine], STYLES.fine, { ...ADDRESS, height: mm(14) });
  pen.writeLines(sender.lines, sender.style, LEFT, ADDRESS.top - sender.height - 5);
  pen.rule(ADDRESS.top - 3, { to: LEFT + ADDRESS.width });
  const address = fit(pen, letter.address, STYLES.address, ADDRESS);
  pen.writeLines(address.lines, address.style, LEFT, ADDRESS.top);

  for (const y of MARKS[paper.size]) pen.rule(y, { from: mm(5), to: mm(9), color: INK.secondary });
  return Math.max(SUBJECT_TOP, drawInfo(pen, letter) + mm(6));
}
