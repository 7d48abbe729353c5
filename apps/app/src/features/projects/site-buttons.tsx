import { Button, Columns } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { mapHref, phoneHref } from '../../platform/navigation/outside-links';
import { texts } from './texts';

/** What the crew needs on the way to a site. */
export function SiteButtons({ address, phone }: { address: string; phone?: string }) {
  const t = useTexts(texts);
  if (!address && !phone) return null;
  return (
    <Columns always gap={2}>
      {address ? <Button label={t('directions')} icon="place" href={mapHref(address)} /> : null}
      {phone ? <Button label={t('call')} icon="phone" href={phoneHref(phone)} /> : null}
    </Columns>
  );
}
