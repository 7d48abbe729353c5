import { entity, field, initially, optional, type Row } from '@trades/kernel';
import { DAY_MS } from '../calendar/dates';
import { emailAddress } from '../company/contact';

/** One mailing of an issued document, of a final report, or of the confirmation of a signature under a quote. */
export const delivery = entity('deliveries', {
  fields: {
    documentId: optional(field.ref('documents', 'archive')),
    reportId: optional(field.ref('reports', 'archive')),
    signatureId: optional(field.ref('signatures', 'archive')),
    /** Of the report as its sender saw it. An issued document cannot change. */
    contentHash: optional(field.name(64)),
    recipient: field.format(emailAddress),
    requestedAt: field.instant(),
    /** `accepted` is by the company's mail server. An `unknown` one may have gone out, so only a person resends it. */
    state: initially('queued', field.oneOf('queued', 'retrying', 'accepted', 'failed', 'unknown')),
    /** Why it has not been accepted, as the reason of a refusal. */
    cause: optional(field.name(60)),
    /** The mail server's own words. */
    answer: field.text(500),
    attempts: initially(0, field.int(0, 1000)),
    attemptedAt: optional(field.instant()),
    /** Set while the server talks to the mail server. Finding it set shows that an attempt was cut off. */
    inFlight: field.bool(),
  },
  workerSees: 'none',
  indexed: ['state'],
});

export type Delivery = Row<typeof delivery>;

/** A mail in this state has no job. The arrival of its last file gives it one. */
export const AWAITING_FILES = { state: 'queued', cause: 'delivery.awaitingFiles' } as const;

// The PDF may have been sent by hand, which nothing records.
const STALLED_DAYS_MAX = 30;

/** Whether to tell the office of a mail that awaits its files: the phone that has them may be lost. */
export function isStalled({ requestedAt }: Pick<Delivery, 'requestedAt'>, now: string): boolean {
  const waitedDays = (Date.parse(now) - Date.parse(requestedAt)) / DAY_MS;
  return waitedDays >= 1 && waitedDays < STALLED_DAYS_MAX;
}

export const TROUBLED = ['retrying', 'failed', 'unknown'] as const;

/** Finds the mailings of the same thing to the same address. */
export const sameMailAs = ({ documentId, reportId, signatureId, recipient }: Partial<Delivery>) =>
  reportId ? { reportId, recipient } : signatureId ? { signatureId, recipient } : { documentId, recipient };

/** The one whose state a document or a report shows: a later mailing settles an earlier failure. */
export const latestDelivery = <Mailing extends Pick<Delivery, 'id' | 'requestedAt'>>(
  deliveries: readonly Mailing[],
): Mailing | undefined => [...deliveries].sort((a, b) => (a.requestedAt + a.id < b.requestedAt + b.id ? -1 : 1)).at(-1);
