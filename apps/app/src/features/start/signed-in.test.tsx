import { screen } from '@testing-library/react-native';
import { company } from '@trades/domain/company/company';
import { newFirm, openApp, setOnline, startApp } from '../../../../../tests/support/phone';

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
