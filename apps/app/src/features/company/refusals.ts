import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'company.sharedPrefix': 'The prefix {{prefix}} is used twice. Give each kind of document its own.',
    'mail.notSetUp': 'No mail server is set up yet. Add one under Company.',
    'mail.hostUnknown': 'No mail server has this name. Check its spelling.',
    'mail.hostPrivate': 'This mail server is in a private network. Whoever runs the server must allow that first.',
    'mail.unreachable': 'The mail server does not answer. Check its name and port.',
    'mail.tlsFailed': 'No secure connection to the mail server could be made. Check the port and the encryption.',
    'mail.passwordNeedsTls': 'A password is sent only over an encrypted connection. Turn encryption on.',
    'mail.signInRefused': 'The mail server refused the user name or the password.',
    'mail.senderRefused': 'The mail server refused the sender’s address.',
    'mail.recipientRefused': 'The mail server refused the recipient’s address.',
    'mail.refused': 'The mail server refused the mail.',
    'mail.unconfirmed': 'The connection broke before the mail server confirmed. The mail may have arrived.',
    'mail.passwordMissing': 'Enter the password for this user name.',
    'logo.tooLarge': 'This picture is too large. Use one under 8 MB and 50 megapixels.',
    'logo.unreadable': 'The logo could not be read. Use a PNG, JPEG or WebP picture.',
  },
  de: {
    'company.sharedPrefix': 'Das Präfix {{prefix}} kommt zweimal vor. Jede Belegart braucht ein eigenes.',
    'mail.notSetUp': 'Es ist noch kein Mailserver eingerichtet. Tragen Sie ihn unter „Betrieb“ ein.',
    'mail.hostUnknown': 'Es gibt keinen Mailserver mit diesem Namen. Prüfen Sie die Schreibweise.',
    'mail.hostPrivate':
      'Dieser Mailserver liegt in einem privaten Netz. Das muss der Betreiber des Servers erst erlauben.',
    'mail.unreachable': 'Der Mailserver antwortet nicht. Prüfen Sie Name und Port.',
    'mail.tlsFailed': 'Zum Mailserver kam keine sichere Verbindung zustande. Prüfen Sie Port und Verschlüsselung.',
    'mail.passwordNeedsTls': 'Ein Passwort wird nur verschlüsselt übertragen. Schalten Sie die Verschlüsselung ein.',
    'mail.signInRefused': 'Der Mailserver hat Benutzername oder Passwort abgelehnt.',
    'mail.senderRefused': 'Der Mailserver hat die Absenderadresse abgelehnt.',
    'mail.recipientRefused': 'Der Mailserver hat die Empfängeradresse abgelehnt.',
    'mail.refused': 'Der Mailserver hat die E-Mail abgelehnt.',
    'mail.unconfirmed': 'Die Verbindung brach ab, bevor der Mailserver bestätigt hat. Die E-Mail kann angekommen sein.',
    'mail.passwordMissing': 'Geben Sie das Passwort zu diesem Benutzernamen ein.',
    'logo.tooLarge': 'Dieses Bild ist zu groß. Verwenden Sie eines unter 8 MB und 50 Megapixeln.',
    'logo.unreadable': 'Das Logo ließ sich nicht lesen. Verwenden Sie ein Bild als PNG, JPEG oder WebP.',
  },
});
