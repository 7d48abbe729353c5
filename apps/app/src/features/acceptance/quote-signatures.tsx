import { type Acceptance, acceptance, noteAcceptance } from '@trades/domain/acceptance/acceptance';
import { linkConfirmationPdf } from '@trades/domain/acceptance/api';
import { sendConfirmation } from '@trades/domain/acceptance/send';
import { delivery } from '@trades/domain/deliveries/delivery';
import type { Draft } from '@trades/domain/invoicing/draft';
import { signature } from '@trades/domain/signatures/signature';
import { Button, Notice, Section } from '@trades/ui';
import { openFile } from '../../platform/browser/files';
import { useRow, useRows } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useOpenDevice } from '../../platform/session/device-context';
import { Deliveries } from '../deliveries/deliveries';
import { SignedView } from './signed-view';
import { texts } from './texts';

/** The office's view of each signature under a quote. */
export function QuoteSignatures({ draft }: { draft: Draft }) {
  const rows = useRows(acceptance, { where: { quoteId: draft.document.id }, orderBy: { id: 'asc' } });
  return rows?.map((row) => <Signed key={row.id} {...row} draft={draft} />);
}

function Signed({ id, caveat, needsAttention, draft }: Acceptance & { draft: Draft }) {
  const t = useTexts(texts);
  const act = useAction();
  const { device, client } = useOpenDevice();
  const row = useRow(signature, id);
  const deliveries = useRows(delivery, { where: { signatureId: id }, orderBy: { requestedAt: 'desc' } });
  if (!row || !deliveries) return null;

  const openPdf = () => openFile(() => client.link(linkConfirmationPdf, { id }));
  const noted = <Button label={t('noted')} onPress={() => act(() => device.run(noteAcceptance, { id }))} />;
  return (
    <>
      <Section
        title={t('signedOnSite')}
        action={<Button label={t('openConfirmation')} icon="print" variant="quiet" onPress={() => act(openPdf)} />}
      >
        {(caveat || needsAttention) && (
          <Notice
            tone={!caveat ? 'done' : needsAttention ? 'waiting' : 'neutral'}
            title={t(`outcome.${caveat ?? 'plain'}`)}
            text={t(`advice.${caveat ?? 'plain'}`)}
            action={needsAttention && noted}
          />
        )}
        <SignedView row={row} />
      </Section>
      {(draft.document.status === 'accepted' || deliveries.length > 0) && (
        <Deliveries
          title={t('confirmationMail')}
          deliveries={deliveries}
          customerEmail={draft.customer.email}
          onSend={(recipient) => device.run(sendConfirmation, { id: device.newId(), signatureId: id, recipient })}
        />
      )}
    </>
  );
}
