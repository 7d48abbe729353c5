import type { Model } from '@trades/kernel';
import { absence } from './absence';
import { decideAbsence, withdrawAbsence } from './decide';
import { leaveEntitlement } from './entitlement';
import { holiday } from './holiday';
import { workSchedule } from './schedule';

export const absences: Model = {
  entities: [absence, holiday, leaveEntitlement, workSchedule],
  commands: [decideAbsence, withdrawAbsence],
};
