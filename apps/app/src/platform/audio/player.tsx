import { Button, Inline, Progress, Stack, Text } from '@trades/ui';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import type { FileState } from '../files/hooks';
import { useTexts } from '../language';
import { minutesAndSeconds } from './sound';
import { texts } from './texts';

interface PlayerProps {
  file: FileState;
  durationMs: number;
  /** It plays as soon as the file is there. */
  playing: boolean;
  setPlaying(playing: boolean): void;
}

export function Player({ file: { status, uri }, durationMs, playing, setPlaying }: PlayerProps) {
  const t = useTexts(texts);
  const player = useAudioPlayer(uri ?? null, { updateInterval: 200 });
  const { currentTime, didJustFinish } = useAudioPlayerStatus(player);

  useEffect(() => {
    if (!uri) return;
    if (playing) void setAudioModeAsync({ playsInSilentMode: true }).then(() => player.play());
    else player.pause();
  }, [player, uri, playing]);

  useEffect(() => {
    if (!didJustFinish) return;
    setPlaying(false);
    void player.seekTo(0);
  }, [didJustFinish, player, setPlaying]);

  const playedMs = currentTime * 1000;
  return (
    <Inline gap={3} grow>
      <Button
        label={t(playing ? 'pause' : 'play')}
        icon={playing ? 'pause' : 'play'}
        iconOnly
        variant="secondary"
        onPress={() => setPlaying(!playing)}
      />
      <Stack gap={1} grow>
        <Progress label={t('played')} done={playedMs} total={durationMs} />
        <Text variant="small" color="secondary">
          {playing && status !== 'ready'
            ? t(status)
            : `${minutesAndSeconds(playedMs)} / ${minutesAndSeconds(durationMs)}`}
        </Text>
      </Stack>
    </Inline>
  );
}
