import { acceptance, noteAcceptance } from '@trades/domain/acceptance/acceptance';
import { acceptanceRequest, requestAcceptance, withdrawRequest } from '@trades/domain/acceptance/request';
import { signQuote } from '@trades/domain/acceptance/sign';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';
import { requestPath } from './paths';

const texts = defineTexts({
  en: {
    'acceptance.request': 'Signature asked for',
    'acceptance.withdrawRequest': 'Request for a signature withdrawn',
    'acceptance.sign': 'Quote signed',
    'acceptance.note': 'Signature noted',
    'field.signerName': 'Signed by',
  },
  de: {
    'acceptance.request': 'Unterschrift angefordert',
    'acceptance.withdrawRequest': 'Anfrage zur Unterschrift zurückgezogen',
    'acceptance.sign': 'Angebot unterschrieben',
    'acceptance.note': 'Unterschrift gesehen',
    'field.signerName': 'Unterschrieben von',
  },
});

export const syncTopics = [
  topic({
    entity: acceptanceRequest,
    commands: [requestAcceptance, withdrawRequest, signQuote],
    texts,
    unspoken: ['projectId', 'quoteId', 'salt', 'signatureId', 'image', 'shown'],
    namedBy: ['projectId'],
    href: ({ id }) => requestPath(id),
  }),
  topic({ entity: acceptance, commands: [noteAcceptance], texts, namedBy: ['quoteId'] }),
];
