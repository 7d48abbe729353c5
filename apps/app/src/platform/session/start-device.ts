import { model } from '@trades/domain/model';
import { keepInSync, openDevice } from '@trades/sync/device';
import { getRandomValues } from 'expo-crypto';
import { addNetworkStateListener } from 'expo-network';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { AppState } from 'react-native';
import { v5, v7 } from 'uuid';
import { openTapes } from '../audio/tapes';
import { observeQueries } from '../database/query-cache';
import { openStore } from '../database/store';
import { startFiles } from '../files/files';
import { offlineChoice } from '../files/kept';
import { openVault } from '../files/vault';
import type { Client } from '../server/client';
import { listenForChanges } from '../server/live-updates';
import { forgetDrafts } from '../storage/draft-keys';
import type { StoredAccount } from './stored-account';

export type RunningDevice = Awaited<ReturnType<typeof startDevice>>;

/** Opens the account's own database, and keeps it in step with the server until it is stopped. */
export async function startDevice({ server, companyId, userId, role }: StoredAccount, client: Client) {
  // Hashed, because a browser's database path holds 64 characters at most.
  const accountKey = v5(`${server}/${companyId}/${userId}`, v5.URL);
  const name = `${accountKey}.db`;
  const store = await openStore(await openDatabaseAsync(name), [...model.entities, offlineChoice]);
  const device = await openDevice({
    model,
    store,
    transport: client.transport,
    actor: { companyId, userId, role },
    nowMs: () => Date.now(),
    newId: () => v7({ random: getRandomValues(new Uint8Array(16)) }),
  });

  const queries = observeQueries(store);
  const loop = keepInSync(device);
  const stopListening = listenForChanges(client, device, loop.nudge);
  const vault = openVault(accountKey);
  const files = startFiles({ device, store, client, vault });
  const tapeVault = openVault(`${accountKey}-tapes`);
  function syncNow(): void {
    loop.nudge();
    files.nudge();
  }
  const wakers = [
    addNetworkStateListener(syncNow),
    AppState.addEventListener('change', (state) => state === 'active' && syncNow()),
  ];

  return {
    device,
    store,
    queries,
    files,
    tapes: openTapes(tapeVault),
    syncNow,
    /** With `forget`, the company's data leaves the device too, unless it holds work that exists nowhere else. */
    async stop({ forget }: { forget: boolean }): Promise<void> {
      for (const waker of wakers) waker.remove();
      stopListening();
      loop.stop();
      files.stop();
      // A save that is under way must be stored, and counted as unsent, before anything is forgotten.
      await device.idle();
      await store.close();
      queries.clear();
      const { outbox, uploads } = device.getState();
      if (!forget || outbox.length + uploads.length + (await tapeVault.list()).length > 0) return;
      await tapeVault.destroy();
      forgetDrafts(userId);
      await vault.destroy();
      await deleteDatabaseAsync(name);
    },
  };
}
