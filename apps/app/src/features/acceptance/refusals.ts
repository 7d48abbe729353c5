import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'acceptance.alreadySigned': 'The customer has already signed.',
    'acceptance.contactMissing':
      'The withdrawal notice must name your firm’s phone number and e-mail address. Add them under Company.',
    'acceptance.expired': 'This quote has expired. Copy it as a new quote.',
    'acceptance.noProject': 'Only a quote with a project can be signed on site.',
    'acceptance.noSuchQuote': 'The server does not know this quote. Keep the signature here, and tell the office.',
    'acceptance.tooLong': 'This quote is too long to be signed on a phone. Have its PDF signed instead.',
  },
  de: {
    'acceptance.alreadySigned': 'Der Kunde hat bereits unterschrieben.',
    'acceptance.contactMissing':
      'Die Widerrufsbelehrung muss Telefonnummer und E-Mail-Adresse Ihres Betriebs nennen. Ergänzen Sie beides unter Betrieb.',
    'acceptance.expired': 'Dieses Angebot ist abgelaufen. Kopieren Sie es als neues Angebot.',
    'acceptance.noProject': 'Nur ein Angebot mit Projekt lässt sich vor Ort unterschreiben.',
    'acceptance.noSuchQuote':
      'Der Server kennt dieses Angebot nicht. Behalten Sie die Unterschrift hier, und sagen Sie dem Büro Bescheid.',
    'acceptance.tooLong':
      'Dieses Angebot ist zu lang für eine Unterschrift am Handy. Lassen Sie das PDF unterschreiben.',
  },
});
