import { refusal } from '@trades/sync/protocol';
import { createContext, useCallback } from 'react';
import { useRequired } from '../session/use-required';
import { useLanguage } from './language';
import { refusals } from './refusals';
import type { Texts } from './texts';

/** The sentences for the reasons of every feature. */
export const ReasonsContext = createContext<Texts | undefined>(undefined);

/** Turns a refusal, thrown or stored, or any other failure, into a sentence. */
export function useExplain(): (failure: unknown) => string {
  const { language } = useLanguage();
  const reasons = useRequired(ReasonsContext);
  return useCallback(
    (failure) => {
      const refused = refusal.safeParse(failure).data;
      if (!refused) {
        const cause = failure instanceof Error ? failure.message : String(failure);
        return refusals[language]('failure.unexpected', { cause });
      }
      // A newer server may know reasons that this app does not.
      if (!(refused.reason in reasons.sentences.en)) return refusals[language]('failure.unknownReason', refused);
      return reasons[language](refused.reason, refused.details);
    },
    [language, reasons],
  );
}
