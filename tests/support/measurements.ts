import { randomUUID } from 'node:crypto';
import { customer } from '@trades/domain/customers/customer';
import { measurement } from '@trades/domain/measurements/measurement';
import { addRows } from '@trades/domain/measurements/rows';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';

/** 34.71 m² under the VOB rule, and 31.19 without. */
export const WALLS = {
  description: 'Wände',
  formula: '2 x (4,20 + 3,60) x 2,50',
  openings: [
    { name: 'Tür', count: 1, width: '0.885', height: '2.01' },
    { name: 'Fenster', count: 1, width: '1.26', height: '1.38' },
    { name: 'Terrassentür', count: 1, width: '2.01', height: '2.135' },
  ],
};

export const measuredRow = (changes) => ({
  id: randomUUID(),
  position: 'Wohnzimmer',
  description: 'Decke',
  unit: 'MTK',
  formula: '4,20 x 3,60',
  surface: 'wall',
  openings: [],
  ...changes,
});

/** Makes, over HTTP, a project on which `worker` is to measure. Gives its id. */
export async function addSite(admin, worker, client = {}) {
  const customerId = await admin.create(customer, { name: 'Anna Schulz', country: 'DE', ...client });
  const projectId = await admin.create(project, {
    customerId,
    title: 'Wohnung streichen',
    siteAddress: 'Ringstraße 4',
  });
  await admin.create(task, { projectId, title: 'Räume messen', assigneeId: worker.userId });
  return projectId;
}

export async function addSheet(author, projectId, rows) {
  const head = { projectId, title: 'Erdgeschoss', authorId: author.userId, recordedAt: '2025-03-02T23:30:00.000Z' };
  const id = await author.create(measurement, head);
  await author.run(addRows, { id, rows: rows.map(measuredRow) });
  return id;
}
