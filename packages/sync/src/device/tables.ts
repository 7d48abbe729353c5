import { entity, field, fileHash, initially, optional, ROLES, type Row } from '@trades/kernel';
import * as z from 'zod';
import { operation, refusal } from '../protocol';
import type { Effect } from '../workspace';
import type { Connection } from './exchange';

const ATTEMPTS_BEFORE_FLAG = 10;

/** How long a device can hand its work in again. */
export const JOURNAL_MS = 30 * 24 * 60 * 60 * 1000;

const count = initially(0, field.int(0, Number.MAX_SAFE_INTEGER));

export const outbox = entity('sync_outbox', {
  fields: {
    position: count,
    /** A `sent` item stays for a while as the journal, and becomes `replay` if the server loses history. */
    state: field.oneOf('waiting', 'rejected', 'sent', 'replay'),
    operation: field.json(operation),
    /** What the operation did on this device, shown on top of the server's rows while it waits. */
    effects: field.json(z.custom<Omit<Effect, 'before'>[]>()),
    attempts: count,
    refusal: optional(field.json(refusal)),
    settledAt: optional(field.instant()),
  },
  workerSees: 'none',
  indexed: ['state', 'position'],
});

export type OutboxItem = Row<typeof outbox>;

/** A file that an operation of this device has put into a record. */
export const upload = entity('sync_uploads', {
  fields: {
    entity: field.name(100),
    rowId: field.id(),
    field: field.name(100),
    hash: field.format(fileHash),
    operationId: field.id(),
    /** `unwanted`: the server's record is deleted or names another file. Like `sent`, it stays for a while. */
    state: field.oneOf('waiting', 'rejected', 'sent', 'unwanted'),
    attempts: count,
    refusal: optional(field.json(refusal)),
    settledAt: optional(field.instant()),
  },
  workerSees: 'none',
  indexed: ['state'],
});

export type Upload = Row<typeof upload>;

export const SETTLED_UPLOADS: readonly Upload['state'][] = ['sent', 'unwanted'];

/** Flagged for the user. It is still retried. */
export const isStuck = (item: OutboxItem | Upload): boolean =>
  item.state !== 'rejected' && item.attempts >= ATTEMPTS_BEFORE_FLAG;

/** Waiting for a signal is normal, however long it takes. */
export const needsAttention = (item: OutboxItem | Upload, connection?: Connection): boolean =>
  item.state === 'rejected' || (isStuck(item) && connection !== undefined && connection !== 'offline');

/** The server's version of a row that waiting operations have changed: `null` if it has none. */
export const shadow = entity('sync_shadows', {
  fields: { entity: field.name(100), rowId: field.id(), row: optional(field.json(z.custom<Row>())) },
  workerSees: 'none',
});

/** A single row. */
export const progress = entity('sync_progress', {
  fields: {
    role: field.oneOf(...ROLES),
    /** The declarations that `cursor` was reached under. */
    shape: field.text(100_000),
    cursor: optional(field.text(200)),
    head: optional(field.text(200)),
    /** Absent until a full pull starts and once it is complete. */
    download: optional(field.json(z.object({ done: z.int(), total: z.int() }))),
    /** When the device last had everything. Absent until a full pull is complete. */
    syncedAt: optional(field.instant()),
  },
  workerSees: 'none',
});

/** Its id is the device's. */
export type Progress = Row<typeof progress>;

/** The tables that a store needs besides the model's. */
export const DEVICE_ENTITIES = [outbox, upload, shadow, progress];
