import { leaveAccount } from '@trades/domain/absences/leave';
import { Avatar, ListRow, Stack, Table, useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { useMemberOptions } from '../team/names';
import { ACCOUNT_FIGURES } from './leave-account';
import { texts } from './texts';
import { useLeaveRecords } from './use-leave';
import { useAbsenceWords } from './words';
import { useYear } from './year';

export function TeamLeave() {
  const t = useTexts(texts);
  const words = useAbsenceWords();
  const { isOffice } = useTheme();
  const { year } = useYear();
  const [sort, setSort] = useUrlState('sort', 'person');
  const people = useMemberOptions();
  const recordsOf = useLeaveRecords();
  const rows = useMemo(
    () =>
      recordsOf ? people.map(({ value: id, label: name }) => ({ id, name, ...leaveAccount(recordsOf(id), year) })) : [],
    [people, recordsOf, year],
  );
  type Account = (typeof rows)[number];
  const hrefOf = ({ id }: Account) => `/absences/${id}?year=${year}`;

  if (!isOffice) {
    return (
      <Stack gap={0}>
        {rows.map((row) => (
          <ListRow
            key={row.id}
            leading={<Avatar name={row.name} />}
            title={row.name}
            subtitle={row.left === undefined ? t('noEntitlement') : t('leaveLeft', { days: words.days(row.left) })}
            href={hrefOf(row)}
          />
        ))}
      </Stack>
    );
  }
  return (
    <Table
      label={t('accounts')}
      rows={rows}
      sort={sort}
      onSort={setSort}
      onOpen={(row) => router.push(hrefOf(row))}
      columns={[
        { key: 'person', title: t('person'), cell: ({ name }) => name, sortBy: ({ name }) => name },
        ...ACCOUNT_FIGURES.map((key) => ({
          key,
          title: t(key),
          width: key === 'taken' ? 170 : 104,
          numeric: true,
          hideBelow: key === 'carried' || key === 'entitled' ? 720 : 0,
          cell: (row: Account) => words.figure(row[key]) || '–',
          sortBy: (row: Account) => row[key] ?? null,
        })),
      ]}
    />
  );
}
