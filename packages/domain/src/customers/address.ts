import type { Customer } from './customer';

/** `Altweg 1, 85356 Freising`, without the parts that are missing. */
export const addressLine = ({ street, postcode, city }: Pick<Customer, 'street' | 'postcode' | 'city'>): string =>
  [street, `${postcode} ${city}`.trim()].filter(Boolean).join(', ');
