import { cleanText } from '@trades/kernel';
import { TextField, type TextFieldProps } from '@trades/ui';
import { useState } from 'react';

/** Saving trims text, which must not take the space from under the caret. */
export function SavedText({ value, onChange, ...field }: TextFieldProps) {
  const [typed, setTyped] = useState(value);

  function change(text: string) {
    setTyped(text);
    onChange(text);
  }

  return <TextField {...field} value={cleanText(typed) === value ? typed : value} onChange={change} />;
}
