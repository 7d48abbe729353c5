import { JOURNAL_MS } from '@trades/sync/device';
import { type Entry, hashOf, nameOf } from './shelf';

export const CACHE_BYTES_MAX = 300_000_000;
export const CACHE_FILES_MAX = 5000;

/** Sets of hashes. */
interface Needs {
  /** Unsent, or sent so recently that a restored server may lack them. */
  owed: Set<string>;
  /** For offline use. */
  kept: Set<string>;
  /** Named by a record on this device. */
  named: Set<string>;
}

/** The files that should go: those without a record, and the oldest of the rest beyond the cache's limits. */
export function surplus(entries: Entry[], { owed, kept, named }: Needs, nowMs: number): Entry[] {
  let bytes = 0;
  let count = 0;
  return [...entries]
    .sort((a, b) => b.savedAtMs - a.savedAtMs)
    .filter((entry) => {
      const hash = hashOf(entry);
      // A form's draft may hold a new file that no record names yet.
      const awaited = owed.has(hash) || nowMs - entry.savedAtMs < JOURNAL_MS;
      if (kept.has(hash) || (awaited && entry.name === nameOf(hash, 'own'))) return false;
      if (!named.has(hash)) return true;
      bytes += entry.sizeBytes;
      count += 1;
      return bytes > CACHE_BYTES_MAX || count > CACHE_FILES_MAX;
    });
}
