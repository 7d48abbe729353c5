import 'intl-pluralrules';
import type { Language } from '@trades/domain/company/contact';
import { createInstance } from 'i18next';

type Sentences = Record<string, string>;
type Placeholder<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}` ? Name | Placeholder<Rest> : never;
type WithoutPlural<Key> = Key extends `${infer Base}_one` ? Base : Key;
type Values<English, Key extends string> = Key extends keyof English
  ? Record<Placeholder<English[Key]>, string | number>
  : Record<Placeholder<English[`${Key}_other` & keyof English]>, string | number> & { count: number };

export type Translate<English = Sentences> = <Key extends WithoutPlural<keyof English> & string>(
  key: Key,
  ...values: keyof Values<English, Key> extends never ? [values?: object] : [values: Values<English, Key>]
) => string;

export type Texts<English = Sentences> = Record<Language, Translate<English>> & {
  sentences: Record<Language, Sentences>;
};

/**
 * `{{name}}` is a placeholder, and a plural is a pair of keys that end in `_one` and `_other`.
 * Each call has an i18next of its own, so that features share no names and no list.
 */
export function defineTexts<const English extends Sentences>(sentences: {
  en: English;
  de: Record<keyof NoInfer<English>, string>;
}): Texts<English> {
  const i18next = createInstance();
  void i18next.init({
    resources: { en: { translation: sentences.en }, de: { translation: sentences.de } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // React never reads text as markup.
    interpolation: { escapeValue: false },
  });
  const translate = (lng: Language) =>
    ((key: string, values?: { count?: number }) =>
      i18next.t(key, { lng, count: values?.count, replace: values })) as Translate<English>;
  return { sentences, en: translate('en'), de: translate('de') };
}
