import { sendConfirmation } from '@trades/domain/acceptance/send';
import { delivery } from '@trades/domain/deliveries/delivery';
import { sendDocument } from '@trades/domain/invoicing/send';
import { sendReport } from '@trades/domain/reports/send';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const texts = defineTexts({
  en: {
    'document.send': 'Document to be mailed',
    'report.send': 'Report to be mailed',
    'acceptance.send': 'Order confirmation to be mailed',
    'field.recipient': 'To',
    'field.documentId': 'Document',
    'field.reportId': 'Report',
  },
  de: {
    'document.send': 'Beleg zum Versenden',
    'report.send': 'Bericht zum Versenden',
    'acceptance.send': 'Auftragsbestätigung zum Versenden',
    'field.recipient': 'An',
    'field.documentId': 'Beleg',
    'field.reportId': 'Bericht',
  },
});

export const syncTopics = [
  topic({
    entity: delivery,
    commands: [sendDocument, sendReport, sendConfirmation],
    texts,
    unspoken: ['signatureId'],
    namedBy: ['documentId', 'reportId'],
  }),
];
