import { document } from '@trades/domain/invoicing/document';
import { settlement } from '@trades/domain/invoicing/settlement';
import { expect, test } from 'vitest';
import { openSqlite } from '../../../../../tests/support/sqlite';
import { openStore } from './store';

const TOTAL_AND_PARTS = {
  unpaid: ['10.00'],
  paidInParts: ['0.30', '0.10', '0.2'],
  oneCentShort: ['999999999999.99', '999999999999.98'],
  reversed: ['8.08', '8.08', '-8.08'],
  refunded: ['-1.15', '-1.15'],
  notAsked: ['10.00'],
};

test('the rows whose parts do not add up to their total are found to the cent', async () => {
  const store = await openStore(openSqlite(), [document, settlement]);
  const cases = Object.entries(TOTAL_AND_PARTS);
  const parts = cases.flatMap(([id, [, ...amounts]]) => amounts.map((amount, index) => [id + index, id, amount]));
  await store.write([
    { kind: 'put', entity: document, fields: ['id', 'gross'], rows: cases.map(([id, [gross]]) => [id, gross]) },
    { kind: 'put', entity: settlement, fields: ['id', 'documentId', 'amount'], rows: parts },
  ]);

  const ids = await store.unbalanced(
    { entity: document, total: 'gross', where: { id: { not: 'notAsked' } } },
    { entity: settlement, amount: 'amount', by: 'documentId' },
  );
  expect(ids.sort()).toEqual(['oneCentShort', 'reversed', 'unpaid']);
});
