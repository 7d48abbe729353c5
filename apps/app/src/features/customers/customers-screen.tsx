import { addressLine } from '@trades/domain/customers/address';
import { type Customer, customer } from '@trades/domain/customers/customer';
import {
  Button,
  Chips,
  type Column,
  EmptyState,
  List,
  ListRow,
  Screen,
  SearchField,
  Split,
  search,
  Table,
  useTheme,
} from '@trades/ui';
import { useMemo } from 'react';
import { useFormDialog } from '../../platform/forms';
import { useTexts } from '../../platform/language';
import { clearUrlState, useListRoute, useUrlState } from '../../platform/navigation/url-state';
import { EmptyList } from '../shell/empty-list';
import { UnsentMark, WithUnsentMark } from '../shell/unsent-mark';
import { CustomerDialog } from './customer-dialog';
import { CustomerPage } from './customer-page';
import { useCustomers } from './options';
import { texts } from './texts';

const SHELVES = ['current', 'archived'] as const;

const searchedText = (row: Customer) =>
  [row.name, row.number, row.contactName, addressLine(row), row.phone, row.email].join(' ');

export function CustomersScreen() {
  const { id, listHref, open } = useListRoute('/customers', ['q', 'show', 'sort']);
  return (
    <Split
      list={<CustomerList currentId={id} onOpen={open} />}
      detail={id && <CustomerPage key={id} id={id} listHref={listHref} />}
    />
  );
}

function CustomerList({ currentId, onOpen }: { currentId?: string; onOpen(id: string): void }) {
  const t = useTexts(texts);
  const { isOffice } = useTheme();
  const [query, setQuery] = useUrlState('q', '');
  const [shelf, setShelf] = useUrlState('show', 'current', SHELVES);
  const [sort, setSort] = useUrlState('sort', 'name');
  const adding = useFormDialog(customer, 'create');
  const columns = useColumns();
  const customers = useCustomers();
  const rows = useMemo(
    () => search(customers?.filter(({ archived }) => archived === (shelf === 'archived')) ?? [], query, searchedText),
    [customers, shelf, query],
  );

  const empty = customers && (
    <EmptyList onClearFilters={(query !== '' || shelf === 'archived') && (() => clearUrlState('q', 'show'))}>
      <EmptyState
        icon="customer"
        title={t(customers.length > 0 ? 'allArchived' : 'none')}
        text={t('noneText')}
        action={isOffice && <Button label={t('add')} onPress={adding.open} />}
      />
    </EmptyList>
  );
  const toolbar = (
    <>
      <SearchField label={t('search')} value={query} onChange={setQuery} />
      {(shelf === 'archived' || customers?.some(({ archived }) => archived)) && (
        <Chips
          label={t('show')}
          hideLabel
          options={SHELVES.map((value) => ({ value, label: t(value) }))}
          value={shelf}
          onChange={setShelf}
        />
      )}
    </>
  );
  return (
    <Screen
      title={t('customers')}
      back={isOffice ? undefined : '/more'}
      layout="fill"
      toolbar={customers?.length !== 0 && toolbar}
      mainAction={<Button label={t('new')} icon="add" variant="primary" onPress={adding.open} />}
    >
      {isOffice ? (
        <Table
          label={t('customers')}
          rows={rows}
          columns={columns}
          sort={sort}
          onSort={setSort}
          currentId={currentId}
          onOpen={({ id }) => onOpen(id)}
          empty={empty}
        />
      ) : (
        <List
          rows={rows}
          empty={empty}
          renderRow={(row) => (
            <ListRow
              title={row.name}
              subtitle={addressLine(row)}
              trailing={<UnsentMark rowId={row.id} />}
              onPress={() => onOpen(row.id)}
            />
          )}
        />
      )}
      {adding.shown && <CustomerDialog onSaved={onOpen} {...adding.shown} />}
    </Screen>
  );
}

function useColumns() {
  const t = useTexts(texts);
  return useMemo(() => {
    const column = (key: 'number' | 'name' | 'city' | 'phone' | 'email', look: Partial<Column<Customer>>) => ({
      key,
      title: t(key),
      cell: (row: Customer) => `${row[key] ?? ''}`,
      sortBy: (row: Customer) => row[key] || null,
      ...look,
    });
    return [
      column('number', { width: 72, hideBelow: 400 }),
      column('name', { cell: ({ id, name }) => <WithUnsentMark rowId={id} text={name} /> }),
      column('city', { width: 180, hideBelow: 560 }),
      column('phone', { width: 180, hideBelow: 720 }),
      column('email', { width: 280, hideBelow: 1000 }),
    ];
  }, [t]);
}
