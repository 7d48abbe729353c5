import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { company } from '@trades/domain/company/company';
import { field, optional, Refusal } from '@trades/kernel';
import { Button } from '@trades/ui';
import { Storage } from 'expo-sqlite/kv-store';
import * as z from 'zod';
import { InterfaceProvider } from '../../features/shell/interface-provider';
import { FormatProvider } from '../language/format';
import { DeviceContext } from '../session/device-context';
import { DecimalField, Form, FormDate, FormDecimal, FormInteger, FormPassword, FormText, useAction, useForm } from '.';

const schema = company.schema
  .pick({ name: true, iban: true, hourlyRate: true, paymentDays: true })
  .extend({ password: z.string(), since: optional(field.date()).schema });
const STORED = { name: 'Hofmann', iban: null, hourlyRate: '60', paymentDays: 14, password: '', since: null };

function Settings({ values = STORED, onSubmit = () => {}, fix }) {
  const form = useForm({ schema, values, draft: 'settings', onSubmit, fix });
  return (
    <Form form={form}>
      <FormText form={form} name="name" label="Name" />
      <FormText form={form} name="iban" label="IBAN" optional />
      <FormDecimal form={form} name="hourlyRate" label="Rate" />
      <FormInteger form={form} name="paymentDays" label="Days" />
      <FormDate form={form} name="since" label="Since" />
      <FormPassword form={form} name="password" label="Password" />
      <Button label="Save" onPress={form.submit} />
    </Form>
  );
}

const inApp = (part, userId = 'anna') => (
  <InterfaceProvider>
    <DeviceContext value={{ device: { getState: () => ({ actor: { userId } }) } }}>
      <FormatProvider place={{ country: 'DE', currency: 'EUR', timeZone: 'Europe/Berlin' }}>{part}</FormatProvider>
    </DeviceContext>
  </InterfaceProvider>
);
const box = (label) => screen.getByLabelText(label);
const type = (label, text) => fireEvent.changeText(box(label), text);
const press = (name) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => Storage.clearSync());

test('each broken rule is a sentence beside its field, in the chosen language', async () => {
  Storage.setItemSync('language', 'de');
  const onSubmit = jest.fn();
  render(inApp(<Settings onSubmit={onSubmit} />));
  const typed = { Name: ' ', IBAN: 'DE00', Rate: 'viel', Days: '400', Since: '31.2.27' };
  for (const [label, text] of Object.entries(typed)) type(label, text);
  await press('Save');
  expect(Object.keys(typed).map((label) => box(label).props.accessibilityHint)).toEqual([
    'Diese Angabe fehlt.',
    'Diese IBAN ist ungültig. Prüfen Sie sie auf Tippfehler.',
    'Geben Sie eine Zahl ein.',
    'Geben Sie höchstens 365 ein.',
    expect.stringContaining('Geben Sie ein Datum wie 31.12.'),
  ]);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a colleague’s edit flows into untouched fields, and is not among the changes', async () => {
  const onSubmit = jest.fn();
  render(inApp(<Settings onSubmit={onSubmit} />));
  type('Rate', '62,5');
  screen.rerender(
    inApp(<Settings onSubmit={onSubmit} values={{ ...STORED, name: 'Hofmann GmbH', hourlyRate: '70' }} />),
  );
  expect(box('Name')).toHaveDisplayValue('Hofmann GmbH');
  await press('Save');
  expect(onSubmit.mock.calls[0][1]).toEqual({ hourlyRate: '62.5' });
});

test('an ambiguous number shows how it was read', () => {
  render(inApp(<Settings />));
  type('Rate', '1.234');
  expect(screen.getByText('Read as 1234')).toBeOnTheScreen();
});

test('a draft comes back to its own user, without the password, until it is saved', async () => {
  render(inApp(<Settings />));
  type('Name', 'Half typed');
  type('Password', 'very secret');
  screen.unmount();
  expect(Storage.getItemSync('draft/anna/settings')).toBe('{"name":"Half typed"}');

  render(inApp(<Settings />, 'ben'));
  expect(box('Name')).toHaveDisplayValue('Hofmann');
  screen.unmount();

  render(inApp(<Settings />));
  expect(box('Name')).toHaveDisplayValue('Half typed');
  await press('Save');
  expect(Storage.getItemSync('draft/anna/settings')).toBeNull();
});

test('a refusal shows at its field, and any other failure above the form, and both keep the input', async () => {
  const onSubmit = jest
    .fn()
    .mockRejectedValueOnce(new Refusal('input.range', { fields: ['paymentDays'] }))
    .mockRejectedValueOnce(new Error('disk full'));
  render(inApp(<Settings onSubmit={onSubmit} />));
  type('Days', '30');
  await press('Save');
  expect(box('Days').props.accessibilityHint).toBe('This is outside the allowed range.');
  await press('Save');
  expect(screen.getByText(/That did not work.*disk full/)).toBeOnTheScreen();
  expect(box('Days')).toHaveDisplayValue('30');
});

test('a rejected operation opens with its values and its reason, and is settled by a save', async () => {
  const refusal = { reason: 'company.sharedPrefix', details: { prefix: 'RE' } };
  const fix = { operation: { id: 'op' }, values: { name: 'Refused' }, refusal, settle: jest.fn() };
  const onSubmit = jest.fn();
  render(inApp(<Settings fix={fix} onSubmit={onSubmit} />));
  expect(screen.getByText(/The prefix RE is used twice/)).toBeOnTheScreen();
  await press('Save');
  expect(onSubmit.mock.calls[0][1]).toEqual({ name: 'Refused' });
  expect(fix.settle).toHaveBeenCalledTimes(1);
});

test('a cell commits on leaving, and only what it can read', () => {
  const onCommit = jest.fn();
  render(inApp(<DecimalField cell label="Quantity" value="1" onCommit={onCommit} />));
  for (const text of ['2,5', 'two']) {
    type('Quantity', text);
    fireEvent(box('Quantity'), 'blur');
  }
  expect(onCommit.mock.calls).toEqual([['2.5']]);
  expect(box('Quantity')).toHaveDisplayValue('two');
  expect(screen.getByText('Enter a number.')).toBeOnTheScreen();
});

test('a refused one-tap action is explained in a toast', async () => {
  function ClockIn() {
    const act = useAction();
    return <Button label="Clock in" onPress={() => act(() => Promise.reject(new Refusal('time.alreadyRunning')))} />;
  }
  render(inApp(<ClockIn />));
  await press('Clock in');
  expect(screen.getByText(/You are already clocked in/)).toBeOnTheScreen();
});
