import { LANGUAGES, type Language } from '@trades/domain/company/contact';
import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, useEffect, useMemo, useState } from 'react';
import { useRequired } from '../session/use-required';
import { preferences } from '../storage/preferences';
import { setPageLanguage } from './page-language';
import type { Texts, Translate } from './texts';

const KEY = 'language';

/** Each in its own language, so that it can be found from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'de', label: 'Deutsch' },
];

const LanguageContext = createContext<{ language: Language; setLanguage(language: Language): void } | undefined>(
  undefined,
);

const isSpoken = (code: string | null): code is Language => LANGUAGES.some((language) => language === code);

/** The language chosen on this device, or else the first of the device's own that the app speaks. */
export function LanguageProvider({ children }: { children: ReactNode }) {
  const [choice, setChoice] = useState(() => preferences.getItem(KEY));
  const language = [choice, ...useLocales().map(({ languageCode }) => languageCode)].find(isSpoken) ?? 'en';
  const current = useMemo(
    () => ({
      language,
      setLanguage(chosen: Language) {
        setChoice(chosen);
        preferences.setItem(KEY, chosen);
      },
    }),
    [language],
  );
  useEffect(() => setPageLanguage(language), [language]);
  return <LanguageContext value={current}>{children}</LanguageContext>;
}

export const useLanguage = () => useRequired(LanguageContext);

/** Another language for what is inside. The device's choice stays. */
export function LanguageOverride({ language, children }: { language: Language; children: ReactNode }) {
  const { setLanguage } = useLanguage();
  const current = useMemo(() => ({ language, setLanguage }), [language, setLanguage]);
  return <LanguageContext value={current}>{children}</LanguageContext>;
}

export function useTexts<English>(texts: Texts<English>): Translate<English> {
  return texts[useLanguage().language];
}
