import de from 'i18n-iso-countries/langs/de.json' with { type: 'json' };
import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import type { Language } from '../company/contact';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string | string[]>> = { en: en.countries, de: de.countries };

export const countryName = (code: string, language: Language): string => [NAMES[language][code]].flat()[0] ?? code;

/** Every country, in the order of the language's alphabet. */
export function countryOptions(language: Language): { value: string; label: string }[] {
  const { compare } = new Intl.Collator(language);
  return Object.keys(NAMES[language])
    .map((value) => ({ value, label: countryName(value, language) }))
    .sort((a, b) => compare(a.label, b.label));
}
