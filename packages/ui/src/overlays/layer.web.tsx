import { type CSSProperties, type KeyboardEvent, type SyntheticEvent, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useTheme } from '../theme/theme';
import type { LayerProps } from './layer';

const WHOLE_WINDOW: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  padding: 0,
  border: 0,
  overflow: 'clip',
  background: 'none',
};

// React would pass these on to the row or the field that opened the layer.
const keepInside = (event: SyntheticEvent) => event.stopPropagation();

/** The browser's own modal dialog. Two of react-native-web's, one inside the other, take the focus from each other. */
export function Layer({ title, onClose, children }: LayerProps) {
  const ref = useRef<HTMLDialogElement>(null);
  // On a phone, the keyboard would cover a sheet before it was read.
  const [startsInTextBox] = useState(useTheme().isOffice);
  // Read while rendering, because a child with `autoFocus` may take the focus before any effect runs.
  const [opener] = useState(() => document.activeElement);

  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!dialog) return;
    const textBox = startsInTextBox && dialog.querySelector('input, textarea, [role=combobox]');
    const first = dialog.querySelector('[data-autofocus]') ?? textBox;
    dialog.showModal();
    if (first instanceof HTMLElement) first.focus();
    return () => {
      dialog.close();
      if (opener instanceof HTMLElement) opener.focus();
    };
  }, [opener, startsInTextBox]);

  function close(event: SyntheticEvent) {
    if (!event.currentTarget.contains(event.target as Node)) return;
    event.preventDefault();
    onClose();
  }

  // A browser may close several dialogs on one Esc, so the key is taken before it does.
  const closeOnEscape = (event: KeyboardEvent) => event.key === 'Escape' && close(event);

  return createPortal(
    <dialog
      ref={ref}
      aria-label={title}
      style={WHOLE_WINDOW}
      onCancel={close}
      onKeyDownCapture={closeOnEscape}
      onKeyDown={keepInside}
      onClick={keepInside}
    >
      {children}
    </dialog>,
    document.body,
  );
}
