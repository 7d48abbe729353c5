import { unitsFor } from '../measurements/units';
import type { Draft } from './draft';
import { sortKeyAfter } from './line';
import { taxChoices } from './tax';
import { hasPrice } from './totals';

/** The values that create an empty last line. */
export function newLine({ document, lines, company }: Pick<Draft, 'document' | 'lines' | 'company'>, today: string) {
  const choices = taxChoices(company, document.supplyTo ?? document.supplyFrom ?? today);
  // Reverse charge follows from the customer, so it holds for the next line too. A rate follows from the work.
  const isReversed = lines.some((line) => hasPrice(line) && line.taxCategory === 'AE');
  const tax = choices.find(({ taxCategory }) => isReversed && taxCategory === 'AE') ?? choices[0];
  return { documentId: document.id, sortKey: sortKeyAfter(lines), unit: unitsFor(company.trades)[0], ...tax };
}
