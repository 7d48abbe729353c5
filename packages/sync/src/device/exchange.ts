import type * as z from 'zod';
import {
  PROTOCOL_VERSION,
  PUSH_OPERATIONS_MAX,
  type PullRequest,
  type PullResponse,
  type PushRequest,
  pullResponse,
  pushResponse,
  REQUEST_REFUSALS,
  type Result,
} from '../protocol';
import { overruledPart } from './overruled';
import type { Replica } from './replica';
import type { DeviceStore } from './store';
import { JOURNAL_MS, type OutboxItem, outbox, type Progress, SETTLED_UPLOADS, upload } from './tables';

interface Answer {
  status: number;
  body: unknown;
}

/** Throws when no answer came. It refreshes the access token itself, so its 401 is final. */
export interface Transport {
  push(request: PushRequest): Promise<Answer>;
  pull(request: PullRequest): Promise<Answer>;
}

/** How the last exchange with the server ended. `trouble` means that it answered, but could not serve. */
export type Connection =
  'online' | 'offline' | 'trouble' | 'signedOut' | 'deactivated' | 'upgradeNeeded' | 'storageFailed';

type Failure = Exclude<Connection, 'online'> | 'historyLost' | 'tooLarge';

const FAILURES: Record<number, Failure> = {
  401: 'signedOut',
  413: 'tooLarge',
  [REQUEST_REFUSALS['sync.upgradeNeeded']]: 'upgradeNeeded',
};

// These two make the device act, so a proxy's 403 or 409 must not pass for them.
const NAMED_FAILURES: Record<string, Failure> = {
  'account.deactivated': 'deactivated',
  'sync.historyLost': 'historyLost',
};

async function ask<Schema extends z.ZodType<object>>(answering: Promise<Answer>, schema: Schema) {
  const answer = await answering.catch(() => undefined);
  if (!answer) return 'offline';
  // A captive portal also answers 200.
  if (answer.status === 200) return schema.safeParse(answer.body).data ?? 'offline';
  const { reason = '' } = (answer.body ?? {}) as { reason?: string };
  return FAILURES[answer.status] ?? NAMED_FAILURES[reason] ?? 'trouble';
}

/** A restored server gives out the lost `seq`s again, so a patch would seem to have seen edits that came after it. */
function havingSeenNothing(item: OutboxItem): OutboxItem {
  return item.operation.kind === 'patch' ? { ...item, operation: { ...item.operation, seenSeq: 0 } } : item;
}

/** One round of sync: empties the outbox, then pulls until nothing is left. Throws only if the store does. */
export class Exchange {
  constructor(
    private readonly replica: Replica,
    private readonly store: DeviceStore,
    private readonly transport: Transport,
    private readonly now: () => string,
    private readonly newId: () => string,
  ) {}

  async run(): Promise<Connection> {
    for (;;) {
      const unpushed = await this.pushAll();
      // A server that cannot take one operation yet may still have news.
      const outcome = unpushed && unpushed !== 'trouble' ? unpushed : await this.pullPages();
      if (outcome === 'historyLost') await this.replayJournal();
      else if (outcome === 'complete') return unpushed ? 'trouble' : 'online';
      else if (outcome !== 'more') return outcome === 'tooLarge' ? 'trouble' : outcome;
    }
  }

  async trimJournal(): Promise<void> {
    const oldest = new Date(Date.parse(this.now()) - JOURNAL_MS).toISOString();
    const old = [
      ...(await this.store.select(outbox, { where: { state: 'sent', settledAt: { lt: oldest } } })),
      ...(await this.store.select(upload, { where: { state: { in: SETTLED_UPLOADS }, settledAt: { lt: oldest } } })),
    ];
    if (old.length > 0) await this.replica.step(() => ({ droppedIds: old.map(({ id }) => id) }));
  }

  private async pushAll(): Promise<Failure | undefined> {
    let sizeMax = PUSH_OPERATIONS_MAX;
    for (;;) {
      const pending = this.pending();
      const [first] = pending;
      if (!first) return undefined;
      const batch = pending.filter(({ state }) => state === first.state).slice(0, sizeMax);
      const failure = await this.pushBatch(batch, first.state === 'replay');
      if (failure === 'tooLarge' && batch.length > 1) {
        sizeMax = Math.ceil(batch.length / 2);
      } else if (failure === 'tooLarge') {
        const refusal = { reason: 'sync.tooLarge', details: {} };
        await this.replica.step(() => ({ items: [{ ...first, state: 'rejected', refusal }] }));
      } else if (failure) {
        await this.countAttempt();
        return failure;
      }
    }
  }

  private async pushBatch(batch: OutboxItem[], replay: boolean): Promise<Failure | undefined> {
    const operations = batch.map(({ operation }) => operation);
    const request = { ...this.common(), deviceId: this.replica.progress.id, sentAt: this.now(), replay, operations };
    const answer = await ask(this.transport.push(request), pushResponse);
    if (typeof answer === 'string') return answer;

    const results = new Map(answer.results.map((result) => [result.id, result]));
    const items = batch.flatMap((item) => this.settled(item, results.get(item.id)) ?? []);
    await this.replica.step(() => {
      const pending = this.pending();
      const lost = batch.flatMap((item) => overruledPart(item, results.get(item.id), pending, this.newId) ?? []);
      return { items: [...items, ...lost], news: { tables: answer.tables }, progress: { head: answer.head } };
    });
    return items.length < batch.length ? 'trouble' : undefined;
  }

  private settled(item: OutboxItem, result?: Result): OutboxItem | undefined {
    const settledAt = this.now();
    if (result?.status === 'rejected') return { ...item, state: 'rejected', refusal: result.refusal, settledAt };
    return result?.status === 'applied' ? { ...item, state: 'sent', effects: [], settledAt } : undefined;
  }

  /** Only the first item is counted: the others are waiting for it. */
  private countAttempt(): Promise<void> {
    return this.replica.step(() => {
      const first = this.replica.work.find(({ state }) => state !== 'rejected');
      return { items: first ? [{ ...first, attempts: first.attempts + 1 }] : [] };
    });
  }

  /** Fetches each page while the one before is stored. It stops early, with `more`, for work that waits to be pushed. */
  private async pullPages(): Promise<Failure | 'more' | 'complete'> {
    let coming = this.pageAfter(this.replica.progress);
    for (;;) {
      const page = await coming;
      if (typeof page === 'string') return page;
      // A page that was read before a push must not be stored after it, over that push's newer rows.
      const readsOn = page.more && this.pending().length === 0;
      if (readsOn) coming = this.pageAfter(page);
      await this.storePage(page);
      if (!readsOn) return page.more ? 'more' : 'complete';
    }
  }

  private pageAfter({ cursor: since, head }: Pick<Progress, 'cursor' | 'head'>) {
    return ask(this.transport.pull({ ...this.common(head), ...(since && { since }) }), pullResponse);
  }

  private async storePage(page: PullResponse): Promise<void> {
    const { download: before, syncedAt: syncedBefore } = this.replica.progress;
    const { cursor, head, role, more, restart } = page;
    const soFar = restart ? { ...restart, done: 0 } : before;
    const count = page.tables.reduce((sum, { rows, removed }) => sum + rows.length + removed.length, 0);
    const download = more && soFar ? { ...soFar, done: Math.min(soFar.total, soFar.done + count) } : null;
    const unfinished = restart ? null : syncedBefore;
    const progress = { cursor, head, role, download, syncedAt: more ? unfinished : this.now() };
    await this.replica.step(() => ({ news: page, progress }));
  }

  /** The server was restored from a backup: hand in recent work again, under the same ids, then pull in full. */
  private replayJournal(): Promise<void> {
    return this.replica.step(async () => {
      const journal = await this.store.select(outbox, { where: { state: 'sent' } });
      const files = await this.store.select(upload, { where: { state: { in: SETTLED_UPLOADS } } });
      const replayed = journal.map((item): OutboxItem => ({ ...item, state: 'replay', attempts: 0 }));
      return {
        items: [...replayed, ...this.pending()].map(havingSeenNothing),
        uploads: files.map((file) => ({ ...file, state: 'waiting', attempts: 0 })),
        progress: { cursor: null, head: null },
      };
    });
  }

  private pending(): OutboxItem[] {
    return this.replica.items.filter(({ state }) => state !== 'rejected');
  }

  private common(head = this.replica.progress.head) {
    return { protocol: PROTOCOL_VERSION, ...(head && { head }) };
  }
}
