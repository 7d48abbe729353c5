import { field, ROLES } from '@trades/kernel';
import * as z from 'zod';

/** A server answers 426 to any other version. */
export const PROTOCOL_VERSION = 1;
export const PUSH_OPERATIONS_MAX = 500;

const id = field.id().schema;
const instant = z.iso.datetime();
const name = z.string().max(100);
const values = z.record(name, z.unknown());
const made = { id, at: instant.describe('When the person acted, by the device’s clock') };
const onRow = { ...made, entity: name, rowId: id };

export const operation = z.discriminatedUnion('kind', [
  z.object({ ...onRow, kind: z.literal('create'), values }),
  z.object({
    ...onRow,
    kind: z.literal('patch'),
    values,
    seenSeq: z.int().min(0).describe('The row’s `seq` as the device knew it'),
  }),
  z.object({ ...onRow, kind: z.literal('delete') }),
  z.object({ ...made, kind: z.literal('command'), name, input: values }),
]);
export type Operation = z.infer<typeof operation>;

const head = z
  .string()
  .regex(/^\d{1,15}\.[0-9a-f-]{36}$/)
  .describe('The newest commit that the device was told of');

export const seqOf = (commit: string): number => Number.parseInt(commit, 10);

export const refusal = z.object({
  reason: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string())])),
});

const table = z.object({
  entity: z.string(),
  fields: z.array(z.string()).describe('Starts with `id` and `seq`'),
  rows: z.array(z.unknown()).describe('Each row is an array in the order of `fields`') as z.ZodType<unknown[][]>,
  removed: z.array(z.string()).describe('Ids that are deleted, or that this user may not see'),
});
export type Table = z.infer<typeof table>;

export const pushRequest = z.object({
  protocol: z.int(),
  deviceId: id,
  sentAt: instant.describe('Now, by the device’s clock'),
  head: head.optional(),
  replay: z.boolean().optional().describe('The server had applied these before it lost history'),
  // A malformed operation gets its own rejection, and so must not fail the request.
  operations: z.array(z.union([operation, z.looseObject({ id })])).max(PUSH_OPERATIONS_MAX),
});
export type PushRequest = z.infer<typeof pushRequest>;

const result = z.discriminatedUnion('status', [
  z.object({
    id,
    status: z.literal('applied'),
    overruled: z.array(z.string()).optional().describe('The fields of a patch in which a later edit stands instead'),
  }),
  z.object({ id, status: z.literal('retry_later') }),
  z.object({ id, status: z.literal('rejected'), refusal }),
]);
export type Result = z.infer<typeof result>;

export const pushResponse = z.object({ head, results: z.array(result), tables: z.array(table) });
export type PushResponse = z.infer<typeof pushResponse>;

export const pullRequest = z.object({
  protocol: z.coerce.number().int().default(PROTOCOL_VERSION),
  since: z.string().max(200).optional().describe('The `cursor` of the previous page'),
  head: head.optional(),
});
export type PullRequest = z.infer<typeof pullRequest>;

export const pullResponse = z.object({
  head,
  cursor: z.string(),
  more: z.boolean(),
  role: z.enum(ROLES),
  restart: z
    .object({ total: z.int() })
    .optional()
    .describe('A full pull of `total` rows starts here: drop what earlier pulls brought'),
  revoked: z.array(z.string()).describe('Projects and customers that this user has lost'),
  tables: z.array(table),
});
export type PullResponse = z.infer<typeof pullResponse>;

/** What the WebSocket carries besides `{type: 'pull'}`. */
export const liveRows = z.object({ type: z.literal('rows'), head, tables: z.array(table) });
export type LiveRows = z.infer<typeof liveRows>;

/** The HTTP status of each refusal that concerns a whole request. */
export const REQUEST_REFUSALS = {
  'account.deactivated': 403,
  'sync.historyLost': 409,
  'sync.upgradeNeeded': 426,
} as const;

export function toObject<Shape>(fields: readonly string[], row: readonly unknown[]): Shape {
  return Object.fromEntries(fields.map((key, index) => [key, row[index]])) as Shape;
}
