import type { Model, Role } from '@trades/kernel';
import pLimit from 'p-limit';
import { describeShape, isQuiet } from '../lookup';
import { type News, newsChanges, rebase, type Shadow, shadowId, shadowsAfter } from './rebase';
import { type DeviceStore, put, remove } from './store';
import {
  type OutboxItem,
  outbox,
  type Progress,
  progress,
  SETTLED_UPLOADS,
  shadow,
  type Upload,
  upload,
} from './tables';

/** One step of a device, stored in one local transaction. */
export interface Step {
  news?: News;
  /** Outbox items that are new or changed. */
  items?: OutboxItem[];
  /** Uploads that are new or changed. */
  uploads?: Upload[];
  /** Of outbox items and uploads. */
  droppedIds?: string[];
  /** The rows that a new item changes, as they are now. */
  shadows?: Shadow[];
  progress?: Partial<Progress>;
}

/** The device's copy of the company: the server's rows, the outbox, and how far sync has come. */
export class Replica {
  private readonly oneAtATime = pLimit(1);
  /** Those of `items` that are a person's work. */
  work: readonly OutboxItem[];

  private constructor(
    private readonly model: Model,
    private readonly store: DeviceStore,
    private readonly shadows: Map<string, Shadow>,
    private readonly onChange: () => void,
    /** The items that are not `sent`, oldest first. */
    public items: readonly OutboxItem[],
    /** Those that wait or were rejected. */
    public uploads: readonly Upload[],
    public progress: Progress,
    public lastPosition: number,
  ) {
    this.work = this.workIn(items);
  }

  static async open(model: Model, store: DeviceStore, fresh: { id: string; role: Role }, onChange: () => void) {
    const [stored] = await store.select(progress, {});
    const shadows = await store.select(shadow, {});
    const unsent = { in: ['waiting', 'rejected', 'replay'] } as const;
    const items = await store.select(outbox, { where: { state: unsent }, orderBy: { position: 'asc' } });
    const uploads = await store.select(upload, {
      where: { state: { in: ['waiting', 'rejected'] } },
      orderBy: { operationId: 'asc' },
    });
    const [newest] = await store.select(outbox, { orderBy: { position: 'desc' }, limit: 1 });
    const shape = describeShape(model);
    // An app that knows more fields than before must fetch them for the rows that it already has.
    const current =
      stored?.shape === shape ? stored : { ...progress.initial, ...fresh, ...stored, shape, cursor: null };
    const byId = new Map(shadows.map((each) => [each.id, each]));
    return new Replica(model, store, byId, onChange, items, uploads, current, newest?.position ?? 0);
  }

  /** Resolves once the steps that were asked for so far have ended. */
  idle(): Promise<void> {
    return this.oneAtATime(() => {});
  }

  /** Steps never overlap, and memory follows only once the store has succeeded. */
  step(plan: () => Step | Promise<Step>): Promise<void> {
    return this.oneAtATime(async () => {
      const step = this.forgettingQuiet(await plan());
      const { news = {}, items: changed = [], uploads = [], droppedIds = [] } = step;
      const replaced = new Set([...droppedIds, ...changed.map(({ id }) => id)]);
      const items = [...this.items.filter(({ id }) => !replaced.has(id)), ...changed]
        .filter(({ state }) => state !== 'sent')
        .sort((a, b) => a.position - b.position);
      const waiting = items.filter(({ state }) => state === 'waiting');
      const { changes, kept, spent } = rebase(this.model, this.staleShadows(step, replaced), waiting);
      const next = { ...this.progress, ...step.progress };

      await this.store.write([
        ...newsChanges(this.model, news),
        ...changes,
        put(outbox, changed),
        remove(outbox, droppedIds),
        put(upload, uploads),
        remove(upload, droppedIds),
        put(progress, [next]),
      ]);

      for (const each of kept) this.shadows.set(each.id, each);
      for (const id of spent) this.shadows.delete(id);
      for (const { position } of changed) this.lastPosition = Math.max(this.lastPosition, position);
      if (replaced.size > 0) {
        this.items = items;
        this.work = this.workIn(items);
      }
      if (uploads.length + droppedIds.length > 0) this.uploads = this.uploadsAfter(uploads, droppedIds);
      this.progress = next;
      this.onChange();
    });
  }

  private workIn(items: readonly OutboxItem[]): OutboxItem[] {
    return items.filter(({ operation }) => !isQuiet(this.model, operation));
  }

  private forgettingQuiet({ items = [], droppedIds = [], ...step }: Step): Step {
    const isOver = ({ state, operation }: OutboxItem) => state !== 'waiting' && isQuiet(this.model, operation);
    const overIds = items.filter(isOver).map(({ id }) => id);
    return { ...step, items: items.filter((item) => !isOver(item)), droppedIds: [...droppedIds, ...overIds] };
  }

  private uploadsAfter(changed: Upload[], droppedIds: string[]): Upload[] {
    const byId = new Map([...this.uploads, ...changed].map((each) => [each.id, each]));
    for (const id of droppedIds) byId.delete(id);
    return [...byId.values()].filter(({ state }) => !SETTLED_UPLOADS.includes(state));
  }

  private staleShadows({ news, shadows = [] }: Step, replacedItemIds: Set<string>): Shadow[] {
    const stale = new Map<string, Shadow>();
    // A row that already has a shadow holds pending changes, so it is not the server's version.
    for (const each of shadows) if (!stale.has(each.id)) stale.set(each.id, this.shadows.get(each.id) ?? each);
    for (const effect of this.items.flatMap((item) => (replacedItemIds.has(item.id) ? item.effects : []))) {
      const each = this.shadows.get(shadowId(effect));
      if (each) stale.set(each.id, each);
    }
    if (news) for (const each of shadowsAfter(this.model, this.shadows.values(), news)) stale.set(each.id, each);
    return [...stale.values()];
  }
}
