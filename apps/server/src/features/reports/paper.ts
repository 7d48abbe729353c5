import { present } from '@trades/domain/locale/present';
import { unitLabel } from '@trades/domain/measurements/units';
import { leading, paragraph, type Strip, space } from '../../platform/pdf/flow';
import { oneLine } from '../../platform/pdf/letterhead';
import { type Paper, plainLetterhead } from '../../platform/pdf/paper';
import type { Pen } from '../../platform/pdf/pen';
import { STYLES } from '../../platform/pdf/style';
import { table } from '../../platform/pdf/table';
import { signatureStrip } from '../signatures/print';
import { photoStrips } from './photo-strips';
import type { Printable } from './printable';

const section = (pen: Pen, title: string, body: Strip[]): Strip[] =>
  body.length === 0 ? [] : [...leading(paragraph(pen, title, STYLES.title, 18)), ...body];

function itemStrips(pen: Pen, { content: { items }, words, formats, language }: Printable): Strip[] {
  if (items.length === 0) return [];
  const columns = (['position', 'description', 'quantity', 'unit'] as const).map((key) => ({
    key,
    label: words.columns[key],
    align: key === 'quantity' ? ('right' as const) : ('left' as const),
  }));
  const rows = items.map(({ description, quantity, unit }, index) => ({
    cells: {
      position: `${index + 1}`,
      description,
      quantity: quantity ? formats.quantity(quantity) : '',
      unit: quantity ? unitLabel(unit, language) : '',
    },
  }));
  return [space(4), ...table(pen, { columns, rows, sums: [] })];
}

function signatureStrips(pen: Pen, { signatures, pictures, words, formats }: Printable): Strip[] {
  if (signatures.length === 0) return [];
  const strips = signatures.map((row) => signatureStrip(pen, row, pictures.get(row.id), { words, formats }));
  return [...leading(paragraph(pen, words.statement, STYLES.body, 4)), space(4), ...strips];
}

export function reportPaper(printable: Printable): Paper {
  const { content, sources, firm, language, title, words, formats } = printable;
  const date = formats.date(content.date);
  const facts = present(
    `${words.customer}: ${content.customerName}`,
    content.siteAddress && `${words.site}: ${content.siteAddress}`,
    `${words.date}: ${date}`,
    `${words.author}: ${content.authorName}`,
  );
  return {
    ...plainLetterhead(firm),
    language,
    heading: words.dated(title, date),
    watermark: sources.report.status === 'final' ? undefined : words.draft,
    content: (pen) => [
      ...paragraph(pen, title, STYLES.heading, 0),
      ...paragraph(pen, content.projectTitle, STYLES.title, 1),
      ...paragraph(pen, facts.map(oneLine).join('\n'), STYLES.aside, 6),
      ...section(pen, words.text, [
        ...paragraph(pen, content.text, STYLES.body, 4),
        ...paragraph(pen, content.extraWork ? words.extraWorkNote : '', STYLES.body, 6),
        ...paragraph(pen, content.hours ? `${words.hours}: ${formats.quantity(content.hours)}` : '', STYLES.strong, 6),
      ]),
      ...section(pen, words.items, itemStrips(pen, printable)),
      ...section(pen, words.photos, photoStrips(pen, printable)),
      ...section(pen, words.signature, signatureStrips(pen, printable)),
    ],
  };
}
