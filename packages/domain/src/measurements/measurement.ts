import { type Actor, entity, field, initially, isAdmin, optional, type Row, refuse } from '@trades/kernel';
import * as z from 'zod';
import { siteRecordFields } from '../reports/report';
import { FORMULA_LENGTH_MAX, faultOf } from './formula';
import { OPENINGS_MAX, opening, SURFACES } from './opening';
import { measure } from './quantity';
import { unitField } from './units';

export const ROWS_MAX = 500;

/** The whole crew measures. Finishing, reopening and putting away are for the author and the office. */
export const isInCharge = (actor: Actor, { authorId }: { authorId: string }): boolean =>
  isAdmin(actor) || actor.userId === authorId;

export function checkOpen({ status }: { status: string }): void {
  if (status === 'final') refuse('measurement.finished');
}

export const measurement = entity('measurements', {
  fields: {
    ...siteRecordFields,
    title: field.text(160),
    /** The rule under which the sheet was finished. Until then it is empty, and the project's applies. */
    vobRule: optional(field.bool()),
    /** A sheet is never deleted, so rows that arrive late always find it. */
    archived: field.bool(),
  },
  workerSees: { granted: 'projectId' },
  edit: {
    fields: ['title', 'archived'],
    createWith: ['projectId', 'authorId', 'recordedAt'],
    evidence: true,
    allow: (actor, row, { kind, fields }) =>
      kind === 'create'
        ? row.authorId === actor.userId
        : isInCharge(actor, row) && !(row.status === 'final' && fields.includes('title')),
  },
});

const written = {
  /** A room, or a position of a tender. Rows that share it stand together. */
  position: field.text(120),
  description: field.name(500),
  unit: unitField,
  /** A plain quantity is the simplest formula. The result is never stored, so it cannot go stale. */
  formula: field.format(
    field.name(FORMULA_LENGTH_MAX).schema.superRefine((formula, context) => {
      const fault = faultOf(formula);
      if (fault) context.addIssue(fault);
    }),
  ),
  surface: initially('wall', field.oneOf(...SURFACES)),
  openings: initially([], field.json(z.array(opening).max(OPENINGS_MAX))),
};

export const measurementRow = entity('measurement_rows', {
  fields: {
    measurementId: field.ref('measurements', 'archive'),
    projectId: field.ref('projects', 'archive'),
    rank: field.int(0, 1e9),
    ...written,
  },
  workerSees: { granted: 'projectId' },
  together: [['formula', 'unit']],
  edit: {
    fields: Object.keys(written) as (keyof typeof written)[],
    deletable: true,
    evidence: true,
    allow: () => true,
    guard: async (row, read) => checkOpen(await read.get(measurement, row.measurementId)),
  },
  check(row) {
    const { openings, quantity } = measure(row, false);
    if (openings.length > 0 && Number(quantity) < 0) refuse('measurement.openingsTooLarge', { fields: ['openings'] });
  },
});

export const oneSheet = measurement.schema.pick({ id: true });

/** What a person enters for a row. */
export const rowContent = measurementRow.schema.omit({ id: true, measurementId: true, projectId: true, rank: true });

export type Measurement = Row<typeof measurement>;
export type MeasurementRow = Row<typeof measurementRow>;
export type RowContent = z.infer<typeof rowContent>;
