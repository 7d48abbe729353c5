import Big from 'big.js';
import * as z from 'zod';
import { TAX_CATEGORIES } from './fields';
import { type Tax, taxKey } from './tax';

const money = z.string();

export const adjustment = z.object({ kind: z.enum(['allowance', 'charge']), amount: money });
type Adjustment = z.infer<typeof adjustment>;

export const totalsSchema = z.object({
  /** One per line: empty for a heading, a text, or a line that lacks its quantity or price. */
  lineTotals: z.array(money.nullable()),
  /** In the order in which the rates first appear. */
  vatBreakdown: z.array(
    z.object({ category: z.enum(TAX_CATEGORIES), rate: z.string(), discount: money, base: money, tax: money }),
  ),
  lineSum: money,
  discount: money,
  /** Includes the discount. */
  allowances: money,
  charges: money,
  net: money,
  vat: money,
  gross: money,
  prepaid: money,
  rounding: money,
  due: money,
});
export type Totals = z.infer<typeof totalsSchema>;

interface PricedLine extends Tax {
  kind: string;
  quantity: string | null;
  price: string | null;
  pricePer: string;
  discountPercent: string | null;
  adjustments?: Adjustment[];
}

interface Priced {
  lines: readonly PricedLine[];
  discountPercent: string | null;
  adjustments?: (Adjustment & Tax)[];
  prepaid?: string;
  rounding?: string;
}

// Its division rounds once, to the cent, halves away from zero.
const Cents = Object.assign(Big(), { DP: 2, RM: Big.roundHalfUp });

const inCents = (value: Big.BigSource, divisor: Big.BigSource = 1) => Cents(value).div(divisor);
const percentOf = (base: Big, percent: string | null) => inCents(base.times(percent ?? 0), 100);
const signed = ({ kind, amount }: Adjustment) => inCents(amount, kind === 'charge' ? 1 : -1);

export const sum = (values: readonly Big.BigSource[]): Big => values.reduce<Big>((all, each) => all.plus(each), Big(0));

export const hasPrice = ({ kind }: { kind: string }): boolean => kind === 'item' || kind === 'optional';

function lineTotal(line: PricedLine): Big | null {
  if (!hasPrice(line) || line.quantity === null || line.price === null) return null;
  const amount = inCents(Big(line.quantity).times(line.price), line.pricePer);
  return amount.minus(percentOf(amount, line.discountPercent)).plus(sum((line.adjustments ?? []).map(signed)));
}

/** The only place where a document is added up. An optional line has a total, but counts for nothing. */
export function computeTotals({
  lines,
  discountPercent,
  adjustments = [],
  prepaid = '0',
  rounding = '0',
}: Priced): Totals {
  const groups = new Map<string, Tax & { lineSum: Big; adjusted: Big }>();
  function add({ taxCategory, taxPercent }: Tax, part: 'lineSum' | 'adjusted', amount: Big) {
    const key = taxKey({ taxCategory, taxPercent });
    const group = groups.get(key) ?? { taxCategory, taxPercent, lineSum: Big(0), adjusted: Big(0) };
    groups.set(key, { ...group, [part]: group[part].plus(amount) });
  }
  const lineTotals = lines.map((line) => {
    const total = lineTotal(line);
    if (total && line.kind === 'item') add(line, 'lineSum', total);
    return total?.toFixed(2) ?? null;
  });
  for (const each of adjustments) add(each, 'adjusted', signed(each));

  let lineSum = Big(0);
  const vatBreakdown = [...groups.values()].map((group) => {
    // A rate takes what the discount on the running sum grows by, so that the parts add up to the whole.
    const earlier = percentOf(lineSum, discountPercent);
    lineSum = lineSum.plus(group.lineSum);
    const discount = percentOf(lineSum, discountPercent).minus(earlier);
    const base = group.lineSum.minus(discount).plus(group.adjusted);
    return {
      category: group.taxCategory,
      rate: Big(group.taxPercent).toFixed(),
      discount: discount.toFixed(2),
      base: base.toFixed(2),
      tax: percentOf(base, group.taxPercent).toFixed(2),
    };
  });

  const sumOf = (kind: Adjustment['kind']) =>
    sum(adjustments.filter((each) => each.kind === kind).map(({ amount }) => inCents(amount)));
  const discount = percentOf(lineSum, discountPercent);
  const net = sum(vatBreakdown.map(({ base }) => base));
  const vat = sum(vatBreakdown.map(({ tax }) => tax));
  return {
    lineTotals,
    vatBreakdown,
    lineSum: lineSum.toFixed(2),
    discount: discount.toFixed(2),
    allowances: sumOf('allowance').plus(discount).toFixed(2),
    charges: sumOf('charge').toFixed(2),
    net: net.toFixed(2),
    vat: vat.toFixed(2),
    gross: net.plus(vat).toFixed(2),
    prepaid: inCents(prepaid).toFixed(2),
    rounding: inCents(rounding).toFixed(2),
    due: net.plus(vat).minus(inCents(prepaid)).plus(inCents(rounding)).toFixed(2),
  };
}
