import type { ReactNode } from 'react';

export interface Column<Row> {
  key: string;
  title: string;
  /** Text is kept to one line. */
  cell(row: Row): ReactNode;
  /** Columns without a width share the rest. */
  width?: number;
  /** Right-aligned, in digits of one width. */
  numeric?: boolean;
  /** Makes the column sortable. Rows without a value come last. */
  sortBy?(row: Row): string | number | null;
  /** The column's cell in the totals row. */
  total?: string;
  /** Leaves the column out while the table is narrower than this. */
  hideBelow?: number;
  /** Keeps the title for screen readers only, as above a column of menus. */
  hideTitle?: boolean;
}

/** `sort` is a column's key, with a `-` before it for descending order, so that it fits in a URL. */
export function directionOf(key: string, sort: string | undefined) {
  if (sort === key) return 'ascending';
  return sort === `-${key}` ? 'descending' : undefined;
}

export function sortRows<Row>(
  rows: readonly Row[],
  columns: Column<Row>[],
  sort: string | undefined,
  language: string,
) {
  const { key, sortBy } = columns.find((column) => directionOf(column.key, sort)) ?? {};
  if (!sortBy) return rows;
  const sign = sort === key ? 1 : -1;
  const collator = new Intl.Collator(language, { numeric: true });
  return rows
    .map((row) => ({ row, value: sortBy(row) }))
    .sort(({ value: a }, { value: b }) => {
      if (a === null || b === null) return Number(a === null) - Number(b === null);
      return sign * (typeof a === 'number' && typeof b === 'number' ? a - b : collator.compare(`${a}`, `${b}`));
    })
    .map(({ row }) => row);
}
