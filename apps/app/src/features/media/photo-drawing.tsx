import { INKS, type Photo, photo, STROKES_MAX } from '@trades/domain/media/photo';
import { Button, Chips, FullScreen, InkCanvas, makeStyles, space, useToast } from '@trades/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { useDevice } from '../../platform/session/device-context';
import { PhotoImage } from './photo-image';
import { texts } from './texts';

export function PhotoDrawing({ row, onClose }: { row: Photo; onClose(): void }) {
  const t = useTexts(texts);
  const act = useAction();
  const toast = useToast();
  const device = useDevice();
  const [before] = useState(row.strokes);
  const [strokes, setStrokes] = useState(before);
  const [ink, setInk] = useState<(typeof INKS)[number]>('red');
  const save = (drawn: Photo['strokes']) => () => device.patch(photo, row.id, { strokes: drawn });

  // Closing saves too, so that a slip of the thumb loses nothing.
  async function finish(): Promise<void> {
    if (strokes === before || (await act(save(strokes), { done: t('drawingSaved'), undo: save(before) }))) onClose();
  }

  return (
    <FullScreen
      title={t('draw')}
      onClose={() => finish().then(onClose)}
      actions={
        <Button
          label={t('undoLine')}
          icon="undo"
          iconOnly
          disabled={strokes.length === 0}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
      }
      footer={
        <View style={useStyles().footer}>
          <Chips
            label={t('colour')}
            hideLabel
            options={INKS.map((value) => ({ value, label: t(`ink.${value}`) }))}
            value={ink}
            onChange={setInk}
          />
          <Button label={t('done')} variant="primary" onPress={finish} />
        </View>
      }
    >
      <InkCanvas
        label={t('drawing')}
        width={row.width}
        height={row.height}
        ink={ink}
        strokes={strokes}
        onStroke={(stroke) =>
          strokes.length < STROKES_MAX
            ? setStrokes((drawn) => [...drawn, stroke])
            : toast({ tone: 'problem', text: t('drawingFull') })
        }
      >
        <PhotoImage row={row} sharp />
      </InkCanvas>
    </FullScreen>
  );
}

const useStyles = makeStyles(({ isOffice }) => ({
  footer: { gap: space(3), ...(isOffice && { flexDirection: 'row', justifyContent: 'space-between' }) },
}));
