import { defineTexts } from '../../platform/language/texts';

export const texts = defineTexts({
  en: {
    report_acceptance: 'Report acceptance',
    quote_acceptance: 'Quote acceptance',
    signerName: 'Your name',
    proceed: 'Continue to signature',
    pad: 'Signature field',
    turn: 'Turn the phone for more room.',
    readAgain: 'Read again',
    clear: 'Clear',
    sign: 'Sign',
    imageOf: 'Signature of {{name}}',
    pending: 'The image has not been uploaded yet.',
    offline: 'The image will show when online.',
    failed: 'The image could not be loaded.',
  },
  de: {
    report_acceptance: 'Bestätigung des Berichts',
    quote_acceptance: 'Annahme des Angebots',
    signerName: 'Ihr Name',
    proceed: 'Weiter zur Unterschrift',
    pad: 'Unterschriftsfeld',
    turn: 'Im Querformat haben Sie mehr Platz.',
    readAgain: 'Noch einmal lesen',
    clear: 'Löschen',
    sign: 'Unterschreiben',
    imageOf: 'Unterschrift von {{name}}',
    pending: 'Das Bild ist noch nicht hochgeladen.',
    offline: 'Das Bild erscheint, sobald Sie online sind.',
    failed: 'Das Bild konnte nicht geladen werden.',
  },
});
