import { Downloading, EmptyState, Screen } from '@trades/ui';
import { useLocalSearchParams } from 'expo-router';
import { useTexts } from '../../platform/language';
import { useSyncState } from '../../platform/session/device-context';
import { EditorScreen } from './editor/editor-screen';
import { Stranded } from './editor/stranded';
import { useEdits } from './editor/use-edits';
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
  const edits = useEdits(id);
  if (draft === undefined) return null;

  const notices = (
    <>
      {draft && <Refused draft={draft} />}
      <Stranded draft={draft} edits={edits} />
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
