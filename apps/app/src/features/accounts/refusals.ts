import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'account.deactivated': 'This account has been deactivated. Ask the office.',
    'account.emailTaken':
      'This address already has an account on this server. Sign in with it, or use another address.',
    'account.signedOut': 'Your session has ended. Please sign in again.',
    'account.wrongCode': 'This code is wrong or too old. Check it, or get a new one.',
    'account.wrongPassword': 'This password does not match the e-mail address.',
    'link.invalid': 'This link is incomplete, already used or too old. Ask for a new one.',
    'server.badAddress': 'Enter an address such as trades.example.com.',
    'server.noAnswer': 'Nothing answers at this address. Check its spelling and your connection.',
    'server.notTrades': 'This is not a Trades server. Ask the office for the address.',
  },
  de: {
    'account.deactivated': 'Dieses Konto wurde deaktiviert. Fragen Sie im Büro nach.',
    'account.emailTaken':
      'Für diese Adresse gibt es auf diesem Server schon ein Konto. Melden Sie sich damit an oder nutzen Sie eine andere Adresse.',
    'account.signedOut': 'Ihre Sitzung ist beendet. Bitte melden Sie sich neu an.',
    'account.wrongCode': 'Dieser Code ist falsch oder zu alt. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    'account.wrongPassword': 'Dieses Passwort passt nicht zur E-Mail-Adresse.',
    'link.invalid': 'Dieser Link ist unvollständig, schon benutzt oder zu alt. Fordern Sie einen neuen an.',
    'server.badAddress': 'Geben Sie eine Adresse wie trades.example.com ein.',
    'server.noAnswer': 'Unter dieser Adresse antwortet nichts. Prüfen Sie die Schreibweise und Ihre Verbindung.',
    'server.notTrades': 'Das ist kein Trades-Server. Fragen Sie im Büro nach der Adresse.',
  },
});
