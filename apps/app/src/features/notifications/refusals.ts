import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'notifications.servicePrivate':
      'This browser’s push service is on a private network, which the server may not contact.',
    'notifications.serviceUnknown':
      'The server cannot find this browser’s push service. It may have no internet access.',
    'notifications.noExpoPush': 'The server is not set up to push to the phone app.',
  },
  de: {
    'notifications.servicePrivate':
      'Der Push-Dienst dieses Browsers liegt in einem privaten Netz, das der Server nicht ansprechen darf.',
    'notifications.serviceUnknown':
      'Der Server findet den Push-Dienst dieses Browsers nicht. Vielleicht hat er keinen Internetzugang.',
    'notifications.noExpoPush': 'Der Server ist für Push-Mitteilungen an die App nicht eingerichtet.',
  },
});
