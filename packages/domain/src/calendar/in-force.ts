/** The row that began last, but not after `at`. Of two that began together, the one made later. */
export function inForce<Row extends { id: string }, Start extends string | number>(
  rows: readonly Row[],
  startOf: (row: Row) => Start,
  at: Start,
): Row | undefined {
  let latest: Row | undefined;
  for (const row of rows) {
    const start = startOf(row);
    if (start > at) continue;
    if (!latest || start > startOf(latest) || (start === startOf(latest) && row.id > latest.id)) latest = row;
  }
  return latest;
}
