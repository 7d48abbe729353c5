import { entity, field, ROLES, type Row } from '@trades/kernel';
import * as z from 'zod';
import { emailAddress } from '../company/contact';

/** An open invitation. Accepting or revoking deletes it, and its token never leaves the server. */
export const invitation = entity('invitations', {
  fields: {
    email: field.format(emailAddress),
    /** Suggested to the person when they accept. */
    name: field.text(80),
    role: field.oneOf(...ROLES),
    inviterId: field.id(),
    expiresAt: field.instant(),
  },
  workerSees: 'none',
});

export type Invitation = Row<typeof invitation>;

/** What the invited person sees before they accept. */
export const invitationOffer = invitation.schema
  .pick({ email: true, name: true, role: true })
  .extend({ companyName: z.string() });
export type InvitationOffer = z.infer<typeof invitationOffer>;
