import { type RecordingConfig, useAudioRecorder } from '@siteed/audio-studio';
import { RECORDING_MS_MAX } from '@trades/domain/media/kinds';
import { refuse } from '@trades/kernel';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useOpenDevice } from '../session/device-context';
import { loudnessOf, SAMPLE_RATE } from './sound';
import type { RunningTape, Subject, Tape } from './tapes';

const LEVELS_SHOWN = 36;
const INTERVAL_MS = 128;
const SILENT = { durationMs: 0, levels: Array<number>(LEVELS_SHOWN).fill(0) };

// Only the stream is taken. In a browser the library's own files live in memory, and so die with the tab.
const STREAM: RecordingConfig = {
  sampleRate: SAMPLE_RATE,
  channels: 1,
  encoding: 'pcm_16bit',
  streamFormat: 'float32',
  interval: INTERVAL_MS,
  output: { primary: { enabled: false } },
  keepAwake: false,
};

/** However a recording ends (a tap, the limit, a call, leaving the screen or the app), `onTape` gets it. */
export function useRecorder(onTape: (tape: Tape) => Promise<unknown>) {
  const { device, tapes } = useOpenDevice();
  const { startRecording, stopRecording } = useAudioRecorder();
  const running = useRef<{ tape: RunningTape; started: Promise<unknown> }>(undefined);
  const [heard, setHeard] = useState<typeof SILENT>();
  // A screen that locks itself would end the recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  async function stop(): Promise<void> {
    if (!running.current) return;
    const { tape, started } = running.current;
    running.current = undefined;
    // The system may have stopped it already.
    await started.then(stopRecording).catch(() => {});
    await onTape(await tape.end());
    setHeard(undefined);
  }

  async function hear(tape: RunningTape, samples: Float32Array): Promise<void> {
    const durationMs = tape.append(samples);
    const level = loudnessOf(samples);
    setHeard((before) => before && { durationMs, levels: [...before.levels.slice(1), level] });
    if (durationMs >= RECORDING_MS_MAX) await stop();
  }

  async function start(subject: Subject): Promise<void> {
    if (running.current) return;
    const tape = tapes.begin(device.newId(), subject);
    const started = startRecording({
      ...STREAM,
      onAudioStream: ({ data }) => hear(tape, data as Float32Array),
      onRecordingInterrupted: ({ isPaused, reason }) => (isPaused || reason === 'recordingStopped') && stop(),
    });
    running.current = { tape, started };
    await started.catch(() => {
      running.current = undefined;
      refuse('audio.unavailable');
    });
    setHeard(SILENT);
  }

  const interrupt = useEffectEvent(stop);
  useEffect(() => {
    const watcher = AppState.addEventListener('change', (state) => state === 'background' && interrupt());
    return () => {
      watcher.remove();
      void interrupt();
    };
  }, []);

  return { ...(heard ?? SILENT), isRecording: heard !== undefined, start, stop };
}
