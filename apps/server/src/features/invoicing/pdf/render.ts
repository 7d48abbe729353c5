import { buffer } from 'node:stream/consumers';
import type { Printable } from '@trades/domain/invoicing/print/printable';
import { WORDS } from '@trades/domain/invoicing/words';
import { refuse } from '@trades/kernel';
import PDFDocument from 'pdfkit';
import { flow, paragraph, space } from './flow';
import type { Fonts } from './fonts';
import { footer } from './footer';
import { drawLetterhead } from './letterhead';
import { Pen } from './pen';
import { LEFT, lineHeight, mm, STYLES } from './style';
import { table } from './table';

const NAMED_CHARACTERS_MAX = 20;

const letterOf = (pen: Pen, printable: Printable) => [
  ...paragraph(pen, printable.heading, STYLES.heading, 0),
  ...paragraph(pen, printable.title, STYLES.title, 1),
  ...paragraph(pen, printable.references.join('\n'), STYLES.aside, 2),
  ...paragraph(pen, printable.intro, STYLES.body, 12),
  space(16),
  ...table(pen, printable),
  ...paragraph(pen, printable.taxNotes.join('\n'), STYLES.body, 14).map((strip) => ({ ...strip, keepWithNext: true })),
  ...paragraph(pen, printable.terms.join('\n'), STYLES.body, 14),
  ...paragraph(pen, printable.notes, STYLES.body, 12),
  ...paragraph(pen, printable.smallPrint.join('\n'), STYLES.small, 12),
];

function drawWatermark(pen: Pen, word: string): void {
  if (!word) return;
  const style = STYLES.watermark;
  const [x, y] = [pen.pdf.page.width / 2, pen.pdf.page.height / 2];
  pen.pdf.save().rotate(-45, { origin: [x, y] });
  pen.write(word, style, x - pen.width(word, style) / 2, y - lineHeight(style) / 2);
  pen.pdf.restore();
}

/** A PDF/A-3b. The same arguments give the same bytes. */
export async function renderPdf(
  printable: Printable,
  fonts: Fonts,
  logo: Buffer | undefined,
  now: string,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: printable.paper.toUpperCase(),
    margin: 0,
    subset: 'PDF/A-3b',
    pdfVersion: '1.7',
    lang: printable.language,
    displayTitle: true,
    bufferPages: true,
    // No default font, which would be parsed for each document and never used.
    font: '',
    info: {
      Title: printable.heading,
      Author: printable.sellerName,
      Creator: 'Trades Project Invoicing',
      CreationDate: new Date(now),
    },
  });
  const pen = new Pen(pdf, fonts);
  const foot = footer(pen, printable);
  const pageNumberTop = foot.top - lineHeight(STYLES.fine) - 3;

  drawWatermark(pen, printable.watermark);
  const firstTop = drawLetterhead(pen, printable, logo);
  flow(letterOf(pen, printable), {
    firstTop,
    top: mm(28),
    bottom: pageNumberTop - 2,
    addPage() {
      pdf.addPage();
      drawWatermark(pen, printable.watermark);
      pen.write(printable.heading, STYLES.title, LEFT, mm(16));
    },
  });

  const pages = pdf.bufferedPageRange().count;
  for (let page = 1; page <= pages; page++) {
    pdf.switchToPage(page - 1);
    pen.write(WORDS[printable.language].page(page, pages), STYLES.fine, pen.right, pageNumberTop, 'right');
    foot.draw();
  }
  if (pen.undrawable.size > 0) {
    refuse('document.unprintable', { characters: [...pen.undrawable].slice(0, NAMED_CHARACTERS_MAX) });
  }
  pdf.end();
  return buffer(pdf);
}
