import { field, refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Holiday } from '../absences/holiday';
import { addDays, weekdayOf } from '../calendar/dates';
import type { Company } from '../company/company';
import type { Language } from '../company/contact';
import { placeOf } from '../invoicing/print/parties';
import { WORDS as DOCUMENT_WORDS } from '../invoicing/words';
import { WITHDRAWAL_NOTICES } from './withdrawal-words';
import { WORDS } from './words';

const PERIOD_DAYS = 14;
const SATURDAY = 5;

const text = field.text(2000).schema;
const texts = z.array(text).max(20);
const section = z.object({ heading: text, paragraphs: texts });

/** The words themselves, so that a later release cannot change what a customer was told. */
export const withdrawalSchema = z.object({
  title: text,
  sections: z.array(section).max(20),
  form: section.extend({ blanks: texts, footnote: text }),
  earlyStart: text,
  earlyStartHeading: text,
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export function withdrawalOf(firm: Company, language: Language): Withdrawal {
  const { name, phone, email } = firm;
  if (!phone || !email) refuse('acceptance.contactMissing');
  const postal = [name, ...placeOf(firm)].join(', ');
  const reachable = `${postal}, ${DOCUMENT_WORDS[language].phone} ${phone}, ${email}`;
  const { earlyStart, earlyStartHeading } = WORDS[language];
  return { ...WITHDRAWAL_NOTICES[language](reachable, `${postal}, ${email}`), earlyStart, earlyStartHeading };
}

/** The last day to send a withdrawal. It is never a Saturday, a Sunday or a statutory holiday (§ 193 BGB). */
export function withdrawalEnd(signedOn: string, holidays: readonly Pick<Holiday, 'date' | 'source'>[]): string {
  let end = addDays(signedOn, PERIOD_DAYS);
  while (weekdayOf(end) >= SATURDAY || holidays.some(({ date, source }) => source && date === end)) {
    end = addDays(end, 1);
  }
  return end;
}
