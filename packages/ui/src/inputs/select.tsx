import { type KeyboardEvent, type Ref, useId, useState } from 'react';
import { Touchable } from '../actions/touchable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { useHost } from '../host/host';
import { afterClosing } from '../overlays/overlay';
import { Popover } from '../overlays/popover';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { Field, type FieldProps, type Focusable, useBoxStyle } from './field';
import { type Option, OptionList } from './option-list';
import { useJumpTarget } from './use-jump-target';

export interface SelectProps<Value> extends FieldProps {
  ref?: Ref<Focusable>;
  /** To allow "none", give it an option whose value is `null`. */
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  placeholder?: string;
  /** A last row that makes a new record from the text searched for. */
  create?: { label: string; onPress(text: string): unknown };
}

export function Select<Value>({ ref, options, value, onChange, placeholder, create, ...field }: SelectProps<Value>) {
  const styles = useStyles();
  const { word } = useHost();
  const anchor = useJumpTarget(ref);
  const listId = useId();
  const [query, setQuery] = useState<string>();
  const open = query !== undefined;
  const box = useBoxStyle(field, open);
  const chosen = options.find((option) => option.value === value);
  const close = () => setQuery(undefined);

  function openByKey(event: KeyboardEvent) {
    const typed = event.key.length === 1 && !event.ctrlKey && !event.metaKey;
    if (field.disabled || !(typed || event.key === 'ArrowDown')) return;
    event.preventDefault();
    setQuery(typed ? event.key.trim() : '');
  }

  return (
    <Field {...field}>
      {(described) => (
        <>
          <Touchable
            ref={anchor}
            role="combobox"
            aria-expanded={open}
            aria-controls={open ? listId : undefined}
            accessibilityValue={{ text: chosen?.label }}
            disabled={field.disabled}
            onPress={() => setQuery('')}
            onKeyDown={openByKey}
            style={[box, styles.trigger]}
            {...described}
          >
            <Text color={chosen ? 'text' : 'secondary'} numberOfLines={1} style={styles.value}>
              {(field.cell && chosen?.short) || (chosen?.label ?? placeholder ?? word('choose'))}
            </Text>
            <Icon name="chevronDown" small />
          </Touchable>
          {open && (
            <Popover title={field.label} anchor={anchor} onClose={close}>
              <OptionList
                id={listId}
                label={field.label}
                options={options}
                chosen={chosen}
                query={query}
                onQuery={setQuery}
                createLabel={create?.label}
                onPick={(option) => {
                  close();
                  if (option) onChange(option.value);
                  else afterClosing(() => create?.onPress(query.trim()));
                }}
              />
            </Popover>
          )}
        </>
      )}
    </Field>
  );
}

const useStyles = makeStyles(({ size }) => ({
  trigger: { gap: space(1), paddingHorizontal: size.inset },
  value: { flexGrow: 1, flexShrink: 1 },
}));
