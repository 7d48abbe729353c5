import { entity, field, initially, optional, type Row } from '@trades/kernel';
import * as z from 'zod';
import { checkUnsigned, report } from '../reports/report';
import { isAuthorOrAdmin } from '../team/author';
import { PHOTO } from './kinds';

export const INKS = ['red', 'yellow', 'blue'] as const;
export const STROKES_MAX = 100;

const SIDE_MAX = 10_000;
const coordinate = z.int().min(0).max(SIDE_MAX);

/** A line drawn over a photo, in the photo's pixels. */
const stroke = z.object({
  ink: z.enum(INKS),
  points: z
    .array(z.tuple([coordinate, coordinate]))
    .min(1)
    .max(500),
});

export const photo = entity('photos', {
  fields: {
    projectId: field.ref('projects', 'archive'),
    reportId: optional(field.ref('reports', 'clear')),
    authorId: field.ref('users', 'archive'),
    file: field.file(PHOTO),
    width: field.int(1, SIDE_MAX),
    height: field.int(1, SIDE_MAX),
    takenAt: field.instant(),
    caption: field.text(500),
    /** Shown on top of the file, which stays as it was taken. */
    strokes: initially([], field.json(z.array(stroke).max(STROKES_MAX))),
  },
  workerSees: { granted: 'projectId' },
  indexed: [['projectId', 'takenAt']],
  edit: {
    fields: ['caption', 'strokes'],
    createWith: ['projectId', 'reportId', 'authorId', 'file', 'width', 'height', 'takenAt'],
    deletable: true,
    evidence: true,
    allow: isAuthorOrAdmin,
    async guard({ reportId }, read, kind) {
      if (reportId && kind !== 'create') checkUnsigned(await read.get(report, reportId));
    },
  },
});

export type Photo = Row<typeof photo>;

const EARLIEST_MS = Date.UTC(2001, 0);

/** A camera's clock may never have been set. */
export const believableTime = (takenAtMs: number, now: string): string =>
  takenAtMs > EARLIEST_MS && takenAtMs < Date.parse(now) ? new Date(takenAtMs).toISOString() : now;
