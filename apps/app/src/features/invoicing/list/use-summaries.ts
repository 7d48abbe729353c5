import { customer } from '@trades/domain/customers/customer';
import { delivery, latestDelivery } from '@trades/domain/deliveries/delivery';
import { document } from '@trades/domain/invoicing/document';
import { documentLine, inOrder } from '@trades/domain/invoicing/line';
import { settlement } from '@trades/domain/invoicing/settlement';
import { balanceOf, stateOf } from '@trades/domain/invoicing/state';
import { computeTotals } from '@trades/domain/invoicing/totals';
import { project } from '@trades/domain/projects/project';
import type { Query } from '@trades/sync/device';
import { useRead } from '../../../platform/database/hooks';
import type { Store } from '../../../platform/database/store';
import { useToday } from '../../../platform/session/use-today';

const LISTED = [
  'kind',
  'status',
  'customerId',
  'projectId',
  'title',
  'discountPercent',
  'number',
  'issueDate',
  'dueDate',
  'gross',
] as const;
// Beyond this, naming each id costs more than reading a few columns of the table.
const NAMED_IDS_MAX = 500;

type Where = Query<typeof document>['where'];
export type Summary = Awaited<ReturnType<typeof readSummaries>>[number];

const among = (ids: string[] = []) => (ids.length > NAMED_IDS_MAX ? undefined : { in: ids });

function byDocument<Part extends { documentId: string | null }>(parts: Part[]): (id: string) => Part[] {
  const groups = new Map<string | null, Part[]>(parts.map(({ documentId }) => [documentId, []]));
  for (const part of parts) groups.get(part.documentId)?.push(part);
  return (id) => groups.get(id) ?? [];
}

async function readSummaries(store: Store, where: Where, today: string) {
  const documents = await store.pick(document, LISTED, where);
  const documentId = among(documents.map(({ id }) => id));
  const draftIds = documents.filter(({ gross }) => gross === null).map(({ id }) => id);
  const [customers, projects, settlementsOf, deliveriesOf, linesOf] = await Promise.all([
    store.pick(customer, ['name'], { id: among(documents.map(({ customerId }) => customerId)) }),
    store.pick(project, ['title'], { id: among(documents.flatMap(({ projectId }) => projectId ?? [])) }),
    store.pick(settlement, ['documentId', 'amount'], { documentId }).then(byDocument),
    store.pick(delivery, ['documentId', 'state', 'requestedAt', 'cause'], { documentId }).then(byDocument),
    store.select(documentLine, { where: { documentId: { in: draftIds } } }).then(byDocument),
  ]);
  const names = new Map(customers.map(({ id, name }) => [id, name]));
  const projectTitles = new Map<string | null, string>(projects.map(({ id, title }) => [id, title]));
  return documents
    .map((row) => {
      const history = { settlements: settlementsOf(row.id), deliveries: deliveriesOf(row.id) };
      const { gross } = row;
      return {
        ...row,
        title: row.title || (projectTitles.get(row.projectId) ?? ''),
        customerName: names.get(row.customerId) ?? '',
        state: stateOf(row, history, today),
        delivery: latestDelivery(history.deliveries),
        gross: gross ?? computeTotals({ ...row, lines: inOrder(linesOf(row.id)) }).gross,
        balance: gross !== null && row.kind !== 'quote' ? balanceOf({ gross }, history.settlements) : null,
        recency: row.number ? `${row.issueDate} ${row.number}` : `draft ${row.id}`,
      };
    })
    .sort((a, b) => (a.recency < b.recency ? 1 : -1));
}

const unsettledIds = (store: Store, where: Where) =>
  store.unbalanced(
    { entity: document, total: 'gross', where },
    { entity: settlement, amount: 'amount', by: 'documentId' },
  );

/** What a list shows of the matching documents, drafts first and then the newest. It reads no snapshot. */
export function useSummaries(where: Where, { unsettledOnly = false } = {}): Summary[] | undefined {
  const today = useToday();
  return useRead(
    [document, customer, project, settlement, delivery, documentLine],
    ['summaries', where, unsettledOnly, today],
    async (store) =>
      readSummaries(store, unsettledOnly ? { id: { in: await unsettledIds(store, where) } } : where, today),
  );
}
