import { document } from '@trades/domain/invoicing/document';
import { documentLine } from '@trades/domain/invoicing/line';
import { Downloading, EmptyState, Screen } from '@trades/ui';
import { useLocalSearchParams } from 'expo-router';
import { Stranded } from '../../platform/forms/stranded';
import { useEdits } from '../../platform/forms/use-edits';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { EditorScreen } from './editor/editor-screen';
import { IssuedScreen } from './issued/issued-screen';
import { Refused } from './refused';
import { texts } from './texts';
import { useDraftRows } from './use-draft-rows';

export function DocumentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OneDocument key={id} id={id} />;
}

function OneDocument({ id }: { id: string }) {
  const t = useTexts(texts);
  const draft = useDraftRows(id);
  const edits = useEdits(document, id, documentLine);
  if (draft === undefined) return null;

  const notices = (
    <>
      {draft && <Refused draft={draft} />}
      <Stranded editable={draft?.document.status === 'draft' ? [draft.document, ...draft.lines] : []} edits={edits} />
    </>
  );
  if (draft?.document.status === 'draft') return <EditorScreen stored={draft} edits={edits} notices={notices} />;
  if (draft) return <IssuedScreen draft={draft} notices={notices} />;
  return (
    <Screen title={t('document')} back="/invoices">
      {notices}
      <Missing />
    </Screen>
  );
}

function Missing() {
  const t = useTexts(texts);
  const { download } = useSyncState();
  return download ? (
    <Downloading {...download} />
  ) : (
    <EmptyState icon="invoice" title={t('missing')} text={t('missingHint')} />
  );
}
