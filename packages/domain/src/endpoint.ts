import type * as z from 'zod';

/** One HTTP call. The server registers its route from this, and the app calls it and checks its form with it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `member` and `admin` need an active user's bearer token. `formerMember` takes a deactivated user's too. */
  access: 'public' | 'formerMember' | 'member' | 'admin';
  /** JSON. Absent when the call sends nothing. */
  body?: z.ZodType;
  /** JSON, with status 200. Any other status carries `{reason, details, message}`. */
  response: z.ZodType;
}

export type BodyOf<E extends Endpoint> = E extends { body: z.ZodType } ? z.input<E['body']> : undefined;
export type ResponseOf<E extends Endpoint> = z.output<E['response']>;

export const endpoint = <const E extends Endpoint>(definition: E): E => definition;
