import type { Model } from '@trades/kernel';
import { absences } from './absences/model';
import { acceptances } from './acceptance/model';
import { chat } from './chat/model';
import { company } from './company/company';
import { customer } from './customers/customer';
import { invoicing } from './invoicing/model';
import { measurements } from './measurements/model';
import { attachment } from './media/attachment';
import { photo } from './media/photo';
import { markNotificationsRead, notification } from './notifications/notification';
import { assignment } from './planning/assignment';
import { project } from './projects/project';
import { task } from './projects/task';
import { reports } from './reports/model';
import { signature } from './signatures/signature';
import { changeMember } from './team/change-member';
import { invitation } from './team/invitation';
import { user } from './team/user';
import { time } from './time/model';
import { overtimeAdjustment } from './timesheets/adjustment';

export const model: Model = {
  entities: [
    company,
    user,
    invitation,
    customer,
    project,
    task,
    assignment,
    ...time.entities,
    ...absences.entities,
    overtimeAdjustment,
    ...reports.entities,
    ...measurements.entities,
    photo,
    attachment,
    // Saved after a report's items and photos, which the database freezes once it has their signature.
    signature,
    ...chat.entities,
    ...invoicing.entities,
    notification,
    ...acceptances.entities,
  ],
  commands: [
    changeMember,
    ...time.commands,
    ...absences.commands,
    ...reports.commands,
    ...measurements.commands,
    ...chat.commands,
    ...invoicing.commands,
    markNotificationsRead,
    ...acceptances.commands,
  ],
};
