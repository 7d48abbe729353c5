import type { Language } from '@trades/domain/company/contact';
import { rowContent } from '@trades/domain/measurements/measurement';
import { OPENING_NAME_LENGTH_MAX, OPENINGS_MAX, type Opening, opening } from '@trades/domain/measurements/opening';
import { WORDS } from '@trades/domain/measurements/words';
import { Button, Columns, Inline, makeStyles, Notice, Stack, space, Text, TextField } from '@trades/ui';
import * as z from 'zod';
import { DecimalField, type FormHandle, useBinding } from '../../platform/forms';
import { useLanguage, useTexts } from '../../platform/language';
import { texts } from './texts';

const KINDS = ['door', 'window', 'other'] as const;

export const METRES = { suffix: 'm', places: 2, ungrouped: true };

/** A form is flat, so the list has one error, and the field finds out where it lies. */
export const openingsRule = z.custom<Opening[]>(
  (value) => rowContent.shape.openings.safeParse(value).success,
  'measurement.openingIncomplete',
);

export const completeOnes = (typed: Opening[]): Opening[] => typed.filter((each) => opening.safeParse(each).success);

type Typed = { name: string } & Record<'count' | 'width' | 'height', string | number | null>;

interface OpeningsFieldProps<Values> {
  form: FormHandle<Values>;
  /** The sheet's, in which a new opening is named. */
  language: Language;
}

export function OpeningsField<Values extends { openings: Opening[] }>({ form, language }: OpeningsFieldProps<Values>) {
  const t = useTexts(texts);
  const styles = useStyles();
  const labels = WORDS[useLanguage().language].openings;
  const { value: openings, onChange, error } = useBinding<Typed[]>(form, 'openings');

  function renderOpening(each: Typed, index: number) {
    const change = (changes: Partial<Typed>) =>
      onChange(openings.map((other) => (other === each ? { ...each, ...changes } : other)));
    const figure = (name: 'count' | 'width' | 'height') => ({
      label: t(name),
      value: each[name]?.toString() ?? null,
      error: error && !opening.shape[name].safeParse(each[name]).success ? t('checkSize') : undefined,
      onSubmit: form.submit,
    });
    const label = t('opening', { number: index + 1 });
    const remove = () => onChange(openings.filter((other) => other !== each));
    return (
      // A field keeps its half-typed text, which must not pass to a neighbour when one is removed.
      <Stack key={`${index}/${openings.length}`} role="group" aria-label={label} style={styles.opening}>
        <Columns gap={2} shares={[3, 5]}>
          <TextField
            label={label}
            value={each.name}
            maxLength={OPENING_NAME_LENGTH_MAX}
            onChange={(name) => change({ name })}
            onSubmit={form.submit}
            buttons={<Button label={t('removeOpening')} icon="delete" iconOnly onPress={remove} />}
          />
          <Columns gap={2} shares={[2, 3, 3]} always>
            <DecimalField
              {...figure('count')}
              inputMode="numeric"
              onChange={(count) => change({ count: Number(count) || count })}
            />
            <DecimalField {...figure('width')} {...METRES} onChange={(width) => change({ width })} />
            <DecimalField {...figure('height')} {...METRES} onChange={(height) => change({ height })} />
          </Columns>
        </Columns>
      </Stack>
    );
  }

  const add = (name: string) => onChange([...openings, { name, count: 1, width: null, height: null }]);
  return (
    <Stack role="group" aria-label={t('openings')} gap={2}>
      <Text strong>{t('openings')}</Text>
      {openings.map(renderOpening)}
      {error ? <Notice tone="problem" text={error} reveal /> : null}
      {openings.length < OPENINGS_MAX && (
        <Inline wrap>
          {KINDS.map((kind) => (
            <Button
              key={kind}
              label={labels[kind]}
              icon="add"
              variant="quiet"
              onPress={() => add(WORDS[language].openings[kind])}
            />
          ))}
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ color }) => ({
  opening: { paddingBottom: space(3), borderBottomWidth: 1, borderColor: color.line },
}));
