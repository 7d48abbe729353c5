import type { Variant } from '@trades/domain/media/api';
import { type Entity, Refusal, type Row } from '@trades/kernel';
import { keepTrying, type Upload } from '@trades/sync/device';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useOpenDevice } from '../session/device-context';
import type { Files } from './files';
import { type Copy, nameOf, type OpenFile } from './shelf';

const useFiles = (): Files => useOpenDevice().files;

/** `pending`: the device that made the file has not sent it yet. All but `ready` mend themselves. */
export type FileState =
  | { status: 'ready'; uri: string; type: string }
  | { status: 'loading' | 'pending' | 'offline' | 'failed'; uri?: undefined };

type FieldOf<E extends Entity> = keyof E['fields'] & string;

/** A record's file, for an image or a player: from the device, or else downloaded and kept. */
export function useFile<E extends Entity>(
  entity: E,
  row: Row<E> | null | undefined,
  field: FieldOf<E>,
  variant: Variant = 'full',
): FileState {
  const { files, device, store } = useOpenDevice();
  const [rowId, hash] = [row?.id, row?.[field] as string | null | undefined];
  const key = `${rowId}/${hash}/${variant}`;
  const [shown, setShown] = useState<{ key: string; state: FileState }>();

  useEffect(() => {
    if (!rowId || !hash) return;
    const file = { entity: entity.name, rowId, field, hash };
    const unwanted = new AbortController();
    let opened: OpenFile | undefined;

    async function attempt(): Promise<FileState> {
      try {
        opened = await files.open(file, variant, unwanted.signal);
        return opened ? { status: 'ready', uri: opened.uri, type: opened.type } : { status: 'pending' };
      } catch (error) {
        return { status: error instanceof Refusal && error.reason === 'connection.offline' ? 'offline' : 'failed' };
      }
    }

    const loop = keepTrying(async () => {
      const state = await attempt();
      if (unwanted.signal.aborted) opened?.release();
      else setShown({ key, state });
      if (opened) loop.stop();
      return state.status === 'pending';
    });
    let { connection } = device.getState();
    const subscriptions = [
      // A file's arrival sends its record once more.
      store.observe((changed) => changed.has(entity.name) && loop.nudge()),
      device.subscribe(() => {
        if (connection !== device.getState().connection) loop.nudge();
        connection = device.getState().connection;
      }),
    ];

    return () => {
      for (const unsubscribe of subscriptions) unsubscribe();
      loop.stop();
      unwanted.abort();
      opened?.release();
      setShown(undefined);
    };
  }, [files, device, store, entity, rowId, field, hash, variant, key]);

  return shown?.key === key ? shown.state : { status: 'loading' };
}

/** From 0 to 1 while this copy of the file is on its way: `own` goes up, and the others come down. */
export function useTransfer(hash: string | undefined, copy: Copy): number | undefined {
  const { transfers } = useFiles();
  return useSyncExternalStore(transfers.subscribe, () => (hash ? transfers.fractionOf(nameOf(hash, copy)) : undefined));
}

/** Nothing, unless this device has yet to send the record's file. `fraction` is there while it is being sent. */
export function useUpload<E extends Entity>(
  entity: E,
  row: Row<E> | null | undefined,
  field: FieldOf<E>,
): (Upload & { fraction?: number }) | undefined {
  const { device } = useOpenDevice();
  const matches = (each: Upload) => each.rowId === row?.id && each.entity === entity.name && each.hash === row[field];
  const upload = useSyncExternalStore(device.subscribe, () => device.getState().uploads.find(matches));
  const fraction = useTransfer(upload?.hash, 'own');
  return upload && { ...upload, fraction };
}

/** Whether the whole file would open without a network. */
export function useIsOnDevice(hash: string): boolean {
  const files = useFiles();
  const downloading = useTransfer(hash, 'full') !== undefined;
  const [here, setHere] = useState(false);
  useEffect(() => {
    if (!downloading) void files.isOnDevice(hash).then(setHere, () => setHere(false));
  }, [files, hash, downloading]);
  return here;
}
