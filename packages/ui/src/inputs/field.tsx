import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Keeps the label for screen readers only, as in a toolbar. */
  hideLabel?: boolean;
  /** A cell of a table: no visible label, and no outline until it has the focus. */
  cell?: boolean;
  disabled?: boolean;
}

/** What a form needs in order to jump to a field. */
export interface Focusable {
  focus(): void;
}

interface Described {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby'?: string;
  accessibilityHint?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  hideLabel,
  cell,
  children,
}: FieldProps & { children(described: Described): ReactNode }) {
  const styles = useStyles();
  const noteId = useId();
  const note = error || hint;
  return (
    <View style={styles.field}>
      {!hideLabel && !cell && (
        <Text aria-hidden variant="small" style={styles.label}>
          {label}
        </Text>
      )}
      {children({
        'aria-label': label,
        'aria-invalid': Boolean(error),
        'aria-describedby': note ? noteId : undefined,
        accessibilityHint: note,
      })}
      {note ? (
        <Text id={noteId} role={error ? 'alert' : undefined} variant="small" color={error ? 'problem' : 'secondary'}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The box of a text field or a select. */
export function useBoxStyle({ cell, error, disabled }: Omit<FieldProps, 'label'>, focused: boolean) {
  const styles = useStyles();
  return [
    styles.box,
    cell && styles.cell,
    disabled && !cell && styles.disabled,
    focused && styles.focused,
    Boolean(error) && styles.invalid,
  ];
}

const useStyles = makeStyles(({ color, size }) => ({
  field: { gap: space(1), maxWidth: '100%' },
  label: { fontWeight: '500' },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.control,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: size.radius,
    backgroundColor: color.surface,
  },
  cell: { borderColor: 'transparent', backgroundColor: 'transparent' },
  disabled: { borderColor: color.line, backgroundColor: color.ground },
  focused: { outlineWidth: 2, outlineStyle: 'solid', outlineOffset: -2, outlineColor: color.action },
  invalid: { borderColor: color.problem, outlineColor: color.problem },
}));
