import { adminOnly, entity, field, initially, isAdmin, optional, type Row, refuse } from '@trades/kernel';
import { isValidBIC, isValidIBAN } from 'ibantools';
import * as z from 'zod';
import { isTimeZone } from '../calendar/zone';
import { addressFields, compactCode, emailAddress, LANGUAGES, vatId } from './contact';

export const TRADES = ['electrician', 'painter', 'plumbing_heating', 'roofer', 'other'] as const;
export type Trade = (typeof TRADES)[number];

const PREFIX_FIELDS = ['quotePrefix', 'invoicePrefix', 'progressPrefix', 'finalPrefix', 'cancellationPrefix'] as const;

// A number also names a file and a payment's reference, so its prefix stays plain.
const prefix = (initial: string) =>
  adminOnly(initially(initial, field.format(compactCode.regex(/^[A-Z0-9]{1,10}$/, 'input.prefix'))));

const settings = {
  name: field.name(120),
  trades: field.json(z.array(z.enum(TRADES)).min(1).max(TRADES.length)),
  ...addressFields,
  /** The state or province, as the second part of its ISO 3166-2 code. */
  region: field.text(3),
  timeZone: field.format(z.string().max(64).refine(isTimeZone, 'input.timeZone')),
  language: field.oneOf(...LANGUAGES),
  currency: field.format(z.string().regex(/^[A-Z]{3}$/)),
  email: optional(field.format(emailAddress)),
  phone: field.text(40),
  website: field.text(120),

  taxScheme: adminOnly(initially('standard', field.oneOf('standard', 'small_business'))),
  taxNumber: adminOnly(field.text(30)),
  vatId: adminOnly(optional(vatId)),
  vatPercent: adminOnly(initially('0', field.decimal(3, { min: 0, max: 100 }))),
  hourlyRate: adminOnly(optional(field.decimal(2, { min: 0 }))),

  bankName: adminOnly(field.text(80)),
  iban: adminOnly(optional(field.format(compactCode.refine((code) => isValidIBAN(code), 'input.iban')))),
  bic: adminOnly(optional(field.format(compactCode.refine(isValidBIC, 'input.bic')))),

  /** A registered company, such as a GmbH, must print its seat, court, register number and directors. */
  legalForm: adminOnly(initially('unregistered', field.oneOf('unregistered', 'registered'))),
  registeredSeat: adminOnly(field.text(80)),
  registerCourt: adminOnly(field.text(80)),
  registerNumber: adminOnly(field.text(40)),
  directors: adminOnly(field.text(200)),
  legalFooter: adminOnly(field.text(300)),

  paymentDays: adminOnly(initially(14, field.int(0, 365))),
  quoteValidDays: adminOnly(initially(30, field.int(1, 365))),
  paper: adminOnly(initially('A4', field.oneOf('A4', 'Letter'))),
  quotePrefix: prefix('AN'),
  invoicePrefix: prefix('RE'),
  progressPrefix: prefix('AR'),
  finalPrefix: prefix('SR'),
  cancellationPrefix: prefix('ST'),
};

/** One row per company, whose id is the company's. */
export const company = entity('companies', {
  fields: {
    ...settings,
    logoHash: optional(field.name(64)),
    /** Whether a mail server is set up. Its settings never leave the server. */
    mailReady: adminOnly(field.bool()),
  },
  workerSees: 'all',
  together: [['iban', 'bic', 'bankName']],
  edit: { fields: Object.keys(settings) as (keyof typeof settings)[], allow: isAdmin },
  check(row) {
    // Each kind counts from 1, so a shared prefix would give two documents one number.
    const prefixes = PREFIX_FIELDS.map((name) => row[name]);
    const shared = prefixes.find((each, index) => prefixes.indexOf(each) !== index);
    if (shared) refuse('company.sharedPrefix', { prefix: shared });
  },
});

export type Company = Row<typeof company>;
