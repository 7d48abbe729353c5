import type { ReactNode } from 'react';
import { Rows, type RowsProps } from './rows';

interface ListProps<Row> extends Pick<RowsProps<Row>, 'rows' | 'renderRow' | 'header'> {
  /** The open row, which is kept in view. */
  currentId?: string;
  /** Shown below the header while there are no rows. */
  empty?: ReactNode;
}

export function List<Row extends { id: string }>({ rows, renderRow, header, currentId, empty }: ListProps<Row>) {
  return (
    <Rows
      rows={rows}
      keyOf={({ id }) => id}
      renderRow={renderRow}
      shownIndex={rows.findIndex(({ id }) => id === currentId)}
      header={
        <>
          {header}
          {rows.length === 0 && empty}
        </>
      }
    />
  );
}
