import { EXTENSIONS } from '@trades/domain/media/kinds';
import { Directory, File, Paths } from 'expo-file-system';
import type { Bytes, Entry, Vault } from './shelf';

export const readBytes = (uri: string): Promise<Bytes> => new File(uri).bytes();

export function openVault(accountKey: string): Vault {
  // No whole path is ever stored, because an update of the app moves the documents folder.
  const folder = new Directory(Paths.document, 'media', accountKey);
  // Players and viewers go by the extension.
  const fileOf = ({ name, type }: Entry) => new File(folder, `${name}.${EXTENSIONS[type]}`);

  function entryOf(file: File | Directory): Entry[] {
    const [name = '', extension] = file.name.split('.');
    const type = Object.keys(EXTENSIONS).find((each) => EXTENSIONS[each] === extension);
    if (!type || !(file instanceof File)) return [];
    return [{ name, type, sizeBytes: file.size, savedAtMs: file.lastModified ?? Date.now() }];
  }

  async function open(entry: Entry) {
    const { exists, uri } = fileOf(entry);
    return exists ? { uri, type: entry.type, release() {} } : undefined;
  }

  return {
    list: async () => (folder.exists ? folder.list().flatMap(entryOf) : []),
    async put(entry, bytes) {
      folder.create({ intermediates: true, idempotent: true });
      const partial = new File(folder, 'partial');
      partial.create({ overwrite: true });
      partial.write(bytes);
      partial.moveSync(fileOf(entry), { overwrite: true });
    },
    open,
    uploadable: open,
    async remove(entry) {
      const file = fileOf(entry);
      if (file.exists) file.delete();
    },
    async destroy() {
      if (folder.exists) folder.delete();
    },
  };
}
