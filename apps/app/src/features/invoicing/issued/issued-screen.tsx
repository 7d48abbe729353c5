import { delivery } from '@trades/domain/deliveries/delivery';
import { document, isIssued } from '@trades/domain/invoicing/document';
import { type Draft, snapshotOf } from '@trades/domain/invoicing/draft';
import { sendDocument } from '@trades/domain/invoicing/send';
import { settlement } from '@trades/domain/invoicing/settlement';
import { balanceOf, stateOf } from '@trades/domain/invoicing/state';
import { WORDS } from '@trades/domain/invoicing/words';
import { present } from '@trades/domain/locale/present';
import { Button, Facts, Link, Menu, Notice, useTheme } from '@trades/ui';
import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { downloadFile, openFile } from '../../../platform/browser/files';
import { useRead } from '../../../platform/database/hooks';
import { useAction } from '../../../platform/forms';
import { useFormat, useLanguage, useTexts } from '../../../platform/language';
import { useDevice, useSyncState } from '../../../platform/session/device-context';
import { useToday } from '../../../platform/session/use-today';
import { AskForSignature } from '../../acceptance/ask-for-signature';
import { QuoteSignatures } from '../../acceptance/quote-signatures';
import { Deliveries } from '../../deliveries/deliveries';
import { PaperScreen } from '../paper/paper-screen';
import { documentPath, listKindOf } from '../paths';
import { DocumentStatus } from '../statuses';
import { texts as sharedTexts } from '../texts';
import { useCopyItems } from '../use-copy-items';
import { usePdf } from '../use-pdf';
import { PaymentDialog, Payments } from './payments';
import { texts } from './texts';
import { useQuoteActions } from './use-quote-actions';

const ROOMY_WIDTH_MIN = 1280;

const useHistory = (documentId: string) =>
  useRead([settlement, delivery, document], ['history', documentId], async (store) => ({
    settlements: await store.select(settlement, { where: { documentId }, orderBy: { date: 'asc', id: 'asc' } }),
    deliveries: await store.select(delivery, { where: { documentId }, orderBy: { requestedAt: 'desc' } }),
    invoice: (await store.pick(document, ['number'], { quoteId: documentId }))[0],
  }));

export function IssuedScreen({ draft, notices }: { draft: Draft; notices: ReactNode }) {
  const device = useDevice();
  const { document: row, customer, project, quote } = draft;
  const t = useTexts(texts);
  const shared = useTexts(sharedTexts);
  const { isOffice } = useTheme();
  const { width } = useWindowDimensions();
  const { language } = useLanguage();
  const format = useFormat();
  const today = useToday();
  const act = useAction();
  const pdf = usePdf(row.id);
  const history = useHistory(row.id);
  const copyItems = useCopyItems(draft);
  const quoteActions = useQuoteActions(row, history?.invoice?.id);
  const snapshot = useMemo(() => draft.document.snapshot ?? snapshotOf(draft, today), [draft, today]);
  const [paying, setPaying] = useState(false);
  if (!history) return null;

  const state = stateOf(row, history, today);
  const issued = isIssued(row);
  const balance = issued && row.kind !== 'quote' ? balanceOf(row, history.settlements) : undefined;
  const linkTo = (other?: { id: string; number: string | null }) =>
    other && <Link label={other.number ?? shared('state.draft')} href={documentPath(other.id)} />;
  const pay = { label: t('recordPayment'), icon: 'payment', onPress: () => setPaying(true) } as const;
  const main = balance && state !== 'paid' ? pay : quoteActions.main;

  const actions = (
    <>
      <Menu
        items={[
          ...quoteActions.others,
          state === 'paid' && pay,
          issued && { label: t('downloadPdf'), icon: 'download', onPress: () => act(() => downloadFile(pdf.issued)) },
          ...copyItems,
        ]}
      />
      {issued && (
        <Button
          label={t('openPdf')}
          icon="print"
          iconOnly={!isOffice}
          onPress={() => act(() => openFile(pdf.issued))}
        />
      )}
    </>
  );
  return (
    <PaperScreen
      title={present(WORDS[language].kinds[row.kind], row.number).join(' ')}
      snapshot={snapshot}
      shows="both"
      paperShare={width >= ROOMY_WIDTH_MIN ? 0.6 : 0.5}
      actions={actions}
      mainAction={main && <Button variant="primary" {...main} />}
    >
      {notices}
      {!issued && <Waiting byMail={history.deliveries.length > 0} />}
      <Facts
        figures={!isOffice}
        facts={[
          { label: shared('state'), value: <DocumentStatus state={state} /> },
          { label: shared('total'), value: format.money(snapshot.totals.gross), strong: !balance },
          {
            label: balance?.startsWith('-') ? t('credit') : shared('balance'),
            value: balance && format.money(balance.replace('-', '')),
            strong: true,
          },
          { label: shared('date'), value: issued && format.date(row.issueDate) },
          { label: shared(`due.${listKindOf(row.kind)}`), value: issued && format.date(row.dueDate) },
        ]}
      />
      <Facts
        facts={[
          { label: shared('customer'), value: <Link label={customer.name} href={`/customers/${customer.id}`} /> },
          {
            label: shared('project'),
            value: project && <Link label={project.title} href={`/projects/${project.id}`} />,
          },
          { label: t('quote'), value: linkTo(quote) },
          { label: t('invoice'), value: linkTo(history.invoice) },
        ]}
      />
      <QuoteSignatures draft={draft} />
      {issued && row.kind === 'quote' && (state === 'open' || state === 'sent') && <AskForSignature quote={row} />}
      {issued && (
        <Deliveries
          deliveries={history.deliveries}
          customerEmail={draft.customer.email}
          onSend={(recipient) =>
            device.run(sendDocument, { id: device.newId(), documentId: draft.document.id, recipient })
          }
        />
      )}
      {balance && <Payments settlements={history.settlements} />}
      {balance && paying && <PaymentDialog documentId={row.id} balance={balance} onClose={() => setPaying(false)} />}
    </PaperScreen>
  );
}

function Waiting({ byMail }: { byMail: boolean }) {
  const t = useTexts(texts);
  const title = useSyncState().connection === 'online' ? 'issuing' : byMail ? 'willSend' : 'willIssue';
  return <Notice tone="waiting" icon="waiting" title={t(title)} text={t('waitingText')} />;
}
