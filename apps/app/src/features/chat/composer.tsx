import { chatMessage, MESSAGE_LENGTH_MAX, MESSAGE_PHOTOS_MAX } from '@trades/domain/chat/message';
import { photo } from '@trades/domain/media/photo';
import { Button, type Focusable, Inline, makeStyles, Stack, space, TextField, useTheme } from '@trades/ui';
import { useRef } from 'react';
import { Platform, ScrollView, type TextInputKeyPressEvent, View } from 'react-native';
import { useRow } from '../../platform/database/hooks';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useActor, useDevice } from '../../platform/session/device-context';
import { AddPhotos } from '../media/add-photos';
import { PhotoImage } from '../media/photo-image';
import { texts } from './texts';
import { useMessageDraft } from './use-message-draft';

const LINES_MAX = 5;

interface ComposerProps {
  projectId: string;
  onTyping(typing: boolean): void;
  onSent(): void;
}

export function Composer({ projectId, onTyping, onSent }: ComposerProps) {
  const t = useTexts(texts);
  const styles = useStyles();
  const act = useAction();
  const device = useDevice();
  const { userId: authorId } = useActor();
  const enterSends = useTheme().isOffice && Platform.OS === 'web';
  const input = useRef<Focusable>(null);
  const [draft, change] = useMessageDraft(projectId);
  const excess = draft.text.trim().length - MESSAGE_LENGTH_MAX;

  async function send(): Promise<void> {
    if (draft.text || draft.photoIds.length === 0) input.current?.focus();
    if (excess > 0) return;
    // Emptied first: a quick typist is into the next message before this one is stored.
    const taken = change(({ photoIds }) => ({ text: '', photoIds: photoIds.slice(MESSAGE_PHOTOS_MAX) }));
    const text = taken.text.trim();
    const photoIds = taken.photoIds.slice(0, MESSAGE_PHOTOS_MAX);
    if (!text && photoIds.length === 0) return;
    if (await act(() => device.create(chatMessage, { projectId, authorId, text, photoIds }))) onSent();
    else change((since) => ({ text: `${text}\n${since.text}`.trim(), photoIds: [...photoIds, ...since.photoIds] }));
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    void send();
  }

  const dropPhoto = (id: string) => change(({ photoIds }) => ({ photoIds: photoIds.filter((each) => each !== id) }));

  return (
    <Stack gap={2} style={styles.composer}>
      {draft.photoIds.length > 0 && (
        <ScrollView horizontal keyboardShouldPersistTaps="handled">
          {draft.photoIds.map((id) => (
            <DraftPhoto key={id} id={id} onRemoved={() => dropPhoto(id)} />
          ))}
        </ScrollView>
      )}
      <Inline align="end" gap={1}>
        <AddPhotos
          projectId={projectId}
          compact
          onAdded={(id) => change(({ photoIds }) => ({ photoIds: [...photoIds, id] }))}
        />
        <View style={styles.field}>
          <TextField
            ref={input}
            label={t('message')}
            hideLabel
            placeholder={t(enterSends ? 'placeholderAtDesk' : 'message')}
            multiline
            value={draft.text}
            onChange={(text) => change(() => ({ text }))}
            error={excess > 0 ? t('tooLong', { count: excess }) : undefined}
            onKeyPress={enterSends ? sendOnEnter : undefined}
            onFocus={() => onTyping(true)}
            onBlur={() => onTyping(false)}
            style={styles.input}
          />
        </View>
        <Button label={t('send')} icon="send" iconOnly variant="primary" onPress={send} />
      </Inline>
    </Stack>
  );
}

/** A photo is the project's as soon as it is picked, so taking it out of the message deletes it. */
function DraftPhoto({ id, onRemoved }: { id: string; onRemoved(): void }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const act = useAction();
  const device = useDevice();
  const row = useRow(photo, id);
  async function remove(): Promise<void> {
    if (row) await device.delete(photo, id);
    onRemoved();
  }
  return (
    <Inline gap={0}>
      <View style={styles.photo}>{row && <PhotoImage row={row} />}</View>
      <Button label={t('removePhoto')} icon="close" iconOnly onPress={() => act(remove)} />
    </Inline>
  );
}

const useStyles = makeStyles(({ color, size, type, isOffice }) => ({
  composer: {
    marginTop: space(2),
    paddingVertical: space(isOffice ? 3 : 2),
    paddingHorizontal: isOffice ? size.gutter : space(2),
    borderTopWidth: 1,
    borderColor: color.line,
  },
  field: { flex: 1 },
  input: { minHeight: size.control - 2, maxHeight: size.control + (LINES_MAX - 1) * type.body.lineHeight },
  photo: { width: space(14), height: space(14), borderRadius: space(1.5), overflow: 'hidden' },
}));
