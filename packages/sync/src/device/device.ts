import {
  type Actor,
  type Changes,
  type Command,
  type Creation,
  type Entity,
  type Model,
  type Patch,
  refuse,
} from '@trades/kernel';
import pLimit from 'p-limit';
import type * as z from 'zod';
import { groupOf } from '../lookup';
import { type LiveRows, type Operation, seqOf } from '../protocol';
import { parseOrRefuse, validChanges } from '../validate';
import { planEnqueue } from './enqueue';
import { type Connection, Exchange, type Transport } from './exchange';
import { createListeners } from './listeners';
import { Replica } from './replica';
import type { DeviceStore } from './store';
import type { OutboxItem, Progress, Upload } from './tables';

interface DeviceSetup {
  model: Model;
  store: DeviceStore;
  transport: Transport;
  /** The role holds only until the first pull. */
  actor: Actor;
  nowMs(): number;
  newId(): string;
}

export interface DeviceState extends Pick<Progress, 'download' | 'syncedAt'> {
  actor: Actor;
  /** Absent until the first exchange has ended. */
  connection?: Connection;
  /** What is waiting or was rejected, oldest first. */
  outbox: readonly OutboxItem[];
  /** The files that are waiting or were rejected. */
  uploads: readonly Upload[];
  /** Rises with each operation that is queued, quiet ones too. */
  lastPosition: number;
}

type Intent<Each = Operation> = Each extends unknown ? Omit<Each, 'id' | 'at'> : never;

function toIntent<Input extends z.ZodType<Changes>>({ name, input }: Command<Input>, given: z.input<Input>): Intent {
  return { kind: 'command', name, input: parseOrRefuse(input, given) };
}

export type Device = Awaited<ReturnType<typeof openDevice>>;

/**
 * Each write resolves once it is stored on the device, and throws a `Refusal` if a rule forbids it.
 * None waits for the network.
 */
export async function openDevice({ model, store, transport, actor, nowMs, newId }: DeviceSetup) {
  const now = () => new Date(nowMs()).toISOString();
  const listeners = createListeners();
  const replica = await Replica.open(model, store, { id: newId(), role: actor.role }, () => publish());
  const exchange = new Exchange(replica, store, transport, now, newId);
  const oneRoundAtATime = pLimit(1);
  let state: DeviceState = { actor, outbox: [], uploads: [], lastPosition: 0, download: null, syncedAt: null };

  function publish(connection = state.connection): void {
    const { role, download, syncedAt } = replica.progress;
    const { work: outbox, uploads, lastPosition } = replica;
    const current = role === state.actor.role ? state.actor : { ...actor, role };
    state = { actor: current, connection, outbox, uploads, lastPosition, download, syncedAt };
    listeners.notify();
  }

  function planAll(intents: Intent[]) {
    const operations = intents.map((intent) => ({ ...intent, id: newId(), at: now() }));
    return planEnqueue(model, store, state.actor, operations, replica.lastPosition + 1);
  }

  const plan = (intent: Intent) => planAll([intent]);

  const rejected = (id: string) => replica.items.find((item) => item.id === id && item.state === 'rejected');

  publish();
  await exchange.trimJournal();

  return {
    newId,
    now,
    getState: () => state,
    idle: () => replica.idle(),

    subscribe: listeners.subscribe,

    async create<E extends Entity>(entity: E, given: Creation<E>, rowId = newId()): Promise<string> {
      await replica.step(() =>
        plan({ kind: 'create', entity: entity.name, rowId, values: validChanges(entity, given) }),
      );
      return rowId;
    },

    /** Sends the fields that differ from the device's row, with those that go together with them. */
    patch: <E extends Entity>(entity: E, rowId: string, given: Patch<E>) =>
      replica.step(async () => {
        const [row] = await store.select(entity as Entity, { where: { id: rowId } });
        if (!row) refuse('record.missing', { entity: entity.name });
        const wanted: Changes = { ...row, ...validChanges(entity, given) };
        const changed = Object.keys(given).filter((key) => JSON.stringify(wanted[key]) !== JSON.stringify(row[key]));
        if (changed.length === 0) return {};
        const values = Object.fromEntries(
          changed.flatMap((key) => groupOf(entity, key)).map((key) => [key, wanted[key]]),
        );
        return plan({ kind: 'patch', entity: entity.name, rowId, values, seenSeq: row.seq });
      }),

    delete: (entity: Entity, rowId: string) => replica.step(() => plan({ kind: 'delete', entity: entity.name, rowId })),

    run: <Input extends z.ZodType<Changes>>(command: Command<Input>, given: z.input<Input>) =>
      replica.step(() => plan(toIntent(command, given))),

    /** Stores one operation for each input, all of them or none. The server still judges each by itself. */
    runAll: <Input extends z.ZodType<Changes>>(command: Command<Input>, inputs: readonly z.input<Input>[]) =>
      replica.step(() => planAll(inputs.map((given) => toIntent(command, given)))),

    /** Like `runAll`, for two different commands. */
    runBoth: <First extends z.ZodType<Changes>, Second extends z.ZodType<Changes>>(
      first: [Command<First>, z.input<First>],
      second: [Command<Second>, z.input<Second>],
    ) => replica.step(() => planAll([toIntent(...first), toIntent(...second)])),

    /** Forgets a rejected operation. A waiting one cannot be taken back, since the server may have it. */
    discard: (id: string) => replica.step(() => ({ droppedIds: rejected(id) ? [id] : [] })),

    /** Queues a rejected operation anew, for when what stood in its way has been put right. */
    retry: (id: string) =>
      replica.step(async () => {
        const item = rejected(id);
        return item ? { ...(await plan(item.operation)), droppedIds: [id] } : {};
      }),

    /** Stores what became of an upload. The bytes travel apart from sync, so that no record waits for them. */
    markUpload: (upload: Upload, changes: Partial<Pick<Upload, 'state' | 'attempts' | 'refusal'>>) =>
      replica.step(() => ({ uploads: [{ ...upload, refusal: null, ...changes, settledAt: now() }] })),

    discardUpload: ({ id }: Upload) => replica.step(() => ({ droppedIds: [id] })),

    /** Stores rows from the WebSocket, unless the device has heard of a later commit, which may have taken them away. */
    receive: ({ head, tables }: LiveRows) =>
      replica.step(() => {
        const known = replica.progress.head;
        // The head stays: only a request, which names the old one, can find out that the server lost history.
        return known && seqOf(head) > seqOf(known) ? { news: { tables } } : {};
      }),

    sync: () =>
      oneRoundAtATime(async () => {
        const connection = await exchange.run().catch((): Connection => 'storageFailed');
        publish(connection);
        return connection;
      }),
  };
}
