import { createFormats, type Formats, type Place } from '@trades/domain/locale/format';
import { createContext, type ReactNode, useMemo } from 'react';
import { useRequired } from '../session/use-required';
import { useLanguage } from './language';

const FormatContext = createContext<Formats | undefined>(undefined);

export function FormatProvider({ place, children }: { place: Omit<Place, 'language'>; children: ReactNode }) {
  const { language } = useLanguage();
  const { country, currency, timeZone } = place;
  const formats = useMemo(
    () => createFormats({ language, country, currency, timeZone }),
    [language, country, currency, timeZone],
  );
  return <FormatContext value={formats}>{children}</FormatContext>;
}

/** Numbers and dates in the user's language, and the company's country, currency and time zone. */
export const useFormat = (): Formats => useRequired(FormatContext);
