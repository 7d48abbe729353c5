import { holiday } from '@trades/domain/absences/holiday';
import { shownWith } from '@trades/domain/acceptance/offer';
import { withdrawalEnd } from '@trades/domain/acceptance/withdrawal';
import { dateIn } from '@trades/domain/calendar/zone';
import type { Signature } from '@trades/domain/signatures/signature';
import { Facts, Stack } from '@trades/ui';
import { useRows } from '../../platform/database/hooks';
import { useFormat, useTexts } from '../../platform/language';
import { useCompany } from '../../platform/session/device-context';
import { SignatureView } from '../signatures/signature-view';
import { useUserNames } from '../team/names';
import { texts } from './texts';

export function SignedView({ row }: { row: Signature }) {
  const t = useTexts(texts);
  const format = useFormat();
  const names = useUserNames();
  const signedOn = dateIn(row.signedAt, useCompany().timeZone);
  const holidays = useRows(holiday, { where: { date: { gt: signedOn } } });
  const { offer, wantsEarlyStart } = shownWith(row);
  return (
    <Stack gap={4}>
      <SignatureView row={row} />
      <Facts
        facts={[
          { label: t('witness'), value: names.get(row.witnessId) },
          { label: t('earlyStart'), value: offer.withdrawal && t(wantsEarlyStart ? 'asked' : 'notAsked') },
          {
            label: t('withdrawalEnd'),
            value: offer.withdrawal && holidays && format.date(withdrawalEnd(signedOn, holidays)),
          },
        ]}
      />
    </Stack>
  );
}
