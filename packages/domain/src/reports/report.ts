import { entity, field, initially, optional } from '@trades/kernel';
import { quantityField, unitField } from '../measurements/units';

/** What a report and a measurement sheet share. */
export const siteRecordFields = {
  projectId: field.ref('projects', 'archive'),
  authorId: field.ref('users', 'archive'),
  recordedAt: field.instant(),
  status: initially('draft', field.oneOf('draft', 'pending_ai', 'ai_failed', 'final')),
};

/** Workers see items, so they hold no price. */
const siteItemFields = {
  projectId: field.ref('projects', 'archive'),
  sortKey: field.name(200),
  description: field.text(2000),
  quantity: optional(quantityField),
  unit: unitField,
};

export const report = entity('reports', {
  fields: { ...siteRecordFields, text: field.text(20_000) },
  workerSees: { granted: 'projectId' },
});

export const reportItem = entity('report_items', {
  fields: { reportId: field.ref('reports', 'cascade'), ...siteItemFields },
  workerSees: { granted: 'projectId' },
  together: [['quantity', 'unit']],
});
