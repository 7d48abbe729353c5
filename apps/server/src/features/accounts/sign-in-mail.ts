import { requestCode, requestReset } from '@trades/domain/accounts/api';
import { company } from '@trades/domain/company/company';
import { refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Services } from '../../platform/feature';
import type { Call, Http } from '../../platform/http/routes';
import { handleJob } from '../../platform/jobs';
import { newestInvitationOf } from '../team/invitations';
import { findAccount } from './accounts';
import { createCode } from './codes';
import { codeMail, resetMail } from './mail-texts';
import { resetLink } from './reset-link';

const SIGN_IN_MAIL = {
  name: 'sign-in-mail',
  data: requestCode.body.extend({ wants: z.enum(['code', 'reset']) }),
  retries: 3,
  retryDelaySeconds: 10,
  timeoutSeconds: 180,
};

// Only the job looks the address up, so neither the answer nor its timing tells who has an account.
export function signInMailRoutes({ serve, limit }: Http, { db, mail, jobs }: Services): void {
  const countForAddress = limit({ max: 100, windowMinutes: 15 });
  const countForMailbox = limit({ max: 5, windowMinutes: 15 });

  async function queue(wants: 'code' | 'reset', { body, request }: Call<typeof requestCode | typeof requestReset>) {
    if (!(await mail.canSendForSignIn())) refuse('mail.notSetUp');
    await countForAddress(request);
    await countForMailbox(request, body.email);
    await jobs.enqueue(db, SIGN_IN_MAIL, { ...body, wants });
    return {};
  }
  serve(requestCode, (call) => queue('code', call));
  serve(requestReset, (call) => queue('reset', call));
}

export const signInMailJob = (services: Services) =>
  handleJob(SIGN_IN_MAIL, async ({ email, language, wants }) => {
    const { db, sync, mail, log } = services;
    const account = await findAccount(db, email);
    const addressee = account ?? (wants === 'code' ? await newestInvitationOf(db, email) : undefined);
    if (!addressee || account?.active === false) return;

    const firm = await sync.read(addressee.companyId).get(company, addressee.companyId);
    const texts =
      wants === 'code'
        ? codeMail(await createCode(services, email, firm.id))
        : resetMail((await resetLink(services, email)).link);
    const result = await mail.sendForSignIn(firm.id, {
      fromName: firm.name,
      to: email,
      ...texts[language ?? firm.language],
    });
    if (result.status === 'temporary') throw new Error(`A sign-in mail must wait: ${result.cause}`);
    if (result.status !== 'accepted') log.error({ cause: result.cause }, 'A sign-in mail failed');
  });
