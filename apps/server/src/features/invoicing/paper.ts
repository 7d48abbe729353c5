import { type Printable, printableOf } from '@trades/domain/invoicing/print/printable';
import type { Snapshot } from '@trades/domain/invoicing/snapshot';
import { WORDS } from '@trades/domain/invoicing/words';
import { refuse } from '@trades/kernel';
import { paragraph, space } from '../../platform/pdf/flow';
import type { Paper } from '../../platform/pdf/paper';
import type { Pen } from '../../platform/pdf/pen';
import { STYLES } from '../../platform/pdf/style';
import { type Table, table } from '../../platform/pdf/table';

const NAMED_CHARACTERS_MAX = 20;

const linesOf = ({ language, columns, rows, sums }: Printable): Table => ({
  columns,
  rows: rows.map(({ kind, details, carried, ...cells }) => ({
    cells,
    details,
    carried,
    isHeading: kind === 'heading',
  })),
  sums,
  carry: { forward: WORDS[language].carriedForward, brought: WORDS[language].broughtForward },
});

const letterOf = (pen: Pen, printable: Printable) => [
  ...paragraph(pen, printable.heading, STYLES.heading, 0),
  ...paragraph(pen, printable.title, STYLES.title, 1),
  ...paragraph(pen, printable.references.join('\n'), STYLES.aside, 2),
  ...paragraph(pen, printable.intro, STYLES.body, 12),
  space(16),
  ...table(pen, linesOf(printable)),
  ...paragraph(pen, printable.taxNotes.join('\n'), STYLES.body, 14).map((strip) => ({ ...strip, keepWithNext: true })),
  ...paragraph(pen, printable.terms.join('\n'), STYLES.body, 14),
  ...paragraph(pen, printable.notes, STYLES.body, 12),
  ...paragraph(pen, printable.smallPrint.join('\n'), STYLES.small, 12),
];

export function documentPaper(snapshot: Snapshot): Paper {
  const printable = printableOf(snapshot);
  return {
    ...printable,
    size: printable.paper,
    firmName: printable.sellerName,
    logoHash: snapshot.logoHash,
    letter: printable,
    content: (pen) => letterOf(pen, printable),
    onUndrawable: (characters) =>
      refuse('document.unprintable', { characters: characters.slice(0, NAMED_CHARACTERS_MAX) }),
  };
}
