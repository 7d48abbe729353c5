import { fireEvent, screen } from '@testing-library/react-native';
import { absence } from '@trades/domain/absences/absence';
import { leaveEntitlement } from '@trades/domain/absences/entitlement';
import { overtimeAdjustment } from '@trades/domain/timesheets/adjustment';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { fill, press } from '../../../../../tests/support/phone-gestures';

test('with no signal, a worker sees their overtime and what a request costs, and sends it later', async () => {
  const { admin, worker } = await newFirm();
  const { userId } = worker;
  await admin.create(leaveEntitlement, { userId, year: 2100, days: '30' });
  await admin.create(overtimeAdjustment, { userId, kind: 'opening', date: '2025-01-01', minutes: 750 });
  await openApp(worker, '/time');
  await setOnline(false);

  await screen.findByText('Overtime: +12:30 h');
  await press(/Absences/, 'link');
  await press('Request absence');
  await fill({ 'First day': '2100-03-04' });
  fireEvent.changeText(screen.getByLabelText('Last day'), '2100-03-08');
  await press('Only half of the last day', 'checkbox');
  await screen.findByText(/2[.,]5 working days\. Left for 2100 after all requests: 27[.,]5 days/);
  await press('Send request');
  await screen.findByLabelText('Not sent yet');

  await setOnline(true);
  await allSent();
  expect(await admin.rows(absence)).toMatchObject([
    { userId, to: '2100-03-08', halfLastDay: true, status: 'requested' },
  ]);
});
