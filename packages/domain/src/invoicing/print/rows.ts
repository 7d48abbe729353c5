import Big from 'big.js';
import { present } from '../../locale/present';
import { isUnit, unitLabel } from '../../measurements/units';
import type { Snapshot } from '../snapshot';
import { taxMark } from '../tax-words';
import { hasPrice } from '../totals';
import type { Words } from '../words';
import type { Voice } from './voice';

export type Column = keyof Words['columns'];

export interface PrintedRow extends Record<Column, string> {
  id: string;
  kind: Snapshot['lines'][number]['kind'];
  /** Small print under the description. */
  details: string[];
  /** The sum up to and including this row, for a page that ends here. */
  carried: string;
}

export function rowsOf({ lines, totals, language }: Snapshot, { words, formats }: Voice): PrintedRow[] {
  let carried = Big(0);
  return lines.map((line, index) => {
    const { id, kind, position, description } = line;
    const total = totals.lineTotals[index];
    if (kind === 'item' && total) carried = carried.plus(total);
    const row = { id, kind, position, description, carried: formats.money(carried.toFixed()) };
    if (!hasPrice(line)) return { ...row, details: [], quantity: '', unit: '', price: '', tax: '', total: '' };

    const unit = isUnit(line.unit) ? unitLabel(line.unit, language) : line.unit;
    const amount = total ? formats.amount(total) : '';
    return {
      ...row,
      details: present(
        kind === 'optional' && words.optional,
        !Big(line.pricePer).eq(1) && words.pricePer(`${formats.quantity(line.pricePer)} ${unit}`),
        line.discountPercent &&
          Big(line.discountPercent).gt(0) &&
          words.lessDiscount(formats.percent(line.discountPercent)),
        ...(line.adjustments ?? []).map((each) => `${words[each.kind]} ${formats.money(each.amount)}`),
      ),
      quantity: line.quantity ? formats.quantity(line.quantity) : '',
      unit,
      price: line.price ? formats.price(line.price) : '',
      tax: taxMark(line, language, formats),
      total: kind === 'optional' && amount ? `(${amount})` : amount,
    };
  });
}
