import de from 'i18n-iso-countries/langs/de.json' with { type: 'json' };
import en from 'i18n-iso-countries/langs/en.json' with { type: 'json' };
import type { Language } from '../company/contact';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string | string[]>> = { en: en.countries, de: de.countries };

export const countryName = (code: string, language: Language): string => [NAMES[language][code]].flat()[0] ?? code;
