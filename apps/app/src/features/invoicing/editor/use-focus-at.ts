import type { Focusable } from '@trades/ui';
import { useLayoutEffect, useState } from 'react';
import type { Spot } from './use-editing';

/** Gives the `ref` of each field of a row, and focuses the one at `spot` before the next key can arrive. */
export function useFocusAt(spot: Spot | undefined) {
  const [boxes] = useState(() => new Map<string, Focusable | null>());
  useLayoutEffect(() => {
    if (spot) boxes.get(spot.field)?.focus();
  }, [spot, boxes]);
  return (field: string) => (box: Focusable | null) => void boxes.set(field, box);
}
