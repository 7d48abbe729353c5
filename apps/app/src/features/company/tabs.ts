import { company } from '@trades/domain/company/company';

export const FIRM_FIELDS = {
  name: true,
  trades: true,
  street: true,
  postcode: true,
  city: true,
  country: true,
} as const;
export const REGION_FIELDS = { currency: true, timeZone: true } as const;
export const BILLING_FIELDS = {
  taxNumber: true,
  vatId: true,
  taxScheme: true,
  vatPercent: true,
  hourlyRate: true,
  iban: true,
  bic: true,
  bankName: true,
} as const;

export const TAB_SCHEMAS = {
  details: company.schema.pick({
    ...FIRM_FIELDS,
    region: true,
    email: true,
    phone: true,
    website: true,
    legalForm: true,
    registeredSeat: true,
    registerCourt: true,
    registerNumber: true,
    directors: true,
  }),
  billing: company.schema.pick(BILLING_FIELDS),
  documents: company.schema.pick({
    ...REGION_FIELDS,
    language: true,
    paper: true,
    paymentDays: true,
    quoteValidDays: true,
    legalFooter: true,
    quotePrefix: true,
    invoicePrefix: true,
  }),
};

export const TABS = ['details', 'billing', 'documents', 'mail'] as const;
export type Tab = (typeof TABS)[number];

/** The tab on which a field of the company is edited. */
export const tabOf = (fieldName = ''): Tab =>
  TABS.find((tab) => tab !== 'mail' && fieldName in TAB_SCHEMAS[tab].shape) ?? 'mail';
