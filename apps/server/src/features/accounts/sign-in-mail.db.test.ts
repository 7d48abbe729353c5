import { describeServer, logIn, requestCode, requestReset, resetPassword } from '@trades/domain/accounts/api';
import { saveSmtp } from '@trades/domain/company/api';
import { acceptInvitation, invite } from '@trades/domain/team/api';
import { user } from '@trades/domain/team/user';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { skipMinutes, startTestServer } from '../../../../../tests/support/server';
import {
  addWorker,
  newAddress,
  PASSWORD,
  setUpFirm,
  signedIn,
  tokenIn,
} from '../../../../../tests/support/server-builders';
import { startSmtpListener } from '../../../../../tests/support/smtp';

const smtp = await startSmtpListener();
const server = await startTestServer({ ...smtp.env, PUBLIC_URL: 'https://trades.example' });
afterAll(() => server.close().then(smtp.close));
const admin = await setUpFirm(server);

async function mailFor(endpoint, email, language) {
  const ordinal = smtp.sentTo(email).length + 1;
  await server.call(endpoint, { email, language });
  return smtp.waitForMail(email, ordinal);
}
const codeFor = async (email) => (await mailFor(requestCode, email)).text.match(/\d{6}/)[0];
const enter = (email, code) => server.call(logIn, { email, code });

test('a mailed code signs its own address in, once', async () => {
  const { email, userId } = await addWorker(server, admin);
  const code = await codeFor(email);
  await expect(enter(admin.email, code)).rejects.toThrow('account.wrongCode');
  expect((await enter(email, `${code.slice(0, 3)} ${code.slice(3)}`)).account.userId).toBe(userId);
  await expect(enter(email, code)).rejects.toThrow('account.wrongCode');
});

test('a code dies after five wrong tries, and after ten minutes', async () => {
  const { email } = await addWorker(server, admin);
  const code = await codeFor(email);
  await Promise.allSettled(Array.from({ length: 5 }, () => enter(email, code === '000000' ? '111111' : '000000')));
  await expect(enter(email, code)).rejects.toThrow('account.wrongCode');
  const next = await codeFor(email);
  skipMinutes(11);
  await expect(enter(email, next)).rejects.toThrow('account.wrongCode');
});

test('an unknown address gets the same answers and the same limit, and no mail', async () => {
  const [known, unknown] = [(await addWorker(server, admin)).email, newAddress()];
  for (const email of [known, unknown]) {
    for (let count = 0; count < 5; count++) expect(await server.call(requestReset, { email })).toEqual({});
    await expect(server.call(requestCode, { email })).rejects.toMatchObject({ status: 429 });
  }
  await server.jobsSettled();
  expect([smtp.sentTo(known).length, smtp.sentTo(unknown).length]).toEqual([5, 0]);
});

test('a mail is in the company’s language unless another is asked for', async () => {
  const { email } = await addWorker(server, admin);
  expect((await mailFor(requestCode, email)).subject).toBe('Ihr Anmeldecode');
  expect((await mailFor(requestCode, email, 'en')).subject).toBe('Your sign-in code');
});

test('a mail that the mail server put off is sent later', async () => {
  const { email } = await addWorker(server, admin);
  smtp.failNext(421);
  await server.call(requestCode, { email });
  await server.retryJobs();
  expect(smtp.sentTo(email)).toHaveLength(1);
});

test('a reset link works once, and ends the old password, the sessions and earlier links', async () => {
  const worker = await addWorker(server, admin);
  const [earlier, mail] = [await mailFor(requestReset, worker.email), await mailFor(requestReset, worker.email)];
  expect(mail.text).toContain('https://trades.example/reset#token=');
  const reset = ({ text }) => server.call(resetPassword, { token: tokenIn(text), password: 'a new password' });

  await signedIn(server, await reset(mail)).pull();
  for (const used of [mail, earlier]) await expect(reset(used)).rejects.toThrow('link.invalid');
  await expect(worker.pull()).rejects.toMatchObject({ status: 401 });
  await expect(server.call(logIn, { email: worker.email, password: PASSWORD })).rejects.toThrow('wrongPassword');
  await server.call(logIn, { email: worker.email, password: 'a new password' });

  const late = await mailFor(requestReset, worker.email);
  skipMinutes(61);
  await expect(reset(late)).rejects.toThrow('link.invalid');
});

test('someone invited with capitals who proves the mailbox in lower case joins, but only on accepting', async () => {
  const firm = await setUpFirm(server, { name: 'Dach Huber' });
  const email = 'max.muster@example.org';
  expect(await firm.call(invite, { email: 'Max.Muster@Example.org', role: 'worker' })).toMatchObject({ mail: 'sent' });
  const { token, ...offer } = await enter(email, await codeFor(email));
  expect(offer).toEqual({ invitation: { companyName: 'Dach Huber', email, name: '', role: 'worker' } });
  expect(await firm.rows(user)).toHaveLength(1);

  await server.call(acceptInvitation, { token, name: 'Max', password: PASSWORD });
  expect((await firm.rows(user)).filter((each) => each.email === email)).toMatchObject([{ name: 'Max' }]);
});

test('sign-in mail goes through the operator’s server even where the company has its own', async () => {
  const firm = await setUpFirm(server);
  await firm.call(saveSmtp, smtp.settings);
  expect((await mailFor(requestCode, firm.email)).from.value[0].address).toBe(smtp.env.SMTP_FROM);
});

test('an operator without mail can let sign-in mail use each company’s server', async () => {
  const own = await startTestServer({ SIGN_IN_MAIL_VIA_COMPANY: 'true' });
  onTestFinished(own.close);
  const firm = await setUpFirm(own);
  expect(await own.call(describeServer)).toMatchObject({ signInMail: false });
  await firm.call(saveSmtp, smtp.settings);
  await own.call(requestCode, { email: firm.email });
  expect((await smtp.waitForMail(firm.email)).from.value[0].address).toBe(smtp.settings.fromAddress);
});
