import { document } from '@trades/domain/invoicing/document';
import type { Draft } from '@trades/domain/invoicing/draft';
import { sumsOf } from '@trades/domain/invoicing/print/sums';
import { WORDS } from '@trades/domain/invoicing/words';
import {
  Button,
  ConfirmDialog,
  Facts,
  Inline,
  Link,
  Menu,
  makeStyles,
  Section,
  Stack,
  space,
  useTheme,
} from '@trades/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { openFile } from '../../../platform/browser/files';
import { useAction } from '../../../platform/forms';
import type { Edits } from '../../../platform/forms/edits';
import { useFormat, useLanguage, useTexts } from '../../../platform/language';
import { useUrlState } from '../../../platform/navigation/url-state';
import { useDevice } from '../../../platform/session/device-context';
import { PaperScreen } from '../paper/paper-screen';
import { documentPath, listKindOf, listPath } from '../paths';
import { texts as sharedTexts } from '../texts';
import { useCopyItems } from '../use-copy-items';
import { usePdf } from '../use-pdf';
import { HeadFields, NotesField } from './head-fields';
import { HoursDialog } from './hours-dialog';
import { LineGrid } from './line-grid';
import { LineList } from './line-list';
import { SendDialog } from './send-dialog';
import { texts } from './texts';
import { type Editing, useEditing } from './use-editing';

const GRID_WIDTH_MIN = 920;
const BOTH_WIDTH_MIN = 1400;

export function EditorScreen({ stored, edits, notices }: { stored: Draft; edits: Edits; notices: ReactNode }) {
  const t = useTexts(texts);
  const shared = useTexts(sharedTexts);
  const { isOffice } = useTheme();
  const { language } = useLanguage();
  const act = useAction();
  const device = useDevice();
  const editing = useEditing(stored, edits);
  const { id, kind } = stored.document;
  const pdf = usePdf(id);
  const copyItems = useCopyItems(editing.draft, edits.save);
  const fitsBoth = useWindowDimensions().width >= BOTH_WIDTH_MIN;
  const [preview, setPreview] = useUrlState('preview', fitsBoth ? 'on' : 'off', ['on', 'off']);
  const [dialog, setDialog] = useState<'send' | 'delete'>();
  const close = () => setDialog(undefined);

  async function startSending() {
    await edits.save();
    // What the dialog finds missing is put right in the fields.
    if (!fitsBoth) setPreview('off');
    setDialog('send');
  }

  async function deleteDraft() {
    edits.forget(() => true);
    await device.delete(document, id);
    router.dismissTo(listPath(kind));
  }

  const actions = (
    <>
      <Menu
        items={[
          {
            label: t('draftPdf'),
            icon: 'print',
            onPress: () => act(() => openFile(() => edits.save().then(pdf.draft))),
          },
          ...copyItems,
          { label: t('deleteDraft'), icon: 'delete', danger: true, onPress: () => setDialog('delete') },
        ]}
      />
      <Button
        label={t(preview === 'on' ? 'hidePreview' : 'preview')}
        icon={preview === 'on' ? 'hide' : 'show'}
        iconOnly={!isOffice}
        onPress={() => setPreview(preview === 'on' ? 'off' : 'on')}
      />
    </>
  );
  return (
    <>
      <PaperScreen
        title={t(`draft.${listKindOf(kind)}`)}
        snapshot={editing.snapshot}
        shows={preview === 'off' ? 'fields' : fitsBoth ? 'both' : 'paper'}
        paperShare={0.39}
        actions={actions}
        mainAction={<Button label={shared('send')} icon="send" variant="primary" onPress={startSending} />}
      >
        {notices}
        {stored.quote && (
          <Link
            icon="quote"
            label={`${WORDS[language].kinds.quote} ${stored.quote.number}`}
            href={documentPath(stored.quote.id)}
          />
        )}
        {isOffice && <HeadFields editing={editing} />}
        <Items editing={editing} />
        {!isOffice && (
          <Section title={t('details')}>
            <HeadFields editing={editing} />
          </Section>
        )}
        <NotesField editing={editing} />
      </PaperScreen>
      {dialog === 'send' && <SendDialog editing={editing} onClose={close} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          title={t('deleteDraft')}
          text={t('deleteDraftText')}
          confirmLabel={t('deleteDraft')}
          danger
          onConfirm={() => act(deleteDraft, { done: t('draftDeleted') })}
          onClose={close}
        />
      )}
    </>
  );
}

function Items({ editing }: { editing: Editing }) {
  const { snapshot, actions } = editing;
  const t = useTexts(texts);
  const styles = useStyles();
  const fitsGrid = useWindowDimensions().width >= GRID_WIDTH_MIN;
  const { language } = useLanguage();
  const sums = sumsOf({ ...snapshot, language }, { words: WORDS[language], formats: useFormat() });
  const [addsHours, setAddsHours] = useState(false);
  return (
    <Stack gap={3}>
      <Section title={t('lines')} hint={fitsGrid ? t('keys') : undefined} flush>
        {fitsGrid ? <LineGrid editing={editing} /> : <LineList editing={editing} />}
      </Section>
      <Inline wrap>
        <Button label={t('addLine')} icon="add" onPress={actions.add} style={styles.adder} />
        {snapshot.kind !== 'quote' && (
          <Button label={t('addHours')} icon="clock" onPress={() => setAddsHours(true)} style={styles.adder} />
        )}
      </Inline>
      <View role="group" aria-label={t('totals')} style={styles.sums}>
        <Facts figures facts={sums} />
      </View>
      {addsHours && <HoursDialog editing={editing} onClose={() => setAddsHours(false)} />}
    </Stack>
  );
}

const useStyles = makeStyles(({ size, isOffice }) => ({
  adder: { flexGrow: isOffice ? 0 : 1 },
  // In the office, the figures stand under the grid's amounts.
  sums: isOffice
    ? { alignSelf: 'flex-end', width: space(90), paddingRight: size.control + size.inset }
    : { paddingTop: space(2) },
}));
