import { field } from '@trades/kernel';
import * as z from 'zod';
import { endpoint } from '../endpoint';

export const linkFile = endpoint({
  method: 'POST',
  path: '/files/link',
  summary: 'Get a short-lived link to the file in a field of a record that the caller may see',
  access: 'member',
  body: z.object({ entity: z.string().max(100), id: field.id().schema, field: z.string().max(100) }),
  response: z.object({ path: z.string().describe('On this server. It needs no bearer token'), expiresAt: z.string() }),
});
