import { type KeyboardEvent, type ReactNode, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View, type ViewProps } from 'react-native';
import { Touchable } from '../actions/touchable';
import { useHost } from '../host/host';
import { Checkbox } from '../inputs/checkbox';
import { useScroller } from '../page/scroller';
import { makeStyles } from '../theme/theme';
import { space } from '../theme/tokens';
import { type Column, sortRows } from './columns';
import { Rows } from './rows';
import { stepIndex } from './step-index';
import { Cell, HeadCell } from './table-cells';

interface TableProps<Row> {
  label: string;
  rows: readonly Row[];
  columns: Column<Row>[];
  /** A column's key, with a `-` before it for descending order. */
  sort?: string;
  onSort?(sort: string): void;
  /** A click, or Enter. */
  onOpen?(row: Row): void;
  /** The open row. */
  currentId?: string;
  /** Adds a checkbox to each row, named by `labelOf`. */
  selection?: { ids: readonly string[]; onChange(ids: string[]): void; labelOf(row: Row): string };
  /** Shown in place of the table while there are no rows. */
  empty?: ReactNode;
}

/** Its rows are one stop for Tab: the arrow keys move, Enter opens and Space selects. */
export function Table<Row extends { id: string }>(props: TableProps<Row>) {
  const { label, sort, onSort, onOpen, currentId, selection } = props;
  const styles = useStyles();
  const { word, language } = useHost();
  const line = [styles.line, !useScroller() && styles.edgeToEdge];
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [cursorId, setCursorId] = useState<string>();

  const rows = useMemo(
    () => sortRows(props.rows, props.columns, sort, language),
    [props.rows, props.columns, sort, language],
  );
  const columns = props.columns.filter(({ hideBelow = 0 }) => width >= hideBelow);
  const hasTotals = columns.some(({ total }) => total !== undefined);
  const cursor = rows.findIndex(({ id }) => id === (cursorId ?? currentId));
  // Opening a row can draw the table anew, and the keys should go on from that row.
  const wantsFocus = useRef(cursor >= 0);
  const selected = new Set(selection?.ids);
  const selectedCount = rows.filter(({ id }) => selected.has(id)).length;

  function toggle({ id }: Row) {
    selection?.onChange(selected.has(id) ? selection.ids.filter((each) => each !== id) : [...selection.ids, id]);
  }

  function steer(event: KeyboardEvent, row: Row, index: number) {
    const next = stepIndex(event.key, index, rows.length);
    if (event.target !== event.currentTarget || (next === undefined && event.key !== ' ')) return;
    event.preventDefault();
    if (next === undefined) return toggle(row);
    wantsFocus.current = next !== index;
    setCursorId(rows[next]?.id);
  }

  // The row that a key moved to may only be drawn once the list has scrolled to it.
  function takeFocus(view: View | null) {
    if (!view || !wantsFocus.current) return;
    wantsFocus.current = false;
    view.focus();
  }

  function renderRow(row: Row, index: number) {
    const marked = row.id === currentId || selected.has(row.id);
    const shared: ViewProps = { role: 'row', 'aria-rowindex': index + 2, style: [line, marked && styles.marked] };
    const cells = (
      <>
        {selection && (
          <View role="cell">
            <Checkbox
              label={selection.labelOf(row)}
              hideLabel
              skipTab
              value={selected.has(row.id)}
              onChange={() => toggle(row)}
            />
          </View>
        )}
        {columns.map((column) => (
          <Cell key={column.key} column={column}>
            {column.cell(row)}
          </Cell>
        ))}
      </>
    );
    if (!onOpen && !selection) return <View {...shared}>{cells}</View>;
    return (
      <Touchable
        {...shared}
        ref={index === cursor ? takeFocus : undefined}
        aria-current={row.id === currentId}
        skipTab={index !== Math.max(cursor, 0)}
        activeStyle={marked ? styles.marked : undefined}
        onKeyDown={(event) => steer(event, row, index)}
        onPress={() => {
          setCursorId(row.id);
          (onOpen ?? toggle)(row);
        }}
      >
        {cells}
      </Touchable>
    );
  }

  if (rows.length === 0 && props.empty) return props.empty;
  return (
    <View
      role="table"
      aria-label={label}
      aria-rowcount={rows.length + (hasTotals ? 2 : 1)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.table}
    >
      <View role="row" aria-rowindex={1} style={[line, styles.band]}>
        {selection && (
          <View role="cell">
            <Checkbox
              label={word('selectAll')}
              hideLabel
              value={selectedCount > 0 && (selectedCount === rows.length || 'mixed')}
              onChange={(all) => selection.onChange(all ? rows.map(({ id }) => id) : [])}
            />
          </View>
        )}
        {columns.map((column) => (
          <HeadCell key={column.key} column={column} sort={sort} onSort={onSort} />
        ))}
      </View>
      <Rows role="rowgroup" rows={rows} keyOf={({ id }) => id} renderRow={renderRow} shownIndex={cursor} />
      {hasTotals && (
        <View role="row" aria-rowindex={rows.length + 2} style={[line, styles.band]}>
          {selection && <View role="cell" style={styles.noCheckbox} />}
          {columns.map((column) => (
            <Cell key={column.key} column={column} strong>
              {column.total}
            </Cell>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color, size }) => ({
  table: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  edgeToEdge: { paddingHorizontal: size.gutter - space(2) },
  // Its upper hairline lies on the one above it, where there is one.
  band: { marginTop: -1, borderTopWidth: 1, backgroundColor: color.ground },
  marked: { backgroundColor: color.actionTint },
  noCheckbox: { width: size.control },
}));
