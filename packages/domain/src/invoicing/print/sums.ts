import Big from 'big.js';
import { present } from '../../locale/present';
import type { Snapshot } from '../snapshot';
import { hasRate, type Tax } from '../tax';
import { taxMark } from '../tax-words';
import type { Voice } from './voice';

export interface PrintedSum {
  label: string;
  value: string;
  strong: boolean;
}

const isZero = (amount: string) => Big(amount).eq(0);
const minus = (amount: string) => Big(amount).neg().toFixed();

export function sumsOf(snapshot: Snapshot, { words, formats }: Voice): PrintedSum[] {
  const { totals, discountPercent, adjustments = [], language } = snapshot;
  const groups = totals.vatBreakdown.map((group) => ({
    ...group,
    taxCategory: group.category,
    taxPercent: group.rate,
  }));
  const row = (label: string, amount: string, strong = false) => ({ label, value: formats.money(amount), strong });
  const unlessZero = (label: string, amount: string) => !isZero(amount) && row(label, amount);
  const nameOf = (tax: Tax) => present(hasRate(tax) && words.vat, taxMark(tax, language, formats)).join(' ');
  const under = (tax: Tax, label: string) => (groups.length > 1 ? `${label} (${nameOf(tax)})` : label);

  const discount = `${words.discount} ${formats.percent(discountPercent ?? '0')}`;
  const changes = present(
    ...groups.map((group) => unlessZero(under(group, discount), minus(group.discount))),
    ...adjustments.map((each) =>
      unlessZero(under(each, words[each.kind]), each.kind === 'charge' ? each.amount : minus(each.amount)),
    ),
  );
  const taxes = [
    row(words.net, totals.net),
    ...groups.map((group) =>
      hasRate(group)
        ? row(`${nameOf(group)} ${words.on} ${formats.money(group.base)}`, group.tax)
        : { label: `${nameOf(group)}: ${formats.money(group.base)}`, value: '–', strong: false },
    ),
  ];
  const settled = present(
    unlessZero(words.prepaid, minus(totals.prepaid)),
    unlessZero(words.rounding, totals.rounding),
  );
  return present(
    changes.length > 0 && row(words.lineSum, totals.lineSum),
    ...changes,
    // Whoever shows VAT owes it (§14c UStG), so a document that carries none has no such row.
    ...(groups.some(hasRate) ? taxes : []),
    row(words.gross, totals.gross, settled.length === 0),
    ...settled,
    settled.length > 0 && row(words.due, totals.due, true),
  );
}
