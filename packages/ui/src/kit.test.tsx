import { act, fireEvent, render, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, Dialog, Menu, MultiChips, Screen, Select, Table, UiProvider, useToast } from '.';

const host = { language: 'de', word: (word) => word, open: jest.fn(), goBack: jest.fn(), WindowTitle: () => null };
const show = (part) => render(<UiProvider host={host}>{part}</UiProvider>);
const press = (role, name) => userEvent.press(screen.getByRole(role, { name }));

test('a button ignores taps until its work has ended', async () => {
  let finish = () => {};
  const save = jest.fn(
    () =>
      new Promise((resolve) => {
        finish = resolve;
      }),
  );
  show(<Button label="Save" onPress={save} />);
  await press('button', 'Save');
  await press('button', 'Save');
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => finish());
  await press('button', 'Save');
  await act(async () => finish());
  expect(save).toHaveBeenCalledTimes(2);
});

test('links and the way back go through the host', async () => {
  show(<Screen title="Roof" back="/projects" mainAction={<Button label="Hours" href="/time" />} />);
  await press('link', 'Hours');
  await press('button', 'back');
  expect(host.open).toHaveBeenCalledWith('/time');
  expect(host.goBack).toHaveBeenCalledWith('/projects');
});

test('a select in a dialog finds one of thousands without accents, and leaves the dialog open', async () => {
  const options = Array.from({ length: 3000 }, (_, value) => ({ value, label: `Müller ${value}` }));
  const [onChange, onClose] = [jest.fn(), jest.fn()];
  show(
    <Dialog title="Project" onClose={onClose}>
      <Select label="Customer" options={options} value={null} onChange={onChange} />
    </Dialog>,
  );
  await press('combobox', 'Customer');
  fireEvent.changeText(screen.getByLabelText('search'), '2999 muller');
  await press('option', 'Müller 2999');
  expect(onChange).toHaveBeenCalledWith(2999);
  expect(screen.queryByRole('option')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('a select offers to create what was not found', async () => {
  const options = Array.from({ length: 9 }, (_, value) => ({ value, label: `Müller ${value}` }));
  const create = { label: 'New customer', onPress: jest.fn() };
  show(<Select label="Customer" options={options} value={null} onChange={() => {}} create={create} />);
  await press('combobox', 'Customer');
  fireEvent.changeText(screen.getByLabelText('search'), 'Yilmaz ');
  await press('button', 'New customer');
  await waitFor(() => expect(create.onPress).toHaveBeenCalledWith('Yilmaz'));
});

test('a menu has closed by the time its item runs', async () => {
  const onPress = jest.fn(() => screen.queryAllByRole('menuitem').length);
  show(<Menu items={[false, { label: 'Copy', onPress }]} />);
  await press('button', 'moreActions');
  await press('menuitem', 'Copy');
  await waitFor(() => expect(onPress).toHaveReturnedWith(0));
});

test('a toast shows once while a dialog is open, and Undo takes it away', async () => {
  const onUndo = jest.fn();
  function Task() {
    const toast = useToast();
    return (
      <Dialog title="Task" onClose={() => {}}>
        <Button label="Delete" onPress={() => toast({ text: 'Deleted', onUndo })} />
      </Dialog>
    );
  }
  show(<Task />);
  await press('button', 'Delete');
  expect(within(screen.getByLabelText('Task')).getByText('Deleted')).toBeOnTheScreen();
  await press('button', 'undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('chips add to a choice and take from it', async () => {
  const onChange = jest.fn();
  const options = ['Painter', 'Roofer'].map((label) => ({ value: label, label }));
  show(<MultiChips label="Trades" options={options} value={['Painter']} onChange={onChange} />);
  await press('checkbox', 'Roofer');
  await press('checkbox', 'Painter');
  expect(onChange.mock.calls).toEqual([[['Painter', 'Roofer']], [[]]]);
});

test('a table sorts both ways with empty values last, and selects all', async () => {
  const rows = ['Zander', null, 'Öhler', 'Adler'].map((name) => ({ id: `${name}`, name }));
  const columns = [{ key: 'name', title: 'Name', cell: ({ id }) => `Firm ${id}`, sortBy: ({ name }) => name }];
  function Customers() {
    const [sort, setSort] = useState('name');
    const [ids, onChange] = useState([]);
    return (
      <Table
        label="Customers"
        rows={rows}
        columns={columns}
        sort={sort}
        onSort={setSort}
        selection={{ ids, onChange, labelOf: ({ id }) => id }}
      />
    );
  }
  const order = () => screen.getAllByText(/^Firm/).map(({ props }) => props.children.slice(5));
  show(<Customers />);
  expect(order()).toEqual(['Adler', 'Öhler', 'Zander', 'null']);
  await press('button', 'Name');
  expect(order()).toEqual(['Zander', 'Öhler', 'Adler', 'null']);

  await press('checkbox', 'Adler');
  expect(screen.getByRole('checkbox', { name: 'selectAll' })).toBePartiallyChecked();
  await press('checkbox', 'selectAll');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
});
