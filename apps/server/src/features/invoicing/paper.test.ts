import { snapshotOf } from '@trades/domain/invoicing/draft';
import { expect, test } from 'vitest';
import { draftOf, item, untaxed } from '../../../../../tests/support/drafts';
import { readPdf } from '../../../../../tests/support/pdf';
import { createPrinter } from '../../platform/pdf/printer';
import { drawDemoLogo } from '../demo/firm';
import { documentPaper } from './paper';

const printer = createPrinter();
const render = (lines, changes) =>
  printer(
    documentPaper({ ...snapshotOf(draftOf(lines, changes), '2027-01-25', 'RE-2027-0001'), logoHash: 'logo' }),
    drawDemoLogo,
    '2027-01-25T09:00:00Z',
  );
const print = async (lines, changes) => readPdf(await render(lines, changes));
const described = (description) => [item('1', '10', { description })];

function expectTidy({ pages, text }) {
  for (const { boxes, width, height } of pages) {
    const outside = boxes.filter(
      (box) => box.left < 24.9 || box.right > width - 19.9 || box.top < 10 || box.bottom > height - 10,
    );
    const overlaps = (a, b) =>
      a !== b && a.left < b.right - 0.1 && b.left < a.right - 0.1 && a.top < b.bottom && b.top < a.bottom;
    expect(outside).toEqual([]);
    expect(boxes.filter((a) => boxes.some((b) => overlaps(a, b)))).toEqual([]);
  }
  expect(text.match(/Gesamtbetrag/g)).toHaveLength(1);
}

test('an invoice holds all that §14 UStG asks for, and declares itself PDF/A-3b', async () => {
  const { text, metadata } = await print();
  const parties = [
    'Malerbetrieb Brandt',
    'Lindenstraße 12',
    '50674 Köln',
    'Anna Huber Altweg 1 85356 Freising',
    '214/5678/9012',
  ];
  const facts = ['Datum 25.01.2027', 'RE-2027-0001', 'Leistungsdatum 04.01.2027', 'Wand streichen 10 m² 25,00 250,00'];
  for (const part of [...parties, ...facts, 'USt. 19 % auf 250,00 € 47,50 €']) expect(text).toContain(part);
  expect([metadata.get('pdfaid:part'), metadata.get('pdfaid:conformance')]).toEqual(['3', 'B']);
});

test('each page of 500 lines has the head, the footer and its number, and carries the sum over', async () => {
  const pdf = await print(Array(500).fill(item('1', '1')));
  expectTidy(pdf);
  let rows = 0;
  for (const [index, { text }] of pdf.pages.entries()) {
    const before = rows;
    rows += text.match(/Wand streichen/g).length;
    const carried = [...text.matchAll(/Übertrag (\d+),00/g)].map(([, sum]) => Number(sum));
    expect(carried).toEqual([before, rows].filter((sum) => sum > 0 && sum < 500));
    for (const part of ['Bezeichnung', 'Steuernr.', `Seite ${index + 1} von ${pdf.pages.length}`])
      expect(text).toContain(part);
    if (rows === 500) break;
  }
  expect(rows).toBe(500);
});

test('wherever the page ends, the sums stand between a line and the terms', async () => {
  for (let count = 10; count <= 22; count++) {
    const pdf = await print(Array(count).fill(item('1', '1')));
    expectTidy(pdf);
    expect(pdf.pages.find(({ text }) => text.includes('Gesamtbetrag')).text).toMatch(/Wand streichen.*Bitte zahlen/);
  }
});

test.each([45, 120])('a description of %i lines splits across pages, each line once', async (length) => {
  const lines = Array.from({ length }, (_, index) => `Zeile-${index}`);
  const pdf = await print(described(lines.join('\n')));
  expectTidy(pdf);
  expect(pdf.text.match(/Zeile-\d+/g)).toEqual(lines);
});

test.each(['A4', 'Letter'])(
  'on %s the longest texts and figures fit, with the address in the window',
  async (paper) => {
    const long = (length, word = 'Wohnungswesen ') => word.repeat(length).slice(0, length);
    const figures = { position: long(30, '01.'), description: long(300, 'W'), pricePer: '1000000' };
    const pdf = await print([item('-999999999.9999', '99999999.999999', figures), item('1', '1', untaxed('AE'))], {
      company: {
        paper,
        name: long(120),
        street: long(120),
        legalForm: 'registered',
        directors: long(200, 'A\n'),
        legalFooter: long(300),
      },
      customer: {
        name: long(120, 'Qq '),
        contactName: long(80),
        street: long(120),
        buyerReference: long(60, '0'),
        country: 'AT',
      },
      document: { title: long(200), intro: long(4000), notes: long(4000), discountPercent: '12.345' },
    });
    expectTidy(pdf);
    const inWindow = pdf.pages[0].boxes.filter(
      ({ right, top, bottom }) => right <= 105.1 && top >= 62.7 && bottom <= 90,
    );
    expect(inWindow.map(({ text }) => text).join(' ')).toMatch(/^(Qq ){40}.*85356 Freising ÖSTERREICH$/);
    expect(Math.round(pdf.pages[0].width)).toBe(paper === 'A4' ? 210 : 216);
  },
);

test('names and technical signs can be read back as they were typed', async () => {
  const name = 'Łukasz Şahin-Dvořák, Ștefan, Иван, Σοφία';
  const signs = '3 mm² Ø ⌀ 68 ≤ 5 Ω → 9 € <b>&amp;</b> (a\\b))';
  const { text } = await print(described(signs), { customer: { name } });
  expect(text).toContain(name);
  expect(text).toContain(signs);
});

test('a document’s bytes do not depend on those rendered before it', async () => {
  const first = await render();
  await render(described('Ў Ǆ Ŵ'));
  expect((await print(described('У D W'))).text).toContain('У D W');
  expect((await render()).equals(first)).toBe(true);
});

test('invisible characters from pasted text are left out', async () => {
  expect((await print(described('Steck\u00addose\u200b\tweiß\u202e'))).text).toContain('Steckdose weiß');
});

test('a character that cannot be drawn is refused by name', async () => {
  await expect(render(described('Bad 🛁 漢 א'))).rejects.toMatchObject({
    reason: 'document.unprintable',
    details: { characters: ['🛁', '漢', 'א'] },
  });
});
