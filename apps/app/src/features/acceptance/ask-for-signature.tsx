import { type Offer, offerOf } from '@trades/domain/acceptance/offer';
import { acceptanceRequest, requestAcceptance, withdrawRequest } from '@trades/domain/acceptance/request';
import type { IssuedDocument } from '@trades/domain/invoicing/document';
import { Button, Dialog, Inline, Link, Notice, Section, Status, Text } from '@trades/ui';
import { useState } from 'react';
import { useRows } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useCompany, useDevice } from '../../platform/session/device-context';
import { UnsentMark } from '../shell/unsent-mark';
import { OfferView, WithdrawalView } from './offer-view';
import { requestPath } from './paths';
import { texts } from './texts';

/** For a quote that is still open. */
export function AskForSignature({ quote }: { quote: IssuedDocument }) {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  const firm = useCompany();
  const requests = useRows(acceptanceRequest, { where: { quoteId: quote.id, status: 'open' } });
  const [preview, setPreview] = useState<{ offer: Offer; salt: string }>();
  if (!requests) return null;
  const [request] = requests;

  function showPreview() {
    const salt = device.newId();
    setPreview({ salt, offer: offerOf(quote, firm, salt) });
  }

  async function ask(salt: string) {
    await device.run(requestAcceptance, { id: device.newId(), quoteId: quote.id, salt });
    setPreview(undefined);
  }

  const withdraw = (id: string) =>
    act(() => device.run(withdrawRequest, { id }), { done: t('requestWithdrawn'), undo: () => ask(device.newId()) });

  const action = request ? (
    <Button label={t('withdrawRequest')} icon="undo" variant="quiet" onPress={() => withdraw(request.id)} />
  ) : (
    <Button label={t('ask')} icon="signature" variant="quiet" onPress={() => act(showPreview)} />
  );
  return (
    <Section title={t('onSite')} action={quote.projectId && action}>
      {request ? (
        <Inline wrap gap={3}>
          <Status tone="waiting" label={t('awaited')} />
          <UnsentMark rowId={request.id} />
          <Link label={t('crewView')} href={requestPath(request.id)} />
        </Inline>
      ) : (
        <Text color="secondary">{t(quote.projectId ? 'askHint' : 'needsProject')}</Text>
      )}
      {preview && (
        <Dialog
          title={t('ask')}
          wide
          onClose={() => setPreview(undefined)}
          actions={<Button label={t('toCrew')} variant="primary" onPress={() => act(() => ask(preview.salt))} />}
        >
          <Notice text={t('previewHint')} />
          <OfferView offer={preview.offer} />
          {preview.offer.withdrawal && <WithdrawalView withdrawal={preview.offer.withdrawal} />}
        </Dialog>
      )}
    </Section>
  );
}
