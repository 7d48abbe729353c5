import { changePassword, logIn, logOut, refreshSession } from '@trades/domain/accounts/api';
import { afterAll, expect, test } from 'vitest';
import { httpClient } from '../../../../../tests/support/http-client';
import { skipMinutes, startTestServer } from '../../../../../tests/support/server';
import { addWorker, newAddress, PASSWORD, setUpFirm, signedIn } from '../../../../../tests/support/server-builders';
import { findAccount } from './accounts';
import { startSession } from './sessions';

const server = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1' });
afterAll(server.close);
const admin = await setUpFirm(server);

const signIn = (email, password = PASSWORD) => server.call(logIn, { email, password });
const refresh = ({ refreshToken }) => server.call(refreshSession, { refreshToken });
const SIGNED_OUT = { status: 401, reason: 'account.signedOut' };

test('a wrong password and an unknown address get the same answer', async () => {
  const wrong = await server.send(logIn, { email: admin.email, password: 'not the password' });
  const unknown = await server.send(logIn, { email: newAddress(), password: PASSWORD });
  expect([wrong.status, wrong.body.reason]).toEqual([403, 'account.wrongPassword']);
  expect([unknown.status, unknown.text]).toEqual([wrong.status, wrong.text]);
});

test('the address may be typed in any case, and the password is kept as argon2id', async () => {
  const { companyId, userId, email } = admin;
  const { account } = await signIn(` ${email.toUpperCase()} `);
  expect(account).toEqual({ companyId, userId, email, role: 'admin', name: 'Petra Brandt' });
  expect((await findAccount(server.db, email)).passwordHash).toMatch(/^\$argon2id\$/);
});

test('neither a refresh token nor an unsigned token passes as an access token', async () => {
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${admin.accessToken.split('.')[1]}.`;
  for (const token of [admin.refreshToken, unsigned]) {
    await expect(httpClient(server.address, token).pull()).rejects.toMatchObject(SIGNED_OUT);
  }
});

test('a phone that was offline for three months refreshes its expired access token', async () => {
  const worker = await addWorker(server, admin);
  skipMinutes(90 * 24 * 60);
  await expect(worker.pull()).rejects.toMatchObject(SIGNED_OUT);
  expect(await signedIn(server, await refresh(worker)).pull()).toMatchObject({ role: 'worker' });
});

test('a refresh token stays good until its successor is used', async () => {
  const first = await signIn(admin.email);
  const [second] = await Promise.all([refresh(first), refresh(first)]);
  await refresh(first);
  const third = await refresh(second);
  await expect(refresh(first)).rejects.toMatchObject(SIGNED_OUT);
  expect((await refresh(third)).account.userId).toBe(admin.userId);
});

test('a browser’s refresh token lives only in an HttpOnly cookie, which signing out ends', async () => {
  const login = await server.send(logIn, { email: admin.email, password: PASSWORD, cookie: true });
  expect(login.headers.get('set-cookie')).toMatch(/; Path=\/auth; HttpOnly; SameSite=Strict$/);
  const cookie = login.headers.get('set-cookie').split(';')[0];

  const renewed = await server.send(refreshSession, {}, { cookie, 'x-forwarded-proto': 'https' });
  expect(renewed.headers.get('set-cookie')).toContain('; Secure');
  for (const { body } of [login, renewed]) expect(Object.keys(body)).toEqual(['accessToken', 'account']);

  expect((await server.send(logOut, {}, { cookie })).headers.get('set-cookie')).toContain('trades_refresh=;');
  expect((await server.send(refreshSession, {}, { cookie })).status).toBe(401);
  await expect(signedIn(server, renewed.body).pull()).rejects.toMatchObject(SIGNED_OUT);
  await admin.pull();
});

test('changing the password needs the current one, and ends that person’s other sessions', async () => {
  const worker = await addWorker(server, admin);
  const otherPhone = await signIn(worker.email);
  const password = 'Gerüst und Leiter';
  await expect(worker.call(changePassword, { currentPassword: 'wrong', password })).rejects.toThrow('wrongPassword');
  await worker.call(changePassword, { currentPassword: PASSWORD, password });

  await expect(refresh(otherPhone)).rejects.toMatchObject(SIGNED_OUT);
  await expect(signIn(worker.email)).rejects.toThrow('wrongPassword');
  await Promise.all([worker.pull(), admin.pull(), signIn(worker.email, password.normalize('NFD'))]);
});

test('a sign-in that was overtaken by a change of password gets no session', async () => {
  const worker = await addWorker(server, admin);
  const checked = await findAccount(server.db, worker.email);
  await worker.call(changePassword, { currentPassword: PASSWORD, password: 'a new password' });
  await expect(startSession(server, checked, checked.passwordHash)).rejects.toThrow('account.wrongPassword');
});

test('ten wrong passwords, from any addresses, lock an account for a quarter of an hour', async () => {
  const { email } = await addWorker(server, admin);
  for (let count = 0; count < 11; count++) await signIn(email);
  const guess = (_, n) => server.send(logIn, { email, password: 'guess' }, { 'x-forwarded-for': `192.0.2.${n}` });
  const answers = await Promise.all(Array.from({ length: 12 }, guess));
  expect(answers.filter(({ status }) => status === 429)).toHaveLength(2);
  await expect(signIn(email)).rejects.toMatchObject({
    reason: 'request.tooMany',
    details: { retryAfterSeconds: expect.any(Number) },
  });
  skipMinutes(16);
  await signIn(email);
});

test('twelve people behind one address can all mistype to their limit, but a longer run of guesses is stopped', async () => {
  const from = { 'x-forwarded-for': '198.51.100.7' };
  const fail = async (times) => {
    for (let count = 0; count < times; count++) await server.send(logIn, { email: newAddress(), code: '000000' }, from);
  };
  const rightTry = async () => (await server.send(logIn, { email: admin.email, password: PASSWORD }, from)).status;
  await fail(12 * 30);
  expect(await rightTry()).toBe(200);
  await fail(40);
  expect(await rightTry()).toBe(429);
  await signIn(admin.email);
});
