import { FORMULA_LENGTH_MAX, NESTING_MAX } from '@trades/domain/measurements/formula';
import { defineTexts } from '../../platform/language/texts';

export const refusals = defineTexts({
  en: {
    'formula.brackets': 'A bracket is missing.',
    'formula.byZero': 'This divides by zero.',
    'formula.character': 'Use only numbers, + − × ÷ and brackets, with no units or thousands marks.',
    'formula.numberMissing': 'A number is missing.',
    'formula.signMissing': 'A sign such as × is missing.',
    'formula.tooDeep': `Put at most ${NESTING_MAX} brackets inside each other.`,
    'formula.tooLarge': 'The result is too large.',
    'formula.tooLong': `Use at most ${FORMULA_LENGTH_MAX} characters.`,
    'measurement.changedMeanwhile':
      'The rows of this sheet were changed in the meantime. Check them, then finish it again.',
    'measurement.finished': 'This sheet is finished. Its author or the office can reopen it.',
    'measurement.full': 'A sheet holds at most {{limit}} rows. Start another one.',
    'measurement.heightMissing': 'Needed for walls.',
    'measurement.openingIncomplete': 'Give each opening a count, and its width and height in metres.',
    'measurement.openingsTooLarge': 'The openings are larger than the area. Are their sizes in metres?',
  },
  de: {
    'formula.brackets': 'Es fehlt eine Klammer.',
    'formula.byZero': 'Hier wird durch null geteilt.',
    'formula.character': 'Verwenden Sie nur Zahlen, + − × ÷ und Klammern, ohne Einheiten und Tausenderpunkte.',
    'formula.numberMissing': 'Es fehlt eine Zahl.',
    'formula.signMissing': 'Es fehlt ein Rechenzeichen wie ×.',
    'formula.tooDeep': `Verschachteln Sie höchstens ${NESTING_MAX} Klammern.`,
    'formula.tooLarge': 'Das Ergebnis ist zu groß.',
    'formula.tooLong': `Verwenden Sie höchstens ${FORMULA_LENGTH_MAX} Zeichen.`,
    'measurement.changedMeanwhile':
      'Die Zeilen dieses Aufmaßes wurden inzwischen geändert. Prüfen Sie es und schließen Sie es erneut ab.',
    'measurement.finished': 'Dieses Aufmaß ist abgeschlossen. Wer es angelegt hat oder das Büro kann es wieder öffnen.',
    'measurement.full': 'Ein Aufmaß fasst höchstens {{limit}} Zeilen. Legen Sie ein weiteres an.',
    'measurement.heightMissing': 'Für Wände nötig.',
    'measurement.openingIncomplete': 'Geben Sie zu jeder Öffnung die Anzahl sowie Breite und Höhe in Metern an.',
    'measurement.openingsTooLarge': 'Die Öffnungen sind größer als die Fläche. Sind die Maße in Metern angegeben?',
  },
});
