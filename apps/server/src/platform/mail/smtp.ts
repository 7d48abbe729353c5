import type { MailFailureCause, SmtpSettings } from '@trades/domain/company/api';
import { cleanText } from '@trades/kernel';
import { createTransport } from 'nodemailer';
import { dial, type Network } from '../dial';

const GREETING_TIMEOUT_MS = 15_000;
const SILENCE_TIMEOUT_MS = 60_000;

export interface MailServer extends SmtpSettings {
  password: string;
}

export interface MailText {
  subject: string;
  text: string;
}

export interface Mail extends MailText {
  fromName: string;
  to: string;
  replyTo?: string;
  /** Give each try of one mail the same id, so that a mailbox can drop a second copy. */
  messageId?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface MailFailure {
  /** `unknown`: the whole message went out and no answer came, so sending it again may double it. */
  status: 'temporary' | 'permanent' | 'unknown';
  cause: MailFailureCause;
  /** The mail server's own words, if it had any. They can name the recipient, so keep them out of logs. */
  answer: string;
}

export type MailResult = { status: 'accepted' } | MailFailure;

export async function sendMail(
  server: MailServer,
  { fromName, ...mail }: Mail,
  { network, allowPrivate }: { network: Network; allowPrivate: boolean },
): Promise<MailResult> {
  const { host, port, security, username, password } = server;
  const exposesPassword = username !== '' && security === 'none';
  const socket = await dial(network, { host, port, allowPrivate, exposesPassword });
  if (typeof socket === 'string') {
    // A name also fails to resolve while the server's own network is down.
    const mayPass = socket === 'unreachable' || socket === 'hostUnknown';
    return { status: mayPass ? 'temporary' : 'permanent', cause: socket, answer: '' };
  }

  const transport = createTransport({
    connection: socket,
    // The certificate is checked against this name.
    host,
    port,
    secure: security === 'tls',
    requireTLS: security === 'starttls',
    ignoreTLS: security === 'none',
    auth: username ? { user: username, pass: password } : undefined,
    connectionTimeout: GREETING_TIMEOUT_MS,
    greetingTimeout: GREETING_TIMEOUT_MS,
    socketTimeout: SILENCE_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  let bodySent = false;
  transport.use('stream', ({ message }, done) => {
    message.processFunc((body) =>
      body.once('end', () => {
        bodySent = true;
      }),
    );
    done();
  });

  try {
    await transport.sendMail({ ...mail, from: { name: fromName, address: server.fromAddress } });
    return { status: 'accepted' };
  } catch (error) {
    socket.destroy();
    return failureOf(error as SmtpError, bodySent);
  }
}

interface SmtpError extends NodeJS.ErrnoException {
  command?: string;
  response?: string;
  responseCode?: number;
}

function failureOf(error: SmtpError, bodySent: boolean): MailFailure {
  const { responseCode } = error;
  const answer = cleanText((error.response ?? error.message).slice(0, 300));
  if (bodySent && !responseCode) return { status: 'unknown', cause: 'unconfirmed', answer };
  const cause = causeOf(error);
  const mayPass = responseCode ? responseCode < 500 : cause === 'unreachable';
  return { status: mayPass ? 'temporary' : 'permanent', cause, answer };
}

function causeOf({ code, command, message, responseCode }: SmtpError): MailFailureCause {
  // nodemailer files a failed handshake under socket errors, and overwrites its code.
  if (code === 'ETLS' || (code === 'ESOCKET' && /certificate|SSL routines/.test(message))) return 'tlsFailed';
  if (code === 'EAUTH' || responseCode === 530) return 'signInRefused';
  if (command === 'MAIL FROM') return 'senderRefused';
  if (command === 'RCPT TO') return 'recipientRefused';
  return responseCode ? 'refused' : 'unreachable';
}
