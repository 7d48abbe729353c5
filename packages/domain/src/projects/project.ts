import { entity, field, initially, isAdmin, optional, type Row, refuse } from '@trades/kernel';
import { measuresByVob } from '../company/country';

export const PROJECT_STATUSES = ['planned', 'active', 'done', 'archived'] as const;

export const project = entity('projects', {
  fields: {
    customerId: field.ref('customers', 'archive'),
    title: field.name(160),
    siteAddress: field.text(240),
    /** The scope of work, which the crew reads. */
    description: field.text(8000),
    status: initially('planned', field.oneOf(...PROJECT_STATUSES)),
    startDate: optional(field.date()),
    endDate: optional(field.date()),
    /** Whether small openings stay in a measured area. Empty means as is usual in the company's country. */
    vobRule: optional(field.bool()),
  },
  workerSees: { granted: 'id' },
  grants: { scope: 'customerId', to: 'holders' },
  together: [['startDate', 'endDate']],
  edit: {
    fields: ['customerId', 'title', 'siteAddress', 'description', 'status', 'startDate', 'endDate', 'vobRule'],
    createWith: [],
    deletable: true,
    allow: isAdmin,
  },
  archive: { status: 'archived' },
  check({ startDate, endDate }) {
    if (startDate && endDate && endDate < startDate) refuse('project.endsBeforeStart', { fields: ['endDate'] });
  },
});

export type Project = Row<typeof project>;

export const usesVobRule = ({ vobRule }: Project, { country }: { country: string }): boolean =>
  vobRule ?? measuresByVob(country);

export const OPEN_STATUSES: Project['status'][] = ['planned', 'active'];

const RANKS = { active: 0, planned: 1, done: 2, archived: 3 };

/** Those under way first, and within each status the newest. */
export const byRelevance = (projects: readonly Project[]): Project[] =>
  [...projects].sort((a, b) => RANKS[a.status] - RANKS[b.status] || (a.id < b.id ? 1 : -1));
