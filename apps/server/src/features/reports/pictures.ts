import type { RecordFile } from '@trades/domain/media/api';
import { photo } from '@trades/domain/media/photo';
import type { Version } from '@trades/domain/reports/content';
import { signature } from '@trades/domain/signatures/signature';
import sharp from 'sharp';
import type { Services } from '../../platform/feature';
import { findStored } from '../media/stored';

// About 280 dpi as printed, and small enough for dozens of photos in a mail.
const SIDE_MAX = 900;

export const filesOf = ({ content, signatures }: Version): RecordFile[] => [
  ...content.photos.map(({ id, file }) => ({ entity: photo.name, rowId: id, field: 'file', hash: file })),
  ...signatures.map(({ id, image }) => ({ entity: signature.name, rowId: id, field: 'image', hash: image })),
];

/** Those of the files that have arrived, as JPEGs for a PDF, by the id of their record. */
export async function readPictures({ db, files }: Services, companyId: string, wanted: RecordFile[]) {
  const pictures = new Map<string, Buffer>();
  for (const stored of await findStored(db, companyId, wanted)) {
    if (!stored) continue;
    const jpeg = sharp(await files.get(companyId, stored.storedHash))
      .resize(SIDE_MAX, SIDE_MAX, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg();
    pictures.set(stored.rowId, await jpeg.toBuffer());
  }
  return pictures;
}
