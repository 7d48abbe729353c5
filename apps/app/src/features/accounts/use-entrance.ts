import type { Session } from '@trades/domain/accounts/session';
import { router } from 'expo-router';
import { publicCaller } from '../../platform/server/send';
import { useSession } from '../../platform/session/session-context';
import { refreshToken } from '../../platform/storage/secrets';

/** What every way in shares: ask for a session with `wish` in the body, then `enter` with it. */
export function useEntrance(server: string) {
  const { signIn } = useSession();
  return {
    call: publicCaller(server),
    wish: { cookie: refreshToken.inCookie },
    async enter(session: Session): Promise<void> {
      await signIn(server, session);
      router.replace('/');
    },
  };
}
