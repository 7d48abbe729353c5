import { type ReactNode, useState } from 'react';
import { TextField, type TextFieldProps } from './text-field';

/** How people type and read a value, such as a date or a number, that is stored in another form. */
export interface Spelling {
  /** `note` tells how ambiguous text was taken. */
  read(text: string): { value: string; note?: string } | undefined;
  /** Gives back unchanged what is not a stored form. */
  write(value: string): string;
  /** The error for text that cannot be read. */
  advice: string;
}

export interface SpelledFieldProps extends Omit<TextFieldProps, 'value' | 'onChange' | 'buttons'> {
  spelling: Spelling;
  value: string | null;
  /** On each key. Unreadable text is passed on as it is, so that a form keeps it and refuses it. */
  onChange?(value: string | null): void;
  /** When an edit ends, by leaving, Enter or a pick, and only with a readable value. */
  onCommit?(value: string | null): unknown;
  buttons?(pick: (value: string) => void): ReactNode;
}

export function SpelledField({ spelling, value, onChange, onCommit, buttons, ...field }: SpelledFieldProps) {
  // An edit that has ended is kept while its value stands, so that its note or its error stays in view.
  const [edit, setEdit] = useState<{ text: string; ended?: true }>();
  const read = (text: string) => (text.trim() === '' ? { value: null, note: undefined } : spelling.read(text));
  const reading = edit && read(edit.text);
  const unreadable = edit && !reading && (!onChange || value === edit.text);
  const showsEdit = edit && (!edit.ended || unreadable);
  const text = showsEdit ? edit.text : value === null ? '' : spelling.write(value);

  function type(typed: string) {
    const next = read(typed);
    setEdit({ text: typed });
    onChange?.(next ? next.value : typed);
  }

  function end() {
    if (!edit || edit.ended) return;
    setEdit({ ...edit, ended: true });
    if (reading) onCommit?.(reading.value);
  }

  function pick(picked: string) {
    setEdit(undefined);
    onChange?.(picked);
    onCommit?.(picked);
  }

  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      {...field}
      value={text}
      hint={((showsEdit || reading?.value === value) && reading?.note) || field.hint}
      error={(edit?.ended || field.error) && !read(text) ? spelling.advice : field.error}
      buttons={buttons?.(pick)}
      onChange={type}
      onBlur={() => {
        end();
        field.onBlur?.();
      }}
      onSubmit={() => {
        end();
        field.onSubmit?.();
      }}
    />
  );
}
