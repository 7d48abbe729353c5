import { sum } from '@trades/domain/invoicing/totals';
import { type Column, Table } from '@trades/ui';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useFormat, useTexts } from '../../../platform/language';
import { useUrlState } from '../../../platform/navigation/url-state';
import { documentPath, type ListKind } from '../paths';
import { texts } from '../texts';
import { SummaryStatus } from './document-row';
import type { Summary } from './use-summaries';

export function DocumentsTable({ kind, rows }: { kind: ListKind; rows: readonly Summary[] }) {
  const t = useTexts(texts);
  const format = useFormat();
  const [sort, setSort] = useUrlState('sort', '-date');

  const columns = useMemo((): Column<Summary>[] => {
    const text = (read: (row: Summary) => string | null) => ({
      cell: (row: Summary) => read(row) ?? '–',
      sortBy: read,
    });
    const money = (read: (row: Summary) => string | null) => ({
      numeric: true,
      width: 132,
      cell: (row: Summary) => read(row) && format.money(read(row) ?? '0'),
      sortBy: (row: Summary) => read(row) && Number(read(row)),
      total: format.money(sum(rows.map((row) => read(row) ?? 0)).toFixed()),
    });
    const hasMailNews = rows.some(({ delivery }) => delivery && delivery.state !== 'accepted');
    return [
      {
        key: 'number',
        title: t('number'),
        width: 136,
        total: t('count', { count: rows.length }),
        ...text((row) => row.number),
      },
      { key: 'customer', title: t('customer'), ...text((row) => row.customerName) },
      { key: 'title', title: t('title'), hideBelow: 1150, ...text((row) => row.title) },
      {
        key: 'date',
        title: t('date'),
        width: 108,
        hideBelow: 780,
        cell: (row) => row.issueDate && format.date(row.issueDate),
        sortBy: (row) => row.recency,
      },
      {
        key: 'due',
        title: t(`due.${kind}`),
        width: 108,
        hideBelow: 1040,
        cell: (row) => row.dueDate && format.date(row.dueDate),
        sortBy: (row) => row.dueDate,
      },
      {
        key: 'state',
        title: t('state'),
        width: hasMailNews ? 236 : 152,
        cell: (row) => <SummaryStatus summary={row} />,
        sortBy: (row) => row.state,
      },
      { key: 'total', title: t('total'), ...money((row) => row.gross) },
      ...(kind === 'invoice'
        ? [{ key: 'balance', title: t('balance'), hideBelow: 900, ...money((row) => row.balance) }]
        : []),
    ];
  }, [t, format, kind, rows]);

  return (
    <Table
      label={t(`list.${kind}`)}
      rows={rows}
      columns={columns}
      sort={sort}
      onSort={setSort}
      onOpen={({ id }) => router.push(documentPath(id))}
    />
  );
}
