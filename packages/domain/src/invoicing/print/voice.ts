import { createFormats, type Formats } from '../../locale/format';
import type { Snapshot } from '../snapshot';
import { WORDS, type Words } from '../words';

/** How a document speaks to its customer. */
export interface Voice {
  words: Words;
  formats: Formats;
}

// A document prints dates and no instants, so the zone is of no effect.
export const voiceOf = ({ language, buyer, seller }: Snapshot): Voice => ({
  words: WORDS[language],
  formats: createFormats({ language, country: buyer.country, currency: seller.currency, timeZone: 'UTC' }),
});
