import { type KeyboardEvent as KeyEvent, type RefObject, useEffect } from 'react';
import type { GestureResponderEvent } from 'react-native';

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowRight: 1, ArrowUp: -1, ArrowLeft: -1 };

export const SKIPPED_BY_TAB: object = { tabIndex: -1 };
/** A dialog would still give its first focus to a `tabIndex` of -1. */
export const NEVER_FOCUSED: object = { tabIndex: null };

/** The `onKeyDown` of a menu, a row of tabs or a group of radios. */
export function moveFocusByArrows(event: KeyEvent<HTMLElement>): void {
  const step = ARROW_STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const items = [...event.currentTarget.querySelectorAll<HTMLElement>('[role=menuitem], [role=tab], [role=radio]')];
  const next = items.at((items.indexOf(event.target as HTMLElement) + step) % items.length);
  next?.focus();
  if (next?.role !== 'menuitem') next?.click();
}

/** Pressing `key` outside a text box or a dialog focuses the target. */
export function useFocusKey(key: string, target: RefObject<{ focus(): void } | null>): void {
  useEffect(() => {
    function focus(event: KeyboardEvent) {
      if (event.key !== key || event.ctrlKey || event.metaKey) return;
      if (event.target instanceof Element && event.target.closest('input, textarea, dialog')) return;
      event.preventDefault();
      target.current?.focus();
    }
    document.addEventListener('keydown', focus);
    return () => document.removeEventListener('keydown', focus);
  }, [key, target]);
}

export const asksForNewTab = ({ nativeEvent: click }: GestureResponderEvent): boolean =>
  click instanceof MouseEvent && (click.ctrlKey || click.metaKey || click.shiftKey);

/** The `ref` of the row that the arrow keys have reached. */
export function keepInView(row: unknown): void {
  if (row instanceof HTMLElement) row.scrollIntoView({ block: 'nearest' });
}

/** At once: `selectTextOnFocus` waits for a timer, and would select the first key of a fast typist. */
export function selectText(box: unknown): void {
  if (box instanceof HTMLInputElement) box.select();
}

/** The `ref` of what should have the focus as soon as it appears. */
export function takeFocus(target: unknown): void {
  if (target instanceof HTMLElement) target.focus();
}

/** Handles keys for the dialog around `member`, also after a button that had the focus was disabled. */
export function useDialogKeys(member: RefObject<unknown>, keys: Record<string, () => void>): void {
  useEffect(() => {
    function handle(event: KeyboardEvent) {
      const run = keys[event.key];
      const owner = event.target instanceof Element && event.target.closest('input, textarea, dialog');
      if (!run || event.ctrlKey || event.metaKey || event.altKey) return;
      if (owner && !owner.contains(member.current as Node)) return;
      event.preventDefault();
      run();
    }
    document.addEventListener('keydown', handle, true);
    return () => document.removeEventListener('keydown', handle, true);
  }, [member, keys]);
}
