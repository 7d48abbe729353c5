import type { Delivery } from '@trades/domain/deliveries/delivery';
import { Status, type StatusProps } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

const LOOKS: Record<Delivery['state'], Omit<StatusProps, 'label'>> = {
  queued: { tone: 'waiting' },
  retrying: { tone: 'waiting', icon: 'retry' },
  accepted: { tone: 'done' },
  failed: { tone: 'problem' },
  unknown: { tone: 'waiting', icon: 'warning' },
};

export function DeliveryStatus({ state }: Pick<Delivery, 'state'>) {
  return <Status label={useTexts(texts)(`mail.${state}`)} {...LOOKS[state]} />;
}
