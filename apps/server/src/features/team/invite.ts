import { company } from '@trades/domain/company/company';
import type { ResponseOf } from '@trades/domain/endpoint';
import type { invite } from '@trades/domain/team/api';
import type { Services } from '../../platform/feature';
import type { SignedIn } from '../../platform/http/routes';
import { secretLink } from '../../platform/settings';
import { type Invitee, openInvitation } from './invitations';
import { invitationMail } from './mail-texts';

/** The mail is sent while the admin waits, so that they know whether to hand the link over themselves. */
export async function sendInvitation(
  { sync, mail, settings }: Services,
  caller: SignedIn,
  invitee: Invitee,
): Promise<ResponseOf<typeof invite>> {
  const { companyId, name: inviter } = caller;
  const { id, token, expiresAt } = await sync.write(companyId, (commit) => openInvitation(commit, caller, invitee));
  const link = secretLink(settings, '/join', token);
  const firm = await sync.read(companyId).get(company, companyId);
  const letter = { fromName: firm.name, to: invitee.email, ...invitationMail(inviter, firm.name, link)[firm.language] };
  const result = await (firm.mailReady ? mail.sendAsCompany(companyId, letter) : mail.sendAsOperator(letter));
  if (result.status === 'accepted') return { id, link, expiresAt, mail: 'sent' };
  return { id, link, expiresAt, mail: result.cause === 'notSetUp' ? 'unavailable' : 'failed' };
}
