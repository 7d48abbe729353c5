import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { documentLine, inOrder } from '@trades/domain/invoicing/line';
import { measurement } from '@trades/domain/measurements/measurement';
import { addSite } from '../../../../../tests/support/measurements';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { fill, press } from '../../../../../tests/support/phone-gestures';
import { sheetPath, sheetsPath } from './paths';

test('a worker measures with no signal, and the office copies the rows to a quote without prices', async () => {
  const { admin, worker } = await newFirm();
  await openApp(worker, sheetsPath(await addSite(admin, worker)));
  await setOnline(false);
  await press('New sheet');

  await press('Add room');
  await fill({ Room: 'Bad', Length: '4,20', Width: '3.60', Height: '2,5' });
  await press('Floor', 'checkbox');
  await press('Door');
  await fill({ Width: '2,01', Height: '2,135' }, within(await screen.findByLabelText('Openings')));
  await press('Save');
  await screen.findByText('49,83');

  await press('Add row');
  await fill({ Description: 'Nische', 'Quantity or formula': '1,5' });
  await press('Times');
  await press('Save');
  await screen.findByText('A number is missing.');
  fireEvent.changeText(screen.getByDisplayValue('1,5×'), '1,5×2');
  await press('Save');
  await screen.findByText('52,83');
  await setOnline(true);
  await allSent();
  screen.unmount();

  const [sheet] = await admin.rows(measurement);
  await openApp(admin, sheetPath(sheet.id));
  await press('More actions');
  await press('Copy to quote', 'menuitem');
  await waitFor(async () => expect(await admin.rows(documentLine)).toHaveLength(5));
  expect(inOrder(await admin.rows(documentLine)).map((line) => [line.description, line.quantity, line.price])).toEqual([
    ['Bad', null, null],
    ['Wände', '34.71', null],
    ['Decke', '15.12', null],
    ['Sockelleisten', '15.6', null],
    ['Nische', '3', null],
  ]);
});
