import { type Context, entity, field, initially, optional, type Row, refuse } from '@trades/kernel';
import { lineFields } from '../invoicing/fields';
import { quantityField, unitField } from '../measurements/units';
import { RECORDING, RECORDING_MS_MAX } from '../media/kinds';
import { isAuthorOrAdmin } from '../team/author';

export const ITEMS_MAX = 200;

/** What a report and a measurement sheet share. */
export const siteRecordFields = {
  projectId: field.ref('projects', 'archive'),
  authorId: field.ref('users', 'archive'),
  recordedAt: field.instant(),
  status: initially('draft', field.oneOf('draft', 'pending_ai', 'ai_failed', 'final')),
};

/** Only a signature locks. A final report still takes what a phone typed with no signal. */
export function checkUnsigned({ signatureId }: { signatureId: string | null }): void {
  if (signatureId) refuse('report.signed');
}

export const report = entity('reports', {
  fields: {
    ...siteRecordFields,
    /** The day of the work. */
    date: field.date(),
    text: field.text(20_000),
    /** Of the whole crew, as the customer confirms them. They book no time. */
    hours: optional(field.decimal(2, { min: 0, max: 9999 })),
    /** Beyond what was ordered. */
    extraWork: field.bool(),
    /** The first that arrived. */
    signatureId: optional(field.id()),
    /** A report is never deleted, so whatever arrives late always finds it. */
    archived: field.bool(),
  },
  workerSees: { granted: 'projectId' },
  indexed: ['status'],
  edit: {
    fields: ['date', 'text', 'hours', 'extraWork', 'archived'],
    createWith: ['projectId', 'authorId', 'recordedAt'],
    evidence: true,
    allow: (actor, row, { kind }) => (kind === 'create' ? row.authorId === actor.userId : isAuthorOrAdmin(actor, row)),
    guard: checkUnsigned,
  },
});

export type Report = Row<typeof report>;

export const oneReport = report.schema.pick({ id: true });

export async function ownReport({ tx, actor }: Context, id: string): Promise<Report> {
  const row = await tx.get(report, id);
  return isAuthorOrAdmin(actor, row) ? row : refuse('access.denied');
}

/** A part repeats its report's project and author, which decide who sees and who edits it. */
const partFields = {
  reportId: field.ref('reports', 'archive'),
  projectId: siteRecordFields.projectId,
  authorId: siteRecordFields.authorId,
};

export const partOf = ({ id, projectId, authorId }: Pick<Report, 'id' | 'projectId' | 'authorId'>) => ({
  reportId: id,
  projectId,
  authorId,
});

function checkPart(part: ReturnType<typeof partOf>, whole: Report): Report {
  return part.projectId === whole.projectId && part.authorId === whole.authorId ? whole : refuse('access.denied');
}

/** Workers see items, so they hold no price. */
export const reportItem = entity('report_items', {
  fields: {
    ...partFields,
    sortKey: lineFields.sortKey,
    description: field.text(2000),
    quantity: optional(quantityField),
    unit: unitField,
  },
  workerSees: { granted: 'projectId' },
  together: [['quantity', 'unit']],
  edit: {
    fields: ['description', 'quantity', 'unit'],
    createWith: ['reportId', 'projectId', 'authorId', 'sortKey'],
    deletable: true,
    evidence: true,
    allow: isAuthorOrAdmin,
    guard: async (row, read) => checkUnsigned(checkPart(row, await read.get(report, row.reportId))),
  },
});

/** For the firm's ears only. It is no part of what a customer signs, so it may arrive at any time. */
export const reportRecording = entity('report_recordings', {
  fields: {
    ...partFields,
    audio: field.file(RECORDING),
    durationMs: field.int(0, RECORDING_MS_MAX),
  },
  workerSees: { granted: 'projectId' },
  edit: {
    fields: [],
    createWith: ['reportId', 'projectId', 'authorId', 'audio', 'durationMs'],
    deletable: true,
    evidence: true,
    allow: isAuthorOrAdmin,
    async guard(row, read) {
      // A phone that has lost the project no longer has the report. The server always does.
      const whole = await read.find(report, row.reportId);
      if (whole) checkPart(row, whole);
    },
  },
});

export type ReportItem = Row<typeof reportItem>;
export type ReportRecording = Row<typeof reportRecording>;
