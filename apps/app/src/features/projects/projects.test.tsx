import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { customer } from '@trades/domain/customers/customer';
import { project } from '@trades/domain/projects/project';
import { task } from '@trades/domain/projects/task';
import { Linking, Platform } from 'react-native';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';

const press = (element) => fireEvent.press(element, { preventDefault() {} });

test('with no signal, a worker opens their project, finds the way, and adds and ticks tasks', async () => {
  const { admin, worker } = await newFirm();
  const customerId = await admin.create(customer, { name: 'Anna Huber', country: 'DE' });
  const projectId = await admin.create(project, { customerId, title: 'Stairwell', siteAddress: 'Altweg 1' });
  await admin.create(task, { projectId, title: 'Prime', assigneeId: worker.userId });
  await openApp(worker, '/projects');
  await setOnline(false);

  press(await screen.findByText('Stairwell'));
  press(await screen.findByRole('link', { name: 'Directions' }));
  const map = { ios: 'https://maps.apple.com/?q=Altweg%201', android: 'geo:0,0?q=Altweg%201' }[Platform.OS];
  expect(Linking.openURL).toHaveBeenCalledWith(map);

  press(await screen.findByRole('checkbox', { name: 'Prime' }));
  fireEvent.changeText(screen.getByLabelText('New task'), 'Buy tape');
  fireEvent(screen.getByLabelText('New task'), 'submitEditing');
  await screen.findByRole('checkbox', { name: 'Buy tape' });
  await waitFor(() => expect(screen.getAllByLabelText('Not sent yet')).toHaveLength(2));

  await setOnline(true);
  await allSent();
  const states = Object.fromEntries((await admin.rows(task)).map(({ title, done }) => [title, done]));
  expect(states).toEqual({ Prime: true, 'Buy tape': false });
});
