import type { Ref } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/touchable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { Field, type FieldProps, type Focusable } from './field';
import { useJumpTarget } from './use-jump-target';

export interface CheckboxProps extends Omit<FieldProps, 'cell'> {
  ref?: Ref<Focusable>;
  value: boolean | 'mixed';
  onChange(checked: boolean): unknown;
  skipTab?: boolean;
}

export function Checkbox({ ref, value, onChange, skipTab, ...field }: CheckboxProps) {
  const styles = useStyles();
  const target = useJumpTarget(ref);
  return (
    <Field {...field} hideLabel>
      {(described) => (
        <Touchable
          ref={target}
          role="checkbox"
          aria-checked={value}
          disabled={field.disabled}
          skipTab={skipTab}
          onPress={() => onChange(value !== true)}
          style={[styles.target, field.hideLabel ? styles.alone : styles.labelled]}
          {...described}
        >
          <View style={[styles.box, value && styles.checked]}>
            {value && <Icon name={value === 'mixed' ? 'minus' : 'check'} color="surface" small />}
          </View>
          {!field.hideLabel && <Text style={styles.label}>{field.label}</Text>}
        </Touchable>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  target: { flexDirection: 'row', alignItems: 'center', minHeight: size.control, borderRadius: size.radius },
  alone: { width: size.control, justifyContent: 'center' },
  labelled: { gap: size.inset, marginHorizontal: -size.inset, paddingHorizontal: size.inset },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: size.icon,
    height: size.icon,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: size.icon / 4,
    backgroundColor: color.surface,
  },
  checked: { borderColor: color.action, backgroundColor: color.action },
  label: { flexShrink: 1 },
}));
