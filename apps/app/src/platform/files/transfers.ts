import { createListeners } from '@trades/sync/device';

const STALL_MS = 60_000;

export type Transfers = ReturnType<typeof watchTransfers>;

export interface Transfer {
  /** Fires when nothing has moved for a while, as a lost signal ends no connection, or when the account closes. */
  signal: AbortSignal;
  report(doneBytes: number, totalBytes: number): void;
}

/** How far each running upload and download has come, by the name of its file. */
export function watchTransfers(stopped: AbortSignal) {
  const fractions = new Map<string, number>();
  const listeners = createListeners();

  return {
    fractionOf: (name: string) => fractions.get(name),

    subscribe: listeners.subscribe,

    async run<Value>(name: string, work: (transfer: Transfer) => Promise<Value>): Promise<Value> {
      if (stopped.aborted) throw new Error('The account’s files are closed');
      const controller = new AbortController();
      const abort = () => controller.abort();
      let timer = setTimeout(abort, STALL_MS);
      function report(doneBytes: number, totalBytes: number): void {
        clearTimeout(timer);
        timer = setTimeout(abort, STALL_MS);
        fractions.set(name, Math.min(1, doneBytes / totalBytes));
        listeners.notify();
      }

      stopped.addEventListener('abort', abort);
      try {
        return await work({ signal: controller.signal, report });
      } finally {
        clearTimeout(timer);
        stopped.removeEventListener('abort', abort);
        fractions.delete(name);
        listeners.notify();
      }
    },
  };
}
