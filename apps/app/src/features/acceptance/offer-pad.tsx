import type { AcceptanceRequest } from '@trades/domain/acceptance/request';
import { signQuote } from '@trades/domain/acceptance/sign';
import { Checkbox, Divider, Section } from '@trades/ui';
import { useState } from 'react';
import { useDevice } from '../../platform/session/device-context';
import { SignaturePad } from '../signatures/signature-pad';
import { OfferView, WithdrawalView } from './offer-view';

export function OfferPad({ request, onClose }: { request: AcceptanceRequest; onClose(): void }) {
  const { id, projectId, quoteId } = request;
  const device = useDevice();
  // The wish must be the customer's own, so it is never ticked for them.
  const [wantsEarlyStart, setWantsEarlyStart] = useState(false);
  return (
    <SignaturePad
      purpose="quote_acceptance"
      language={request.offer.language}
      content={request.offer}
      statement={request.offer.statement}
      onSign={(signing, offer) =>
        device.run(signQuote, { ...signing, id, projectId, quoteId, shown: { offer, wantsEarlyStart } })
      }
      onClose={onClose}
    >
      {(offer) => (
        <>
          <OfferView offer={offer} />
          {offer.withdrawal && (
            <>
              <WithdrawalView withdrawal={offer.withdrawal} />
              <Section title={offer.withdrawal.earlyStartHeading}>
                <Checkbox label={offer.withdrawal.earlyStart} value={wantsEarlyStart} onChange={setWantsEarlyStart} />
              </Section>
              <Divider />
            </>
          )}
        </>
      )}
    </SignaturePad>
  );
}
