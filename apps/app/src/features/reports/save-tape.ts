import { RECORDING } from '@trades/domain/media/kinds';
import { partOf, reportRecording } from '@trades/domain/reports/report';
import { useEffect, useEffectEvent } from 'react';
import type { Tape } from '../../platform/audio/tapes';
import { useAction } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { type OpenDevice, useOpenDevice } from '../../platform/session/device-context';
import { texts } from './texts';

/** The recording gets the tape's id, so an app that is killed before the erasing does not save it twice. */
export async function saveTape({ device, store, files }: OpenDevice, tape: Tape): Promise<void> {
  const { id, subject, durationMs, toFile } = tape;
  if (durationMs > 0 && (await store.count(reportRecording, { id })) === 0) {
    await device.create(
      reportRecording,
      { ...partOf(subject), durationMs, audio: await files.add(RECORDING, await toFile()) },
      id,
    );
  }
  await tape.erase();
}

/** Saves what was being recorded when the app was killed. */
export function RecoverRecordings() {
  const t = useTexts(texts);
  const act = useAction();
  const open = useOpenDevice();
  const recover = useEffectEvent(() =>
    act(async () => {
      for (const tape of await open.tapes.leftOver()) await act(() => saveTape(open, tape), { done: t('recovered') });
    }),
  );
  useEffect(() => void recover(), []);
  return null;
}
