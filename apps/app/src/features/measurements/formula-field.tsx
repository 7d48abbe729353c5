import { type Focusable, Inline, makeStyles, Stack, Text, TextField, Touchable, useTheme } from '@trades/ui';
import { useImperativeHandle, useRef, useState } from 'react';
import { type FormHandle, useBinding } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { texts } from './texts';

const KEYS = ['+', '−', '×', '÷', '(', ')'] as const;

interface Selection {
  start: number;
  end: number;
}

/** On site it brings up the number pad, with the keys that the pad lacks. */
export function FormulaField<Values extends { formula: string }>({
  form,
  hint,
}: {
  form: FormHandle<Values>;
  hint: string;
}) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { ref, value, onChange, error } = useBinding<string>(form, 'formula');
  const input = useRef<Focusable>(null);
  const selected = useRef<Selection>(undefined);
  // Set only by a key: a selection that is always controlled fights with a phone's own keyboard.
  const [caret, setCaret] = useState<Selection>();
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), []);

  function press(key: string) {
    const { start, end } = selected.current ?? { start: value.length, end: value.length };
    selected.current = { start: start + 1, end: start + 1 };
    onChange(value.slice(0, start) + key + value.slice(end));
    setCaret(selected.current);
    input.current?.focus();
  }

  function type(text: string) {
    setCaret(undefined);
    onChange(text);
  }

  return (
    <Stack gap={2}>
      <TextField
        ref={input}
        label={t('formula')}
        hint={hint}
        error={error}
        value={value}
        onChange={type}
        onSubmit={form.submit}
        selection={caret}
        onSelectionChange={({ nativeEvent }) => {
          selected.current = nativeEvent.selection;
          setCaret(undefined);
        }}
        inputMode={isOffice ? 'text' : 'decimal'}
        autoComplete="off"
        autoCorrect={false}
      />
      {!isOffice && (
        <Inline gap={1}>
          {KEYS.map((key) => (
            <Touchable key={key} aria-label={t(`key.${key}`)} skipTab onPress={() => press(key)} style={styles.key}>
              <Text style={styles.sign}>{key}</Text>
            </Touchable>
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ color, size, type }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: size.control,
    borderRadius: size.radius,
    backgroundColor: color.actionTint,
  },
  sign: { ...type.title, color: color.action, userSelect: 'none' },
}));
