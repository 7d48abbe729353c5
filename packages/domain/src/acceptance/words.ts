import type { Language } from '../company/contact';

const en = {
  customer: 'Customer',
  contractor: 'Contractor',
  statement: (number: string) =>
    `I have received quote ${number} and order the work at the prices and terms stated there, with an obligation to pay.`,
  byMail: 'The confirmation and the withdrawal notice may be sent to me by e-mail.',
  earlyStartHeading: 'Early start (optional)',
  earlyStart:
    'I expressly ask you to start the work before the withdrawal period ends. I know that if I withdraw I must pay for the work done until then, and that I lose my right of withdrawal once the work is complete.',
  noEarlyStart: 'An early start of the work was not asked for.',
  confirmation: 'Order confirmation',
  confirmed: (quote: string, date: string, total: string) =>
    `Thank you for your order. You have accepted our quote ${quote} of ${date}, with a total of ${total}, by your signature.`,
  signedOn: 'Signed on',
  checksum: 'Checksum of what was signed (SHA-256)',
  attached: 'Please find attached the confirmation of your order.',
  noticeAttached: 'The confirmation includes the withdrawal notice and the withdrawal form.',
};

const de: typeof en = {
  customer: 'Auftraggeber',
  contractor: 'Auftragnehmer',
  statement: (number) =>
    `Ich habe das Angebot ${number} erhalten und beauftrage die Arbeiten zahlungspflichtig zu den dort genannten Preisen und Bedingungen.`,
  byMail: 'Die Bestätigung und die Widerrufsbelehrung dürfen mir per E-Mail gesendet werden.',
  earlyStartHeading: 'Vorzeitiger Beginn (freiwillig)',
  earlyStart:
    'Ich verlange ausdrücklich, dass Sie vor Ende der Widerrufsfrist mit den Arbeiten beginnen. Mir ist bekannt, dass ich bei einem Widerruf die bis dahin erbrachten Leistungen bezahlen muss und dass mein Widerrufsrecht erlischt, sobald die Arbeiten vollständig erbracht sind.',
  noEarlyStart: 'Ein vorzeitiger Beginn der Arbeiten wurde nicht verlangt.',
  confirmation: 'Auftragsbestätigung',
  confirmed: (quote, date, total) =>
    `Vielen Dank für Ihren Auftrag. Sie haben unser Angebot ${quote} vom ${date} über insgesamt ${total} mit Ihrer Unterschrift angenommen.`,
  signedOn: 'Unterschrieben am',
  checksum: 'Prüfsumme des Unterschriebenen (SHA-256)',
  attached: 'im Anhang erhalten Sie die Bestätigung Ihres Auftrags.',
  noticeAttached: 'Die Bestätigung enthält die Widerrufsbelehrung und das Widerrufsformular.',
};

export const WORDS: Record<Language, typeof en> = { en, de };
