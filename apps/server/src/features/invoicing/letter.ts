import { asIssued, document } from '@trades/domain/invoicing/document';
import { coverMailOf } from '@trades/domain/invoicing/print/cover-mail';
import type { Services } from '../../platform/feature';
import type { Letter } from '../deliveries/queue';

export async function documentLetter({ sync, files }: Services, companyId: string, id: string): Promise<Letter> {
  const { number, snapshot, pdfHash } = asIssued(await sync.read(companyId).get(document, id));
  return {
    ...coverMailOf(snapshot),
    from: snapshot.seller,
    fileName: number,
    pdf: await files.get(companyId, pdfHash),
  };
}
