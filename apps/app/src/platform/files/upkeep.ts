import { model } from '@trades/domain/model';
import { project } from '@trades/domain/projects/project';
import { keepTrying, upload } from '@trades/sync/device';
import type { Obtain } from './downloads';
import type { FileParts } from './files';
import { keptFiles, offlineChoice } from './kept';
import { hashOf } from './shelf';
import { surplus } from './surplus';

const SETTLE_MS = 3000;

const FILE_FIELDS = model.entities.flatMap((entity) =>
  Object.entries(entity.fields).flatMap(([field, { file }]) => (file ? [{ entity, field }] : [])),
);
const WATCHED = [project, offlineChoice, ...FILE_FIELDS.map(({ entity }) => entity)];

async function tidy({ device, store, shelf }: FileParts): Promise<void> {
  const entries = await shelf.list();
  const complete = () => device.getState().syncedAt !== null;
  if (entries.length === 0 || !complete()) return;

  const hashes = [...new Set(entries.map(hashOf))];
  const named = new Set<string>();
  const held = new Set<string>();
  for (const { entity, field } of FILE_FIELDS) {
    for (const row of await store.select(entity, { where: { [field]: { in: hashes } } })) {
      named.add(row[field] as string);
      held.add(`${row.id}/${row[field]}`);
    }
  }
  const uploads = await store.select(upload, {});
  const owed = new Set(uploads.map(({ hash }) => hash));
  const kept = new Set((await keptFiles(store, device.getState().actor)).map(({ hash }) => hash));
  // During a full pull, a record that is missing may only not have come yet.
  if (!complete()) return;

  for (const each of uploads) {
    // Someone has undone the deletion of its record.
    const wantedAgain = each.state === 'unwanted' && held.has(`${each.rowId}/${each.hash}`);
    if (wantedAgain) await device.markUpload(each, { state: 'waiting' });
  }
  for (const entry of surplus(entries, { owed, kept, named }, Date.now())) await shelf.remove(entry);
}

/** Fetches what is kept for offline use, and drops what is no longer needed, as the records change. */
export function keepUp(parts: FileParts, obtain: Obtain) {
  const { device, store, transfers } = parts;

  async function fetchKept(): Promise<boolean> {
    let succeeded = true;
    for (const file of await keptFiles(store, device.getState().actor)) {
      await obtain(file, 'full').catch(() => {
        succeeded = false;
      });
    }
    return succeeded;
  }
  const fetching = keepTrying(() => fetchKept().catch(() => false));

  let timer: ReturnType<typeof setTimeout> | undefined;
  function tidySoon(): void {
    clearTimeout(timer);
    // A failure leaves files behind, which the next change tries again.
    timer = setTimeout(() => tidy(parts).catch(() => {}), SETTLE_MS);
  }
  tidySoon();

  const subscriptions = [
    transfers.subscribe(tidySoon),
    store.observe((changed) => {
      if (!WATCHED.some(({ name }) => changed.has(name))) return;
      fetching.nudge();
      tidySoon();
    }),
  ];

  return {
    nudge: fetching.nudge,
    stop(): void {
      for (const unsubscribe of subscriptions) unsubscribe();
      clearTimeout(timer);
      fetching.stop();
    },
  };
}
