import { defineTexts } from '../../platform/language/texts';

export const texts = defineTexts({
  en: { today: 'Today', plan: 'Today’s plan', noPlan: 'Nothing is planned for today.' },
  de: { today: 'Heute', plan: 'Einsätze heute', noPlan: 'Für heute ist nichts geplant.' },
});
