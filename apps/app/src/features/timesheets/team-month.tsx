import { useQuery } from '@tanstack/react-query';
import { listBalances } from '@trades/domain/timesheets/api';
import { figureText } from '@trades/domain/timesheets/wording';
import { WORDS } from '@trades/domain/timesheets/words';
import { Avatar, ListRow, Notice, Stack, Table, useTheme } from '@trades/ui';
import { router } from 'expo-router';
import { useFormat, useLanguage, useTexts } from '../../platform/language';
import { useUrlState } from '../../platform/navigation/url-state';
import { catchUp } from '../../platform/session/catch-up';
import { useOpenDevice } from '../../platform/session/device-context';
import { useMonth } from './month';
import { texts } from './texts';
import { useWorkMonths } from './use-timesheet';

// Each with the table's width below which it is left out.
const HOUR_COLUMNS = [
  ['worked', 0],
  ['credited', 940],
  ['target', 700],
  ['difference', 0],
  ['balance', 0],
] as const;

export function TeamMonth() {
  const t = useTexts(texts);
  const format = useFormat();
  const words = WORDS[useLanguage().language];
  const { isOffice } = useTheme();
  const { device, client } = useOpenDevice();
  const { month } = useMonth();
  const [sort, setSort] = useUrlState('sort', 'person');
  const months = useWorkMonths(month);
  const { data, isPaused, failureCount } = useQuery({
    // Asked again whenever the month's own figures move.
    queryKey: ['balances', month, months?.map(({ minutes }) => minutes.difference)],
    queryFn: () => catchUp(device).then(() => client.call(listBalances, { month })),
    enabled: months !== undefined,
    gcTime: 0,
  });

  const rows = (months ?? []).map((row) => {
    const balance = data?.balances.find(({ userId }) => userId === row.id)?.minutes ?? null;
    return { ...row, minutes: { ...row.minutes, balance } };
  });
  type Line = (typeof rows)[number];
  const hrefOf = ({ id }: Line) => `/timesheets/${id}?month=${month}`;

  const renderRow = (row: Line) => {
    const balance = figureText('balance', row.minutes.balance);
    return (
      <ListRow
        key={row.id}
        leading={<Avatar name={row.name} />}
        title={row.name}
        subtitle={balance && t('balanceIs', { balance })}
        value={format.duration(row.minutes.worked)}
        href={hrefOf(row)}
      />
    );
  };

  return (
    <Stack>
      {!data && (isPaused || failureCount > 0) && <Notice icon="offline" text={t('balancesOffline')} />}
      {isOffice ? (
        <Table
          label={words.timesheets}
          rows={rows}
          sort={sort}
          onSort={setSort}
          onOpen={(row) => router.push(hrefOf(row))}
          columns={[
            { key: 'person', title: words.person, cell: ({ name }) => name, sortBy: ({ name }) => name },
            ...(['vacationDays', 'sickDays'] as const).map((key) => ({
              key,
              title: words[key],
              width: 116,
              numeric: true,
              hideBelow: 840,
              cell: (row: Line) => (row[key] > 0 ? format.quantity(`${row[key]}`) : ''),
              sortBy: (row: Line) => row[key],
            })),
            ...HOUR_COLUMNS.map(([key, hideBelow]) => ({
              key,
              title: words.minutes[key],
              width: key === 'balance' ? 150 : 96,
              numeric: true,
              hideBelow,
              cell: ({ minutes }: Line) => figureText(key, minutes[key]),
              sortBy: ({ minutes }: Line) => minutes[key],
            })),
          ]}
        />
      ) : (
        <Stack gap={0}>{rows.map(renderRow)}</Stack>
      )}
    </Stack>
  );
}
