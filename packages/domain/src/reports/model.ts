import type { Model } from '@trades/kernel';
import { copyItems } from './copy-items';
import { finishReport, reopenReport, submitReport } from './progress';
import { report, reportItem, reportRecording } from './report';
import { sendReport } from './send';
import { signReport } from './sign';

export const reports: Model = {
  entities: [report, reportItem, reportRecording],
  commands: [submitReport, finishReport, reopenReport, signReport, sendReport, copyItems],
};
