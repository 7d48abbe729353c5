import { command, field } from '@trades/kernel';
import * as z from 'zod';
import { copiedLines, draftFromSite } from '../invoicing/draft-from-site';
import { WRITABLE_KINDS } from '../invoicing/fields';
import type { Content } from './content';
import { oneReport, report } from './report';

export const copyItems = command({
  name: 'report.copyItems',
  roles: ['admin'],
  input: oneReport.extend({
    documentId: field.id().schema,
    kind: z.enum(WRITABLE_KINDS),
    date: report.schema.shape.date,
    lines: copiedLines,
  }),
  async run(context, { id, documentId, kind, date, lines }) {
    const { projectId } = await context.tx.get(report, id);
    const head = { id: documentId, kind, projectId, supplyFrom: kind === 'invoice' ? date : null };
    await draftFromSite(context, head, 'report_item', lines);
  },
});

/** The part of the input of `copyItems` that was on the screen. */
export const itemsToCopy = ({ date, items }: Content, newId: () => string) => ({
  date,
  lines: items.map((item) => ({ ...item, id: newId(), kind: 'item' as const, sourceId: item.id })),
});
