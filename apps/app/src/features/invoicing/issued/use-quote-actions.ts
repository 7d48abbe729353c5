import { decideQuote } from '@trades/domain/invoicing/decide-quote';
import type { Document } from '@trades/domain/invoicing/document';
import { invoiceQuote } from '@trades/domain/invoicing/invoice-quote';
import type { MenuItem } from '@trades/ui';
import { router } from 'expo-router';
import { useAction } from '../../../platform/forms';
import { useTexts } from '../../../platform/language';
import { useDevice } from '../../../platform/session/device-context';
import { documentPath } from '../paths';
import { texts } from './texts';

/** A quote's next step, and what else can be done with it. Other kinds have none. */
export function useQuoteActions(
  { id, kind, status }: Document,
  invoiceId: string | undefined,
): { main?: MenuItem; others: MenuItem[] } {
  const t = useTexts(texts);
  const act = useAction();
  const device = useDevice();
  if (kind !== 'quote' || status === 'draft' || status === 'issuing') return { others: [] };

  const decide = (answer: typeof status) => () =>
    act(() => device.run(decideQuote, { id, status: answer }), {
      done: t(`decided.${answer}`),
      undo: () => device.run(decideQuote, { id, status }),
    });

  async function createInvoice() {
    const newId = device.newId();
    await device.run(invoiceQuote, { id: newId, quoteId: id });
    router.push(documentPath(newId));
  }

  if (invoiceId) {
    return {
      main: { label: t('openInvoice'), icon: 'invoice', onPress: () => router.push(documentPath(invoiceId)) },
      others: [],
    };
  }
  if (status === 'issued') {
    return {
      main: { label: t('accept'), icon: 'check', onPress: decide('accepted') },
      others: [{ label: t('decline'), icon: 'rejected', onPress: decide('declined') }],
    };
  }
  return {
    main:
      status === 'accepted'
        ? { label: t('createInvoice'), icon: 'invoice', onPress: () => act(createInvoice) }
        : undefined,
    others: [{ label: t('reopen'), icon: 'undo', onPress: decide('issued') }],
  };
}
