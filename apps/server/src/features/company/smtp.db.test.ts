import { requestCode } from '@trades/domain/accounts/api';
import { readSmtp, removeSmtp, saveSmtp, sendTestMail } from '@trades/domain/company/api';
import { company } from '@trades/domain/company/company';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { setUpFirm } from '../../../../../tests/support/server-builders';
import { startSmtpListener } from '../../../../../tests/support/smtp';
import { mailServers } from '../../platform/mail/company-server';

const smtp = await startSmtpListener({ login: { username: 'buero', password: 'smtp-marker' } });
const { password, ...visible } = smtp.settings;
const server = await startTestServer();
afterAll(() => server.close().then(smtp.close));

async function firmWithMail(on = server) {
  const admin = await setUpFirm(on);
  await admin.call(saveSmtp, smtp.settings);
  return admin;
}

test('a saved mail server sends a test mail to the admin, until it is removed', async () => {
  const admin = await firmWithMail();
  expect(await admin.rows(company)).toMatchObject([{ mailReady: true }]);
  expect(await admin.call(sendTestMail)).toEqual({ to: admin.email });
  expect(smtp.sentTo(admin.email)).toMatchObject([{ subject: 'Test-E-Mail' }]);

  await admin.call(removeSmtp);
  expect(await admin.rows(company)).toMatchObject([{ mailReady: false }]);
  await expect(admin.call(sendTestMail)).rejects.toThrow('mail.notSetUp');
});

test('the password is not readable in an answer, a pull, the database or the log', async () => {
  const admin = await firmWithMail();
  expect(await admin.call(readSmtp)).toEqual({ smtp: { ...visible, hasPassword: true } });
  expect(await (await setUpFirm(server)).call(readSmtp)).toEqual({ smtp: null });
  expect(JSON.stringify([await admin.pull(), await server.db.select().from(mailServers), server.logged])).not.toContain(
    password,
  );
});

test('the saved password is kept for the same host and user name only', async () => {
  const admin = await firmWithMail();
  await admin.call(saveSmtp, { ...visible, fromAddress: 'rechnung@brandt.example' });
  await admin.call(sendTestMail);
  await expect(admin.call(saveSmtp, { ...visible, host: 'localhost' })).rejects.toMatchObject({
    reason: 'mail.passwordMissing',
    details: { fields: ['password'] },
  });
});

test('a failed test names its cause and the mail server’s words', async () => {
  const admin = await setUpFirm(server);
  await admin.call(saveSmtp, { ...visible, password: 'wrong' });
  await expect(admin.call(sendTestMail)).rejects.toMatchObject({
    status: 422,
    reason: 'mail.signInRefused',
    details: { answer: '535 Wrong user name or password' },
  });
});

test('without the operator’s consent a company’s server is on no private address and sends no sign-in mail', async () => {
  const cautious = await startTestServer({ ALLOW_PRIVATE_SMTP: '' });
  onTestFinished(cautious.close);
  const admin = await firmWithMail(cautious);
  await expect(admin.call(sendTestMail)).rejects.toThrow('mail.hostPrivate');
  await expect(cautious.call(requestCode, { email: admin.email })).rejects.toThrow('mail.notSetUp');
});
