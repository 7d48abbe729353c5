import { company } from '@trades/domain/company/company';
import type { Language } from '@trades/domain/company/contact';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';
import { tabOf } from './tabs';
import { texts } from './texts';

/** The form's texts are already named after the fields. */
function ofForm(language: Language) {
  const entries = Object.entries(texts.sentences[language]);
  return Object.fromEntries(entries.map(([key, text]) => [key in company.fields ? `field.${key}` : key, text]));
}

export const syncTopics = [
  topic({
    entity: company,
    texts: defineTexts({
      en: { ...ofForm('en'), patch: 'Company details changed' },
      de: { ...ofForm('de'), patch: 'Angaben zum Betrieb geändert' },
    }),
    namedBy: ['name'],
    money: ['hourlyRate'],
    fixHref: (_row, _verb, typed) => `/company?tab=${tabOf(Object.keys(typed)[0])}`,
  }),
];
