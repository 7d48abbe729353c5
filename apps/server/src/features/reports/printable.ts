import { company } from '@trades/domain/company/company';
import { languageOf } from '@trades/domain/invoicing/draft';
import { WORDS as DOCUMENT_WORDS } from '@trades/domain/invoicing/words';
import { createFormats } from '@trades/domain/locale/format';
import { readSources, versionsOf } from '@trades/domain/reports/content';
import { titleOf, WORDS } from '@trades/domain/reports/words';
import type { Services } from '../../platform/feature';
import { readPictures } from '../media/pictures';
import { filesOf } from './pictures';

export type Printable = Awaited<ReturnType<typeof readPrintable>>;

/** The version of a report that counts, with its pictures and its customer's words. */
export async function readPrintable(services: Services, companyId: string, id: string) {
  const read = services.sync.read(companyId);
  const sources = await readSources(read, id);
  const firm = await read.get(company, companyId);
  const [version] = versionsOf(sources);
  const language = languageOf({ company: firm, customer: sources.customer });
  const title = titleOf(version.content, language);
  return {
    ...version,
    sources,
    firm,
    language,
    title,
    fileName: `${title} ${version.content.date}`,
    words: { ...DOCUMENT_WORDS[language], ...WORDS[language] },
    formats: createFormats({ ...firm, language, country: sources.customer.country }),
    pictures: await readPictures(services, companyId, filesOf(version)),
  };
}
