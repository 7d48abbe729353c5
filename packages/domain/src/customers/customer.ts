import { adminOnly, entity, field, initially, isAdmin, optional, type Row } from '@trades/kernel';
import { addressFields, emailAddress, LANGUAGES, vatId } from '../company/contact';

export const CUSTOMER_KINDS = ['consumer', 'business', 'public'] as const;

const details = {
  kind: initially('consumer', field.oneOf(...CUSTOMER_KINDS)),
  name: field.name(120),
  contactName: field.text(80),
  ...addressFields,
  phone: field.text(40),
  email: adminOnly(optional(field.format(emailAddress))),
  /** The language of this customer's documents. Empty means the company's. */
  language: optional(field.oneOf(...LANGUAGES)),
  vatId: adminOnly(optional(vatId)),
  buyerReference: adminOnly(field.text(60)),
  /** Empty means the company's terms. */
  paymentDays: adminOnly(optional(field.int(0, 365))),
  channel: adminOnly(initially('email', field.oneOf('email', 'print'))),
  notes: adminOnly(field.text(4000)),
  archived: field.bool(),
};

export const customer = entity('customers', {
  fields: {
    ...details,
    /** Drawn by the server, so it is empty until the customer has been sent. */
    number: optional(field.int(1, 999_999_999)),
  },
  workerSees: { granted: 'id' },
  together: [['street', 'postcode', 'city', 'country']],
  edit: { fields: Object.keys(details) as (keyof typeof details)[], createWith: [], deletable: true, allow: isAdmin },
  archive: { archived: true },
});

export type Customer = Row<typeof customer>;
