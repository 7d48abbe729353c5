import type { RecordFile } from '@trades/domain/media/api';
import sharp from 'sharp';
import type { Services } from '../../platform/feature';
import { findStored } from './stored';

// About 280 dpi as printed, and small enough for dozens of photos in a mail.
const SIDE_MAX = 900;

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
