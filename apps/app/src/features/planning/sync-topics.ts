import { assignment } from '@trades/domain/planning/assignment';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const texts = defineTexts({
  en: {
    create: 'Day planned',
    patch: 'Planned day changed',
    delete: 'Planned day removed',
    'field.userId': 'Person',
    'field.projectId': 'Project',
    'field.date': 'Date',
    'field.note': 'Note',
  },
  de: {
    create: 'Einsatz geplant',
    patch: 'Einsatz geändert',
    delete: 'Einsatz entfernt',
    'field.userId': 'Person',
    'field.projectId': 'Projekt',
    'field.date': 'Datum',
    'field.note': 'Notiz',
  },
});

export const syncTopics = [topic({ entity: assignment, texts, namedBy: ['projectId', 'userId', 'date'] })];
