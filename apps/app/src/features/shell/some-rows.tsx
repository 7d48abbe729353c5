import { Button, makeStyles, space, Text } from '@trades/ui';
import { Fragment, type ReactNode, useState } from 'react';
import { useTexts } from '../../platform/language';
import { EmptyList } from './empty-list';
import { texts } from './texts';

const ROWS_PER_STEP = 50;

interface SomeRowsProps<Row> {
  /** Absent for the instant of the first read. */
  rows: readonly Row[] | undefined;
  /** The sentence for no rows. */
  none?: string;
  firstCount?: number;
  children(row: Row): ReactNode;
}

/** The rows of a section. A page cannot recycle them, so a long run is shown in steps. */
export function SomeRows<Row extends { id: string }>({ rows, none, firstCount = 8, children }: SomeRowsProps<Row>) {
  const t = useTexts(texts);
  const styles = useStyles();
  const [shownCount, setShownCount] = useState(firstCount);
  if (!rows) return null;
  const count = Math.min(ROWS_PER_STEP, rows.length - shownCount);
  return (
    <>
      {rows.length === 0 && (
        <EmptyList>
          <Text color="secondary" style={styles.none}>
            {none}
          </Text>
        </EmptyList>
      )}
      {rows.slice(0, shownCount).map((row) => (
        <Fragment key={row.id}>{children(row)}</Fragment>
      ))}
      {count > 0 && (
        <Button
          label={t('showMore', { count })}
          variant="quiet"
          onPress={() => setShownCount(shownCount + ROWS_PER_STEP)}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(() => ({ none: { paddingTop: space(3) } }));
