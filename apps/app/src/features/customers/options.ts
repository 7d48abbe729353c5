import { addressLine } from '@trades/domain/customers/address';
import { customer } from '@trades/domain/customers/customer';
import type { Option } from '@trades/ui';
import { useMemo } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useLanguage } from '../../platform/language';

/** Every customer, in the order of the user's alphabet, which SQLite does not know. */
export function useCustomers() {
  const { language } = useLanguage();
  const customers = useRows(customer);
  return useMemo(() => {
    const { compare } = new Intl.Collator(language);
    return customers && [...customers].sort((a, b) => compare(a.name, b.name));
  }, [customers, language]);
}

/** For a picker. An archived customer is left out unless it is `chosenId`. */
export function useCustomerOptions(chosenId?: string | null): Option<string>[] {
  const customers = useCustomers();
  return useMemo(
    () =>
      (customers ?? [])
        .filter(({ id, archived }) => !archived || id === chosenId)
        .map((row) => ({ value: row.id, label: row.name, detail: addressLine(row) })),
    [customers, chosenId],
  );
}
