import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'report.changedMeanwhile': 'The report was changed in the meantime. Check it, then send it again.',
    'report.empty': 'Describe the work or add an item first.',
    'report.noRecording': 'There is no recording to submit.',
    'report.signed': 'The customer has signed this report, so it cannot be changed. Write a new one.',
  },
  de: {
    'report.changedMeanwhile': 'Der Bericht wurde inzwischen geändert. Prüfen Sie ihn und senden Sie ihn erneut.',
    'report.empty': 'Beschreiben Sie zuerst die Arbeiten oder ergänzen Sie eine Position.',
    'report.noRecording': 'Es gibt keine Aufnahme zum Einreichen.',
    'report.signed': 'Dieser Bericht ist unterschrieben und lässt sich nicht mehr ändern. Schreiben Sie einen neuen.',
  },
});
