import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { dropFragment } from '../../platform/navigation/drop-fragment';
import { tokenInFragment } from './links';

/** The secret of the link that opened this screen. It is taken out of the address bar and the history. */
export function useLinkToken(): string | undefined {
  const given = tokenInFragment(useLocalSearchParams<{ '#'?: string }>()['#']);
  const [kept, setKept] = useState(given);
  useEffect(() => {
    if (!given) return;
    setKept(given);
    dropFragment();
  }, [given]);
  return given ?? kept;
}
