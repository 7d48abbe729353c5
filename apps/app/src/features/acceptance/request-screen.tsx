import { shownWith } from '@trades/domain/acceptance/offer';
import { type AcceptanceRequest, acceptanceRequest } from '@trades/domain/acceptance/request';
import { signature } from '@trades/domain/signatures/signature';
import { Button, Notice, Screen } from '@trades/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useRow, useRows } from '../../platform/database/hooks';
import { useTexts } from '../../platform/language';
import { useToday } from '../../platform/session/use-today';
import { MissingRecordScreen } from '../shell/dead-ends';
import { OfferPad } from './offer-pad';
import { OfferView } from './offer-view';
import { SignedView } from './signed-view';
import { texts } from './texts';

const TONES = {
  open: 'action',
  signed: 'done',
  answered: 'neutral',
  withdrawn: 'neutral',
  expired: 'waiting',
} as const;

export function RequestScreen() {
  const t = useTexts(texts);
  const request = useRow(acceptanceRequest, useLocalSearchParams<{ id: string }>().id);
  // The pad stays in the customer's hands, whatever sync does to the request meanwhile.
  const [handedOver, setHandedOver] = useState<AcceptanceRequest>();
  return (
    <>
      {request && <RequestPage request={request} onHandOver={() => setHandedOver(request)} />}
      {request === null && (
        <MissingRecordScreen kind={t('acceptance')} title={t('missing')} text={t('missingText')} back="/projects" />
      )}
      {handedOver && <OfferPad request={handedOver} onClose={() => setHandedOver(undefined)} />}
    </>
  );
}

function RequestPage({ request, onHandOver }: { request: AcceptanceRequest; onHandOver(): void }) {
  const { projectId, quoteId, status, validUntil, offer } = request;
  const t = useTexts(texts);
  const state = useToday() > validUntil && status === 'open' ? 'expired' : status;
  const signatures = useRows(signature, { where: { subjectId: quoteId }, orderBy: { signedAt: 'asc' } });
  return (
    <Screen
      title={t('acceptance')}
      back={`/projects/${projectId}`}
      layout="form"
      mainAction={
        state === 'open' && <Button label={t('handOver')} icon="signature" variant="primary" onPress={onHandOver} />
      }
    >
      <Notice tone={TONES[state]} text={t(`crew.${state}`)} />
      {signatures
        ?.filter((row) => shownWith(row).offer.quoteHash === offer.quoteHash)
        .map((row) => (
          <SignedView key={row.id} row={row} />
        ))}
      <OfferView offer={offer} />
    </Screen>
  );
}
