import { hoursAndMinutes } from '@trades/domain/locale/format';
import { readNumber } from '@trades/domain/locale/read-number';
import { Button, CalendarButton, SpelledField, type SpelledFieldProps, type Spelling } from '@trades/ui';
import { useMemo } from 'react';
import { useFormat, useLanguage, useTexts } from '../language';
import { dateSpelling, isDate } from './spell-date';
import { readDuration } from './spell-duration';
import { isTime, readTime, stepTime } from './spell-time';
import { texts } from './texts';

const NUMBER_LENGTH_MAX = 20;

export const isDecimal = (text: string): boolean => /^-?\d+(\.\d+)?$/.test(text);

export type ValueFieldProps = Omit<SpelledFieldProps, 'spelling' | 'buttons'>;

export interface DecimalFieldProps extends ValueFieldProps {
  /** The fewest decimal places to show: 2 for money. */
  places?: number;
  /** Brings a keyboard with a minus, which an iPhone's keypad lacks. */
  signed?: boolean;
  /** For values that stay below a thousand, in which `2.135` has decimals in every language. */
  ungrouped?: boolean;
}

/** The value is a decimal string. */
export function DecimalField({ places, signed, ungrouped, ...field }: DecimalFieldProps) {
  const t = useTexts(texts);
  const format = useFormat();
  const spelling: Spelling = {
    advice: t('numberAdvice'),
    write: (value) => (isDecimal(value) ? format.editable(value, places) : value),
    read(text) {
      if (ungrouped) return readNumber(text.replace(',', '.'), 'en');
      const reading = readNumber(text, format.locale);
      if (!reading?.ambiguous) return reading;
      // With three places, the reading would look as ambiguous as what was typed.
      const value = format.editable(reading.value, reading.value.includes('.') ? 4 : 0);
      return { ...reading, note: t('readAs', { value }) };
    },
  };
  return (
    <SpelledField
      figures
      maxLength={NUMBER_LENGTH_MAX}
      inputMode={signed ? 'text' : 'decimal'}
      spelling={spelling}
      {...field}
    />
  );
}

/** The value is `YYYY-MM-DD`. */
export function DateField(field: ValueFieldProps) {
  const t = useTexts(texts);
  const { language } = useLanguage();
  const format = useFormat();
  const { read, write } = useMemo(() => dateSpelling(format.locale), [format.locale]);
  const thisYear = new Date().getFullYear();
  const spelling: Spelling = {
    advice: t('dateAdvice', { example: write(`${thisYear}-12-31`) }),
    write,
    read(text) {
      const value = read(text, thisYear);
      // In English, 01/02 is read both ways.
      return value
        ? { value, note: language === 'en' ? t('readAs', { value: format.date(value) }) : undefined }
        : undefined;
    },
  };
  return (
    <SpelledField
      inputMode="decimal"
      spelling={spelling}
      buttons={(pick) => (
        <CalendarButton title={field.label} value={isDate(field.value) ? field.value : undefined} onPick={pick} />
      )}
      {...field}
    />
  );
}

/** The value is `HH:MM`. */
export function TimeField(field: ValueFieldProps) {
  const t = useTexts(texts);
  const { value } = field;
  const spelling: Spelling = {
    advice: t('timeAdvice'),
    write: (time) => time,
    read(text) {
      const time = readTime(text);
      return time ? { value: time } : undefined;
    },
  };
  const steppers = (pick: (time: string) => void) =>
    isTime(value) && (
      <>
        <Button label={t('earlier')} icon="minus" iconOnly skipTab onPress={() => pick(stepTime(value, -1))} />
        <Button label={t('later')} icon="add" iconOnly skipTab onPress={() => pick(stepTime(value, 1))} />
      </>
    );
  return <SpelledField inputMode="decimal" spelling={spelling} buttons={steppers} {...field} />;
}

/** The value is `H:MM`, with a minus if it is negative. */
export function DurationField(field: ValueFieldProps) {
  const t = useTexts(texts);
  const spelling: Spelling = {
    advice: t('durationAdvice'),
    write: (value) => value,
    read(text) {
      const minutes = readDuration(text);
      if (minutes === undefined) return undefined;
      const value = hoursAndMinutes(minutes);
      // Someone who types 7.30 may have meant half past.
      return { value, note: /[.,]/.test(text) ? t('readAs', { value }) : undefined };
    },
  };
  return <SpelledField figures spelling={spelling} {...field} />;
}
