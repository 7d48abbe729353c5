import { customer } from '@trades/domain/customers/customer';
import { afterCreate, type Commit } from '@trades/sync/server';
import { drawNumber } from '../../platform/counters';
import type { Feature } from '../../platform/feature';

// DATEV's debtor accounts begin here, so a customer's number can be their account at the tax adviser's.
const DEBTOR_RANGE_START = 10_000;

async function numberCustomer({ tx, db }: Commit, companyId: string, id: string): Promise<void> {
  await tx.update(customer, id, { number: DEBTOR_RANGE_START + (await drawNumber(db, companyId, 'customer')) });
}

export const customersFeature: Feature = () => ({
  parts: [afterCreate(customer, (context, id) => numberCustomer(context, context.actor.companyId, id))],
});
