import type { Context } from '@trades/kernel';
import { generateKeyBetween } from 'fractional-indexing';
import * as z from 'zod';
import { dateIn } from '../calendar/zone';
import { company } from '../company/company';
import { project } from '../projects/project';
import { type Document, document } from './document';
import { LINES_MAX } from './fields';
import { type DocumentLine, documentLine } from './line';
import { newLine } from './new-line';

const copiedLine = documentLine.schema
  .pick({ id: true, kind: true, description: true, quantity: true, unit: true, sourceId: true })
  .partial({ quantity: true, unit: true, sourceId: true });

export const copiedLines = z.array(copiedLine).min(1).max(LINES_MAX);

type Head = Pick<Document, 'id' | 'kind'> & { projectId: string; title?: string; supplyFrom?: string | null };

/** Starts a draft from what was recorded on site. Its prices are empty, and each line points at its source. */
export async function draftFromSite(
  { tx, actor, at }: Context,
  head: Head,
  source: DocumentLine['source'],
  lines: z.output<typeof copiedLines>,
): Promise<void> {
  const site = await tx.get(project, head.projectId);
  await tx.insert(document, { ...head, customerId: site.customerId, title: head.title || site.title });

  const firm = await tx.get(company, actor.companyId);
  const empty = { document: await tx.get(document, head.id), lines: [], company: firm };
  const blank = newLine(empty, dateIn(at, firm.timeZone));
  let sortKey: string | null = null;
  for (const line of lines) {
    sortKey = generateKeyBetween(sortKey, null);
    await tx.insert(documentLine, { ...blank, ...line, sortKey, source: line.sourceId ? source : null });
  }
}
