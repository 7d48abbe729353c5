import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'team.lastAdmin': 'Someone must keep the office role. Give it to another person first.',
  },
  de: {
    'team.lastAdmin': 'Jemand muss die Rolle „Büro“ behalten. Geben Sie sie zuerst einer anderen Person.',
  },
});
