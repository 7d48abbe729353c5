import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readMark } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { siteFor } from '../../../../../tests/support/media';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { tap } from '../../../../../tests/support/phone-gestures';

function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  tap(screen.getByRole('button', { name: 'Send' }));
}

test('with no signal a worker reads and answers; the answer is pending, then delivered, and a failed one is retried', async () => {
  const { admin, worker } = await newFirm();
  const { projectId } = await siteFor(admin, worker);
  await admin.create(chatMessage, { projectId, authorId: admin.userId, text: 'Anything missing?' });
  await openApp(worker, '/projects');
  await waitFor(() => expect(screen.getAllByLabelText('1 unread message').length).toBe(2));
  await setOnline(false);

  tap(screen.getByText('Stairwell'));
  tap(await screen.findByText('Chat'));
  await screen.findByText('Anything missing?');
  await waitFor(() => expect(screen.queryAllByLabelText('1 unread message').length).toBe(0));
  await allSent();
  send('The cable is short');
  await screen.findByText('Pending');
  await screen.findByText('1 waiting');

  await setOnline(true);
  await screen.findByText('Delivered');
  expect(await worker.rows(readMark)).toMatchObject([{ number: 1 }]);

  // A proxy that finds every push too large.
  globalThis.fetch = async (url, request) =>
    String(url).endsWith('/sync/push') ? new Response('{}', { status: 413 }) : nodeFetch(url, request);
  send('Bring 50 m');
  await screen.findByText('Not delivered');
  await screen.findByText('Bring 50 m');
  await setOnline(true);
  tap(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => expect(screen.getAllByText('Delivered').length).toBe(2));
  const numbers = Object.fromEntries((await admin.rows(chatMessage)).map(({ text, number }) => [number, text]));
  expect(numbers).toEqual({ 1: 'Anything missing?', 2: 'The cable is short', 3: 'Bring 50 m' });
});
