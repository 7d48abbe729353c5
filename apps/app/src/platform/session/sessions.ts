import { logOut } from '@trades/domain/accounts/api';
import type { Session } from '@trades/domain/accounts/session';
import { createListeners, type DeviceState, dueUploads, isStuck } from '@trades/sync/device';
import pLimit from 'p-limit';
import { pushChoice } from '../push/choice';
import { type Client, createClient } from '../server/client';
import { publicCaller } from '../server/send';
import { refreshToken } from '../storage/secrets';
import { type RunningDevice, startDevice } from './start-device';
import { readAccount, type StoredAccount, writeAccount } from './stored-account';

interface SessionState {
  /** The current account, or the last one if it has `ended`. */
  account?: StoredAccount;
  /** Present once the signed-in account's database is open. */
  running?: RunningDevice & { client: Client };
  /** The database could not be opened. */
  failure?: unknown;
}

export type Sessions = ReturnType<typeof createSessions>;

const isHandingInFiles = (state: DeviceState) =>
  dueUploads(state).some((upload) => upload.state === 'waiting' && !isStuck(upload));

/** Who is signed in on this device, from the app's start to signing out. */
export function createSessions() {
  const listeners = createListeners();
  const oneAtATime = pLimit(1);
  let state: SessionState = { account: readAccount() };

  function set(next: SessionState): void {
    if (next.account && next.account !== state.account) writeAccount(next.account);
    state = next;
    listeners.notify();
  }

  async function open(account: StoredAccount, accessToken?: string): Promise<void> {
    const client = createClient(account.server, account.userId, accessToken);
    try {
      const running = { ...(await startDevice(account, client)), client };
      const unsubscribe = running.device.subscribe(() => {
        const { connection } = running.device.getState();
        if (state.running !== running || (connection !== 'signedOut' && connection !== 'deactivated')) return;
        if (connection === 'deactivated' && isHandingInFiles(running.device.getState())) return;
        unsubscribe();
        void end(connection === 'signedOut' ? 'expired' : connection);
      });
      set({ account, running });
    } catch (failure) {
      set({ account, failure });
    }
  }

  async function end(ended: NonNullable<StoredAccount['ended']>): Promise<void> {
    await oneAtATime(async () => {
      const { account, running } = state;
      // A refused token wipes nothing: the same person signs in again and carries on.
      const forget = ended !== 'expired';
      if (account) set({ account: { ...account, ended, owesLogout: forget } });
      if (forget) void pushChoice.switchOff();
      await running?.stop({ forget });
    });
    void payLogout();
  }

  /** Signing out works offline, so the server is told at the first chance. */
  async function payLogout(): Promise<void> {
    const { account } = state;
    if (!account?.owesLogout) return;
    const body = { refreshToken: await refreshToken.read() };
    const told = await publicCaller(account.server)(logOut, body).catch(() => undefined);
    if (!told || state.account !== account) return;
    set({ account: { ...account, owesLogout: false } });
  }

  return {
    getState: () => state,

    subscribe: listeners.subscribe,

    /** Opens the stored account's database, with no need for the network. */
    resume: () =>
      oneAtATime(async () => {
        if (state.account && !state.account.ended) await open(state.account);
        else void payLogout();
      }),

    suspend: () =>
      oneAtATime(async () => {
        const { account, running } = state;
        set({ account });
        await running?.stop({ forget: false });
      }),

    signIn: (server: string, session: Session) =>
      oneAtATime(async () => {
        const { running } = state;
        const account = { ...session.account, server };
        await refreshToken.write(session.refreshToken);
        set({ account });
        await running?.stop({ forget: true });
        await open(account, session.accessToken);
      }),

    signOut: () => end('signedOut'),
  };
}
