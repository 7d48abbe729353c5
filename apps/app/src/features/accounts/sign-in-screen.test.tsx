import { fireEvent, screen } from '@testing-library/react-native';
import { refreshSession } from '@trades/domain/accounts/api';
import { invite } from '@trades/domain/team/api';
import { user } from '@trades/domain/team/user';
import { getItemAsync } from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import { allSent, newFirm, startApp } from '../../../../../tests/support/phone';
import { fill } from '../../../../../tests/support/phone-gestures';
import { appLink, readServerAddress } from './links';

async function submit(label, text) {
  await fill({ [label]: text });
  fireEvent(screen.getByLabelText(label), 'submitEditing');
}

test('a phone asks for its server, signs in, and keeps its token in the secure store', async () => {
  const { url, password, worker } = await newFirm();
  startApp();
  await submit('Server address or invitation link', worker.email);
  await screen.findByText('Enter an address such as trades.example.com.');
  await submit('Server address or invitation link', process.env.FIRMS_URL);
  await screen.findByText(/This is not a Trades server/);
  await submit('Server address or invitation link', url);

  await fill({ 'E-mail address': worker.email });
  expect(screen.getByText(url)).toBeVisible();
  await submit('Password', password);
  await allSent();

  const refreshToken = await getItemAsync('refreshToken');
  expect(Storage.getItemSync('account')).not.toContain(refreshToken);
  expect((await worker.call(refreshSession, { refreshToken })).account.userId).toBe(worker.userId);
});

test.each([
  [
    '“Open in the app”',
    (link) => {
      const { server, token } = readServerAddress(link);
      const { host, search } = new URL(appLink(server, token));
      startApp(`/${host}${search}`);
    },
  ],
  [
    'a pasted link',
    (link) => {
      startApp();
      return submit('Server address or invitation link', link);
    },
  ],
])('a phone takes its server from an invitation through %s, and joins', async (_way, open) => {
  const { url, password, admin } = await newFirm();
  const email = `mia-${admin.email}`;
  const { link } = await admin.call(invite, { email, name: 'Mia Roth', role: 'worker' });
  await open(link.replace(/^.*(?=\/join)/, url));

  await screen.findByText('Join Malerbetrieb Brandt');
  expect(screen.getByText(url)).toBeVisible();
  await submit('Password', password);
  await allSent();
  expect(await admin.rows(user)).toContainEqual(expect.objectContaining({ email, name: 'Mia Roth' }));
});
