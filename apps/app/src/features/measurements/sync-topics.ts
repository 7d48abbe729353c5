import { copyToQuote } from '@trades/domain/measurements/copy-to-quote';
import { finishSheet, reopenSheet } from '@trades/domain/measurements/finish';
import { measurement, measurementRow } from '@trades/domain/measurements/measurement';
import { addRows, arrangeRows } from '@trades/domain/measurements/rows';
import { spellOpening } from '@trades/domain/measurements/wording';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';
import { sheetPath } from './paths';

const sheetTexts = defineTexts({
  en: {
    create: 'New measurement sheet',
    patch: 'Measurement sheet changed',
    'measurement.addRows': 'Measurements added',
    'measurement.arrangeRows': 'Measurements reordered',
    'measurement.finish': 'Measurement sheet finished',
    'measurement.reopen': 'Measurement sheet reopened',
    'measurement.copyToQuote': 'Measurements copied to a quote',
    'field.title': 'Title',
    'field.projectId': 'Project',
    'field.recordedAt': 'Measured',
    'field.rows': 'Measurements',
    'field.vobRule': 'Measured by VOB rules',
    'field.archived': 'Archived',
  },
  de: {
    create: 'Neues Aufmaß',
    patch: 'Aufmaß geändert',
    'measurement.addRows': 'Maße ergänzt',
    'measurement.arrangeRows': 'Maße umsortiert',
    'measurement.finish': 'Aufmaß abgeschlossen',
    'measurement.reopen': 'Aufmaß wieder geöffnet',
    'measurement.copyToQuote': 'Aufmaß in Angebot übernommen',
    'field.title': 'Titel',
    'field.projectId': 'Projekt',
    'field.recordedAt': 'Aufgenommen',
    'field.rows': 'Maße',
    'field.vobRule': 'Aufmaß nach VOB',
    'field.archived': 'Archiviert',
  },
});

const rowTexts = defineTexts({
  en: {
    patch: 'Measurement changed',
    delete: 'Measurement deleted',
    'field.position': 'Position',
    'field.description': 'Description',
    'field.formula': 'Formula',
    'field.unit': 'Unit',
    'field.openings': 'Openings',
    'field.surface': 'Surface',
    'surface.wall': 'Wall',
    'surface.floor': 'Floor',
  },
  de: {
    patch: 'Maß geändert',
    delete: 'Maß gelöscht',
    'field.position': 'Position',
    'field.description': 'Beschreibung',
    'field.formula': 'Rechenansatz',
    'field.unit': 'Einheit',
    'field.openings': 'Öffnungen',
    'field.surface': 'Fläche',
    'surface.wall': 'Wand',
    'surface.floor': 'Boden',
  },
});

export const syncTopics = [
  topic({
    entity: measurement,
    commands: [addRows, arrangeRows, finishSheet, reopenSheet, copyToQuote],
    lists: { rows: measurementRow },
    texts: sheetTexts,
    unspoken: ['quoteId', 'rowIds', 'lines'],
    namedBy: ['title', 'projectId'],
    href: ({ id }) => sheetPath(`${id}`),
  }),
  topic({
    entity: measurementRow,
    texts: rowTexts,
    spellItem: spellOpening,
    namedBy: ['position', 'description', 'formula', 'unit', 'openings', 'measurementId'],
  }),
];
