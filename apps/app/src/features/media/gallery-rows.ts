import { dateIn, startOfDay } from '@trades/domain/calendar/zone';
import type { Photo } from '@trades/domain/media/photo';

export interface GalleryRow {
  /** Only on a day's first row. */
  date?: string;
  photos: [Photo, ...Photo[]];
}

export function galleryRows(newestFirst: readonly Photo[], columns: number, zone: string): GalleryRow[] {
  const rows: GalleryRow[] = [];
  let dayStart = '';
  for (const photo of newestFirst) {
    const last = rows.at(-1);
    // Zone arithmetic is slow, so it is done once for each day rather than for each photo.
    if (!last || photo.takenAt < dayStart) {
      const date = dateIn(photo.takenAt, zone);
      dayStart = startOfDay(date, zone);
      rows.push({ date, photos: [photo] });
    } else if (last.photos.length < columns) last.photos.push(photo);
    else rows.push({ photos: [photo] });
  }
  return rows;
}
