import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { clockIn } from '@trades/domain/time/clock';
import { timeEntry } from '@trades/domain/time/time-entry';
import { newFirm, openApp, setOnline } from '../../../../../tests/support/phone';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

test('a worker takes a break, clocks out and clocks in again with no signal, and the server gets it all', async () => {
  const { admin, worker } = await newFirm();
  const startedAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  await worker.run(clockIn, { id: crypto.randomUUID(), projectId: null, startedAt });
  await openApp(worker, '/time');
  await setOnline(false);

  fireEvent.press(await screen.findByRole('radio', { name: '30' }));
  await screen.findByText(/after the break/);
  await press('Clock out');
  await screen.findByText(/^Saved 1:3\d/);
  await press('Clock in');
  await screen.findByText('3 waiting');

  await setOnline(true);
  await waitFor(async () => {
    const entries = (await admin.rows(timeEntry)).sort((a, b) => a.startedAt.localeCompare(b.startedAt));
    expect(entries).toMatchObject([{ status: 'submitted', startedAt, breakMinutes: 30 }, { status: 'running' }]);
  });
});

test('the office approves hours on a phone', async () => {
  const { admin, worker } = await newFirm();
  const times = { startedAt: '2026-03-02T06:00:00.000Z', endedAt: '2026-03-02T14:00:00.000Z' };
  await worker.create(timeEntry, { userId: worker.userId, ...times });
  await openApp(admin, '/approvals?week=2026-03-02');
  await press('Approve');
  await screen.findByRole('button', { name: 'Reopen' });
  await waitFor(async () => expect(await worker.rows(timeEntry)).toMatchObject([{ status: 'approved' }]));
});
