import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { customer } from '@trades/domain/customers/customer';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { Linking, Platform } from 'react-native';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { press, tap } from '../../../../../tests/support/phone-gestures';

test('with no signal, a worker opens their project, finds the way, and adds and ticks tasks', async () => {
  const { admin, worker } = await newFirm();
  const customerId = await admin.create(customer, { name: 'Anna Huber', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title: 'Stairwell', siteAddress: 'Altweg 1' });
  await admin.create(task, { projectId, title: 'Prime', assigneeId: worker.userId });
  await openApp(worker, '/projects');
  await setOnline(false);

  tap(await screen.findByText('Stairwell'));
  await press('Directions', 'link');
  const map = { ios: 'https://maps.apple.com/?q=Altweg%201', android: 'geo:0,0?q=Altweg%201' }[Platform.OS];
  expect(Linking.openURL).toHaveBeenCalledWith(map);

  await press('Prime', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('New task'), 'Buy tape');
  fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await screen.findByRole('checkbox', { name: 'Buy tape' });
  await waitFor(() => expect(screen.getAllByLabelText('Not sent yet').length).toBe(2));

  await setOnline(true);
  await allSent();
  const states = Object.fromEntries((await admin.rows(task)).map(({ title, done }) => [title, done]));
  expect(states).toEqual({ Prime: true, 'Buy tape': false });
});
