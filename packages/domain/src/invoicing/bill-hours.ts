import { command, field, refuse } from '@trades/kernel';
import Big from 'big.js';
import * as z from 'zod';
import { dateIn } from '../calendar/zone';
import { company } from '../company/company';
import { createFormats } from '../locale/format';
import { project } from '../projects/project';
import { checkUnbilled } from '../time/decide';
import { WORKED_MINUTES_MAX, workedMinutes } from '../time/shift';
import { type TimeEntry, timeEntry } from '../time/time-entry';
import { checkDraft, document } from './document';
import { type Draft, languageOf } from './draft';
import { documentLine } from './line';
import { newLine } from './new-line';
import { WORDS } from './words';

const ENTRIES_MAX = 2000;

/** The quantity that is printed, and so the one that is priced. */
export const hoursOf = (minutes: number): string => Big(minutes).div(60).toFixed(2, Big.roundHalfUp);

function spanOf(days: string[]) {
  const sorted = [...days].sort();
  return { supplyFrom: sorted[0] as string, supplyTo: sorted.at(-1) as string };
}

/** Puts approved hours on a draft invoice, as one line. */
export const billHours = command({
  name: 'invoice.billHours',
  roles: ['admin'],
  input: z.object({
    line: documentLine.schema.pick({
      id: true,
      documentId: true,
      sortKey: true,
      description: true,
      price: true,
      taxCategory: true,
      taxPercent: true,
    }),
    /** Each with the minutes that were on the screen. */
    entries: z
      .array(z.object({ id: field.id().schema, minutes: field.int(1, WORKED_MINUTES_MAX).schema }))
      .min(1)
      .max(ENTRIES_MAX),
  }),
  async run({ tx, actor }, { line, entries }) {
    const invoice = await tx.get(document, line.documentId);
    if (invoice.kind === 'quote') refuse('document.notAnInvoice');
    checkDraft(invoice);
    const quantity = hoursOf(entries.reduce((all, { minutes }) => all + minutes, 0));
    await tx.insert(documentLine, { ...line, quantity, unit: 'HUR', labourPercent: '100', source: 'hours' });

    const { timeZone } = await tx.get(company, actor.companyId);
    const days = [invoice.supplyFrom, invoice.supplyTo].filter((day) => day !== null);
    for (const seen of entries) {
      const entry = await tx.get(timeEntry, seen.id);
      checkUnbilled(entry);
      if (entry.status !== 'approved') refuse('invoice.hoursNotApproved');
      if (workedMinutes(entry) !== seen.minutes) refuse('time.changedMeanwhile');
      if (entry.projectId && entry.projectId !== invoice.projectId) {
        const { customerId } = await tx.get(project, entry.projectId);
        if (customerId !== invoice.customerId) refuse('invoice.hoursOfOtherCustomer');
      }
      await tx.update(timeEntry, entry.id, { billedOnLineId: line.id });
      days.push(dateIn(entry.startedAt, timeZone));
    }
    await tx.update(document, invoice.id, spanOf(days));
  },
});

/** The input of `billHours` for one or more entries: a last line, at the company's hourly rate. */
export function hoursToBill(
  draft: Draft,
  entries: readonly TimeEntry[],
  lineId: string,
): z.input<typeof billHours.input> {
  const language = languageOf(draft);
  const { dateRange } = createFormats({ ...draft.company, language, country: draft.customer.country });
  const { supplyFrom, supplyTo } = spanOf(entries.map(({ startedAt }) => dateIn(startedAt, draft.company.timeZone)));
  const { unit: _unit, ...line } = newLine(draft, supplyTo);
  const description = `${WORDS[language].labour}, ${dateRange(supplyFrom, supplyTo)}`;
  return {
    line: { ...line, id: lineId, description, price: draft.company.hourlyRate },
    entries: entries.map((entry) => ({ id: entry.id, minutes: workedMinutes(entry) })),
  };
}
