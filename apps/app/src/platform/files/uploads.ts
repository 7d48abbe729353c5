import { confirmFile, type RecordFile, recordFile, UPLOAD_PATH } from '@trades/domain/media/api';
import { Refusal, refuse } from '@trades/kernel';
import { dueUploads, keepTrying, type Upload } from '@trades/sync/device';
import { refusal } from '@trades/sync/protocol';
import type { DetailedError } from 'tus-js-client';
import { loadTus } from './deferred';
import type { FileParts } from './files';
import { nameOf } from './shelf';
import type { Transfer } from './transfers';

// Under the 1 MiB that proxies allow by default.
const CHUNK_BYTES = 1_000_000;

function refusalIn(error: unknown) {
  if (error instanceof Refusal) return refusal.parse(error);
  try {
    return refusal.parse(JSON.parse((error as DetailedError).originalResponse?.getBody() ?? ''));
  } catch {
    return undefined;
  }
}

/** Sends the files of the records that the server has, one at a time, until it has confirmed or refused each. */
export function keepUploading({ device, client, shelf, transfers }: FileParts) {
  const waiting = () => dueUploads(device.getState()).filter(({ state }) => state === 'waiting');

  async function sendBytes(file: RecordFile, resumePath: string | undefined, { signal, report }: Transfer) {
    const tus = await loadTus();
    const entry = await shelf.find(file.hash, ['own']);
    const source = (entry && (await shelf.uploadable(entry))) ?? refuse('media.lost');
    await new Promise((resolve, reject) => {
      const upload = new tus.Upload(source as Blob, {
        ...(resumePath ? { uploadUrl: client.server + resumePath } : { endpoint: client.server + UPLOAD_PATH }),
        metadata: file,
        chunkSize: CHUNK_BYTES,
        // Each try starts by asking the server, which renews the token and says where to resume.
        retryDelays: null,
        storeFingerprintForResuming: false,
        onBeforeRequest: (request) => request.setHeader('authorization', `Bearer ${client.accessToken()}`),
        onProgress: report,
        onSuccess: resolve,
        onError: reject,
      });
      signal.addEventListener('abort', () => upload.abort().then(() => reject(new Error('The upload was cut off'))));
      upload.start();
    });
  }

  async function deliver(file: RecordFile): Promise<Upload['state']> {
    let answer = await client.call(confirmFile, file);
    if (answer.state === 'wanted') {
      answer = await transfers.run(nameOf(file.hash, 'own'), async (transfer) => {
        await sendBytes(file, answer.resumePath, transfer);
        return client.call(confirmFile, file);
      });
    }
    if (answer.state === 'wanted') throw new Error('The server has dropped the upload');
    return answer.state === 'stored' ? 'sent' : 'unwanted';
  }

  async function round(): Promise<boolean> {
    let succeeded = true;
    for (const upload of waiting()) {
      try {
        await device.markUpload(upload, { state: await deliver(recordFile.parse(upload)) });
      } catch (error) {
        const refused = refusalIn(error);
        if (refused?.reason === 'connection.offline') return false;
        const final = refused?.reason.startsWith('media.');
        if (!final) succeeded = false;
        await device.markUpload(
          upload,
          final ? { state: 'rejected', refusal: refused } : { attempts: upload.attempts + 1 },
        );
      }
    }
    return succeeded;
  }

  // Sync finds out whether the server is there, so that a queue of files need not knock once each.
  const reachable = () => ['online', 'trouble', 'deactivated'].includes(device.getState().connection ?? '');
  const loop = keepTrying(async () => !reachable() || round().catch(() => false));
  let known = new Set<string>();
  const unsubscribe = device.subscribe(() => {
    const ids = reachable() ? waiting().map(({ id }) => id) : [];
    if (ids.some((id) => !known.has(id))) loop.nudge();
    known = new Set(ids);
  });

  return {
    nudge: loop.nudge,
    stop(): void {
      loop.stop();
      unsubscribe();
    },
  };
}
