import * as z from 'zod';
import { company } from '../company/company';
import { compactCode, emailAddress, LANGUAGES } from '../company/contact';
import { endpoint } from '../endpoint';
import { invitationOffer } from '../team/invitation';
import { user } from '../team/user';
import { linkToken, newPassword, session, sessionWish, typedPassword } from './session';

const signInCode = compactCode.regex(/^\d{6}$/, 'input.code');

const mailWish = z.object({
  email: emailAddress,
  language: z.enum(LANGUAGES).optional().describe('Of the mail. The default is the company’s'),
});

export const describeServer = endpoint({
  method: 'GET',
  path: '/auth/server',
  summary: 'Tell an app what this server offers',
  access: 'public',
  response: z.object({
    product: z.literal('trades'),
    setupPending: z.boolean(),
    signInMail: z.boolean().describe('Whether codes and reset links can be mailed'),
  }),
});

/** What is left out comes from `countryDefaults`. */
const newCompany = company.schema
  .omit({ id: true, logoHash: true, mailReady: true })
  .partial()
  .required({ name: true, trades: true, country: true });
export type NewCompany = z.infer<typeof newCompany>;

export const setUp = endpoint({
  method: 'POST',
  path: '/auth/setup',
  summary: 'Create a company and its first admin, with the token of the set-up link',
  access: 'public',
  body: z.object({
    token: linkToken,
    name: user.schema.shape.name,
    email: emailAddress,
    password: newPassword,
    company: newCompany,
    ...sessionWish,
  }),
  response: session,
});

export const passwordLogin = z.object({ email: emailAddress, password: typedPassword, ...sessionWish });
export const codeLogin = z.object({ email: emailAddress, code: signInCode, ...sessionWish });

export const logIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  summary: 'Sign in by password or one-time code. An invited address gets its invitation instead',
  access: 'public',
  body: z.union([passwordLogin, codeLogin]),
  response: z.union([session, z.object({ invitation: invitationOffer, token: linkToken })]),
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/code',
  summary: 'Mail a one-time code. An unknown address gets the same answer',
  access: 'public',
  body: mailWish,
  response: z.object({}),
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  summary: 'Get new tokens. The old refresh token stays good until its successor is used',
  access: 'public',
  body: z.object({ refreshToken: z.string().max(1000).optional().describe('Without it, the cookie is used') }),
  response: session,
});

export const logOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  summary: 'End a session',
  access: 'public',
  body: refreshSession.body,
  response: z.object({}),
});

export const requestReset = endpoint({
  method: 'POST',
  path: '/auth/password/forgot',
  summary: 'Mail a link to choose a new password. An unknown address gets the same answer',
  access: 'public',
  body: mailWish,
  response: z.object({}),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/password/reset',
  summary: 'Choose a password with the token of a reset link, and end every other session',
  access: 'public',
  body: z.object({ token: linkToken, password: newPassword, ...sessionWish }),
  response: session,
});

export const changePassword = endpoint({
  method: 'POST',
  path: '/auth/password/change',
  summary: 'Change one’s own password, and end every other session',
  access: 'member',
  body: z.object({ currentPassword: typedPassword, password: newPassword }),
  response: z.object({}),
});
