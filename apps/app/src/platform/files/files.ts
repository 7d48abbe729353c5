import { bytesToHex } from '@noble/hashes/utils.js';
import type { RecordFile, Variant } from '@trades/domain/media/api';
import { allowedType, checkSize } from '@trades/domain/media/kinds';
import { type FileKind, refuse } from '@trades/kernel';
import type { Device } from '@trades/sync/device';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Store } from '../database/store';
import type { Client } from '../server/client';
import { COPIES, createDownloads } from './downloads';
import { type Bytes, nameOf, type OpenFile, openShelf, type Shelf, type Vault } from './shelf';
import { type Transfers, watchTransfers } from './transfers';
import { keepUp } from './upkeep';
import { keepUploading } from './uploads';
import { readBytes } from './vault';

/** A `uri` is a file's on a phone, and a `blob:` or `data:` address in a browser. */
export type Source = { type: string } & ({ uri: string } | { base64: string } | { bytes: Bytes });

export interface FileParts {
  device: Device;
  store: Store;
  client: Client;
  shelf: Shelf;
  transfers: Transfers;
}

export type Files = ReturnType<typeof startFiles>;

async function bytesOf(source: Source): Promise<Bytes> {
  if ('base64' in source) return Uint8Array.from(atob(source.base64), (character) => character.charCodeAt(0));
  return 'uri' in source ? readBytes(source.uri) : source.bytes;
}

/** One account's files on this device, kept in step with its records until it is stopped. */
export function startFiles({ vault, ...account }: Pick<FileParts, 'device' | 'store' | 'client'> & { vault: Vault }) {
  const stopping = new AbortController();
  const shelf = openShelf(vault, stopping.signal);
  const transfers = watchTransfers(stopping.signal);
  const parts = { ...account, shelf, transfers };
  const obtain = createDownloads(parts);
  const loops = [keepUploading(parts), keepUp(parts, obtain)];

  return {
    transfers,

    /** Stores a new file on the device and gives its hash. Writing that into a record's file field uploads it. */
    async add(kind: FileKind, source: Source, thumbnail?: Source): Promise<string> {
      const type = allowedType(kind, source.type);
      const bytes = await bytesOf(source);
      checkSize(kind, bytes.length);
      const hash = bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
      const notStored = () => refuse('media.notStored');
      await shelf.put(nameOf(hash, 'own'), type, bytes).catch(notStored);
      if (thumbnail)
        await shelf.put(nameOf(hash, 'thumbnail'), thumbnail.type, await bytesOf(thumbnail)).catch(notStored);
      return hash;
    },

    /** From the device, or else from the server. Nothing, if the device that made it has not sent it yet. */
    async open(file: RecordFile, variant: Variant, unwanted?: AbortSignal): Promise<OpenFile | undefined> {
      const entry = await obtain(file, variant, unwanted);
      return entry && shelf.open(entry);
    },

    isOnDevice: async (hash: string) => (await shelf.find(hash, COPIES.full)) !== undefined,

    /** Leaves the sending of a record's files to the devices that made them. */
    async disownOthers(rowId: string): Promise<void> {
      const { device } = account;
      for (const upload of device.getState().uploads) {
        if (upload.rowId === rowId && !(await shelf.find(upload.hash, ['own']))) await device.discardUpload(upload);
      }
    },

    nudge(): void {
      for (const loop of loops) loop.nudge();
    },

    stop(): void {
      for (const loop of loops) loop.stop();
      stopping.abort();
    },
  };
}
