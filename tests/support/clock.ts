import { customer } from '@trades/domain/customers/customer';
import { assignment } from '@trades/domain/planning/assignment';
import { project } from '@trades/domain/projects/project';
import { allSent, openApp, PHONE } from './browser';

/** A worker's phone whose clock stands at `instant` until `page.clock.setFixedTime` moves it. */
export async function openPhoneAt(server, worker, instant, path = '/time') {
  const browser = await openApp(server, worker, PHONE, path);
  await browser.page.clock.setFixedTime(instant);
  await browser.page.reload();
  await allSent(browser.page);
  return browser;
}

/** Adds a project on which `worker` is planned for `date`, and gives its id. */
export async function planProject(admin, worker, title, date) {
  const customerId = await admin.create(customer, { name: 'Huber', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title, status: 'active' });
  await admin.create(assignment, { projectId, userId: worker.userId, date });
  return projectId;
}
