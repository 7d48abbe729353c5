import type { RecordFile } from '@trades/domain/media/api';
import { photo } from '@trades/domain/media/photo';
import { readSources, type Version, versionsOf } from '@trades/domain/reports/content';
import type { FilesOf } from '../deliveries/await-files';
import { imageOf } from '../signatures/print';

export const filesOf = ({ content, signatures }: Version): RecordFile[] => [
  ...content.photos.map(({ id, file }) => ({ entity: photo.name, rowId: id, field: 'file', hash: file })),
  ...signatures.map(imageOf),
];

export const filesOfMailing: FilesOf = async (read, { reportId }) =>
  reportId ? filesOf(versionsOf(await readSources(read, reportId))[0]) : undefined;
