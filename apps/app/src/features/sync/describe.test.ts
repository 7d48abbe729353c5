import { createFormats } from '@trades/domain/locale/format';
import { expect, test, vi } from 'vitest';
import { describe } from './describe';

// The real module needs a phone or a browser.
vi.mock('../../platform/language', () => ({ LANGUAGE_OPTIONS: [] }));

const ROWS = {
  projects: [{ id: 'p', title: 'Stairwell' }],
  customers: [{ id: 'c', name: 'Anna Vogel' }],
  documents: [{ id: 'd', kind: 'invoice', number: 'RE-7', customerId: 'c' }],
  sync_shadows: [{ rowId: 't', row: { title: 'Prime the walls', projectId: 'p' } }],
};
const store = {
  select: async ({ name }, { where }) =>
    (ROWS[name] ?? []).filter((row) => row.id === where.id && row.rowId === where.rowId),
};
const format = createFormats({ language: 'de', country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' });
const words = (operation, effects = []) =>
  describe({ store, outbox: [], language: 'de', format }, { operation: { id: 'op', ...operation }, effects });

test('a clock-out names its project and local times, and leads to its form', async () => {
  const input = { id: 'e', projectId: 'p', startedAt: '2026-03-02T06:00:00.000Z', note: '' };
  expect(await words({ kind: 'command', name: 'time.clockOut', input }, [{ kind: 'insert', id: 'e' }])).toMatchObject({
    title: 'Ausgestempelt',
    typed: [
      { label: 'Projekt', value: 'Stairwell' },
      { label: 'Beginn', value: '02.03.2026, 07:00' },
    ],
    fixHref: '/time?fix=op',
  });
});

test('a refused payment shows its amount and leads to its invoice', async () => {
  const input = { id: 's', documentId: 'd', amount: '1200.5' };
  const { record, typed, href } = await words({ kind: 'command', name: 'invoice.recordPayment', input });
  expect([record, typed[0].value, href]).toEqual(['Rechnung · RE-7 · Anna Vogel', '1.200,50', '/documents/d']);
});

test('a deleted task keeps its name', async () => {
  expect((await words({ kind: 'delete', entity: 'tasks', rowId: 't' })).record).toBe('Prime the walls · Stairwell');
});
