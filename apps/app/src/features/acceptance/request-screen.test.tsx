import { act, fireEvent, screen } from '@testing-library/react-native';
import { customer } from '@trades/domain/customers/customer';
import { document } from '@trades/domain/invoicing/document';
import { signature } from '@trades/domain/signatures/signature';
import { NativeModules } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { askForSignature, quoteFor } from '../../../../../tests/support/acceptance';
import { HOUSE_OWNER } from '../../../../../tests/support/drafts';
import { allSent, newFirm, openApp, setOnline } from '../../../../../tests/support/phone';
import { press } from '../../../../../tests/support/phone-gestures';

const ONE_PIXEL = 'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';
NativeModules.RNSVGSvgViewModule.toDataURL = (_view, _options, done) => done(ONE_PIXEL);

test('offline, a consumer reads the notice in their own language, asks for an early start and signs', async () => {
  const { admin, worker } = await newFirm();
  const { quoteId } = await quoteFor(admin, worker, await admin.create(customer, HOUSE_OWNER));
  await askForSignature(admin, quoteId);
  await openApp(worker);
  await setOnline(false);

  await press(/Quote AN-/, 'link');
  await press('Hand to the customer');
  await screen.findByText('Widerrufsbelehrung');
  await press(/Ich verlange ausdrücklich/, 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Ihr Name'), 'Anna Huber');
  await press('Weiter zur Unterschrift');
  fireEvent(await screen.findByTestId('fitted'), 'layout', { nativeEvent: { layout: { width: 360, height: 500 } } });
  const stroke = [20, 120, 220].map((x) => ({ x, y: 60 }));
  await act(async () => fireGestureHandler(getByGestureTestId('ink'), stroke));
  await press('Unterschreiben');
  await screen.findByText('Expressly asked for');

  await setOnline(true);
  await allSent();
  expect(await admin.rows(document)).toMatchObject([{ status: 'accepted' }]);
  expect(await admin.rows(signature)).toMatchObject([{ signerName: 'Anna Huber', shown: { wantsEarlyStart: true } }]);
});
