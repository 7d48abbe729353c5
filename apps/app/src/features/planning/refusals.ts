import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'planning.endsBeforeStart': 'The last day cannot be before the first.',
    'planning.tooLong': 'Plan at most {{days}} days at a time.',
  },
  de: {
    'planning.endsBeforeStart': 'Der letzte Tag kann nicht vor dem ersten liegen.',
    'planning.tooLong': 'Planen Sie höchstens {{days}} Tage auf einmal.',
  },
});
