import { hoursAndMinutes } from '@trades/domain/locale/format';
import {
  Checkbox,
  type CheckboxProps,
  Chips,
  type ChipsProps,
  MultiChips,
  Select,
  type SelectProps,
  TextField,
  type TextFieldProps,
} from '@trades/ui';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import type { PasswordName } from './drafts';
import { readDuration } from './spell-duration';
import {
  DateField,
  DecimalField,
  type DecimalFieldProps,
  DurationField,
  isDecimal,
  TimeField,
  type ValueFieldProps,
} from './spelled-fields';
import type { FormHandle } from './use-form';

type NameOf<Values, Value> = {
  [Name in keyof Values]-?: NonNullable<Values[Name]> extends Value ? Name : never;
}[keyof Values] &
  string;
type Bound<Values, Name, Props> = { form: FormHandle<Values>; name: Name } & Omit<
  Props,
  'value' | 'onChange' | 'onCommit' | 'error' | 'ref' | 'password'
>;
type BoundText<Values, Props> = Bound<Values, NameOf<Values, string>, Props>;
type ItemOf<List> = List extends readonly (infer Item)[] ? Item : never;

/** Ties a control to a field of a form. */
export function useBinding<Value>(
  { state: { control, shownNames } }: Pick<FormHandle<unknown>, 'state'>,
  name: string,
) {
  const { field, fieldState } = useController({ control, name });
  useEffect(() => {
    shownNames.add(name);
    return () => void shownNames.delete(name);
  }, [shownNames, name]);
  const onChange: (value: Value) => void = field.onChange;
  return { ref: field.ref, value: field.value as Value, onChange, error: fieldState.error?.message };
}

/** With `optional`, empty text is `null`. */
export function FormText<Values>({
  form,
  name,
  optional,
  ...rest
}: BoundText<Values, TextFieldProps & { optional?: boolean }>) {
  const { value, onChange, ...bound } = useBinding<string | null>(form, name);
  const change = (text: string) => onChange(optional && text.trim() === '' ? null : text);
  return <TextField onSubmit={form.submit} {...rest} {...bound} value={value ?? ''} onChange={change} />;
}

export function FormPassword<Values>({
  form,
  name,
  ...rest
}: Bound<Values, keyof Values & PasswordName, TextFieldProps>) {
  const { value, ...bound } = useBinding<string | null>(form, name);
  return <TextField password onSubmit={form.submit} {...rest} {...bound} value={value ?? ''} />;
}

export function FormDecimal<Values>({ form, name, ...rest }: BoundText<Values, DecimalFieldProps>) {
  return <DecimalField onSubmit={form.submit} {...rest} {...useBinding<string | null>(form, name)} />;
}

export function FormInteger<Values>({ form, name, ...rest }: Bound<Values, NameOf<Values, number>, ValueFieldProps>) {
  const { value, onChange, ...bound } = useBinding<number | string | null>(form, name);
  const change = (text: string | null) => onChange(text !== null && isDecimal(text) ? Number(text) : text);
  return (
    <DecimalField
      inputMode="numeric"
      onSubmit={form.submit}
      {...rest}
      {...bound}
      value={value?.toString() ?? null}
      onChange={change}
    />
  );
}

/** Typed as hours, and held as minutes. */
export function FormDuration<Values>({ form, name, ...rest }: Bound<Values, NameOf<Values, number>, ValueFieldProps>) {
  const { value, onChange, ...bound } = useBinding<number | string | null>(form, name);
  const change = (text: string | null) => onChange(readDuration(text ?? '') ?? text);
  const shown = typeof value === 'number' ? hoursAndMinutes(value) : value;
  return <DurationField onSubmit={form.submit} {...rest} {...bound} value={shown} onChange={change} />;
}

export function FormDate<Values>({ form, name, ...rest }: BoundText<Values, ValueFieldProps>) {
  return <DateField onSubmit={form.submit} {...rest} {...useBinding<string | null>(form, name)} />;
}

export function FormTime<Values>({ form, name, ...rest }: BoundText<Values, ValueFieldProps>) {
  return <TimeField onSubmit={form.submit} {...rest} {...useBinding<string | null>(form, name)} />;
}

/** `onPick` is for what a choice brings with it, such as a customer's address. */
export function FormSelect<Values, Name extends keyof Values & string>({
  form,
  name,
  onPick,
  ...rest
}: Bound<Values, Name, SelectProps<NoInfer<Values[Name]>> & { onPick?(value: NoInfer<Values[Name]>): void }>) {
  const { onChange, ...bound } = useBinding<Values[Name]>(form, name);

  function pick(value: Values[Name]) {
    onChange(value);
    onPick?.(value);
  }

  return <Select {...rest} {...bound} onChange={pick} />;
}

export function FormChips<Values, Name extends keyof Values & string>({
  form,
  name,
  ...rest
}: Bound<Values, Name, ChipsProps<NoInfer<Values[Name]>>>) {
  return <Chips {...rest} {...useBinding<Values[Name]>(form, name)} />;
}

export function FormMultiChips<Values, Name extends keyof Values & string>({
  form,
  name,
  ...rest
}: Bound<Values, Name, ChipsProps<ItemOf<Values[Name]>>>) {
  return <MultiChips {...rest} {...useBinding<ItemOf<Values[Name]>[]>(form, name)} />;
}

export function FormCheckbox<Values>({ form, name, ...rest }: Bound<Values, NameOf<Values, boolean>, CheckboxProps>) {
  return <Checkbox {...rest} {...useBinding<boolean>(form, name)} />;
}
