import { describeServer, requestCode, setUp } from '@trades/domain/accounts/api';
import { company } from '@trades/domain/company/company';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../../../../tests/support/server';
import { newAddress, PASSWORD, signedIn, tokenIn } from '../../../../../tests/support/server-builders';
import { setUpLink } from './set-up';

const FIRM = { name: 'Hill Roofing', trades: ['roofer'], country: 'GB', invoicePrefix: 'hr' };

async function start(env) {
  const server = await startTestServer(env);
  onTestFinished(server.close);
  const token = tokenIn(await setUpLink(server));
  const found = (changes) =>
    server.call(setUp, { token, name: 'Ann Hill', email: newAddress(), password: PASSWORD, company: FIRM, ...changes });
  return { server, found };
}

test('the printed link sets up exactly one company, and outlives mistakes', async () => {
  const { server, found } = await start();
  await expect(found({ token: 'guessed' })).rejects.toMatchObject({ status: 403, reason: 'link.invalid' });
  await expect(found({ password: 'short', company: { ...FIRM, iban: 'GB00 1234' } })).rejects.toMatchObject({
    status: 400,
    details: { fields: ['password', 'company.iban'] },
  });
  await expect(found({ company: { ...FIRM, invoicePrefix: 'Q' } })).rejects.toThrow('company.sharedPrefix');
  expect(await server.call(describeServer)).toEqual({ product: 'trades', setupPending: true, signInMail: false });

  const tries = await Promise.allSettled([found(), found(), found()]);
  expect(tries.map(({ reason }) => reason?.reason).sort()).toEqual(['link.invalid', 'link.invalid', undefined]);
  const admin = signedIn(server, tries.find(({ value }) => value).value);
  expect(admin).toMatchObject({ role: 'admin', name: 'Ann Hill' });
  expect(await admin.rows(company)).toMatchObject([
    { id: admin.companyId, currency: 'GBP', vatPercent: '20', quotePrefix: 'Q', invoicePrefix: 'HR' },
  ]);
  expect(await server.call(describeServer)).toMatchObject({ setupPending: false });
  expect(await setUpLink(server)).toBeUndefined();
  await expect(server.call(requestCode, { email: admin.email })).rejects.toThrow('mail.notSetUp');
});

test('with the operator’s consent, each further company has a link of its own', async () => {
  const { server, found } = await start({ FURTHER_COMPANIES: 'true' });
  const { account } = await found();
  await expect(found()).rejects.toThrow('link.invalid');
  const token = tokenIn(await setUpLink(server));
  await expect(found({ token, email: account.email.toUpperCase() })).rejects.toThrow('account.emailTaken');
  expect((await found({ token })).account.companyId).not.toBe(account.companyId);
});
