import { type DBSchema, deleteDB, type IDBPDatabase, openDB } from 'idb';
import type { Bytes, Entry, Vault } from './shelf';

interface Schema extends DBSchema {
  entries: { key: string; value: Entry };
  // Apart from the entries, so that listing opens no file.
  blobs: { key: string; value: Blob };
}

export const readBytes = async (uri: string): Promise<Bytes> => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export function openVault(accountKey: string): Vault {
  const databaseName = `media/${accountKey}`;
  let opening: Promise<IDBPDatabase<Schema>> | undefined;

  function database() {
    opening ??= openDB<Schema>(databaseName, 1, {
      upgrade(created) {
        created.createObjectStore('entries');
        created.createObjectStore('blobs');
      },
      blocking: close,
      terminated: close,
    });
    return opening;
  }

  function close(): void {
    void opening?.then((opened) => opened.close());
    opening = undefined;
  }

  async function change(name: string, file?: { entry: Entry; blob: Blob }): Promise<void> {
    const transaction = (await database()).transaction(['entries', 'blobs'], 'readwrite', { durability: 'strict' });
    const [entries, blobs] = [transaction.objectStore('entries'), transaction.objectStore('blobs')];
    const writes = file
      ? [entries.put(file.entry, name), blobs.put(file.blob, name)]
      : [entries.delete(name), blobs.delete(name)];
    await Promise.all([...writes, transaction.done]);
  }

  const blobOf = async ({ name }: Entry) => (await database()).get('blobs', name);

  return {
    list: async () => (await database()).getAll('entries'),
    put: (entry, bytes) => change(entry.name, { entry, blob: new Blob([bytes], { type: entry.type }) }),
    async open(entry) {
      const blob = await blobOf(entry);
      if (!blob) return undefined;
      const uri = URL.createObjectURL(blob);
      return { uri, type: entry.type, release: () => URL.revokeObjectURL(uri) };
    },
    uploadable: blobOf,
    remove: ({ name }) => change(name),
    destroy: () => deleteDB(databaseName),
  };
}
