import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { Linking } from 'react-native';
import { HOUSE_OWNER } from '../../../../../tests/support/drafts';
import { newFirm, openApp } from '../../../../../tests/support/phone';
import { fill, press } from '../../../../../tests/support/phone-gestures';

test('a quote is written in a sheet, issued, and its PDF handed to the phone', async () => {
  const { admin } = await newFirm();
  await admin.create(customer, HOUSE_OWNER);
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openApp(admin, '/quotes');

  await press('New quote');
  await press('Customer', 'combobox');
  fireEvent.press(await screen.findByText('Anna Huber'));
  await press('Create draft');
  await press('Add item');
  await fill({ Description: 'Wand streichen', Qty: '2,5', 'Unit price': '19.99' });
  await press('Done');
  await press('Send');
  await screen.findByText(/No mail server is set up/);
  await press('Issue and print');

  await screen.findByText(/^Quote AN-\d{4}-0001$/);
  expect(await admin.rows(document)).toMatchObject([{ status: 'issued', gross: '59.48' }]);
  await waitFor(() => expect(opened).toHaveBeenCalled());
  expect((await fetch(opened.mock.calls[0][0])).headers.get('content-type')).toBe('application/pdf');
});
