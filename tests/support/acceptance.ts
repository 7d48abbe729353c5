import { randomUUID } from 'node:crypto';
import { requestAcceptance } from '@trades/domain/acceptance/request';
import { company } from '@trades/domain/company/company';
import { assignNumber, reviewDocument } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { item } from './drafts';

/** The amounts in the quote of `quoteFor`. */
export const QUOTE_SECRETS = ['731.28', '9141.00', '10877.79', '617.43', '4711,01', '4711,02', '4711,03'];

/** An issued quote on a project that `worker` has. */
export async function quoteFor(admin, worker, customerId, head = {}) {
  await admin.patch(company, admin.companyId, { phone: '0221 555010' });
  const projectId = await admin.create(project, { customerId, title: 'Treppenhaus', status: 'active' });
  await admin.create(task, { projectId, title: 'Abkleben', assigneeId: worker.userId });
  const words = { intro: 'Rund 4711,01 €', notes: 'Anzahlung 4711,02 €' };
  const id = await admin.create(document, { kind: 'quote', customerId, projectId, ...words, ...head });
  const lines = [
    item('12.5', '731.28', { cost: '617.43' }),
    item(null, null, { kind: 'text', description: 'Gerüst bauseits, sonst 4711,03 €' }),
  ];
  for (const [index, line] of lines.entries()) {
    await admin.create(documentLine, { documentId: id, sortKey: `a${index}`, ...line });
  }
  await admin.call(assignNumber, { id, contentHash: (await admin.call(reviewDocument, { id })).contentHash });
  return { projectId, quoteId: id };
}

export async function askForSignature(admin, quoteId) {
  const id = randomUUID();
  await admin.run(requestAcceptance, { id, quoteId, salt: randomUUID() });
  return id;
}
