import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const texts = defineTexts({
  en: {
    create: 'Overtime adjustment added',
    patch: 'Overtime adjustment changed',
    delete: 'Overtime adjustment deleted',
    'field.userId': 'Person',
    'field.kind': 'Type',
    'field.date': 'Date',
    'field.minutes': 'Minutes',
    'field.note': 'Note',
    'kind.opening': 'Opening balance',
    'kind.paid_out': 'Paid out',
    'kind.correction': 'Correction',
  },
  de: {
    create: 'Buchung im Zeitkonto hinzugefügt',
    patch: 'Buchung im Zeitkonto geändert',
    delete: 'Buchung im Zeitkonto gelöscht',
    'field.userId': 'Person',
    'field.kind': 'Art',
    'field.date': 'Datum',
    'field.minutes': 'Minuten',
    'field.note': 'Notiz',
    'kind.opening': 'Anfangssaldo',
    'kind.paid_out': 'Ausgezahlt',
    'kind.correction': 'Korrektur',
  },
});

export const syncTopics = [
  topic({
    entity: overtimeAdjustment,
    texts,
    namedBy: ['userId', 'kind', 'date'],
    href: ({ userId }) => `/timesheets/${userId}?show=account`,
  }),
];
