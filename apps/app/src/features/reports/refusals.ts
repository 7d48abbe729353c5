import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'audio.unavailable': 'The microphone could not be started. A call or another app may be using it.',
    'report.changedMeanwhile': 'The report was changed in the meantime. Check it, then send it again.',
    'report.empty': 'Describe the work or add an item first.',
    'report.noRecording': 'There is no recording to submit.',
    'report.unsaved': 'Correct the marked fields first.',
    'report.signed': 'The customer has signed this report, so it cannot be changed. Write a new one.',
  },
  de: {
    'audio.unavailable': 'Das Mikrofon ließ sich nicht starten. Vielleicht nutzt es ein Anruf oder eine andere App.',
    'report.changedMeanwhile': 'Der Bericht wurde inzwischen geändert. Prüfen Sie ihn und senden Sie ihn erneut.',
    'report.empty': 'Beschreiben Sie zuerst die Arbeiten oder ergänzen Sie eine Position.',
    'report.noRecording': 'Es gibt keine Aufnahme zum Einreichen.',
    'report.unsaved': 'Korrigieren Sie zuerst die markierten Felder.',
    'report.signed': 'Dieser Bericht ist unterschrieben und lässt sich nicht mehr ändern. Schreiben Sie einen neuen.',
  },
});
