import type { Model } from '@trades/kernel';
import { delivery } from '../deliveries/delivery';
import { billHours } from './bill-hours';
import { copyDocument } from './copy';
import { decideQuote } from './decide-quote';
import { document } from './document';
import { invoiceQuote } from './invoice-quote';
import { issueDocument } from './issue';
import { documentLine } from './line';
import { sendDocument } from './send';
import { recordPayment, reverseSettlement } from './settle';
import { settlement } from './settlement';

export const invoicing: Model = {
  entities: [document, documentLine, settlement, delivery],
  commands: [
    issueDocument,
    sendDocument,
    decideQuote,
    invoiceQuote,
    copyDocument,
    billHours,
    recordPayment,
    reverseSettlement,
  ],
};
