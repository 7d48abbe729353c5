import { saveSmtp } from '@trades/domain/company/api';
import { customer } from '@trades/domain/customers/customer';
import { assignNumber, reviewDocument } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { generateNKeysBetween } from 'fractional-indexing';
import { afterAll, beforeAll, beforeEach, vi } from 'vitest';
import { HOUSE_OWNER, item } from './drafts';
import { startTestServer } from './server';
import { newAddress, setUpFirm } from './server-builders';
import { startSmtpListener } from './smtp';

export let server;
export let smtp;

// The clock runs on from a fixed day, since a number holds its year. Jobs are due by the real clock, so the day is past.
export const setClock = (now) => vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true }).setSystemTime(now);

beforeAll(async () => {
  [server, smtp] = await Promise.all([startTestServer(), startSmtpListener()]);
});
beforeEach(() => void setClock('2025-03-03T09:00:00Z'));
afterAll(async () => {
  vi.useRealTimers();
  await server.close();
  await smtp.close();
});

/** A further firm with a mail server and one customer, as its admin's HTTP client. */
export async function openOffice(changes = {}) {
  const admin = await setUpFirm(server, changes.company);
  await admin.call(saveSmtp, smtp.settings);
  const inbox = newAddress('anna');
  const customerId = await admin.create(customer, { ...HOUSE_OWNER, email: inbox, ...changes.customer });
  const review = async (id) => ({ id, contentHash: (await admin.call(reviewDocument, { id })).contentHash });

  /** Gives the body that issues it. */
  async function draft(lines = [item('10', '25.00'), item('2', '40.00')], head = {}) {
    const id = await admin.create(document, { kind: 'invoice', customerId, supplyFrom: '2025-02-28', ...head });
    for (const [index, sortKey] of generateNKeysBetween(null, null, lines.length).entries()) {
      await admin.create(documentLine, { documentId: id, sortKey, ...lines[index] });
    }
    return review(id);
  }
  const issue = async (...content) => admin.call(assignNumber, await draft(...content));
  return { ...admin, customerId, inbox, review, draft, issue };
}
