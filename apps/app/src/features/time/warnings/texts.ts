import { defineTexts } from '../../../platform/language/texts';

export const texts = defineTexts({
  en: {
    shortBreak: 'Short break',
    shortBreakText: '{{limit}} minutes of break are due, and {{minutes}} count so far ({{source}}).',
    longDay: 'Long day',
    longDayText: '{{minutes}} in one day is more than the {{limit}} allowed ({{source}}).',
    shortRest: 'Short rest',
    shortRestText: 'There were {{minutes}} of rest before this day, where {{limit}} are due ({{source}}).',
    recordedLate: 'Late entry',
    recordedLateText: 'These hours were recorded more than {{limit}} days after the work ({{source}}).',
    overlap: 'Overlap',
    overlapText: 'Another entry covers {{minutes}} of the same time, which the sums count twice.',
  },
  de: {
    shortBreak: 'Pause zu kurz',
    shortBreakText: '{{limit}} Minuten Pause sind vorgeschrieben, bisher zählen {{minutes}} ({{source}}).',
    longDay: 'Tag zu lang',
    longDayText: '{{minutes}} an einem Tag sind mehr als die erlaubten {{limit}} ({{source}}).',
    shortRest: 'Ruhe zu kurz',
    shortRestText: 'Vor diesem Tag lagen {{minutes}} Ruhezeit, vorgeschrieben sind {{limit}} ({{source}}).',
    recordedLate: 'Spät erfasst',
    recordedLateText: 'Diese Zeit wurde mehr als {{limit}} Tage nach der Arbeit erfasst ({{source}}).',
    overlap: 'Überschneidung',
    overlapText: 'Ein anderer Eintrag deckt {{minutes}} derselben Zeit ab. Die Summen zählen sie doppelt.',
  },
});
