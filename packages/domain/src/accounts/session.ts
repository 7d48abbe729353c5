import { field } from '@trades/kernel';
import * as z from 'zod';
import { user } from '../team/user';

export const PASSWORD_LENGTH_MIN = 10;

export const typedPassword = z.string().min(1).max(200);
export const newPassword = z.string().min(PASSWORD_LENGTH_MIN, 'input.password').max(200);

/** The secret of a set-up, invitation or reset link. */
export const linkToken = z.string().min(1).max(1000);

/** A browser asks for `cookie`, so that no script ever holds its refresh token. */
export const sessionWish = { cookie: z.boolean().optional().describe('Keep the refresh token in an HttpOnly cookie') };

export const account = z.object({
  companyId: field.id().schema,
  userId: field.id().schema,
  role: user.fields.role.schema,
  name: z.string(),
  email: z.string(),
});
export type Account = z.infer<typeof account>;

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Absent when it is in the cookie'),
  account,
});
export type Session = z.infer<typeof session>;
