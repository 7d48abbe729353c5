import type { RecordFile } from '@trades/domain/media/api';
import type { Database } from '@trades/sync/server';
import { and, eq, inArray } from 'drizzle-orm';
import { pgTable, text, uuid } from 'drizzle-orm/pg-core';

/** A file belongs to the record that it was uploaded for, so naming its hash in another one opens nothing. */
export const mediaFiles = pgTable('media_files', {
  companyId: uuid('company_id').notNull(),
  rowId: uuid('row_id').notNull(),
  entity: text('entity').notNull(),
  field: text('field').notNull(),
  /** As the record names it. */
  hash: text('hash').notNull(),
  type: text('type').notNull(),
  /** Its name in the file store, which differs from `hash` if metadata had to be removed. */
  storedHash: text('stored_hash').notNull(),
  thumbnailHash: text('thumbnail_hash'),
});

/** In the order of `wanted`, with nothing in the place of a file that has not arrived. */
export async function findStored(db: Database, companyId: string, wanted: RecordFile[]) {
  const rowIds = wanted.map(({ rowId }) => rowId);
  const found = await db
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.companyId, companyId), inArray(mediaFiles.rowId, rowIds)));
  const byKey = new Map(found.map((stored) => [keyOf(stored), stored]));
  return wanted.map((file) => byKey.get(keyOf(file)));
}

export const keyOf = ({ entity, rowId, field, hash }: RecordFile): string => [entity, rowId, field, hash].join('/');
