import type { Company } from './company';
import type { Language } from './contact';

/** The percentages in force from a date until the next entry's. */
export interface VatRates {
  from: string;
  standard: string;
  reduced: string[];
  source: string;
}

type Profile = Pick<Company, 'currency' | 'timeZone' | 'language' | 'paper'> & { vat: VatRates[]; vobRule?: true };

const PROFILES: Record<string, Profile> = {
  DE: {
    currency: 'EUR',
    timeZone: 'Europe/Berlin',
    language: 'de',
    paper: 'A4',
    vobRule: true,
    vat: [
      { from: '2007-01-01', standard: '19', reduced: ['7'], source: '§ 12 Abs. 1 und 2 UStG' },
      { from: '2020-07-01', standard: '16', reduced: ['5'], source: '§ 28 Abs. 1 und 2 UStG' },
      { from: '2021-01-01', standard: '19', reduced: ['7'], source: '§ 12 Abs. 1 und 2 UStG' },
    ],
  },
  AT: {
    currency: 'EUR',
    timeZone: 'Europe/Vienna',
    language: 'de',
    paper: 'A4',
    vat: [{ from: '2016-01-01', standard: '20', reduced: ['13', '10'], source: '§ 10 Abs. 1 bis 3 UStG 1994' }],
  },
  GB: {
    currency: 'GBP',
    timeZone: 'Europe/London',
    language: 'en',
    paper: 'A4',
    vat: [{ from: '2011-01-04', standard: '20', reduced: ['5'], source: 'Value Added Tax Act 1994, ss. 2 and 29A' }],
  },
};

const plainProfile = (country: string): Profile => ({
  currency: 'EUR',
  timeZone: 'UTC',
  language: 'en',
  paper: ['US', 'CA', 'MX'].includes(country) ? 'Letter' : 'A4',
  vat: [],
});

const DOCUMENT_PREFIXES = {
  de: { quotePrefix: 'AN', invoicePrefix: 'RE', progressPrefix: 'AR', finalPrefix: 'SR', cancellationPrefix: 'ST' },
  en: { quotePrefix: 'Q', invoicePrefix: 'INV', progressPrefix: 'PI', finalPrefix: 'FI', cancellationPrefix: 'CN' },
} satisfies Record<Language, Partial<Company>>;

export const hasProfile = (country: string): boolean => country in PROFILES;

export const measuresByVob = (country: string): boolean => PROFILES[country]?.vobRule ?? false;

/** Nothing for a country without a profile, whose companies name their own rate. */
export const vatRatesOn = (country: string, date: string): VatRates | undefined =>
  PROFILES[country]?.vat.findLast(({ from }) => from <= date);

/** The settings that a company founded in `country` on `date` starts with. */
export function countryDefaults(country: string, date: string) {
  const { currency, timeZone, language, paper } = PROFILES[country] ?? plainProfile(country);
  const vatPercent = vatRatesOn(country, date)?.standard ?? '0';
  return { country, currency, timeZone, language, paper, vatPercent, ...DOCUMENT_PREFIXES[language] };
}
