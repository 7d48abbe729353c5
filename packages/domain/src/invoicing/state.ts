import Big from 'big.js';
import type { Delivery } from '../deliveries/delivery';
import type { Document } from './document';
import type { Settlement } from './settlement';
import { sum } from './totals';

export const DOCUMENT_STATES = [
  'draft',
  'waiting',
  'open',
  'sent',
  'partly_paid',
  'paid',
  'overdue',
  'accepted',
  'declined',
  'expired',
] as const;
export type DocumentState = (typeof DOCUMENT_STATES)[number];

/** The rows that belong to one document. */
interface History {
  settlements: readonly Pick<Settlement, 'amount'>[];
  deliveries: readonly Pick<Delivery, 'state'>[];
}

/** What the customer still owes. Below zero it is their credit. */
export const balanceOf = ({ gross }: { gross: string }, settlements: History['settlements']): string =>
  Big(gross)
    .minus(sum(settlements.map(({ amount }) => amount)))
    .toFixed(2);

/** `today` is the date in the company's zone. `sent` is `open` once a mail server has taken the document. */
export function stateOf(
  { kind, status, number, dueDate, gross }: Pick<Document, 'kind' | 'status' | 'number' | 'dueDate' | 'gross'>,
  { settlements, deliveries }: History,
  today: string,
): DocumentState {
  if (number === null || dueDate === null || gross === null) return status === 'draft' ? 'draft' : 'waiting';
  if (status === 'accepted' || status === 'declined') return status;

  const isLate = today > dueDate;
  const unanswered = deliveries.some(({ state }) => state === 'accepted') ? 'sent' : 'open';
  if (kind === 'quote') return isLate ? 'expired' : unanswered;

  const balance = Big(balanceOf({ gross }, settlements));
  const isCredit = Big(gross).lt(0);
  if (isCredit ? balance.gte(0) : balance.lte(0)) return 'paid';
  if (isLate && !isCredit) return 'overdue';
  return balance.abs().lt(Big(gross).abs()) ? 'partly_paid' : unanswered;
}
