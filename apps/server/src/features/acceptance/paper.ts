import { shownWith, wordEarlyStart, wordOffer } from '@trades/domain/acceptance/offer';
import type { Withdrawal } from '@trades/domain/acceptance/withdrawal';
import { dateIn } from '@trades/domain/calendar/zone';
import { printableOf } from '@trades/domain/invoicing/print/printable';
import { leading, PAGE_BREAK, paragraph, type Strip, space } from '../../platform/pdf/flow';
import type { Paper } from '../../platform/pdf/paper';
import type { Pen } from '../../platform/pdf/pen';
import { INK, mm, STYLES } from '../../platform/pdf/style';
import { table } from '../../platform/pdf/table';
import { signatureStrip } from '../signatures/print';
import type { Confirmation } from './confirmation';

const BLANK_HEIGHT = mm(14);

/** The form has a page of its own, so that sending it back parts nobody from the notice. */
function withdrawalStrips(pen: Pen, { title, sections, form }: Withdrawal): Strip[] {
  const body = (texts: string[]) => texts.flatMap((text) => paragraph(pen, text, STYLES.body, 8));
  const blank: Strip = { height: BLANK_HEIGHT, draw: (top) => pen.rule(top + BLANK_HEIGHT, { color: INK.secondary }) };
  return [
    PAGE_BREAK,
    ...paragraph(pen, title, STYLES.heading, 0),
    ...sections.flatMap(({ heading, paragraphs }) => [
      ...leading(paragraph(pen, heading, STYLES.title, 18)),
      ...body(paragraphs),
    ]),
    PAGE_BREAK,
    ...paragraph(pen, form.heading, STYLES.heading, 0),
    ...body(form.paragraphs),
    ...form.blanks.flatMap((label) => [...body([label]), blank, space(mm(4))]),
    ...paragraph(pen, form.footnote, STYLES.small, 12),
  ];
}

export function confirmationPaper(confirmation: Confirmation): Paper {
  const { snapshot, signed, words, formats, timeZone } = confirmation;
  const shown = shownWith(signed);
  const { offer } = shown;
  const printable = printableOf(snapshot);
  const { rows } = wordOffer(offer, { ...snapshot.seller, timeZone });
  const columns = printable.columns.filter(({ key }) => ['position', 'description', 'quantity'].includes(key));
  const info = [
    { label: words.quoteNumber, value: offer.number },
    { label: words.validUntil, value: formats.date(offer.validUntil) },
    { label: words.signedOn, value: formats.date(dateIn(signed.signedAt, timeZone)) },
  ];
  return {
    ...printable,
    size: printable.paper,
    firmName: printable.sellerName,
    logoHash: snapshot.logoHash,
    heading: confirmation.name,
    watermark: confirmation.isInForce ? undefined : words.draft,
    letter: { ...printable, info },
    content: (pen) => [
      ...paragraph(pen, words.confirmation, STYLES.heading, 0),
      ...paragraph(pen, offer.title, STYLES.title, 1),
      ...paragraph(pen, confirmation.thanks, STYLES.body, 12),
      space(16),
      ...table(pen, { columns, rows, sums: [] }),
      ...leading(paragraph(pen, offer.statement, STYLES.body, 16)),
      ...leading(paragraph(pen, wordEarlyStart(shown), STYLES.body, 6)),
      signatureStrip(pen, signed, confirmation.picture, confirmation),
      ...paragraph(pen, `${words.checksum}: ${signed.contentHash}`, STYLES.fine, 8),
      ...(offer.withdrawal ? withdrawalStrips(pen, offer.withdrawal) : []),
    ],
  };
}
