import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'project.endsBeforeStart': 'The project cannot end before it starts.',
  },
  de: {
    'project.endsBeforeStart': 'Das Projekt kann nicht vor seinem Beginn enden.',
  },
});
