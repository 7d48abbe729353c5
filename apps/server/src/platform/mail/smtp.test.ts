import { execFileSync } from 'node:child_process';
import tls from 'node:tls';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startSmtpListener } from '../../../../../tests/support/smtp';
import { systemNetwork } from '../dial';
import { sendMail } from './smtp';

const network = { ...systemNetwork, resolve: async () => ['127.0.0.1'] };
const login = { username: 'buero', password: 'geheim' };
const letter = { fromName: 'Brandt', to: 'kunde@example.org', subject: 'Rechnung', text: 'Guten Tag' };

async function listen(options) {
  const smtp = await startSmtpListener(options);
  onTestFinished(smtp.close);
  const send = (server, mail) =>
    sendMail(
      { ...smtp.settings, host: 'mail.example', ...server },
      { ...letter, ...mail },
      { network, allowPrivate: true },
    );
  return { ...smtp, send };
}

test('a mail arrives with its attachment and its id, and typed text adds no header', async () => {
  const smtp = await listen({ login });
  const attachment = { filename: 'RE-1.pdf', contentType: 'application/pdf', content: Buffer.from('%PDF') };
  const mail = {
    fromName: 'Müller "Bau" <x@example.org>',
    subject: 'Hallo\r\nBcc: x@example.org',
    messageId: '<1@brandt.example>',
  };
  expect(await smtp.send({}, { ...mail, attachments: [attachment] })).toEqual({ status: 'accepted' });
  expect(smtp.messages).toMatchObject([
    { recipients: [letter.to], messageId: mail.messageId, attachments: [attachment] },
  ]);
  expect(smtp.messages[0].from.value).toEqual([{ name: mail.fromName, address: 'buero@brandt.example' }]);
  expect(smtp.messages[0].headers.has('bcc')).toBe(false);
});

test.each([
  [421, { status: 'temporary', answer: '421 Try again later' }],
  [451, { status: 'temporary', cause: 'recipientRefused' }],
  [550, { status: 'permanent', cause: 'recipientRefused', answer: '550 No such mailbox' }],
  ['dropBeforeBody', { status: 'temporary', cause: 'unreachable' }],
  ['dropAfterBody', { status: 'unknown', cause: 'unconfirmed' }],
])('%s ends as %o', async (step, expected) => {
  const smtp = await listen();
  smtp.failNext(step);
  expect(await smtp.send()).toMatchObject(expected);
});

test('a wrong or missing sign-in, and a closed port, are named', async () => {
  const smtp = await listen({ login });
  expect(await smtp.send({ password: 'falsch' })).toMatchObject({ status: 'permanent', cause: 'signInRefused' });
  expect(await smtp.send({ username: '' })).toMatchObject({ status: 'permanent', cause: 'signInRefused' });
  await smtp.close();
  expect(await smtp.send()).toMatchObject({ status: 'temporary', cause: 'unreachable' });
});

test.each(['starttls', 'tls'])('a server without encryption gets nothing when %s was chosen', async (security) => {
  const smtp = await listen({ login });
  expect(await smtp.send({ security })).toMatchObject({ status: 'permanent', cause: 'tlsFailed' });
  expect(smtp.messages).toEqual([]);
});

describe('with a certificate for mail.example', () => {
  const request = 'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=mail.example';
  const pem = execFileSync('openssl', request.split(' '), { stdio: 'pipe' });

  test.each(['starttls', 'tls'])(
    '%s checks it against the name, not the address that was dialled',
    async (security) => {
      const smtp = await listen({ login, key: pem, cert: pem, disabledCommands: [], secure: security === 'tls' });
      expect(await smtp.send({ security })).toMatchObject({ cause: 'tlsFailed' });

      const { connect } = tls;
      const trusting = vi
        .spyOn(tls, 'connect')
        .mockImplementation((given, done) => connect({ ...given, ca: pem }, done));
      onTestFinished(() => trusting.mockRestore());
      expect(await smtp.send({ security })).toEqual({ status: 'accepted' });
      expect(await smtp.send({ security, host: 'other.example' })).toMatchObject({ cause: 'tlsFailed' });
    },
  );
});
