import {
  acceptInvitation,
  invite,
  makeResetLink,
  renewInvitation,
  revokeInvitation,
  viewInvitation,
} from '@trades/domain/team/api';
import { invitation } from '@trades/domain/team/invitation';
import { user } from '@trades/domain/team/user';
import { refuse } from '@trades/kernel';
import type { Feature } from '../../platform/feature';
import { addAccount, hashPassword } from '../accounts/accounts';
import { answerWithSession } from '../accounts/cookie';
import { resetLink } from '../accounts/reset-link';
import { closeInvitation, invitationByToken, offerByToken } from './invitations';
import { sendInvitation } from './invite';

export const teamFeature: Feature = (services) => ({
  routes({ serve, limit }) {
    const { db, sync } = services;
    const countInvitation = limit({ max: 100, windowMinutes: 60 });

    serve(invite, async ({ body, caller, request }) => {
      await countInvitation(request, caller.companyId);
      return sendInvitation(services, caller, body);
    });

    serve(renewInvitation, async ({ body, caller, request }) => {
      await countInvitation(request, caller.companyId);
      return sendInvitation(services, caller, await sync.read(caller.companyId).get(invitation, body.id));
    });

    serve(revokeInvitation, async ({ body, caller: { companyId } }) => {
      await sync.write(companyId, (commit) => closeInvitation(commit, companyId, body.id));
      return {};
    });

    serve(viewInvitation, ({ body }) => offerByToken(services, body.token));

    serve(acceptInvitation, async (call) => {
      const { token, name, password } = call.body;
      const { companyId } = await invitationByToken(db, sync.read, token);
      const passwordHash = await hashPassword(password);
      const account = await sync.write(companyId, async (commit) => {
        // Again under the company's lock, since it may have been used or revoked meanwhile.
        const { id, email, role } = await invitationByToken(commit.db, () => commit.tx, token);
        await closeInvitation(commit, companyId, id);
        return addAccount(commit, { companyId, name, email, role, passwordHash });
      });
      return answerWithSession(services, call, account);
    });

    serve(makeResetLink, async ({ body, caller }) => {
      const { email, active } = await sync.read(caller.companyId).get(user, body.userId);
      return active && email ? resetLink(services, email, caller.userId) : refuse('team.memberInactive');
    });
  },
});
