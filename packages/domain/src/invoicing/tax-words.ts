import type { Language } from '../company/contact';
import type { Formats } from '../locale/format';
import type { TaxCategory } from './fields';
import type { Tax, Taxpayer } from './tax';

type Text = Record<Language, string>;
type Ground = TaxCategory | 'smallBusiness';
type ByGround = Partial<Record<Ground, Text>>;

const MARKS: ByGround = {
  E: { en: 'exempt', de: 'steuerfrei' },
  AE: { en: 'reverse charge', de: 'Reverse Charge' },
  K: { en: 'intra-EU', de: 'innergem.' },
  G: { en: 'export', de: 'Ausfuhr' },
  O: { en: 'no VAT', de: 'nicht steuerbar' },
};

const GERMAN_LABELS: ByGround = {
  Z: { en: '0% photovoltaics', de: '0\u00a0% Photovoltaik' },
  smallBusiness: { en: 'Small business, § 19', de: 'Kleinunternehmer, § 19' },
  AE: { en: 'Reverse charge, § 13b', de: 'Bauleistung, § 13b' },
};

const NOTES: ByGround = {
  smallBusiness: {
    en: 'No VAT is charged: the supplier is not registered for VAT.',
    de: 'Als Kleinunternehmer berechnen wir keine Umsatzsteuer.',
  },
  E: { en: 'Supply exempt from VAT.', de: 'Umsatzsteuerfreie Leistung.' },
  AE: {
    en: 'Reverse charge: the customer is liable for the VAT.',
    de: 'Steuerschuldnerschaft des Leistungsempfängers (Reverse Charge).',
  },
  K: { en: 'Intra-Community supply, exempt from VAT.', de: 'Steuerfreie innergemeinschaftliche Lieferung.' },
  G: { en: 'Export, exempt from VAT.', de: 'Steuerfreie Ausfuhrlieferung.' },
};

const NATIONAL_NOTES: Record<string, ByGround> = {
  DE: {
    Z: {
      en: 'The rate of 0% applies to photovoltaic systems under § 12 (3) UStG.',
      de: 'Der Steuersatz von 0\u00a0% gilt für Photovoltaikanlagen nach § 12 Abs. 3 UStG.',
    },
    smallBusiness: {
      en: 'No VAT is charged: the exemption for small businesses under § 19 UStG applies.',
      de: 'Es wird keine Umsatzsteuer berechnet: Es gilt die Steuerbefreiung für Kleinunternehmer nach § 19 UStG.',
    },
    AE: {
      en: 'Reverse charge (Steuerschuldnerschaft des Leistungsempfängers): the customer is liable for the VAT under § 13b UStG.',
      de: 'Steuerschuldnerschaft des Leistungsempfängers nach § 13b UStG (Reverse Charge).',
    },
  },
  AT: {
    smallBusiness: {
      en: 'Exempt from VAT as a small business under § 6 (1) no. 27 UStG.',
      de: 'Umsatzsteuerfrei aufgrund der Kleinunternehmerregelung nach § 6 Abs. 1 Z 27 UStG.',
    },
    AE: {
      en: 'Reverse charge: the customer is liable for the VAT under § 19 (1a) UStG.',
      de: 'Steuerschuldnerschaft des Leistungsempfängers nach § 19 Abs. 1a UStG (Reverse Charge).',
    },
  },
  // HMRC wants the rate or the amount that the customer is to account for.
  GB: {
    AE: {
      en: 'Reverse charge: VAT Act 1994 Section 55A applies. Customer to pay the VAT to HMRC, at the standard rate unless a line states another.',
      de: 'Reverse charge: VAT Act 1994 Section 55A applies. Der Kunde führt die Steuer an HMRC ab, zum Regelsatz, sofern eine Position keinen anderen nennt.',
    },
  },
};

const groundOf = (seller: Taxpayer, { taxCategory }: Tax): Ground =>
  taxCategory === 'E' && seller.taxScheme === 'small_business' ? 'smallBusiness' : taxCategory;

/** The short form, for a column. */
export const taxMark = (tax: Tax, language: Language, formats: Formats): string =>
  MARKS[tax.taxCategory]?.[language] ?? formats.percent(tax.taxPercent);

/** Names one of `taxChoices` in the editor. */
export function taxLabel(seller: Taxpayer, tax: Tax, language: Language, formats: Formats): string {
  const label = seller.country === 'DE' ? GERMAN_LABELS[groundOf(seller, tax)] : undefined;
  return label?.[language] ?? taxMark(tax, language, formats);
}

/** The words that the law wants on a document with such a line. */
export function taxNote(seller: Taxpayer, tax: Tax, language: Language): string | undefined {
  const ground = groundOf(seller, tax);
  return (NATIONAL_NOTES[seller.country]?.[ground] ?? NOTES[ground])?.[language];
}
