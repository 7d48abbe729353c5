import Big from 'big.js';
import type { Language } from '../company/contact';
import { hasProfile } from '../company/country';
import { document } from './document';
import { contentOf, type Draft } from './draft';
import { type DocumentKind, LINES_MAX } from './fields';
import { isChargeable } from './tax';
import { computeTotals, hasPrice } from './totals';

// A code starts with the record to fix, and where there is one, ends with its field.
const TEXTS = {
  'company.street': { en: 'Your company’s street is missing.', de: 'Die Straße Ihres Betriebs fehlt.' },
  'company.postcode': { en: 'Your company’s postcode is missing.', de: 'Die Postleitzahl Ihres Betriebs fehlt.' },
  'company.city': { en: 'Your company’s town is missing.', de: 'Der Ort Ihres Betriebs fehlt.' },
  'company.taxNumber': { en: 'Your tax number or VAT ID is missing.', de: 'Ihre Steuernummer oder USt-IdNr. fehlt.' },
  'company.vatId': { en: 'Your VAT ID is missing.', de: 'Ihre USt-IdNr. (UID) fehlt.' },
  'company.registeredSeat': { en: 'Your registered office is missing.', de: 'Der Sitz der Gesellschaft fehlt.' },
  'company.registerCourt': { en: 'Your register court is missing.', de: 'Das Registergericht fehlt.' },
  'company.registerNumber': { en: 'Your register number is missing.', de: 'Die Registernummer fehlt.' },
  'company.directors': { en: 'Your directors’ names are missing.', de: 'Die Namen der Geschäftsführung fehlen.' },
  'company.mailReady': { en: 'No mail server is set up.', de: 'Es ist kein Mailserver eingerichtet.' },
  'customer.street': { en: 'The customer’s street is missing.', de: 'Die Straße des Kunden fehlt.' },
  'customer.postcode': { en: 'The customer’s postcode is missing.', de: 'Die Postleitzahl des Kunden fehlt.' },
  'customer.city': { en: 'The customer’s town is missing.', de: 'Der Ort des Kunden fehlt.' },
  'customer.vatId': { en: 'The customer’s VAT ID is missing.', de: 'Die USt-IdNr. (UID) des Kunden fehlt.' },
  'customer.email': { en: 'The customer’s e-mail address is missing.', de: 'Die E-Mail-Adresse des Kunden fehlt.' },
  'customer.kind': {
    en: 'Reverse charge does not apply to a private customer.',
    de: 'Ein Privatkunde kann die Umsatzsteuer nicht selbst schulden.',
  },
  'document.supplyFrom': { en: 'The date of the work is missing.', de: 'Das Leistungsdatum fehlt.' },
  'document.lines': { en: 'There is no item yet.', de: 'Es gibt noch keine Position.' },
  'document.length': { en: `There are over ${LINES_MAX} lines.`, de: `Es sind mehr als ${LINES_MAX} Zeilen.` },
  'document.gross': { en: 'The total is too large.', de: 'Der Gesamtbetrag ist zu groß.' },
  'line.description': { en: 'The description is missing.', de: 'Die Beschreibung fehlt.' },
  'line.quantity': { en: 'The quantity is missing.', de: 'Die Menge fehlt.' },
  'line.price': { en: 'The price is missing.', de: 'Der Preis fehlt.' },
  'line.taxCategory': {
    en: 'The VAT choice does not fit your company’s tax scheme.',
    de: 'Der Steuersatz passt nicht zur Besteuerung Ihres Betriebs.',
  },
} satisfies Record<string, Record<Language, string>>;

export type GapCode = keyof typeof TEXTS;

export interface Gap {
  code: GapCode;
  line?: { id: string; position: string };
}

export const gapText = (code: GapCode, language: Language): string => TEXTS[code][language];

// §11(1) no. 3b of Austria's UStG.
const AUSTRIAN_BUYER_ID_ABOVE = 10_000;

const open = (checks: Partial<Record<GapCode, boolean>>): Gap[] =>
  Object.entries(checks).flatMap(([code, isOpen]) => (isOpen ? [{ code: code as GapCode }] : []));

type Seller = ReturnType<typeof contentOf>['seller'];

const needsVatId = ({ country, taxScheme }: Seller, kind: DocumentKind) =>
  kind !== 'quote' && hasProfile(country) && country !== 'DE' && taxScheme === 'standard';

/** What a company must still say about itself before it can issue a document of this kind. */
export function sellerGaps(seller: Seller, kind: DocumentKind): Gap[] {
  const isGerman = seller.country === 'DE';
  const isRegistered = seller.legalForm === 'registered';
  return open({
    'company.street': !seller.street,
    'company.postcode': hasProfile(seller.country) && !seller.postcode,
    'company.city': !seller.city,
    'company.taxNumber': kind !== 'quote' && isGerman && !seller.taxNumber && !seller.vatId,
    'company.vatId': needsVatId(seller, kind) && !seller.vatId,
    'company.registeredSeat': isRegistered && hasProfile(seller.country) && !seller.registeredSeat,
    'company.registerCourt': isRegistered && (isGerman || seller.country === 'AT') && !seller.registerCourt,
    'company.registerNumber': isRegistered && !seller.registerNumber,
    'company.directors': isRegistered && isGerman && !seller.directors,
  });
}

/** What stands between a draft and a lawful document. Issuing refuses until the list is empty. */
export function gapsIn(draft: Draft, { byMail }: { byMail: boolean }): Gap[] {
  const content = contentOf(draft);
  const { seller, buyer, lines } = content;
  const { gross, vatBreakdown } = computeTotals(content);
  const isInvoice = content.kind !== 'quote';
  const isAustrian = seller.country === 'AT';
  const isReversed = vatBreakdown.some(({ category }) => category === 'AE');
  const needsSellerId = needsVatId(seller, content.kind);
  const isLargeAustrian = isAustrian && buyer.kind !== 'consumer' && Big(gross).gt(AUSTRIAN_BUYER_ID_ABOVE);

  const ofDocument = open({
    'company.mailReady': byMail && !draft.company.mailReady,
    'customer.street': !buyer.street,
    'customer.postcode': hasProfile(buyer.country) && !buyer.postcode,
    'customer.city': !buyer.city,
    'customer.vatId': needsSellerId && (isReversed || isLargeAustrian) && !buyer.vatId,
    'customer.email': byMail && !buyer.email,
    'customer.kind': isReversed && buyer.kind === 'consumer',
    'document.supplyFrom': isInvoice && hasProfile(seller.country) && !content.supplyFrom,
    'document.lines': !lines.some(({ kind }) => kind === 'item'),
    'document.length': lines.length > LINES_MAX,
    'document.gross': !document.fields.gross.schema.safeParse(gross).success,
  });
  const ofLines = lines.flatMap((line) =>
    open({
      'line.description': line.kind !== 'text' && !line.description,
      'line.quantity': hasPrice(line) && line.quantity === null,
      'line.price': hasPrice(line) && line.price === null,
      'line.taxCategory': hasPrice(line) && !isChargeable(seller, line),
    }).map((gap) => ({ ...gap, line: { id: line.id, position: line.position } })),
  );
  return [...sellerGaps(seller, content.kind), ...ofDocument, ...ofLines];
}
