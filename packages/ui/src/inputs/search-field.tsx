import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../actions/button';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { useFocusKey } from '../host/keyboard';
import { makeStyles, useTheme } from '../theme/theme';
import { space } from '../theme/tokens';
import type { Focusable } from './field';
import { TextField, type TextFieldProps } from './text-field';

export function SearchField({ label, value, onChange }: Pick<TextFieldProps, 'label' | 'value' | 'onChange'>) {
  const styles = useStyles();
  const { isOffice } = useTheme();
  const { word } = useHost();
  const field = useRef<Focusable>(null);
  // `value` may live in the URL and come back late, which would move the caret and drop letters.
  const [typed, setTyped] = useState<string>();
  useFocusKey('/', field);

  function change(text: string) {
    setTyped(text);
    onChange(text);
  }

  function clear() {
    change('');
    field.current?.focus();
  }

  const shortcut = isOffice && (
    <Text aria-hidden variant="small" color="secondary" style={styles.key}>
      /
    </Text>
  );
  return (
    <View style={isOffice && styles.office}>
      <TextField
        ref={field}
        role="searchbox"
        label={label}
        hideLabel
        placeholder={label}
        icon="search"
        enterKeyHint="search"
        autoComplete="off"
        autoCorrect={false}
        value={typed ?? value}
        onChange={change}
        onBlur={() => setTyped(undefined)}
        buttons={value ? <Button label={word('clear')} icon="close" iconOnly skipTab onPress={clear} /> : shortcut}
      />
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  office: { width: space(64), maxWidth: '100%' },
  key: {
    marginRight: space(1.5),
    paddingHorizontal: space(1.5),
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: space(1),
  },
}));
