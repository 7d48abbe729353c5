import { entity, field, initially, isAdmin, type Row } from '@trades/kernel';

export const DAYS_OFF = ['whole', 'half', 'none'] as const;

export const holiday = entity('holidays', {
  fields: {
    date: field.date(),
    name: field.name(120),
    dayOff: initially('whole', field.oneOf(...DAYS_OFF)),
    /** The place whose law the server took it from, such as `DE` or `DE-BY`. Empty for the office's own. */
    source: field.text(6),
    /** The server leaves alone what the office has written. */
    edited: field.bool(),
  },
  workerSees: 'all',
  edit: {
    fields: ['date', 'name', 'dayOff'],
    createWith: [],
    deletable: true,
    // The server would bring a statutory holiday back, so it is set to no day off instead.
    allow: (actor, row, { kind }) => isAdmin(actor) && (kind !== 'delete' || row.source === ''),
    also: () => ({ edited: true }),
  },
});

export type Holiday = Row<typeof holiday>;
