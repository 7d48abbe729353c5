import { AWAITING_FILES } from '@trades/domain/deliveries/delivery';
import { businessMail } from '@trades/domain/invoicing/print/cover-mail';
import { isAsSeen } from '@trades/domain/reports/send';
import type { Services } from '../../platform/feature';
import type { Letter, Outcome } from '../deliveries/queue';
import { reportPaper } from './paper';
import { filesOf } from './pictures';
import { readPrintable } from './printable';

export async function reportLetter(
  services: Services,
  companyId: string,
  id: string,
  contentHash: string | null,
): Promise<Letter | Outcome> {
  const printable = await readPrintable(services, companyId, id);
  const { sources, firm, title, fileName, content, words, formats, pictures } = printable;
  if (!isAsSeen(sources, contentHash)) return { state: 'failed', cause: 'report.changedMeanwhile', answer: '' };
  // It was signed after the mail was queued.
  if (pictures.size < filesOf(printable).length) return { ...AWAITING_FILES, state: 'retrying', answer: '' };

  const name = words.dated(title, formats.date(content.date));
  const readLogo = (hash: string) => services.files.get(companyId, hash);
  return {
    ...businessMail(firm, printable, name, [[words.attached(name, content.projectTitle)]]),
    from: firm,
    fileName,
    pdf: await services.print(reportPaper(printable), readLogo, new Date().toISOString()),
  };
}
