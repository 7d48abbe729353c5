import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { flow } from './flow';
import type { Fonts } from './fonts';
import { footer } from './footer';
import { drawLetterhead } from './letterhead';
import type { Paper } from './paper';
import { Pen } from './pen';
import { LEFT, lineHeight, mm, STYLES } from './style';

const PAGE_NUMBER = {
  en: (page: number, pages: number) => `Page ${page} of ${pages}`,
  de: (page: number, pages: number) => `Seite ${page} von ${pages}`,
};

function drawWatermark(pen: Pen, word: string | undefined): void {
  if (!word) return;
  const style = STYLES.watermark;
  const [x, y] = [pen.pdf.page.width / 2, pen.pdf.page.height / 2];
  pen.pdf.save().rotate(-45, { origin: [x, y] });
  pen.write(word, style, x - pen.width(word, style) / 2, y - lineHeight(style) / 2);
  pen.pdf.restore();
}

/** A PDF/A-3b. The same arguments give the same bytes. */
export async function renderPdf(paper: Paper, fonts: Fonts, logo: Buffer | undefined, now: string): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: paper.size.toUpperCase(),
    margin: 0,
    subset: 'PDF/A-3b',
    pdfVersion: '1.7',
    lang: paper.language,
    displayTitle: true,
    bufferPages: true,
    // No default font, which would be parsed for each document and never used.
    font: '',
    info: {
      Title: paper.heading,
      Author: paper.firmName,
      Creator: 'Trades Project Invoicing',
      CreationDate: new Date(now),
    },
  });
  const pen = new Pen(pdf, fonts);
  const foot = footer(pen, paper);
  const pageNumberTop = foot.top - lineHeight(STYLES.fine) - 3;

  drawWatermark(pen, paper.watermark);
  const firstTop = drawLetterhead(pen, paper, logo);
  flow(paper.content(pen), {
    firstTop,
    top: mm(28),
    bottom: pageNumberTop - 2,
    addPage() {
      pdf.addPage();
      drawWatermark(pen, paper.watermark);
      pen.write(paper.heading, STYLES.title, LEFT, mm(16));
    },
  });

  const pages = pdf.bufferedPageRange().count;
  for (let page = 1; page <= pages; page++) {
    pdf.switchToPage(page - 1);
    pen.write(PAGE_NUMBER[paper.language](page, pages), STYLES.fine, pen.right, pageNumberTop, 'right');
    foot.draw();
  }
  if (pen.undrawable.size > 0) paper.onUndrawable?.([...pen.undrawable]);
  pdf.end();
  return buffer(pdf);
}
