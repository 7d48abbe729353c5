import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'sync.historyLost': 'The server was restored from a backup. This device is sending its recent work again.',
    'sync.overruled':
      'This was changed later on another device, and that change stands. Try again to replace it with yours.',
    'sync.setAside': 'The server could not process this. Try again, or tell whoever runs the server.',
    'sync.tooLarge': 'This is too large for the server. Shorten it or split it up.',
    'sync.unknownOperation': 'The server does not know this kind of change. It may need an update.',
    'sync.upgradeNeeded': 'Update the app to go on sending. Your work stays on this device.',
  },
  de: {
    'sync.historyLost':
      'Der Server wurde aus einer Sicherung wiederhergestellt. Dieses Gerät sendet seine letzten Änderungen erneut.',
    'sync.overruled':
      'Das wurde später auf einem anderen Gerät geändert, und diese Änderung gilt. Versuchen Sie es erneut, um sie durch Ihre zu ersetzen.',
    'sync.setAside':
      'Der Server konnte das nicht verarbeiten. Versuchen Sie es noch einmal oder melden Sie es dem Betreiber.',
    'sync.tooLarge': 'Das ist zu groß für den Server. Kürzen Sie es oder teilen Sie es auf.',
    'sync.unknownOperation': 'Der Server kennt diese Art von Änderung nicht. Er braucht vielleicht ein Update.',
    'sync.upgradeNeeded': 'Aktualisieren Sie die App, um weiter zu senden. Ihre Arbeit bleibt auf diesem Gerät.',
  },
});
