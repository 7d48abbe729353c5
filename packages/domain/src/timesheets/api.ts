import { field } from '@trades/kernel';
import * as z from 'zod';
import { LANGUAGES } from '../company/contact';
import { endpoint } from '../endpoint';
import { linkFile } from '../files/api';

export const calendarMonth = z.string().regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/);

export const linkTimesheets = endpoint({
  method: 'POST',
  path: '/timesheets/link',
  summary: 'Get a short-lived link to a month’s timesheets. A worker gets only their own',
  access: 'member',
  body: z.object({
    month: calendarMonth,
    userId: field.id().schema.nullable().describe('`null` for everyone'),
    language: z.enum(LANGUAGES),
    format: z.enum(['pdf', 'xlsx']),
  }),
  response: linkFile.response,
});

export const listBalances = endpoint({
  method: 'POST',
  path: '/timesheets/balances',
  summary: 'List everyone’s overtime balance at the end of a month, or today’s while it lasts',
  access: 'admin',
  body: z.object({ month: calendarMonth }),
  response: z.object({ balances: z.array(z.object({ userId: z.string(), minutes: z.int().nullable() })) }),
});
