import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'account.deactivated': 'This account has been deactivated. Ask the office.',
  },
  de: {
    'account.deactivated': 'Dieses Konto wurde deaktiviert. Fragen Sie im Büro nach.',
  },
});
