import { copyItems } from '@trades/domain/reports/copy-items';
import { finishReport, reopenReport, submitReport } from '@trades/domain/reports/progress';
import { report, reportItem, reportRecording } from '@trades/domain/reports/report';
import { signReport } from '@trades/domain/reports/sign';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';
import { reportPath } from './paths';

const reportTexts = defineTexts({
  en: {
    create: 'New report',
    patch: 'Report changed',
    'report.submit': 'Report submitted',
    'report.finish': 'Report finished',
    'report.reopen': 'Report reopened',
    'report.sign': 'Report signed',
    'report.copyItems': 'Report’s items copied',
    'field.projectId': 'Project',
    'field.date': 'Date',
    'field.text': 'Work done',
    'field.hours': 'Hours worked',
    'field.extraWork': 'Extra work',
    'field.archived': 'Archived',
    'field.signerName': 'Signed by',
  },
  de: {
    create: 'Neuer Bericht',
    patch: 'Bericht geändert',
    'report.submit': 'Bericht eingereicht',
    'report.finish': 'Bericht abgeschlossen',
    'report.reopen': 'Bericht wieder geöffnet',
    'report.sign': 'Bericht unterschrieben',
    'report.copyItems': 'Positionen eines Berichts übernommen',
    'field.projectId': 'Projekt',
    'field.date': 'Datum',
    'field.text': 'Ausgeführte Arbeiten',
    'field.hours': 'Arbeitsstunden',
    'field.extraWork': 'Zusatzarbeit',
    'field.archived': 'Archiviert',
    'field.signerName': 'Unterschrieben von',
  },
});

const itemTexts = defineTexts({
  en: {
    create: 'New item in a report',
    patch: 'Item of a report changed',
    delete: 'Item of a report deleted',
    'field.description': 'Description',
    'field.quantity': 'Quantity',
    'field.unit': 'Unit',
  },
  de: {
    create: 'Neue Position im Bericht',
    patch: 'Position im Bericht geändert',
    delete: 'Position im Bericht gelöscht',
    'field.description': 'Beschreibung',
    'field.quantity': 'Menge',
    'field.unit': 'Einheit',
  },
});

const recordingTexts = defineTexts({
  en: { create: 'New recording', delete: 'Recording deleted' },
  de: { create: 'Neue Aufnahme', delete: 'Aufnahme gelöscht' },
});

export const syncTopics = [
  topic({
    entity: report,
    commands: [submitReport, finishReport, reopenReport, signReport, copyItems],
    texts: reportTexts,
    unspoken: ['recordedAt', 'signatureId', 'image', 'shown', 'documentId', 'kind', 'lines'],
    namedBy: ['projectId', 'date'],
    href: ({ id = '' }) => reportPath(id),
  }),
  topic({ entity: reportItem, texts: itemTexts, unspoken: ['reportId', 'projectId'], namedBy: ['reportId'] }),
  topic({
    entity: reportRecording,
    texts: recordingTexts,
    unspoken: ['reportId', 'projectId', 'audio', 'durationMs'],
    namedBy: ['reportId'],
  }),
];
