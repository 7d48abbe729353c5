import { randomUUID } from 'node:crypto';
import { logIn, refreshSession, resetPassword } from '@trades/domain/accounts/api';
import { readSmtp, saveSmtp } from '@trades/domain/company/api';
import {
  acceptInvitation,
  invite,
  makeResetLink,
  renewInvitation,
  revokeInvitation,
  viewInvitation,
} from '@trades/domain/team/api';
import { changeMember } from '@trades/domain/team/change-member';
import { invitation } from '@trades/domain/team/invitation';
import { clockIn } from '@trades/domain/time/clock';
import { timeEntry } from '@trades/domain/time/time-entry';
import { afterAll, expect, test } from 'vitest';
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
import { invitationTokens } from './invitations';

const smtp = await startSmtpListener();
const server = await startTestServer();
afterAll(() => server.close().then(smtp.close));

const inviteTo = (admin, email = newAddress()) => admin.call(invite, { email, name: 'Ali', role: 'worker' });
const view = ({ link }) => server.call(viewInvitation, { token: tokenIn(link) });
const accept = ({ link }) =>
  server.call(acceptInvitation, { token: tokenIn(link), name: 'Ali Kaya', password: PASSWORD });

test('another company’s admin can touch neither an invitation nor a member', async () => {
  const [admin, stranger] = [await setUpFirm(server), await setUpFirm(server)];
  const { id } = await inviteTo(admin);
  for (const endpoint of [renewInvitation, revokeInvitation, makeResetLink]) {
    await expect(stranger.call(endpoint, { id, userId: admin.userId })).rejects.toMatchObject({ status: 404 });
  }
});

test('without mail an invitation is a link that can be looked at often and accepted once', async () => {
  const admin = await setUpFirm(server);
  const invited = await inviteTo(admin);
  expect(invited).toMatchObject({ mail: 'unavailable', link: expect.stringContaining(`${server.url}/join#token=`) });
  expect(await view(invited)).toMatchObject({ companyName: 'Malerbetrieb Brandt', name: 'Ali', role: 'worker' });

  const tries = await Promise.allSettled([accept(invited), accept(invited)]);
  expect(tries.map(({ reason }) => reason?.reason).sort()).toEqual(['link.invalid', undefined]);
  const { account } = tries.find(({ value }) => value).value;
  expect(account).toMatchObject({ companyId: admin.companyId, name: 'Ali Kaya', role: 'worker' });
  expect(await server.call(logIn, { email: account.email, password: PASSWORD })).toMatchObject({ account });
  expect(await admin.rows(invitation)).toEqual([]);
  await expect(inviteTo(admin, account.email.toUpperCase())).rejects.toThrow('team.alreadyMember');
});

test('invitations sync to admins alone, and their tokens are stored and synced nowhere', async () => {
  const admin = await setUpFirm(server);
  const { id, link } = await inviteTo(admin, 'ali@example.org');
  expect(await admin.rows(invitation)).toMatchObject([{ id, email: 'ali@example.org' }]);
  expect(JSON.stringify([await admin.pull(), await server.db.select().from(invitationTokens)])).not.toContain(
    tokenIn(link),
  );
  expect(JSON.stringify(await (await addWorker(server, admin)).pull())).not.toContain('ali@example.org');
});

test('renewing, inviting again, revoking and two weeks each end a link', async () => {
  const [admin, email] = [await setUpFirm(server), newAddress()];
  const first = await inviteTo(admin, email);
  const renewed = await admin.call(renewInvitation, { id: first.id });
  await expect(view(first)).rejects.toThrow('link.invalid');
  expect(await view(renewed)).toMatchObject({ email, name: 'Ali' });
  const again = await inviteTo(admin, email);
  await expect(view(renewed)).rejects.toThrow('link.invalid');
  expect(await admin.rows(invitation)).toHaveLength(1);
  await admin.call(revokeInvitation, { id: again.id });
  await expect(accept(again)).rejects.toThrow('link.invalid');
  const last = await inviteTo(admin, email);
  skipMinutes(14 * 24 * 60 + 1);
  await expect(accept(last)).rejects.toThrow('link.invalid');
});

test('an invitation goes through the company’s mail server, and its link works even if that refuses', async () => {
  const [admin, email] = [await setUpFirm(server), newAddress()];
  await admin.call(saveSmtp, smtp.settings);
  const sent = await inviteTo(admin, email);
  expect(sent.mail).toBe('sent');
  expect(smtp.sentTo(email)).toMatchObject([
    { subject: 'Einladung ins Team von Malerbetrieb Brandt', text: expect.stringContaining(sent.link) },
  ]);
  smtp.failNext(550);
  const refused = await inviteTo(admin);
  expect(refused.mail).toBe('failed');
  await accept(refused);
});

test('an invitation cannot take over an account in another company', async () => {
  const [owner, stranger] = [await setUpFirm(server), await setUpFirm(server)];
  await expect(accept(await inviteTo(stranger, owner.email))).rejects.toThrow('account.emailTaken');
  expect((await server.call(logIn, { email: owner.email, password: PASSWORD })).account.companyId).toBe(
    owner.companyId,
  );
});

test('an admin’s reset link lets a member back in without mail', async () => {
  const admin = await setUpFirm(server);
  const { userId } = await addWorker(server, admin);
  const token = tokenIn((await admin.call(makeResetLink, { userId })).link);
  expect(await server.call(resetPassword, { token, password: 'a new password' })).toMatchObject({
    account: { userId },
  });
});

test.each([{ role: 'worker' }, { active: false }])('an admin’s links end with their office: %o', async (change) => {
  const owner = await setUpFirm(server);
  const leaver = await addWorker(server, owner, { role: 'admin' });
  const [theirs, owners] = [await inviteTo(leaver), await inviteTo(owner)];
  const token = tokenIn((await leaver.call(makeResetLink, { userId: owner.userId })).link);
  await owner.run(changeMember, { id: leaver.userId, ...change });

  await expect.soft(accept(theirs)).rejects.toThrow('link.invalid');
  await expect(server.call(resetPassword, { token, password: 'a new password' })).rejects.toThrow('link.invalid');
  await accept(owners);
  await accept(await owner.call(renewInvitation, { id: theirs.id }));
});

test('a change of role holds from the next request, with the same token', async () => {
  const admin = await setUpFirm(server);
  const worker = await addWorker(server, admin);
  await admin.run(changeMember, { id: worker.userId, role: 'admin' });
  await worker.run(changeMember, { id: admin.userId, role: 'worker' });
  await expect(admin.call(readSmtp)).rejects.toThrow('access.denied');
  await expect(worker.run(changeMember, { id: worker.userId, active: false })).rejects.toThrow('team.lastAdmin');
});

test('a deactivated worker’s phone can refresh and hand in its hours, and nothing else', async () => {
  const admin = await setUpFirm(server);
  const { userId, email, refreshToken } = await addWorker(server, admin);
  const token = tokenIn((await admin.call(makeResetLink, { userId })).link);
  await admin.run(changeMember, { id: userId, active: false });

  const phone = signedIn(server, await server.call(refreshSession, { refreshToken }));
  await phone.run(clockIn, { id: randomUUID(), projectId: null, startedAt: '2026-03-02T06:00:00.000Z' });
  expect(await admin.rows(timeEntry)).toMatchObject([{ userId }]);
  await expect(phone.pull()).rejects.toMatchObject({ status: 403, reason: 'account.deactivated' });
  await expect(server.call(logIn, { email, password: PASSWORD })).rejects.toThrow('account.deactivated');
  await expect(server.call(resetPassword, { token, password: PASSWORD })).rejects.toThrow('account.deactivated');
});
