import { attachment } from '@trades/domain/media/attachment';
import { photo } from '@trades/domain/media/photo';
import { defineTexts } from '../../platform/language/texts';
import { topic } from '../sync/topic';

const photoTexts = defineTexts({
  en: {
    create: 'New photo',
    patch: 'Photo changed',
    delete: 'Photo deleted',
    'field.caption': 'Caption',
    'field.projectId': 'Project',
    'field.reportId': 'Report',
    'field.takenAt': 'Taken',
  },
  de: {
    create: 'Neues Foto',
    patch: 'Foto geändert',
    delete: 'Foto gelöscht',
    'field.caption': 'Bildunterschrift',
    'field.projectId': 'Projekt',
    'field.reportId': 'Bericht',
    'field.takenAt': 'Aufgenommen',
  },
});

const fileTexts = defineTexts({
  en: {
    create: 'New file',
    patch: 'File renamed',
    delete: 'File deleted',
    'field.name': 'Name',
    'field.projectId': 'Project',
    'field.addedAt': 'Added',
  },
  de: {
    create: 'Neue Datei',
    patch: 'Datei umbenannt',
    delete: 'Datei gelöscht',
    'field.name': 'Name',
    'field.projectId': 'Projekt',
    'field.addedAt': 'Hinzugefügt',
  },
});

export const syncTopics = [
  topic({
    entity: photo,
    texts: photoTexts,
    namedBy: ['projectId', 'takenAt'],
    unspoken: ['file', 'width', 'height', 'strokes'],
  }),
  topic({ entity: attachment, texts: fileTexts, namedBy: ['name', 'projectId'], unspoken: ['file', 'sizeBytes'] }),
];
