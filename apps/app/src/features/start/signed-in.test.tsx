import { screen, waitFor } from '@testing-library/react-native';
import { company } from '@trades/domain/company/company';
import { Storage } from 'expo-sqlite/kv-store';
import { newFirm, openApp, setOnline, startApp } from '../../../../../tests/support/phone';
import { press } from '../../../../../tests/support/phone-gestures';

test('a phone opens offline from its own database, and hears of changes once it is back', async () => {
  const { admin, worker } = await newFirm();
  await openApp(worker, '/more');
  screen.unmount();

  await setOnline(false);
  startApp('/more');
  await screen.findByText('Worker · Malerbetrieb Brandt');

  await setOnline(true);
  await admin.patch(company, admin.companyId, { name: 'Brandt & Töchter' });
  expect(await screen.findByText('Worker · Brandt & Töchter')).toBeVisible();
});

test('signing out takes that person’s drafts off the phone', async () => {
  const { admin, worker } = await newFirm();
  const [own, colleagues] = [worker, admin].map(({ userId }) => `draft/${userId}/time/new`);
  for (const key of [own, colleagues]) Storage.setItemSync(key, '{"note":"Key is under the mat"}');
  await openApp(worker, '/more');
  await press('Sign out');

  await waitFor(() => expect(JSON.parse(Storage.getItemSync('account')).owesLogout).toBe(false));
  const drafts = Storage.getAllKeysSync().filter((key) => key.startsWith('draft/'));
  expect(drafts).toEqual([colleagues]);
});
