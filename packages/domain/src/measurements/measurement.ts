import { entity, field } from '@trades/kernel';
import { siteItemFields, siteRecordFields } from '../reports/report';

export const measurement = entity('measurements', {
  fields: { ...siteRecordFields, title: field.text(160) },
  workerSees: { granted: 'projectId' },
});

export const measurementRow = entity('measurement_rows', {
  fields: {
    measurementId: field.ref('measurements', 'cascade'),
    ...siteItemFields,
    position: field.text(120),
    formula: field.text(500),
  },
  workerSees: { granted: 'projectId' },
  together: [['quantity', 'unit', 'formula']],
});
