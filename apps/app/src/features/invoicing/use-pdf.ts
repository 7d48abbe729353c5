import { linkFile } from '@trades/domain/files/api';
import { linkDraftPdf } from '@trades/domain/invoicing/api';
import { document } from '@trades/domain/invoicing/document';
import { refuse } from '@trades/kernel';
import { catchUp } from '../../platform/session/catch-up';
import { useOpenDevice } from '../../platform/session/device-context';
import { refusedIssues } from './refused';

/** The addresses of a document's PDF, which only the server makes. */
export function usePdf(id: string) {
  const { device, client } = useOpenDevice();

  const issued = () => client.link(linkFile, { entity: document.name, id, field: 'pdfHash' });

  return {
    issued,
    async justIssued() {
      await catchUp(device);
      const refusal = refusedIssues(device.getState().outbox, id)[0]?.refusal;
      return refusal ? refuse(refusal.reason, refusal.details) : issued();
    },
    async draft() {
      await catchUp(device);
      return client.link(linkDraftPdf, { id });
    },
  };
}
