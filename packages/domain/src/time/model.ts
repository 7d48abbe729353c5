import type { Model } from '@trades/kernel';
import { endBreak, startBreak } from './breaks';
import { clockIn, clockOut } from './clock';
import { decideCorrection, timeCorrection } from './correction';
import { approveTime, rejectTime, reopenTime } from './decide';
import { deleteTime, restoreTime, timeDeletion } from './deletion';
import { enterTime } from './enter';
import { timeEntry } from './time-entry';

export const time: Model = {
  entities: [timeEntry, timeCorrection, timeDeletion],
  commands: [
    clockIn,
    clockOut,
    startBreak,
    endBreak,
    enterTime,
    deleteTime,
    restoreTime,
    approveTime,
    rejectTime,
    reopenTime,
    decideCorrection,
  ],
};
