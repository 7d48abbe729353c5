import { dateIn } from '@trades/domain/calendar/zone';
import { WORDS as DOCUMENT_WORDS } from '@trades/domain/invoicing/words';
import { createFormats } from '@trades/domain/locale/format';
import { present } from '@trades/domain/locale/present';
import type { Sheet } from '@trades/domain/measurements/sheet';
import { unitLabel } from '@trades/domain/measurements/units';
import { type Wording, wordingOf } from '@trades/domain/measurements/wording';
import { WORDS } from '@trades/domain/measurements/words';
import { paragraph, space } from '../../platform/pdf/flow';
import { oneLine } from '../../platform/pdf/letterhead';
import { type Paper, plainLetterhead } from '../../platform/pdf/paper';
import { signatureLines } from '../../platform/pdf/signature-lines';
import { STYLES } from '../../platform/pdf/style';
import { type Table, table } from '../../platform/pdf/table';

function rowsOf({ groups, sums, language }: Sheet, wording: Wording): Table {
  const labels = DOCUMENT_WORDS[language].columns;
  return {
    columns: [
      { key: 'number', label: labels.position, align: 'left' },
      { key: 'description', label: WORDS[language].working, align: 'left' },
      { key: 'quantity', label: labels.quantity, align: 'right' },
      { key: 'unit', label: labels.unit, align: 'left' },
    ],
    rows: groups.flatMap(({ position, rows }, group) => [
      ...(position ? [{ isHeading: true, cells: { number: `${group + 1}`, description: position } }] : []),
      ...rows.map((row, index) => ({
        cells: {
          number: `${group + 1}.${index + 1}`,
          description: row.description,
          quantity: wording.figure(row.quantity, row.unit),
          unit: unitLabel(row.unit, language),
        },
        details: wording.working(row),
      })),
    ]),
    sums: sums.map(wording.sum),
  };
}

export function sheetPaper(sheet: Sheet, authorName: string): Paper {
  const { measurement, project, customer, company, language } = sheet;
  const words = { ...DOCUMENT_WORDS[language], ...WORDS[language] };
  const formats = createFormats({ ...company, language, country: customer.country });
  const wording = wordingOf(sheet.vobRule, language, formats);
  const date = formats.date(dateIn(measurement.recordedAt, company.timeZone));
  const facts = present(
    `${words.customer}: ${customer.name}`,
    `${words.project}: ${project.title}`,
    project.siteAddress && `${words.site}: ${project.siteAddress}`,
    words.measuredBy(date, authorName),
    wording.rule,
  );
  return {
    ...plainLetterhead(company),
    language,
    heading: `${words.sheet} ${date}`,
    watermark: measurement.status === 'final' ? undefined : words.draft,
    content: (pen) => [
      ...paragraph(pen, words.sheet, STYLES.heading, 0),
      ...paragraph(pen, measurement.title, STYLES.title, 1),
      ...paragraph(pen, facts.map(oneLine).join('\n'), STYLES.aside, 6),
      space(16),
      ...table(pen, rowsOf(sheet, wording)),
      signatureLines(pen, [words.contractorSigns, words.customerSigns]),
    ],
  };
}
