import { field, fileHash } from '@trades/kernel';
import * as z from 'zod';
import { endpoint } from '../endpoint';

/** Speaks tus 1.0. An upload's metadata is a `recordFile`. */
export const UPLOAD_PATH = '/media/upload';
export const LINKS_MAX = 200;

/** A file in a field of a record. */
export const recordFile = z.object({
  entity: z.string().max(100),
  rowId: field.id().schema,
  field: z.string().max(100),
  hash: fileHash,
});
export type RecordFile = z.infer<typeof recordFile>;

const variant = z.enum(['full', 'thumbnail']);
export type Variant = z.infer<typeof variant>;

export const confirmFile = endpoint({
  method: 'POST',
  path: '/media/confirm',
  summary: 'Ask whether the server has a record’s file. An upload that is complete is checked and stored first',
  access: 'formerMember',
  body: recordFile,
  response: z.object({
    state: z.enum(['stored', 'wanted', 'unwanted']).describe('`unwanted`: no such record names this file'),
    resumePath: z.string().optional().describe('Of an upload that has begun'),
  }),
});

export const linkMedia = endpoint({
  method: 'POST',
  path: '/media/links',
  summary: 'Get short-lived links to the uploaded files of records that the caller may see',
  access: 'member',
  body: z.object({ files: z.array(recordFile.extend({ variant })).max(LINKS_MAX) }),
  response: z.object({
    paths: z.array(z.string().nullable()).describe('In order. `null` if the file has not arrived, or may not be seen'),
  }),
});
