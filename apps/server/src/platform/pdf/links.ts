import type { Services } from '../feature';
import { type Linked, renderedLinks } from '../files/rendered';
import type { Http } from '../http/routes';
import type { Paper } from './paper';

interface LinkedPaper<Subject> extends Linked<Subject> {
  paperOf(companyId: string, subject: Subject, now: string): Promise<{ fileName: string; paper: Paper }>;
}

/** Serves a paper that is rendered for each look and never stored. Whoever makes a link checks access first. */
export function paperLinks<Subject>(
  http: Http,
  { files, secrets, print }: Services,
  { paperOf, ...linked }: LinkedPaper<Subject>,
) {
  return renderedLinks(http, secrets, {
    ...linked,
    type: 'application/pdf',
    async render(companyId, subject, now) {
      const { fileName, paper } = await paperOf(companyId, subject, now);
      return { fileName: `${fileName}.pdf`, bytes: await print(paper, (hash) => files.get(companyId, hash), now) };
    },
  });
}
