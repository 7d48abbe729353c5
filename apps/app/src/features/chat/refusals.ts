import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: { 'chat.empty': 'Write something, or add a photo.' },
  de: { 'chat.empty': 'Schreiben Sie etwas oder fügen Sie ein Foto hinzu.' },
});
