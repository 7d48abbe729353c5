import { acceptance } from '@trades/domain/acceptance/acceptance';
import { shownWith } from '@trades/domain/acceptance/offer';
import { WORDS } from '@trades/domain/acceptance/words';
import { company } from '@trades/domain/company/company';
import { asIssued, document } from '@trades/domain/invoicing/document';
import { businessMail } from '@trades/domain/invoicing/print/cover-mail';
import { WORDS as DOCUMENT_WORDS } from '@trades/domain/invoicing/words';
import { createFormats } from '@trades/domain/locale/format';
import { present } from '@trades/domain/locale/present';
import { signature } from '@trades/domain/signatures/signature';
import type { Services } from '../../platform/feature';
import type { FilesOf } from '../deliveries/await-files';
import type { Letter, Outcome } from '../deliveries/queue';
import { readPictures } from '../media/pictures';
import { imageOf } from '../signatures/print';
import { confirmationPaper } from './paper';

export type Confirmation = Awaited<ReturnType<typeof readConfirmation>>;

export async function readConfirmation(services: Services, companyId: string, id: string) {
  const read = services.sync.read(companyId);
  const { quoteId } = await read.get(acceptance, id);
  const { number, snapshot, status } = asIssued(await read.get(document, quoteId));
  const { language, seller, buyer, issueDate, totals } = snapshot;
  const { timeZone } = await read.get(company, companyId);
  const signed = await read.get(signature, id);
  const words = { ...DOCUMENT_WORDS[language], ...WORDS[language] };
  const formats = createFormats({ language, country: buyer.country, currency: seller.currency, timeZone });
  return {
    snapshot,
    signed,
    words,
    formats,
    timeZone,
    isInForce: status === 'accepted',
    name: `${words.confirmation} ${number}`,
    thanks: words.confirmed(number, formats.date(issueDate), formats.money(totals.gross)),
    picture: (await readPictures(services, companyId, [imageOf(signed)])).get(id),
  };
}

export const filesOfConfirmation: FilesOf = async (read, { signatureId }) =>
  signatureId ? [imageOf(await read.get(signature, signatureId))] : undefined;

export async function confirmationLetter(services: Services, companyId: string, id: string): Promise<Letter | Outcome> {
  const confirmation = await readConfirmation(services, companyId, id);
  const { snapshot, signed, words, name, thanks } = confirmation;
  if (!confirmation.isInForce) return { state: 'failed', cause: 'quote.notAccepted', answer: '' };
  const body = [present(words.attached, shownWith(signed).offer.withdrawal && words.noticeAttached), [thanks]];
  const readLogo = (hash: string) => services.files.get(companyId, hash);
  return {
    ...businessMail(snapshot.seller, confirmation, name, body),
    from: snapshot.seller,
    fileName: name,
    pdf: await services.print(confirmationPaper(confirmation), readLogo, new Date().toISOString()),
  };
}
