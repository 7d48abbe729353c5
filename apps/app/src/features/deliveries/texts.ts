import { defineTexts } from '../../platform/language/texts';

export const texts = defineTexts({
  en: {
    mail: 'Mail',
    notMailed: 'Not mailed.',
    sendByMail: 'Send by mail',
    sendAgain: 'Send again',
    retrying: 'The server keeps trying.',
    willSend: 'Will be sent when online',
    'mail.queued': 'Mail queued',
    'mail.retrying': 'Mail delayed',
    'mail.accepted': 'Mailed',
    'mail.failed': 'Mail failed',
    'mail.unknown': 'Mail unconfirmed',
    setUpMail: 'Set up mail',
    noMail: 'No mail server is set up, so nothing can be mailed yet. You can print the PDF, or send it yourself.',
    send: 'Send',
    recipient: 'Recipient',
  },
  de: {
    mail: 'Versand',
    notMailed: 'Nicht per E-Mail versandt.',
    sendByMail: 'Per E-Mail senden',
    sendAgain: 'Erneut senden',
    retrying: 'Der Server versucht es weiter.',
    willSend: 'Wird gesendet, sobald Sie online sind',
    'mail.queued': 'E-Mail wartet',
    'mail.retrying': 'E-Mail verzögert',
    'mail.accepted': 'E-Mail versandt',
    'mail.failed': 'E-Mail gescheitert',
    'mail.unknown': 'E-Mail unbestätigt',
    setUpMail: 'Mailserver einrichten',
    noMail:
      'Es ist kein Mailserver eingerichtet, daher lässt sich noch nichts mailen. Sie können das PDF drucken oder selbst versenden.',
    send: 'Senden',
    recipient: 'Empfänger',
  },
});
