import { customer } from '@trades/domain/customers/customer';
import { LINES_MAX, lineFields, TAX_CATEGORIES } from '@trades/domain/invoicing/fields';
import { withPositions } from '@trades/domain/invoicing/positions';
import { isCoherent } from '@trades/domain/invoicing/tax';
import { adjustment } from '@trades/domain/invoicing/totals';
import { field } from '@trades/kernel';
import { v7 } from 'uuid';
import * as z from 'zod';

const NOT_DECIMAL = 'Expected a decimal number in quotes, with a point, such as "12.50"';

// Wider than the editor's fields, because published invoices come with more decimals.
const decimal = z.string(NOT_DECIMAL).regex(/^-?\d{1,12}(\.\d{1,12})?$/, { error: NOT_DECIMAL, abort: true });

const taxed = z
  .strictObject({
    vatCategory: z.enum(TAX_CATEGORIES),
    vatRate: decimal.refine((rate) => Number(rate) >= 0 && Number(rate) <= 100, 'Expected a rate from 0 to 100'),
  })
  .refine((given) => isCoherent(taxOf(given)), { path: ['vatRate'], error: 'Only category S has a rate above 0' });

const taxOf = <Category>(given: { vatCategory: Category; vatRate: string }) => ({
  taxCategory: given.vatCategory,
  taxPercent: given.vatRate,
});

// The amount is what counts, as in EN 16931. Its base and percentage only explain it.
const adjusted = { ...adjustment.shape, amount: decimal, base: decimal.optional(), percent: decimal.optional() };

const line = taxed.safeExtend({
  description: lineFields.description.schema.default('Leistung'),
  quantity: decimal,
  unit: field.text(20).schema.default('H87'),
  price: decimal,
  baseQuantity: decimal.refine((units) => Number(units) > 0, 'Expected more than 0').default('1'),
  allowancesCharges: z.array(z.strictObject(adjusted)).max(100).default([]),
});

/** The file that `trades preview` reads. An unknown key is refused, since a misspelt one would change the sums. */
export const previewFile = z
  .strictObject({
    customer: customer.schema
      .pick({ name: true, street: true, postcode: true, city: true, country: true, language: true })
      .partial()
      .optional(),
    lines: z.array(line).min(1).max(LINES_MAX),
    allowancesCharges: z.array(taxed.safeExtend(adjusted)).max(100).default([]),
    prepaid: decimal.default('0'),
    rounding: decimal.default('0'),
  })
  .transform(({ lines, allowancesCharges, ...rest }) => ({
    ...rest,
    discountPercent: null,
    adjustments: allowancesCharges.map((each) => ({ ...each, ...taxOf(each) })),
    lines: withPositions(
      lines.map((each) => ({
        ...each,
        ...taxOf(each),
        id: v7(),
        kind: 'item',
        position: '',
        pricePer: each.baseQuantity,
        adjustments: each.allowancesCharges,
        discountPercent: null,
        labourPercent: null,
      })),
    ),
  }));
