import { concatBytes } from '@noble/hashes/utils.js';
import { RECORDING_MS_MAX } from '@trades/domain/media/kinds';
import type { Bytes, Entry, Vault } from '../files/shelf';
import { readBytes } from '../files/vault';
import { toWav } from './deferred';
import { SAMPLE_RATE, toPcm } from './sound';

const TYPE = 'audio/wav';
const BYTES_PER_MS = (2 * SAMPLE_RATE) / 1000;
/** A killed app loses at most this much. */
const PIECE_MS = 500;

/** The record that a tape is spoken for. Its owners go with the tape, since it may leave the device meanwhile. */
export interface Subject {
  id: string;
  projectId: string;
  authorId: string;
}

export interface Tape {
  id: string;
  subject: Subject;
  durationMs: number;
  /** Not for an empty tape. */
  toFile(): Promise<{ type: string; bytes: Bytes }>;
  /** For once the file is safe elsewhere. */
  erase(): Promise<void>;
}

export type Tapes = ReturnType<typeof openTapes>;
export type RunningTape = ReturnType<Tapes['begin']>;

const labelOf = (tapeId: string, { id, projectId, authorId }: Subject) => [tapeId, id, projectId, authorId].join('_');

function readLabel({ name }: Entry): [string, Subject] {
  const [tapeId = '', id = '', projectId = '', authorId = ''] = name.split('_');
  return [tapeId, { id, projectId, authorId }];
}

/** Recordings in the making. Each goes to disk piece by piece, as bare samples, which can be cut off anywhere. */
export function openTapes(vault: Vault) {
  const begunIds = new Set<string>();
  const piecesOf = async (id: string) =>
    (await vault.list()).filter(({ name }) => name.startsWith(id)).sort((a, b) => (a.name < b.name ? -1 : 1));

  function tapeOf(id: string, subject: Subject, pieces: Uint8Array[]): Tape {
    const pcm = concatBytes(...pieces) as Bytes;
    return {
      id,
      subject,
      durationMs: Math.floor(pcm.length / BYTES_PER_MS),
      toFile: async () => ({ type: TYPE, bytes: await toWav(pcm) }),
      async erase() {
        for (const entry of await piecesOf(id)) await vault.remove(entry);
      },
    };
  }

  async function read(entry: Entry): Promise<Uint8Array> {
    const opened = await vault.open(entry);
    return opened ? readBytes(opened.uri).finally(opened.release) : new Uint8Array();
  }

  return {
    begin(id: string, subject: Subject) {
      begunIds.add(id);
      const chunks: Uint8Array[] = [];
      const writes: Promise<void>[] = [];
      let sizeBytes = 0;
      let written = { chunks: 0, sizeBytes: 0 };

      function writePiece(): void {
        const bytes = concatBytes(...chunks.slice(written.chunks)) as Bytes;
        const name = `${labelOf(id, subject)}_${`${writes.length}`.padStart(4, '0')}`;
        written = { chunks: chunks.length, sizeBytes };
        // The sound is in memory too, and a full disk is reported when the whole is saved.
        writes.push(
          vault.put({ name, type: TYPE, sizeBytes: bytes.length, savedAtMs: Date.now() }, bytes).catch(() => {}),
        );
      }

      return {
        /** Gives the length so far. What goes beyond the limit is dropped. */
        append(samples: Float32Array): number {
          const chunk = new Uint8Array(toPcm(samples).buffer).subarray(0, RECORDING_MS_MAX * BYTES_PER_MS - sizeBytes);
          chunks.push(chunk);
          sizeBytes += chunk.length;
          if (sizeBytes - written.sizeBytes >= PIECE_MS * BYTES_PER_MS) writePiece();
          return sizeBytes / BYTES_PER_MS;
        },
        async end(): Promise<Tape> {
          writePiece();
          await Promise.all(writes);
          return tapeOf(id, subject, chunks);
        },
      };
    },

    /** Those that an earlier run of the app never saved. */
    async leftOver(): Promise<Tape[]> {
      const subjects = new Map((await vault.list()).map(readLabel));
      const tapes: Tape[] = [];
      for (const [id, subject] of subjects) {
        if (begunIds.has(id)) continue;
        const pieces: Uint8Array[] = [];
        for (const entry of await piecesOf(id)) pieces.push(await read(entry));
        tapes.push(tapeOf(id, subject, pieces));
      }
      return tapes;
    },
  };
}
