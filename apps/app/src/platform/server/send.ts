import type { BodyOf, Endpoint, ResponseOf } from '@trades/domain/endpoint';
import { refuse } from '@trades/kernel';
import { refusal } from '@trades/sync/protocol';

// Long enough for a page of rows over one bar of signal.
const TIMEOUT_MS = 90_000;

export interface Request {
  method: Endpoint['method'];
  path: string;
  body?: unknown;
}

export interface Answer {
  status: number;
  body: unknown;
}

/** Throws when no answer came. A body that is no JSON, such as a proxy's page, is left out. */
export async function send(server: string, { method, path, body }: Request, accessToken?: string): Promise<Answer> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(server + path, {
      method,
      signal: timeout.signal,
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      },
      body: JSON.stringify(body),
    });
    return { status: response.status, body: await response.json().catch(() => undefined) };
  } finally {
    clearTimeout(timer);
  }
}

/** Calls an endpoint. Whatever goes wrong is thrown as a `Refusal`, which every form can show. */
type Call = <E extends Endpoint>(
  endpoint: E,
  ...body: BodyOf<E> extends undefined ? [] : [BodyOf<E>]
) => Promise<ResponseOf<E>>;

export function caller(request: (request: Request) => Promise<Answer>): Call {
  return async <E extends Endpoint>({ method, path, response }: E, body?: unknown) => {
    const answer = await request({ method, path, body }).catch(() => refuse('connection.offline'));
    if (answer.status === 200)
      return (response.safeParse(answer.body).data as ResponseOf<E>) ?? refuse('connection.strange');
    const refused = refusal.safeParse(answer.body).data ?? refuse('connection.strange');
    return refuse(refused.reason, refused.details);
  };
}

/** For the endpoints that need no account. */
export const publicCaller = (server: string): Call => caller((request) => send(server, request));
