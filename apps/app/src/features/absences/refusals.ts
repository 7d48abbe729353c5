import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'absences.alreadyApproved': 'This absence is already approved. Ask the office to change it.',
    'absences.changedMeanwhile': 'This absence was changed in the meantime. Check it again.',
    'absences.endsBeforeStart': 'The last day is before the first.',
    'absences.overlap': 'Another absence already covers some of these days.',
    'absences.reasonMissing': 'Say why the request is rejected.',
    'absences.tooLong': 'An absence can last a year at most. Enter a longer one in parts.',
    'absences.unchanged': 'Change the days, or answer in the note, to ask again.',
  },
  de: {
    'absences.alreadyApproved': 'Diese Abwesenheit ist bereits genehmigt. Bitten Sie das Büro, sie zu ändern.',
    'absences.changedMeanwhile': 'Diese Abwesenheit wurde inzwischen geändert. Prüfen Sie sie noch einmal.',
    'absences.endsBeforeStart': 'Der letzte Tag liegt vor dem ersten.',
    'absences.overlap': 'Für einen Teil dieser Tage gibt es schon eine Abwesenheit.',
    'absences.reasonMissing': 'Geben Sie an, warum der Antrag abgelehnt wird.',
    'absences.tooLong': 'Eine Abwesenheit dauert höchstens ein Jahr. Tragen Sie eine längere in Teilen ein.',
    'absences.unchanged': 'Ändern Sie die Tage oder antworten Sie in der Notiz, um den Antrag erneut zu stellen.',
  },
});
