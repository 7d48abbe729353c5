import { field } from '@trades/kernel';
import * as z from 'zod';
import { delivery } from '../deliveries/delivery';
import { endpoint } from '../endpoint';
import { linkFile } from '../files/api';
import { document } from './document';
import { WRITABLE_KINDS } from './fields';
import { issueDocument } from './issue';
import { totalsSchema } from './totals';

const oneDocument = z.object({ id: field.id().schema });

export const reviewDocument = endpoint({
  method: 'POST',
  path: '/documents/review',
  summary: 'Learn a document’s totals, what it lacks, and the content hash that issuing it needs',
  access: 'admin',
  body: oneDocument.extend({ byMail: z.boolean().default(false) }),
  response: z.object({
    contentHash: z.string(),
    totals: totalsSchema,
    gaps: z.array(z.object({ code: z.string(), line: z.object({ id: z.string(), position: z.string() }).optional() })),
  }),
});

export const linkDraftPdf = endpoint({
  method: 'POST',
  path: '/documents/draft-link',
  summary: 'Get a short-lived link to a draft as a watermarked PDF. An issued one’s PDF is its file `pdfHash`',
  access: 'admin',
  body: oneDocument,
  response: linkFile.response,
});

const issuing = {
  method: 'POST',
  access: 'admin',
  body: issueDocument.input.omit({ deliveryId: true }),
  response: document.schema
    .pick({ id: true, number: true, issueDate: true, dueDate: true, gross: true, pdfHash: true })
    .extend({ delivery: delivery.schema.nullable() }),
} as const;

export const assignNumber = endpoint({
  ...issuing,
  path: '/numbers/assign',
  summary: 'Issue a draft without mailing it. A repeat gives the same number',
});

export const issueAndSend = endpoint({
  ...issuing,
  path: '/documents/send',
  summary: 'Issue a draft and mail it to its customer. A repeat gives the same number, and no second mail',
});

export const nextNumber = z.object({
  kind: z.enum(WRITABLE_KINDS),
  year: z.int().min(1900).max(2199),
  next: z.int().min(1).max(999_999_999),
});

const nextNumbers = z.object({
  numbers: z.array(
    nextNumber.extend({
      number: z.string().describe('As it will be printed'),
      unconfirmed: z.boolean().describe('The server has lost history, and issues none of this kind until it is set'),
    }),
  ),
});

export const readNextNumbers = endpoint({
  method: 'GET',
  path: '/numbers/next',
  summary: 'Read this year’s next number of each kind of document',
  access: 'admin',
  response: nextNumbers,
});

export const saveNextNumber = endpoint({
  method: 'PUT',
  path: '/numbers/next',
  summary: 'Set a next number, to carry on from another program. It must lie above every issued one',
  access: 'admin',
  body: nextNumber,
  response: nextNumbers,
});
