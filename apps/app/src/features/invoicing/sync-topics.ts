import { billHours } from '@trades/domain/invoicing/bill-hours';
import { copyDocument } from '@trades/domain/invoicing/copy';
import { decideQuote } from '@trades/domain/invoicing/decide-quote';
import { document } from '@trades/domain/invoicing/document';
import { invoiceQuote } from '@trades/domain/invoicing/invoice-quote';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { documentLine } from '@trades/domain/invoicing/line';
import { recordPayment, reverseSettlement } from '@trades/domain/invoicing/settle';
import { settlement } from '@trades/domain/invoicing/settlement';
import { topic } from '../sync/topic';
import { documentTexts, lineTexts, settlementTexts } from './sync-texts';

export const syncTopics = [
  topic({
    entity: document,
    commands: [issueDocument, copyDocument, decideQuote, invoiceQuote],
    texts: documentTexts,
    unspoken: ['deliveryId', 'lineIds', 'originalId'],
    namedBy: ['kind', 'number', 'customerId'],
    href: ({ id }) => `/documents/${id}`,
  }),
  topic({
    entity: documentLine,
    commands: [billHours],
    nestedIn: 'line',
    texts: lineTexts,
    unspoken: ['source', 'sourceId'],
    namedBy: ['documentId'],
    money: ['price', 'cost'],
  }),
  topic({
    entity: settlement,
    commands: [recordPayment, reverseSettlement],
    texts: settlementTexts,
    unspoken: ['balanceSeen', 'reversesId'],
    namedBy: ['documentId'],
    money: ['amount'],
  }),
];
