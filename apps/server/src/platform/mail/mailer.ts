import type { Database } from '@trades/sync/server';
import { systemNetwork as network } from '../dial';
import type { Secrets } from '../secrets';
import type { Settings } from '../settings';
import { findMailServer, mailServers } from './company-server';
import { type Mail, type MailResult, sendMail } from './smtp';

const NOT_SET_UP: MailResult = { status: 'permanent', cause: 'notSetUp', answer: '' };

export type Mailer = ReturnType<typeof createMailer>;

/** Sending waits for a network and reads the database, so it never happens inside a commit. */
export function createMailer(settings: Settings, db: Database, secrets: Secrets) {
  const { operatorSmtp, allowPrivateSmtp, signInMailViaCompany } = settings;

  async function sendAsCompany(companyId: string, mail: Mail): Promise<MailResult> {
    const server = await findMailServer({ db, secrets }, companyId);
    return server ? sendMail(server, mail, { network, allowPrivate: allowPrivateSmtp }) : NOT_SET_UP;
  }

  async function sendAsOperator(mail: Mail): Promise<MailResult> {
    return operatorSmtp ? sendMail(operatorSmtp, mail, { network, allowPrivate: true }) : NOT_SET_UP;
  }

  return {
    sendAsCompany,
    sendAsOperator,

    /** Whoever runs a mail server can read the codes that pass through it, so a company's needs the operator's consent. */
    sendForSignIn: (companyId: string, mail: Mail): Promise<MailResult> =>
      !operatorSmtp && signInMailViaCompany ? sendAsCompany(companyId, mail) : sendAsOperator(mail),

    canSendForSignIn: async (): Promise<boolean> =>
      operatorSmtp !== undefined || (signInMailViaCompany && (await db.$count(mailServers)) > 0),
  };
}
