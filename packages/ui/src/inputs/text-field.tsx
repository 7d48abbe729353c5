import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Button } from '../actions/button';
import { Icon } from '../content/icon';
import type { IconName } from '../content/icons';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { selectText } from '../host/keyboard';
import { makeStyles, useTheme } from '../theme/theme';
import { Field, type FieldProps, type Focusable, useBoxStyle } from './field';

export interface TextFieldProps
  extends FieldProps,
    Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onFocus' | 'onBlur'> {
  ref?: Ref<Focusable>;
  value: string;
  onChange(text: string): void;
  /** Enter. In a multiline field, Enter starts a new line. */
  onSubmit?(): unknown;
  onFocus?(): void;
  onBlur?(): void;
  password?: boolean;
  /** Right-aligned, in digits of one width. */
  figures?: boolean;
  icon?: IconName;
  /** A unit, such as `€`. */
  suffix?: string;
  /** Icon buttons at the end of the box. */
  buttons?: ReactNode;
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField(props: TextFieldProps) {
  const { label, hint, error, hideLabel, cell, disabled, password, figures, icon, suffix, buttons, ...control } = props;
  const { ref, onChange, onSubmit, onFocus, onBlur, style, ...native } = control;
  const styles = useStyles();
  const { color } = useTheme();
  const { word } = useHost();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const box = useBoxStyle(props, focused);
  const verbatim = password || native.inputMode === 'email' || native.inputMode === 'url';

  useImperativeHandle(
    ref,
    () => ({
      focus() {
        input.current?.focus();
        // As after Tab: a figure is replaced rather than added to.
        if (figures) selectText(input.current);
      },
    }),
    [figures],
  );

  return (
    <Field label={label} hint={hint} error={error} hideLabel={hideLabel} cell={cell}>
      {(described) => (
        <View style={box}>
          {icon && (
            <View style={styles.icon}>
              <Icon name={icon} />
            </View>
          )}
          <TextInput
            ref={input}
            // For a dialog, which can give the focus only once it is open.
            dataSet={{ autofocus: native.autoFocus || undefined }}
            readOnly={disabled}
            secureTextEntry={password && !revealed}
            placeholderTextColor={color.secondary}
            // react-native-web does not know `submitBehavior`.
            blurOnSubmit={!onSubmit && !native.multiline}
            onChangeText={onChange}
            onSubmitEditing={() => onSubmit?.()}
            onFocus={() => {
              setFocused(true);
              onFocus?.();
            }}
            onBlur={() => {
              setFocused(false);
              onBlur?.();
            }}
            style={[styles.input, figures && styles.figures, native.multiline && !cell && styles.multiline, style]}
            {...(verbatim && VERBATIM)}
            {...described}
            {...native}
          />
          {suffix ? (
            <Text color="secondary" style={styles.suffix}>
              {suffix}
            </Text>
          ) : null}
          <View style={styles.buttons}>
            {password && (
              <Button
                label={word(revealed ? 'hide' : 'show')}
                icon={revealed ? 'hide' : 'show'}
                iconOnly
                onPress={() => setRevealed(!revealed)}
              />
            )}
            {!disabled && buttons}
          </View>
        </View>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ color, size, type }) => ({
  input: {
    ...type.body,
    flex: 1,
    minWidth: 0,
    paddingVertical: (size.control - type.body.lineHeight) / 2 - 1,
    paddingHorizontal: size.inset,
    color: color.text,
  },
  figures: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  multiline: { minHeight: size.control + 2 * type.body.lineHeight, textAlignVertical: 'top' },
  icon: { paddingLeft: size.inset },
  suffix: { paddingRight: size.inset },
  // Over the box's border, so that a button does not make the box taller.
  buttons: { flexDirection: 'row', marginVertical: -1 },
}));
