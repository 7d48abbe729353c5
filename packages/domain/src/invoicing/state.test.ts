import { expect, test } from 'vitest';
import { stateOf } from './state';

const invoice = { kind: 'invoice', status: 'issued', number: 'RE-2025-0001', dueDate: '2025-03-17', gross: '19.99' };
const [DUE_DAY, DAY_AFTER] = ['2025-03-17', '2025-03-18'];

test.each([
  ['draft', 'before it is issued', { status: 'draft', number: null }, [], DAY_AFTER],
  ['waiting', 'until the server has numbered it', { status: 'issuing', number: null }, [], DAY_AFTER],
  ['open', 'on its due day', {}, [], DUE_DAY],
  ['overdue', 'on the day after', {}, [], DAY_AFTER],
  ['partly_paid', 'with a cent left', {}, ['19.98'], DUE_DAY],
  ['overdue', 'with a cent left too long', {}, ['19.98'], DAY_AFTER],
  ['paid', 'when its parts add up', {}, ['19.89', '0.1'], DAY_AFTER],
  ['paid', 'when overpaid', {}, ['20'], DAY_AFTER],
  ['open', 'after a payment is reversed', {}, ['19.99', '-19.99'], DUE_DAY],
  ['open', 'while the firm owes it', { gross: '-5.00' }, [], DAY_AFTER],
  ['paid', 'once refunded', { gross: '-5.00' }, ['-5'], DAY_AFTER],
  ['expired', 'as a quote without an answer', { kind: 'quote' }, [], DAY_AFTER],
  ['accepted', 'even after its last day', { kind: 'quote', status: 'accepted' }, [], DAY_AFTER],
])('a document is %s %s', (state, _when, changes, amounts, today) => {
  const settlements = amounts.map((amount) => ({ amount }));
  expect(stateOf({ ...invoice, ...changes }, { settlements, deliveries: [] }, today)).toBe(state);
});

test('it counts as sent only once a mail server has accepted it', () => {
  const after = (state) => stateOf(invoice, { settlements: [], deliveries: [{ state }] }, DUE_DAY);
  expect(['queued', 'retrying', 'failed', 'unknown', 'accepted'].map(after).join()).toBe('open,open,open,open,sent');
});
