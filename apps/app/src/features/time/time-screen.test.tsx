import { screen, waitFor } from '@testing-library/react-native';
import { clockIn } from '@trades/domain/time/clock';
import { timeEntry } from '@trades/domain/time/time-entry';
import { newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { press } from '../../../../../tests/support/phone-gestures';

async function clockedInWorker() {
  const { admin, worker } = await newFirm();
  const startedAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  await worker.run(clockIn, { id: crypto.randomUUID(), projectId: null, startedAt });
  await openApp(worker, '/time');
  return { admin, worker, startedAt };
}

test('a worker takes a break and switches to travel with no signal, and the server gets it all', async () => {
  const { admin, startedAt } = await clockedInWorker();
  await setOnline(false);

  await press('30', 'radio');
  await screen.findByText(/after the break/);
  await press('Start break');
  await screen.findByText(/^On a break since/);
  await press('End break');
  await press('Start travel');
  await screen.findByText(/^Saved 1:3\d/);
  await screen.findByText(/^Travelling since/);
  await screen.findByText('5 waiting');

  await setOnline(true);
  await waitFor(async () => {
    const entries = (await admin.rows(timeEntry)).sort((a, b) => a.startedAt.localeCompare(b.startedAt));
    expect(entries).toMatchObject([
      { status: 'submitted', startedAt, breakStartedAt: null },
      { status: 'running', kind: 'travel', startedAt: entries[0].endedAt },
    ]);
    expect(entries[0].breakMinutes).toBeGreaterThanOrEqual(30);
  });
});

test('a worker clocks out, and in again', async () => {
  const { worker } = await clockedInWorker();
  await press('Clock out');
  await screen.findByText(/^Saved 2:0\d/);
  await press('Clock in');
  await waitFor(async () => {
    expect((await worker.rows(timeEntry)).map(({ status }) => status).sort()).toEqual(['running', 'submitted']);
  });
});

test('the office approves hours on a phone, in spite of a warning', async () => {
  const { admin, worker } = await newFirm();
  const times = { startedAt: '2026-03-02T06:00:00.000Z', endedAt: '2026-03-02T14:00:00.000Z' };
  await worker.create(timeEntry, { userId: worker.userId, ...times });
  await openApp(admin, '/approvals?week=2026-03-02');
  await screen.findByText('Short break');
  await press('Approve');
  await screen.findByRole('button', { name: 'Reopen' });
  await waitFor(async () => expect(await worker.rows(timeEntry)).toMatchObject([{ status: 'approved' }]));
});
