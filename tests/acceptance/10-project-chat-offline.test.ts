import { chatMessage } from '@trades/domain/chat/message';
import { afterAll, expect, test } from 'vitest';
import { allSent, DESK, openApp, PHONE } from '../support/browser';
import { messageIn, sayMany } from '../support/chat';
import { press, see } from '../support/gestures';
import { siteFor } from '../support/media';
import { picture } from '../support/pictures';
import { eventually, startTestServer } from '../support/server';
import { addWorker, setUpFirm } from '../support/server-builders';

const server = await startTestServer();
afterAll(server.close);

const admin = await setUpFirm(server);
const worker = await addWorker(server, admin);
const composerIn = (page) => page.getByRole('textbox', { name: 'Message' });

test('a message that is sent offline is pending, and is delivered to the admin on reconnect', async () => {
  const { projectId } = await siteFor(admin, worker);
  const phone = await openApp(server, worker, PHONE, `/projects/${projectId}?tab=chat`);
  const { page: site } = phone;
  const { page: office } = await openApp(server, admin, DESK, `/projects/${projectId}`);
  await see(site, 'No messages yet');
  await phone.goOffline();

  await composerIn(site).fill('The cable is <b>short</b>');
  await press(site, 'Send');
  await messageIn(site, 'The cable is <b>short</b>').getByText('Pending').waitFor();
  const [chooser] = await Promise.all([site.waitForEvent('filechooser'), press(site, 'Choose photos')]);
  await chooser.setFiles({ name: 'cable.jpg', mimeType: 'image/jpeg', buffer: await picture().jpeg().toBuffer() });
  await site.getByRole('button', { name: 'Remove photo' }).waitFor();
  await composerIn(site).fill('Bring 50 m of this');
  await site.reload();
  await press(site, 'Send');
  await messageIn(site, 'Bring 50 m of this').getByText('Pending').waitFor();
  expect(await admin.rows(chatMessage)).toEqual([]);

  await phone.goOnline();
  await messageIn(site, 'Bring 50 m of this').getByText('Delivered').waitFor();
  for (const role of ['navigation', 'row', 'tab'])
    await office.getByRole(role).getByLabel('2 unread messages').waitFor();
  await office.getByRole('tab', { name: 'Chat' }).click();
  await messageIn(office, /Today · New.*Jonas Weber.*The cable is <b>short<\/b>/).waitFor();
  await messageIn(office, 'Bring 50 m of this').getByTestId('thumbnail').waitFor();
  await eventually(async () => expect(await office.getByLabel(/unread/).count()).toBe(0));

  await composerIn(office).fill('On its way');
  await office.keyboard.press('Shift+Enter');
  await office.keyboard.type('Ten minutes\n');
  await messageIn(site, /Petra Brandt.*On its way\sTen minutes/).waitFor();
  await allSent(site);
  expect(await site.getByRole('listitem').count()).toBe(3);
  expect((await admin.rows(chatMessage)).sort((a, b) => a.number - b.number).map(({ text }) => text)).toEqual([
    'The cable is <b>short</b>',
    'Bring 50 m of this',
    'On its way\nTen minutes',
  ]);
});

test('a long chat opens at its end, scrolls back to its start, and stays there when more messages come', async () => {
  const { projectId } = await siteFor(admin, worker);
  await sayMany(
    worker,
    projectId,
    Array.from({ length: 130 }, (_, index) => `Note ${index + 1}.`),
  );
  const { page } = await openApp(server, admin, DESK, `/projects/${projectId}?tab=chat`);
  await messageIn(page, 'Note 130.').hover();
  await eventually(async () => expect(await page.getByLabel(/unread/).count()).toBe(0));
  await eventually(async () => {
    await page.mouse.wheel(0, -1500);
    expect(await messageIn(page, 'Note 1.').count()).toBe(1);
  });

  await sayMany(worker, projectId, [...Array(89).fill('More'), 'Finished']);
  await page.getByRole('button', { name: '90 unread messages' }).waitFor();
  expect(await messageIn(page, 'Note 1.').count()).toBe(1);
  await press(page, '90 unread messages');
  await messageIn(page, 'Finished').waitFor();
  await eventually(async () => expect(await page.getByLabel(/unread/).count()).toBe(0));
});
