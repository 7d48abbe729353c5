import { refreshSession } from '@trades/domain/accounts/api';
import type { Endpoint } from '@trades/domain/endpoint';
import type { Transport } from '@trades/sync/device';
import type * as z from 'zod';
import { refreshToken } from '../storage/secrets';
import { type Answer, caller, type Request, send } from './send';

export type Client = ReturnType<typeof createClient>;

/** Talks to the server as one user, and renews the access token when it is refused. */
export function createClient(server: string, userId: string, firstAccessToken?: string) {
  let accessToken = firstAccessToken;
  let renewing: Promise<Answer | undefined> | undefined;

  /** Resolves to the server's answer if it gave no token. */
  async function renew(): Promise<Answer | undefined> {
    const answer = await send(server, { ...refreshSession, body: { refreshToken: await refreshToken.read() } });
    if (answer.status !== 200) return answer;
    const session = refreshSession.response.parse(answer.body);
    // A browser has one cookie. Work must never be sent under the name of whoever signed in last.
    if (session.account.userId !== userId) return { status: 401, body: undefined };
    await refreshToken.write(session.refreshToken);
    accessToken = session.accessToken;
    return undefined;
  }

  async function request(wanted: Request): Promise<Answer> {
    const first = accessToken && (await send(server, wanted, accessToken));
    if (first && first.status !== 401) return first;
    renewing ??= renew().finally(() => {
      renewing = undefined;
    });
    return (await renewing) ?? send(server, wanted, accessToken);
  }

  const transport: Transport = {
    push: (body) => request({ method: 'POST', path: '/sync/push', body }),
    pull: ({ protocol, ...rest }) =>
      request({ method: 'GET', path: `/sync/pull?${new URLSearchParams({ protocol: `${protocol}`, ...rest })}` }),
  };

  const call = caller(request);

  /** Asks for a signed link, and gives its whole address. */
  async function link<E extends Endpoint & { response: z.ZodType<{ path: string }> }>(
    ...wanted: Parameters<typeof call<E>>
  ): Promise<string> {
    return server + (await call<E>(...wanted)).path;
  }

  return { server, transport, call, link, accessToken: () => accessToken };
}
