import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: { 'signature.empty': 'Please sign in the white field first.' },
  de: { 'signature.empty': 'Bitte unterschreiben Sie zuerst im weißen Feld.' },
});
