import * as z from 'zod';
import { linkToken, newPassword, session, sessionWish } from '../accounts/session';
import { endpoint } from '../endpoint';
import { invitation, invitationOffer } from './invitation';
import { user } from './user';

const invitationLink = z.object({
  id: z.string(),
  link: z.string().describe('Works once, and cannot be read again'),
  expiresAt: z.string(),
  mail: z.enum(['sent', 'failed', 'unavailable']),
});

export const invite = endpoint({
  method: 'POST',
  path: '/team/invitations',
  summary: 'Invite someone, by mail where there is any. This replaces an open invitation of the same address',
  access: 'admin',
  body: invitation.schema.pick({ email: true, name: true, role: true }).partial({ name: true }),
  response: invitationLink,
});

export const renewInvitation = endpoint({
  method: 'POST',
  path: '/team/invitations/renew',
  summary: 'Replace an invitation’s link, and mail it again',
  access: 'admin',
  body: invitation.schema.pick({ id: true }),
  response: invitationLink,
});

export const revokeInvitation = endpoint({
  method: 'POST',
  path: '/team/invitations/revoke',
  summary: 'Take an invitation back',
  access: 'admin',
  body: invitation.schema.pick({ id: true }),
  response: z.object({}),
});

export const viewInvitation = endpoint({
  method: 'POST',
  path: '/auth/invitation',
  summary: 'Look at an invitation without using it up',
  access: 'public',
  body: z.object({ token: linkToken }),
  response: invitationOffer,
});

export const acceptInvitation = endpoint({
  method: 'POST',
  path: '/auth/invitation/accept',
  summary: 'Join the inviting company',
  access: 'public',
  body: z.object({ token: linkToken, name: user.schema.shape.name, password: newPassword, ...sessionWish }),
  response: session,
});

export const makeResetLink = endpoint({
  method: 'POST',
  path: '/team/reset-link',
  summary: 'Make a link with which a member chooses a new password',
  access: 'admin',
  body: z.object({ userId: user.schema.shape.id }),
  response: z.object({ link: z.string(), expiresAt: z.string() }),
});
