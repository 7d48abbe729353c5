import { type Changes, command, field, type Transaction } from '@trades/kernel';
import { generateKeyBetween } from 'fractional-indexing';
import * as z from 'zod';
import { type Document, document } from './document';
import { hashOf } from './draft';
import { LINES_MAX, WRITABLE_KINDS } from './fields';
import { type DocumentLine, documentLine, inOrder } from './line';

/** A UUIDv7 with the document's time. It follows from its own original alone, whatever other lines there are. */
function copiedLineId(documentId: string, originalId: string): string {
  const hash = hashOf([documentId, originalId]);
  return `${documentId.slice(0, 14)}7${hash.slice(0, 3)}-8${hash.slice(3, 6)}-${hash.slice(6, 18)}`;
}

/** The dates of the work stay behind, and so do the letter and the terms if the kind changes. */
export async function insertCopy(
  tx: Transaction,
  original: Document,
  lines: DocumentLine[],
  copy: Pick<Document, 'id' | 'kind' | 'quoteId'>,
): Promise<void> {
  const { customerId, projectId, title, discountPercent, intro, notes, termDays } = original;
  const letter = copy.kind === original.kind && { intro, notes, termDays };
  await tx.insert(document, { customerId, projectId, title, discountPercent, ...letter, ...copy });

  let sortKey: string | null = null;
  for (const line of inOrder(lines)) {
    sortKey = generateKeyBetween(sortKey, null);
    const link: Changes<typeof documentLine> = copy.quoteId
      ? { source: 'quote_line', sourceId: line.id }
      : { source: null, sourceId: null };
    await tx.insert(documentLine, {
      ...line,
      ...link,
      id: copiedLineId(copy.id, line.id),
      documentId: copy.id,
      sortKey,
    });
  }
}

export const copyDocument = command({
  name: 'document.copy',
  roles: ['admin'],
  input: z.object({
    id: field.id().schema,
    kind: z.enum(WRITABLE_KINDS),
    originalId: field.id().schema,
    /** The original's lines that were on the screen. One that was added elsewhere meanwhile stays out. */
    lineIds: z.array(field.id().schema).max(LINES_MAX),
  }),
  async run({ tx }, { id, kind, originalId, lineIds }) {
    const seen = new Set(lineIds);
    const lines = (await tx.list(documentLine, { documentId: originalId })).filter((line) => seen.has(line.id));
    await insertCopy(tx, await tx.get(document, originalId), lines, { id, kind, quoteId: null });
  },
});
