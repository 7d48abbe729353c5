import type { Ref } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/touchable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { moveFocusByArrows } from '../host/keyboard';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Field, type FieldProps, type Focusable } from './field';
import type { Option } from './option-list';
import { useJumpTarget } from './use-jump-target';

export interface ChipsProps<Value> extends Omit<FieldProps, 'cell'> {
  ref?: Ref<Focusable>;
  options: readonly Omit<Option<Value>, 'detail'>[];
}

/** One of a few. */
export function Chips<Value>({
  value,
  onChange,
  ...rest
}: ChipsProps<Value> & { value: Value | null; onChange(value: Value): unknown }) {
  return <ChipGroup {...rest} single isChosen={(each) => each === value} onPress={onChange} />;
}

/** Any of a few. */
export function MultiChips<Value>({
  value,
  onChange,
  ...rest
}: ChipsProps<Value> & { value: readonly Value[]; onChange(value: Value[]): unknown }) {
  const toggle = (pressed: Value) =>
    onChange(value.includes(pressed) ? value.filter((each) => each !== pressed) : [...value, pressed]);
  return <ChipGroup {...rest} isChosen={(each) => value.includes(each)} onPress={toggle} />;
}

interface ChipGroupProps<Value> extends ChipsProps<Value> {
  single?: boolean;
  isChosen(value: Value): boolean;
  onPress(value: Value): unknown;
}

function ChipGroup<Value>({ ref, options, single, isChosen, onPress, ...field }: ChipGroupProps<Value>) {
  const styles = useStyles();
  const target = useJumpTarget(ref);
  const entry = options.find(({ value }) => isChosen(value)) ?? options[0];
  return (
    <Field {...field}>
      {(described) => (
        <View
          role={single ? 'radiogroup' : 'group'}
          onKeyDown={single ? moveFocusByArrows : undefined}
          style={styles.group}
          {...described}
        >
          {options.map((option) => {
            const chosen = isChosen(option.value);
            return (
              <Touchable
                key={String(option.value)}
                ref={option === entry ? target : undefined}
                role={single ? 'radio' : 'checkbox'}
                aria-checked={chosen}
                disabled={field.disabled}
                skipTab={single && option !== entry}
                onPress={() => onPress(option.value)}
                style={[styles.chip, chosen && styles.chosen]}
                activeStyle={chosen ? styles.chosen : undefined}
              >
                {chosen && !single && <Icon name="check" color="action" small />}
                <Text color={chosen ? 'action' : 'text'} style={styles.label}>
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ color, size, isOffice }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space(isOffice ? 1 : 2) },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space(1),
    minWidth: size.control,
    maxWidth: '100%',
    minHeight: size.control,
    paddingHorizontal: space(3),
    borderWidth: 1,
    borderColor: color.line,
    borderRadius: size.radius,
    outlineOffset: 1,
  },
  chosen: { borderColor: color.action, backgroundColor: color.actionTint },
  label: { flexShrink: 1, userSelect: 'none' },
}));
