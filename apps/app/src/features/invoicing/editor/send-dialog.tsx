import { emailAddress } from '@trades/domain/company/contact';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { contentHashOf } from '@trades/domain/invoicing/draft';
import { gapText } from '@trades/domain/invoicing/gaps';
import { issueDocument } from '@trades/domain/invoicing/issue';
import { isBlank } from '@trades/domain/invoicing/line';
import { present } from '@trades/domain/locale/present';
import { Button, Dialog, Facts, type Focusable, Notice, TextField } from '@trades/ui';
import { useRef, useState } from 'react';
import { openFile } from '../../../platform/browser/files';
import { DateField, useAction } from '../../../platform/forms';
import { useDraft } from '../../../platform/forms/drafts';
import { useBind } from '../../../platform/forms/use-edits';
import { useExplain, useFormat, useLanguage, useTexts } from '../../../platform/language';
import { useDevice, useSyncState } from '../../../platform/session/device-context';
import { NoMail } from '../../deliveries/no-mail';
import { listKindOf } from '../paths';
import { refusedIssues } from '../refused';
import { texts as sharedTexts } from '../texts';
import { usePdf } from '../use-pdf';
import { Obstacles, useObstacles } from './obstacles';
import { texts } from './texts';
import type { Editing } from './use-editing';

type Channel = 'mail' | 'print';

export function SendDialog({ editing, onClose }: { editing: Editing; onClose(): void }) {
  const { edits, typed, snapshot } = editing;
  const draft = { ...editing.draft, lines: editing.draft.lines.filter((line) => !isBlank(line)) };
  const { id, kind } = draft.document;
  const { mailReady } = draft.company;
  const t = useTexts(texts);
  const shared = useTexts(sharedTexts);
  const { language } = useLanguage();
  const format = useFormat();
  const explain = useExplain();
  const act = useAction();
  const device = useDevice();
  const pdf = usePdf(id);
  const { connection = 'online', outbox } = useSyncState();
  const bind = useBind(document, draft.document, edits, typed);
  const obstacles = useObstacles(draft, editing);
  // The field stays once it has been filled in.
  const [asksDate] = useState(obstacles.some(({ field }) => field === 'supplyFrom'));
  const keptEmail = useDraft(`email/${draft.customer.id}`);
  const [typedEmail, setTypedEmail] = useState(() => String(keptEmail.read().email ?? ''));
  const [tried, setTried] = useState<Channel>();
  const emailBox = useRef<Focusable>(null);
  const email = draft.customer.email ?? emailAddress.safeParse(typedEmail).data ?? null;
  const listed = obstacles.filter(({ field }) => !(asksDate && field === 'supplyFrom'));

  function typeEmail(text: string) {
    setTypedEmail(text);
    keptEmail.write({ email: text });
  }

  async function issue(channel: Channel) {
    // Of what is on screen: if anything of it is not stored as it stands there, issuing refuses.
    const contentHash = contentHashOf({ ...draft, customer: { ...draft.customer, email } });
    await edits.save();
    const unsaved = edits.getAll().find(({ rowId, failure }) => rowId === id && failure);
    if (unsaved) throw unsaved.failure;
    await editing.removeBlankLines();
    if (!draft.customer.email) await device.patch(customer, draft.customer.id, { email });
    for (const earlier of refusedIssues(outbox, id)) await device.discard(earlier.id);
    await device.run(issueDocument, { id, contentHash, deliveryId: channel === 'mail' ? device.newId() : null });
    keptEmail.write({});
    onClose();
  }

  function confirm(channel: Channel) {
    setTried(channel);
    if (!email && (channel === 'mail' || typedEmail)) return emailBox.current?.focus();
    if (obstacles.length > 0) return;
    const opensPdf = channel === 'print' && connection === 'online';
    return act(() => (opensPdf ? openFile(() => issue(channel).then(pdf.justIssued)) : issue(channel)));
  }

  const title = t(`send.${listKindOf(kind)}`);
  const channels: Channel[] = !mailReady
    ? ['print']
    : draft.customer.channel === 'print'
      ? ['mail', 'print']
      : ['print', 'mail'];
  const buttons = channels.map((channel) => (
    <Button
      key={channel}
      label={channel === 'mail' ? title : t('issueAndPrint')}
      icon={channel === 'mail' ? 'send' : 'print'}
      variant={channel === channels.at(-1) ? 'primary' : 'secondary'}
      onPress={() => confirm(channel)}
    />
  ));
  const emailFault = typedEmail
    ? explain({ reason: 'input.email', details: {} })
    : tried === 'mail' && gapText('customer.email', language);
  const date = bind('supplyFrom');

  return (
    <Dialog title={title} onClose={onClose} actions={buttons}>
      {!mailReady && <NoMail onLeave={onClose} />}
      <Facts
        facts={[
          {
            label: shared('recipient'),
            value: present(draft.customer.name, mailReady && draft.customer.email).join('\n'),
          },
          { label: shared('total'), value: format.money(snapshot.totals.gross), strong: true },
        ]}
      />
      {mailReady && !draft.customer.email && (
        <TextField
          ref={emailBox}
          label={t('email')}
          hint={t('emailHint')}
          inputMode="email"
          value={typedEmail}
          error={(tried && !email && emailFault) || undefined}
          onChange={typeEmail}
        />
      )}
      {asksDate && (
        <DateField
          {...date}
          label={t('supplyFrom')}
          error={date.error ?? (tried && obstacles.find(({ field }) => field === 'supplyFrom')?.text)}
        />
      )}
      {tried && listed.length > 0 && <Notice tone="problem" text={t('gapsFirst')} reveal />}
      {listed.length > 0 ? (
        <Obstacles obstacles={listed} editing={editing} onLeave={onClose} />
      ) : (
        <Notice icon="lock" text={t(connection === 'online' ? 'final' : 'finalOffline')} />
      )}
    </Dialog>
  );
}
