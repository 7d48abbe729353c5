import type { IconName } from '@trades/ui';

const place = <const Name extends string>(name: Name, icon: IconName, href = `/${name}`) => ({ name, icon, href });

export const EVERYDAY = [place('today', 'home', '/'), place('projects', 'project'), place('time', 'clock')];

export const NOTIFICATIONS = place('notifications', 'notification');

export const MORE = place('more', 'more');

// A worker has these too, for themselves, and reaches them from Time.
const PERSONNEL = [place('timesheets', 'timesheet'), place('absences', 'absence')];

export const OFFICE_GROUPS = [
  [
    place('approvals', 'approve'),
    place('customers', 'customer'),
    place('quotes', 'quote'),
    place('invoices', 'invoice'),
  ],
  PERSONNEL,
  [place('team', 'team'), place('company', 'company')],
];

const OFFICE_FOLDERS: string[] = [
  ...OFFICE_GROUPS.filter((group) => group !== PERSONNEL)
    .flat()
    .map(({ name }) => name),
  'documents',
];

export const isWithin = (path: string, parent: string): boolean => path === parent || path.startsWith(`${parent}/`);

/** `routeName` is a file's path below `routes/(app)`, such as `customers/[id]`. */
export const isForOffice = (routeName: string): boolean => OFFICE_FOLDERS.some((folder) => isWithin(routeName, folder));
