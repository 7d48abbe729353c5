import { type Ref, useImperativeHandle, useRef } from 'react';
import type { View } from 'react-native';
import { useScroller } from '../page/scroller';
import type { Focusable } from './field';

/** Lets a form jump to a control that is no text box, which a phone would not scroll to. */
export function useJumpTarget(ref: Ref<Focusable> | undefined) {
  const target = useRef<View>(null);
  const scroller = useScroller();
  useImperativeHandle(
    ref,
    () => ({
      focus() {
        if (!target.current) return;
        target.current.focus();
        scroller?.reveal(target.current);
      },
    }),
    [scroller],
  );
  return target;
}
