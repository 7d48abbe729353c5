import type { Model } from '@trades/kernel';
import { copyToQuote } from './copy-to-quote';
import { finishSheet, reopenSheet } from './finish';
import { measurement, measurementRow } from './measurement';
import { addRows, arrangeRows } from './rows';

export const measurements: Model = {
  entities: [measurement, measurementRow],
  commands: [addRows, arrangeRows, finishSheet, reopenSheet, copyToQuote],
};
