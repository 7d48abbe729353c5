import { command, field } from '@trades/kernel';
import { generateKeyBetween } from 'fractional-indexing';
import * as z from 'zod';
import { dateIn } from '../calendar/zone';
import { company } from '../company/company';
import { document } from '../invoicing/document';
import { LINES_MAX } from '../invoicing/fields';
import { documentLine } from '../invoicing/line';
import { newLine } from '../invoicing/new-line';
import { project } from '../projects/project';
import { measurement, oneSheet } from './measurement';
import type { Sheet } from './sheet';

const copiedLine = documentLine.schema
  .pick({ id: true, kind: true, description: true, quantity: true, unit: true, sourceId: true })
  .partial({ quantity: true, unit: true, sourceId: true });

/** Starts a draft quote from the rows as they were on the screen. Its prices are empty. */
export const copyToQuote = command({
  name: 'measurement.copyToQuote',
  roles: ['admin'],
  input: oneSheet.extend({
    quoteId: field.id().schema,
    lines: z.array(copiedLine).min(1).max(LINES_MAX),
  }),
  async run({ tx, actor, at }, { id: measurementId, quoteId: id, lines }) {
    const { projectId, title } = await tx.get(measurement, measurementId);
    const site = await tx.get(project, projectId);
    await tx.insert(document, {
      id,
      kind: 'quote',
      customerId: site.customerId,
      projectId,
      title: title || site.title,
    });

    const firm = await tx.get(company, actor.companyId);
    const blank = newLine(
      { document: await tx.get(document, id), lines: [], company: firm },
      dateIn(at, firm.timeZone),
    );
    let sortKey: string | null = null;
    for (const line of lines) {
      sortKey = generateKeyBetween(sortKey, null);
      await tx.insert(documentLine, { ...blank, ...line, sortKey, source: line.sourceId ? 'measurement_row' : null });
    }
  },
});

/** The input of `copyToQuote`: a heading for each room, and an item for each row. */
export function quoteOf(sheet: Sheet, newId: () => string): z.output<typeof copyToQuote.input> {
  const lines = sheet.groups.flatMap(({ position, rows }) => [
    ...(position ? [{ kind: 'heading', description: position } as const] : []),
    ...rows.map(
      ({ id, description, quantity, unit }) => ({ kind: 'item', description, quantity, unit, sourceId: id }) as const,
    ),
  ]);
  return { id: sheet.measurement.id, quoteId: newId(), lines: lines.map((line) => ({ ...line, id: newId() })) };
}
