import { zodResolver } from '@hookform/resolvers/zod';
import { refusal } from '@trades/sync/protocol';
import { useEffect, useRef, useState } from 'react';
import { type Control, useForm as useHookForm } from 'react-hook-form';
import type * as z from 'zod';
import { useExplain, useTexts } from '../language';
import { describeIssue } from './describe-issue';
import { type Typed, useDraft } from './drafts';
import { texts } from './texts';
import type { Fix } from './use-fix';

/** Any field may be empty while the form is being filled in. */
type Unfinished<Values> = { [Name in keyof Values]: Values[Name] | null };

interface FormSetup<Values> {
  /** Flat, and picked from the entity or the endpoint, so that its rules are declared once. */
  schema: z.ZodType<Values, Typed>;
  /** What is stored, or a new record's defaults. Fields that the user has not touched follow it. */
  values: NoInfer<Unfinished<Values>>;
  /** Names the draft, such as `customer/new`. A form that moves to another record needs a new React `key`. */
  draft: string | false;
  /** Give a patch only `changed`, so that it does not overwrite a colleague's edit. */
  onSubmit(values: NoInfer<Values>, changed: NoInfer<Partial<Values>>): unknown;
  /** Empties the form for the next entry. */
  clearOnSave?: boolean;
  fix?: Fix;
}

export interface FormHandle<Values> {
  submit(): Promise<void>;
  /** Drops what was typed. */
  discard(): void;
  /** The current value. A number, date or time that cannot be read is here as it was typed. */
  watch<Name extends keyof Values & string>(name: Name): Values[Name] | null;
  set<Name extends keyof Values & string>(name: Name, value: Values[Name] | null): void;
  /** For `Form` and its fields. */
  state: { control: Control<Typed, unknown, Typed>; shownNames: Set<string>; failure?: string; restored: boolean };
}

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const differing = (values: Typed, from: Typed): Typed =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !same(value, from[name])));

export function useForm<Values extends Typed>(setup: FormSetup<Values>): FormHandle<Values> {
  const { schema, values, onSubmit, clearOnSave, fix } = setup;
  const t = useTexts(texts);
  const explain = useExplain();
  const draft = useDraft(setup.draft && (fix ? `fix/${fix.operation.id}` : setup.draft));
  const stored = useRef<Typed>(values);
  const saving = useRef(false);
  const [shownNames] = useState(() => new Set<string>());
  const [typedEarlier] = useState(draft.read);
  const [restored, setRestored] = useState(Object.keys(differing(typedEarlier, values)).length > 0);
  const [failure, setFailure] = useState(fix?.refusal ? explain(fix.refusal) : undefined);

  const validate = zodResolver(schema, { error: (issue) => describeIssue(issue, t) });
  const { control, handleSubmit, getValues, setValue, setError, setFocus, reset, subscribe, watch } = useHookForm<
    Typed,
    unknown,
    Typed
  >({
    defaultValues: { ...values, ...fix?.values, ...typedEarlier } as object,
    async resolver(...attempt) {
      const result = await validate(...attempt);
      for (const error of Object.values(result.errors)) {
        if (error?.message && /^\w+\.\w+$/.test(error.message))
          error.message = explain({ reason: error.message, details: {} });
      }
      return result;
    },
  });

  useEffect(() => {
    const before = stored.current;
    stored.current = values;
    for (const [name, value] of Object.entries(differing(values, before))) {
      if (same(getValues(name), before[name])) setValue(name, value);
    }
  }, [values, getValues, setValue]);

  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: (now) => draft.write(differing(now.values, stored.current)) }),
    [subscribe, draft],
  );

  function restart(from: Typed) {
    reset(from, { keepFieldsRef: true });
    draft.write({});
    setRestored(false);
    setFailure(undefined);
  }

  function show(error: unknown) {
    const blamed = [refusal.safeParse(error).data?.details.fields].flat();
    const names = [...shownNames].filter((name) => blamed.includes(name));
    for (const name of names) setError(name, { message: explain(error) });
    if (names[0]) setFocus(names[0]);
    else setFailure(explain(error));
  }

  const save = async (valid: Typed) => onSubmit(valid as Values, differing(valid, stored.current) as Partial<Values>);

  // A quick typist is into the next entry before this one is stored.
  function clearAndSave(valid: Typed) {
    restart(stored.current);
    saving.current = false;
    return save(valid).catch((error) => {
      reset(valid, { keepFieldsRef: true });
      throw error;
    });
  }

  const attempt = handleSubmit(
    async (valid) => {
      await (clearOnSave ? clearAndSave(valid) : save(valid).then(() => restart({ ...stored.current, ...valid })));
      await fix?.settle();
    },
    (errors) => {
      // Otherwise Save would seem to do nothing.
      const hidden = Object.keys(errors).find((name) => !shownNames.has(name));
      if (hidden !== undefined) setFailure(errors[hidden]?.message ?? t('invalid'));
    },
  );

  return {
    async submit() {
      if (saving.current) return;
      saving.current = true;
      setFailure(undefined);
      await attempt().catch(show);
      saving.current = false;
    },
    discard: () => restart(stored.current),
    watch: (name) => watch(name as string) as Values[typeof name],
    set: (name, value) =>
      setValue(name as string, value, { shouldValidate: control.getFieldState(name as string).invalid }),
    state: { control, shownNames, failure, restored },
  };
}
