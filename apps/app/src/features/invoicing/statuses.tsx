import type { DocumentState } from '@trades/domain/invoicing/state';
import { Status, type StatusProps } from '@trades/ui';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

type Look = Omit<StatusProps, 'label'>;

const STATES: Record<DocumentState, Look> = {
  draft: { tone: 'neutral' },
  waiting: { tone: 'waiting' },
  open: { tone: 'action', icon: 'clock' },
  sent: { tone: 'action', icon: 'send' },
  partly_paid: { tone: 'action', icon: 'payment' },
  paid: { tone: 'done' },
  overdue: { tone: 'problem' },
  accepted: { tone: 'done' },
  declined: { tone: 'neutral', icon: 'rejected' },
  expired: { tone: 'waiting', icon: 'calendar' },
};

export function DocumentStatus({ state }: { state: DocumentState }) {
  return <Status label={useTexts(texts)(`state.${state}`)} {...STATES[state]} />;
}
