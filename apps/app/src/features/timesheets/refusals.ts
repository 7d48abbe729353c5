import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: { 'timesheets.payoutNotPositive': 'Enter the hours that were paid out, without a minus.' },
  de: { 'timesheets.payoutNotPositive': 'Geben Sie die ausgezahlten Stunden ohne Minus ein.' },
});
