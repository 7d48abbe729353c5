import { AudioStudioModule } from '@siteed/audio-studio';
import { useCallback, useEffect, useState } from 'react';

/** Asks for the microphone at once. `granted` is absent until there is an answer. */
export function useMicrophone() {
  const [granted, setGranted] = useState<boolean>();
  const ask = useCallback(async () => setGranted((await AudioStudioModule.requestPermissionsAsync()).granted), []);
  useEffect(() => void ask(), [ask]);
  return { granted, ask };
}
