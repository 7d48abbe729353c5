import { RECORDING_MS_MAX } from '@trades/domain/media/kinds';
import { Button, Dialog, Notice, Stack, Text } from '@trades/ui';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Linking, Platform } from 'react-native';
import { useAction } from '../forms';
import { useTexts } from '../language';
import { LevelMeter } from './level-meter';
import { minutesAndSeconds } from './sound';
import type { Subject, Tape } from './tapes';
import { texts } from './texts';
import { useMicrophone } from './use-microphone';
import { useRecorder } from './use-recorder';

// The second half of a double tap would land on Stop.
const REST_MS = 600;

interface RecorderDialogProps {
  title: string;
  startsAtOnce?: boolean;
  /** Gives the record that is spoken for. */
  onStart(): Subject | Promise<Subject>;
  /** Is called even if the dialog has gone meanwhile. */
  onTape(tape: Tape): Promise<unknown>;
  /** Has the tape if one was saved while the dialog was open. */
  onClose(saved?: Tape): void;
  /** Shown until the recording starts. */
  children?: ReactNode;
}

export function RecorderDialog({ title, startsAtOnce, onStart, onTape, onClose, children }: RecorderDialogProps) {
  const t = useTexts(texts);
  const act = useAction();
  const isOpen = useRef(false);
  const { granted, ask } = useMicrophone();
  const { isRecording, durationMs, levels, start, stop } = useRecorder(async (tape) => {
    const done = t(tape.durationMs < RECORDING_MS_MAX ? 'saved' : 'savedAtLimit');
    const saved = await act(() => onTape(tape), tape.durationMs > 0 ? { done } : undefined);
    if (saved && isOpen.current) onClose(tape);
  });

  const begin = () =>
    act(async () => {
      const subject = await onStart();
      if (isOpen.current) await start(subject);
    });

  const beginUnasked = useEffectEvent(begin);
  useEffect(() => {
    isOpen.current = true;
    if (granted && startsAtOnce) void beginUnasked();
    return () => {
      isOpen.current = false;
    };
  }, [granted, startsAtOnce]);

  if (granted === false) return <MicrophoneDenied title={title} onRetry={ask} onClose={() => onClose()} />;
  const action = isRecording ? (
    <Button label={t('stop')} icon="stop" variant="primary" disabled={durationMs < REST_MS} onPress={stop} />
  ) : (
    <Button label={t('start')} icon="microphone" variant="primary" disabled={!granted} onPress={begin} />
  );
  return (
    <Dialog title={title} actions={action} onClose={() => (isRecording ? stop() : onClose())}>
      {!isRecording && children}
      <Stack gap={1} align="center">
        <Text variant="display" figures color={isRecording ? 'text' : 'secondary'} role="timer">
          {minutesAndSeconds(durationMs)}
        </Text>
        <Text color="secondary" align="center">
          {t(isRecording ? 'recording' : 'limit', { minutes: RECORDING_MS_MAX / 60_000 })}
        </Text>
        <LevelMeter levels={levels} />
      </Stack>
    </Dialog>
  );
}

function MicrophoneDenied({ title, onRetry, onClose }: { title: string; onRetry(): unknown; onClose(): void }) {
  const t = useTexts(texts);
  const act = useAction();
  // No page may link to a browser's settings.
  const inBrowser = Platform.OS === 'web';
  const actions = (
    <>
      <Button label={t('tryAgain')} variant={inBrowser ? 'primary' : 'secondary'} onPress={onRetry} />
      {!inBrowser && (
        <Button label={t('openSettings')} variant="primary" onPress={() => act(() => Linking.openSettings())} />
      )}
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <Notice tone="waiting" icon="microphoneOff" title={t('denied')} text={t('deniedText')} />
      <Text>{t(inBrowser ? 'allowInBrowser' : 'allowInSettings')}</Text>
    </Dialog>
  );
}
