import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../actions/touchable';
import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { type Column, directionOf } from './columns';

const widthOf = ({ width }: { width?: number }) => (width ? { width } : { flex: 1 });

export function Cell<Row>({
  column,
  strong,
  children,
}: {
  column: Column<Row>;
  strong?: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View role="cell" style={[styles.cell, widthOf(column), column.numeric && styles.numeric]}>
      {isText ? (
        <Text numberOfLines={1} strong={strong} figures={column.numeric} style={styles.text}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

interface HeadCellProps<Row> {
  column: Column<Row>;
  sort?: string;
  onSort?(sort: string): void;
}

export function HeadCell<Row>({ column, sort, onSort }: HeadCellProps<Row>) {
  const styles = useStyles();
  const direction = directionOf(column.key, sort);
  const layout = [styles.cell, styles.head, column.numeric && styles.numeric];
  const title = (
    <Text
      variant="small"
      color={direction ? 'text' : 'secondary'}
      numberOfLines={1}
      style={[styles.title, column.hideTitle && styles.hidden]}
    >
      {column.title}
    </Text>
  );
  return (
    <View role="columnheader" aria-sort={direction} style={widthOf(column)}>
      {column.sortBy && onSort ? (
        <Touchable style={layout} onPress={() => onSort(direction === 'ascending' ? `-${column.key}` : column.key)}>
          {title}
          {direction && <Icon name={direction === 'ascending' ? 'arrowUp' : 'arrowDown'} small />}
        </Touchable>
      ) : (
        <View style={layout}>{title}</View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ size }) => ({
  cell: { flexDirection: 'row', alignItems: 'center', gap: space(1.5), paddingHorizontal: space(2) },
  numeric: { flexDirection: 'row-reverse' },
  head: { minHeight: size.row - 1 },
  text: { flexShrink: 1 },
  title: { flexShrink: 1, fontWeight: '500' },
  hidden: { opacity: 0 },
}));
