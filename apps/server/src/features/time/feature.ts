import { clockOut } from '@trades/domain/time/clock';
import { requestCorrection } from '@trades/domain/time/correction';
import { timeEntry } from '@trades/domain/time/time-entry';
import { isAdmin } from '@trades/kernel';
import type { Feature } from '../../platform/feature';

export const timeFeature: Feature = () => ({
  async onRejected(context, operation, { reason }) {
    // An admin can take the approval back, and so has nobody to ask.
    if (reason !== 'time.alreadyApproved' || isAdmin(context.actor)) return;
    if (operation.kind === 'patch' && operation.entity === timeEntry.name) {
      await requestCorrection(context, operation.id, operation.rowId, operation.values);
    } else if (operation.kind === 'command' && operation.name === clockOut.name) {
      const { id, ...shift } = clockOut.input.parse(operation.input);
      await requestCorrection(context, operation.id, id, shift);
    }
  },
});
