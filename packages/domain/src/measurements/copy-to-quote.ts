import { command, field } from '@trades/kernel';
import type * as z from 'zod';
import { copiedLines, draftFromSite } from '../invoicing/draft-from-site';
import { measurement, oneSheet } from './measurement';
import type { Sheet } from './sheet';

/** Starts a draft quote from the rows as they were on the screen. Its prices are empty. */
export const copyToQuote = command({
  name: 'measurement.copyToQuote',
  roles: ['admin'],
  input: oneSheet.extend({
    quoteId: field.id().schema,
    lines: copiedLines,
  }),
  async run(context, { id, quoteId, lines }) {
    const { projectId, title } = await context.tx.get(measurement, id);
    await draftFromSite(context, { id: quoteId, kind: 'quote', projectId, title }, 'measurement_row', lines);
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
