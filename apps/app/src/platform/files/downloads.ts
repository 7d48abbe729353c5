import { LINKS_MAX, linkMedia, type RecordFile, type Variant } from '@trades/domain/media/api';
import { EXTENSIONS } from '@trades/domain/media/kinds';
import { Refusal, refuse } from '@trades/kernel';
import DataLoader from 'dataloader';
import pLimit from 'p-limit';
import type { FileParts } from './files';
import { type Copy, type Entry, nameOf } from './shelf';
import type { Transfer } from './transfers';

const LINK_BATCH_MS = 20;
// While a gallery scrolls, several rows share a request.
const LINK_INTERVAL_MS = 300;

export const COPIES: Record<Variant, Copy[]> = { full: ['own', 'full'], thumbnail: ['thumbnail', 'own', 'full'] };

async function fetchFile(url: string, { signal, report }: Transfer) {
  // The shelf is the only cache, so that signing out leaves no copy behind.
  const { ok, headers, body } = await fetch(url, { signal, cache: 'no-store' });
  const type = headers.get('content-type') ?? '';
  // A captive portal's page must not be kept as the file.
  if (!ok || !body || !EXTENSIONS[type]) refuse('connection.strange');

  const reader = body.getReader();
  const chunks: [Uint8Array, number][] = [];
  let sizeBytes = 0;
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    chunks.push([next.value, sizeBytes]);
    sizeBytes += next.value.length;
    report(sizeBytes, Number(headers.get('content-length')));
  }
  const bytes = new Uint8Array(sizeBytes);
  for (const [chunk, offset] of chunks) bytes.set(chunk, offset);
  return { type, bytes };
}

export type Obtain = ReturnType<typeof createDownloads>;

/** Gives a function that finds a file on the shelf or puts it there. It gives nothing for one that has not arrived. */
export function createDownloads({ client, shelf, transfers }: FileParts) {
  let askedAtMs = 0;
  function askSoon(ask: () => void): void {
    const waitMs = Date.now() - askedAtMs < LINK_INTERVAL_MS ? LINK_INTERVAL_MS : LINK_BATCH_MS;
    askedAtMs = Date.now() + waitMs;
    setTimeout(ask, waitMs);
  }
  const links = new DataLoader(
    async (files: readonly (RecordFile & { variant: Variant })[]) =>
      (await client.call(linkMedia, { files: [...files] })).paths,
    { cache: false, maxBatchSize: LINKS_MAX, batchScheduleFn: askSoon },
  );
  // A browser has six connections to a server, and sync must always find one free.
  const lanes = { full: pLimit(2), thumbnail: pLimit(2) };
  const running = new Map<string, Promise<Entry>>();

  function download(name: string, path: string): Promise<Entry> {
    async function work(transfer: Transfer): Promise<Entry> {
      const { type, bytes } = await fetchFile(client.server + path, transfer).catch((error) =>
        refuse(error instanceof Refusal ? error.reason : 'connection.offline'),
      );
      return shelf.put(name, type, bytes);
    }
    const started = running.get(name) ?? transfers.run(name, work).finally(() => running.delete(name));
    running.set(name, started);
    return started;
  }

  return async (file: RecordFile, variant: Variant, unwanted?: AbortSignal): Promise<Entry | undefined> => {
    const find = () => shelf.find(file.hash, COPIES[variant]);
    const here = await find();
    if (here) return here;
    const path = await links.load({ ...file, variant });
    if (!path) return undefined;
    // What was scrolled past while it waited must not hold up what is on the screen now.
    return lanes[variant](async () =>
      unwanted?.aborted ? undefined : ((await find()) ?? download(nameOf(file.hash, variant), path)),
    );
  };
}
