import { refuse } from '@trades/kernel';
import Big from 'big.js';
import type { Company } from '../company/company';
import { hasProfile, vatRatesOn } from '../company/country';
import type { TaxCategory } from './fields';

export interface Tax {
  taxCategory: TaxCategory;
  taxPercent: string;
}

export type Taxpayer = Pick<Company, 'country' | 'taxScheme'>;

/** Equal for equal taxes, however the rate is spelled. */
export const taxKey = ({ taxCategory, taxPercent }: Tax): string => `${taxCategory} ${Big(taxPercent).toFixed()}`;

/** Zero rating is a rate. The other categories carry no VAT at all. */
export const hasRate = ({ taxCategory }: Tax): boolean => taxCategory === 'S' || taxCategory === 'Z';

export const isCoherent = ({ taxCategory, taxPercent }: Tax): boolean => taxCategory === 'S' || Big(taxPercent).eq(0);

export function checkTax(tax: Tax): void {
  if (!isCoherent(tax)) refuse('line.rateWithoutVat', { fields: ['taxPercent'] });
}

function categoriesOf({ country, taxScheme }: Taxpayer): TaxCategory[] {
  if (taxScheme === 'small_business') return ['E'];
  // Austria has no zero rate for building work.
  if (country === 'AT') return ['S', 'AE'];
  return hasProfile(country) ? ['S', 'Z', 'AE'] : ['S', 'O', 'Z', 'AE'];
}

/** Any rate above zero will do, since late work is billed at the rate of its day. */
export const isChargeable = (seller: Taxpayer, { taxCategory, taxPercent }: Tax): boolean =>
  categoriesOf(seller).includes(taxCategory) && (taxCategory === 'S') === Big(taxPercent).gt(0);

/** What a line may carry for work done on `date`. The first is the default. */
export function taxChoices(company: Taxpayer & Pick<Company, 'vatPercent'>, date: string): [Tax, ...Tax[]] {
  const inForce = vatRatesOn(company.country, date);
  const rates = [company.vatPercent, ...(inForce ? [inForce.standard, ...inForce.reduced] : []), '0'];
  const distinct = [...new Set(rates.map((rate) => Big(rate).toFixed()))];
  return categoriesOf(company)
    .flatMap((taxCategory) => distinct.map((taxPercent) => ({ taxCategory, taxPercent })))
    .filter((tax) => isChargeable(company, tax)) as [Tax, ...Tax[]];
}
