export interface Entry {
  name: string;
  type: string;
  sizeBytes: number;
  savedAtMs: number;
}

export interface OpenFile {
  /** For an image, a player or a viewer. Good until `release`. */
  uri: string;
  type: string;
  release(): void;
}

export type Bytes = Uint8Array<ArrayBuffer>;

/** Where a platform keeps one account's files. */
export interface Vault {
  list(): Promise<Entry[]>;
  /** The file is there whole or not at all. */
  put(entry: Entry, bytes: Bytes): Promise<void>;
  open(entry: Entry): Promise<OpenFile | undefined>;
  /** What tus-js-client takes as a file on this platform. */
  uploadable(entry: Entry): Promise<Blob | { uri: string } | undefined>;
  remove(entry: Entry): Promise<void>;
  destroy(): Promise<void>;
}

/** `own` was made on this device. The server may have cleaned the `full` that it gives, so the two differ. */
export type Copy = 'own' | 'full' | 'thumbnail';

export const nameOf = (hash: string, copy: Copy): string => `${hash}-${copy}`;
export const hashOf = ({ name }: Entry): string => name.slice(0, name.indexOf('-'));

export type Shelf = ReturnType<typeof openShelf>;

/** A vault's files by name. It is listed once, and takes no more files after `stopped`. */
export function openShelf(vault: Vault, stopped: AbortSignal) {
  let listing: Promise<Map<string, Entry>> | undefined;
  function entries() {
    listing ??= vault.list().then((all) => new Map(all.map((entry) => [entry.name, entry])));
    return listing;
  }

  return {
    list: async () => [...(await entries()).values()],

    /** The first of these copies that is here. */
    async find(hash: string, copies: Copy[]): Promise<Entry | undefined> {
      const known = await entries();
      return copies.map((copy) => known.get(nameOf(hash, copy))).find(Boolean);
    },

    async put(name: string, type: string, bytes: Bytes): Promise<Entry> {
      const known = await entries();
      if (stopped.aborted) throw new Error('The account’s files are closed');
      const entry = { name, type, sizeBytes: bytes.length, savedAtMs: Date.now() };
      await vault.put(entry, bytes);
      known.set(name, entry);
      return entry;
    },

    /** Spares a file that was saved anew since `entry` was listed. */
    async remove(entry: Entry): Promise<void> {
      const known = await entries();
      if (known.get(entry.name) !== entry) return;
      known.delete(entry.name);
      await vault.remove(entry);
    },

    open: vault.open,
    uploadable: vault.uploadable,
  };
}
