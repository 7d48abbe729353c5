import type { Language } from '@trades/domain/company/contact';
import { type Host, HostContext, UiProvider, useTheme } from '@trades/ui';
import { useCalendars, useLocales } from 'expo-localization';
import { DarkTheme, DefaultTheme, router, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { Linking } from 'react-native';
import { ReasonsContext } from '../../platform/language/explain';
import { FormatProvider } from '../../platform/language/format';
import { LanguageOverride, LanguageProvider, useLanguage } from '../../platform/language/language';
import { WindowTitle } from '../../platform/navigation/window-title';
import { useCompany } from '../../platform/session/device-context';
import { kitTexts } from './kit-texts';
import { reasons } from './reasons';

/** Language, formats, theme and toasts: what every screen needs, signed in or not. */
export function InterfaceProvider({ children }: { children: ReactNode }) {
  const [{ regionCode, currencyCode }] = useLocales();
  const [{ timeZone }] = useCalendars();
  // Holds until there is a company.
  const place = { country: regionCode ?? 'DE', currency: currencyCode ?? 'EUR', timeZone: timeZone ?? 'UTC' };
  return (
    <LanguageProvider>
      <ReasonsContext value={reasons}>
        <FormatProvider place={place}>
          <Kit>
            <RouterTheme>{children}</RouterTheme>
          </Kit>
        </FormatProvider>
      </ReasonsContext>
    </LanguageProvider>
  );
}

/** Words and formats in the language of somebody who is handed the device. */
export function InLanguage({ language, children }: { language: Language; children: ReactNode }) {
  return (
    <LanguageOverride language={language}>
      <FormatProvider place={useCompany()}>
        <HostContext value={useHostIn(language)}>{children}</HostContext>
      </FormatProvider>
    </LanguageOverride>
  );
}

function Kit({ children }: { children: ReactNode }) {
  return <UiProvider host={useHostIn(useLanguage().language)}>{children}</UiProvider>;
}

function useHostIn(language: Language): Host {
  return useMemo<Host>(
    () => ({
      language,
      word: kitTexts[language],
      // The router would load another site in place of the app, rather than in a new tab.
      open: (href) => (href.startsWith('/') ? router.navigate(href) : Linking.openURL(href)),
      goBack: (parentHref) => (router.canGoBack() ? router.back() : router.replace(parentHref)),
      WindowTitle,
    }),
    [language],
  );
}

/** Colours what the router draws between screens. */
function RouterTheme({ children }: { children: ReactNode }) {
  const { scheme, color } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: color.surface } }}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
