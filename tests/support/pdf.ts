import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A PDF as PDF.js reads it. Boxes are in millimetres from the top left. */
export async function readPdf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const mm = (points) => (points * 25.4) / 72;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , width, height] = page.view.map(mm);
    const items = (await page.getTextContent()).items.filter(({ str }) => str.trim());
    const boxes = items.map(({ str, transform: [, , , , x, y], ...size }) => ({
      text: str,
      left: mm(x),
      right: mm(x + size.width),
      top: height - mm(y + size.height * 0.8),
      bottom: height - mm(y - size.height * 0.2),
    }));
    pages.push({ width, height, boxes, text: boxes.map(({ text }) => text).join(' ') });
  }
  const { info, metadata } = await pdf.getMetadata();
  return { pages, info, metadata, text: pages.map(({ text }) => text).join(' ') };
}
