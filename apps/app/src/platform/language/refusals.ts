import { PASSWORD_LENGTH_MIN } from '@trades/domain/accounts/session';
import { defineTexts } from './texts';

/** The reasons that belong to no feature. */
export const refusals = defineTexts({
  en: {
    'failure.unexpected': 'That did not work. Please try again. ({{cause}})',
    'failure.unknownReason': 'The server refused this ({{reason}}). Update the app to see why.',
    'access.denied': 'You are not allowed to do this. Ask the office.',
    'connection.offline': 'The server cannot be reached. Try again when you are online.',
    'connection.strange': 'The server gave an unexpected answer. Check the network, then try again.',
    'record.exists': 'This has already been saved.',
    'record.hasHistory': 'This cannot be deleted, because other records refer to it.',
    'record.missing': 'This, or something it belongs to, was deleted or is no longer shared with you.',
    'input.invalid': 'Something entered here is not valid.',
    'input.bic': 'A BIC has 8 or 11 letters and digits.',
    'input.code': 'Enter the 6 digits from the e-mail.',
    'input.decimal': 'This number has too many digits or decimal places.',
    'input.email': 'Enter an address such as name@example.com.',
    'input.host': 'Enter only the server’s name, such as smtp.example.com.',
    'input.iban': 'This IBAN is not valid. Check it for a typing error.',
    'input.password': `Use at least ${PASSWORD_LENGTH_MIN} characters.`,
    'input.prefix': 'Use 1 to 10 letters (A to Z) or digits.',
    'input.range': 'This is outside the allowed range.',
    'input.timeZone': 'Choose a time zone such as Europe/Berlin.',
    'input.vatId': 'Enter a VAT ID such as DE123456789.',
  },
  de: {
    'failure.unexpected': 'Das hat nicht geklappt. Bitte versuchen Sie es noch einmal. ({{cause}})',
    'failure.unknownReason':
      'Der Server hat das abgelehnt ({{reason}}). Aktualisieren Sie die App, um den Grund zu sehen.',
    'access.denied': 'Dafür fehlt Ihnen die Berechtigung. Fragen Sie im Büro nach.',
    'connection.offline': 'Der Server ist nicht erreichbar. Versuchen Sie es wieder, sobald Sie online sind.',
    'connection.strange':
      'Der Server hat unerwartet geantwortet. Prüfen Sie das Netz und versuchen Sie es noch einmal.',
    'record.exists': 'Das wurde bereits gespeichert.',
    'record.hasHistory': 'Das lässt sich nicht löschen, weil andere Einträge darauf verweisen.',
    'record.missing': 'Dieser oder ein zugehöriger Eintrag wurde gelöscht oder ist nicht mehr für Sie freigegeben.',
    'input.invalid': 'Eine Angabe ist ungültig.',
    'input.bic': 'Eine BIC hat 8 oder 11 Buchstaben und Ziffern.',
    'input.code': 'Geben Sie die 6 Ziffern aus der E-Mail ein.',
    'input.decimal': 'Diese Zahl hat zu viele Stellen vor oder nach dem Komma.',
    'input.email': 'Geben Sie eine Adresse wie name@example.com ein.',
    'input.host': 'Geben Sie nur den Servernamen ein, etwa smtp.example.com.',
    'input.iban': 'Diese IBAN ist ungültig. Prüfen Sie sie auf Tippfehler.',
    'input.password': `Verwenden Sie mindestens ${PASSWORD_LENGTH_MIN} Zeichen.`,
    'input.prefix': 'Verwenden Sie 1 bis 10 Buchstaben (A bis Z) oder Ziffern.',
    'input.range': 'Das liegt außerhalb des erlaubten Bereichs.',
    'input.timeZone': 'Wählen Sie eine Zeitzone wie Europe/Berlin.',
    'input.vatId': 'Geben Sie eine USt-IdNr. wie DE123456789 ein.',
  },
});
