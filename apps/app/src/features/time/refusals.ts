import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'time.allTaken': 'Everyone chosen already has hours at that time.',
    'time.alreadyApproved': 'These hours are already approved, so they are locked.',
    'time.alreadyBilled': 'These hours are already on an invoice.',
    'time.alreadyEnded': 'These hours were ended on another device, without this break. Check their break.',
    'time.alreadyRunning': 'You are already clocked in. Clock out first.',
    'time.changedMeanwhile': 'These hours were changed in the meantime. Check them again.',
    'time.correctionDecided': 'This correction has already been decided.',
    'time.endMissing': 'Enter when the work ended.',
    'time.nobodyChosen': 'Choose at least one person.',
    'time.noDayChosen': 'Choose at least one day.',
    'time.tooLong': 'That is more than 16 hours of work. Enter when the work really ended.',
    'time.tooShort': 'No working time is left. Check the start, the end and the break.',
    'time.unchanged': 'Change the hours, or answer in the note, to submit them again.',
  },
  de: {
    'time.allTaken': 'Alle Gewählten haben zu dieser Zeit schon Stunden.',
    'time.alreadyApproved': 'Diese Stunden sind bereits freigegeben und deshalb gesperrt.',
    'time.alreadyBilled': 'Diese Stunden stehen bereits auf einer Rechnung.',
    'time.alreadyEnded': 'Diese Zeit wurde auf einem anderen Gerät ohne diese Pause beendet. Prüfen Sie die Pause.',
    'time.alreadyRunning': 'Sie sind bereits eingestempelt. Stempeln Sie zuerst aus.',
    'time.changedMeanwhile': 'Diese Stunden wurden inzwischen geändert. Prüfen Sie sie noch einmal.',
    'time.correctionDecided': 'Über diese Korrektur wurde bereits entschieden.',
    'time.endMissing': 'Geben Sie an, wann die Arbeit endete.',
    'time.nobodyChosen': 'Wählen Sie mindestens eine Person.',
    'time.noDayChosen': 'Wählen Sie mindestens einen Tag.',
    'time.tooLong': 'Das sind mehr als 16 Stunden Arbeit. Geben Sie an, wann die Arbeit wirklich endete.',
    'time.tooShort': 'Es bleibt keine Arbeitszeit übrig. Prüfen Sie Beginn, Ende und Pause.',
    'time.unchanged': 'Ändern Sie die Stunden oder antworten Sie in der Notiz, um sie erneut einzureichen.',
  },
});
