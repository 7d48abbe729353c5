import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { keepInView } from '../host/keyboard';
import { useScroller } from '../page/scroller';

// Recycled rows stand in the page in any order, which Tab and screen readers follow. Short lists are spared that.
const PLAIN_ROWS_MAX = 60;

export interface RowsProps<Row> extends Pick<ViewProps, 'id' | 'role' | 'aria-label'> {
  rows: readonly Row[];
  keyOf(row: Row): string;
  /** A long list hands a row's component to another row, so it must keep no state of its own. */
  renderRow(row: Row, index: number): ReactElement;
  /** The row to keep in view. */
  shownIndex?: number;
  /** Scrolls with the rows. */
  header?: ReactElement;
}

/** Scrolls by itself, unless it stands in a body that scrolls. */
export function Rows<Row>(props: RowsProps<Row>) {
  const inScroller = useScroller() !== undefined;
  if (inScroller || props.rows.length <= PLAIN_ROWS_MAX) return <PlainRows {...props} scrolls={!inScroller} />;
  return <RecycledRows {...props} />;
}

function PlainRows<Row>({
  rows,
  keyOf,
  renderRow,
  shownIndex,
  header,
  scrolls,
  ...rest
}: RowsProps<Row> & { scrolls: boolean }) {
  const content = rows.map((row, index) => (
    <View key={keyOf(row)} ref={index === shownIndex ? keepInView : undefined}>
      {renderRow(row, index)}
    </View>
  ));
  if (!scrolls)
    return (
      <View {...rest}>
        {header}
        {content}
      </View>
    );
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.hug} {...rest}>
      {header}
      {content}
    </ScrollView>
  );
}

function RecycledRows<Row>({ rows, keyOf, renderRow, shownIndex = -1, header, ...rest }: RowsProps<Row>) {
  const list = useRef<FlashListRef<Row>>(null);
  const [loaded, setLoaded] = useState(false);
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (!loaded || shownIndex < 0 || !list.current) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (shownIndex > startIndex && shownIndex < endIndex) return;
    void list.current.scrollToIndex({ index: shownIndex, viewPosition: shownIndex <= startIndex ? 0 : 1 });
  }, [loaded, shownIndex]);

  return (
    <View style={[styles.hug, { height }]}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={header}
        // Otherwise a new first row would arrive out of sight, above the old one.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setLoaded(true)}
        {...rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({ hug: { flexGrow: 0, flexShrink: 1 } });
