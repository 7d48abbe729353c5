import { isBlank } from '@trades/domain/invoicing/line';
import { hasPrice } from '@trades/domain/invoicing/totals';
import { WORDS } from '@trades/domain/invoicing/words';
import { makeStyles, Select, space, Text, useTheme, WhenNear } from '@trades/ui';
import { memo, type ReactNode } from 'react';
import { type TextInputKeyPressEvent, View } from 'react-native';
import { DecimalField } from '../../../platform/forms';
import { SavedText } from '../../../platform/forms/saved-text';
import { useFormat, useLanguage, useTexts } from '../../../platform/language';
import { LineMenu, type LineProps, linePropsOf, useLineFields } from './line-fields';
import { texts } from './texts';
import type { Editing } from './use-editing';
import { useFocusAt } from './use-focus-at';

const COLUMNS = ['position', 'description', 'quantity', 'unit', 'price', 'tax', 'total'] as const;
const FIGURES: readonly string[] = ['quantity', 'price', 'total'];

export function LineGrid({ editing }: { editing: Editing }) {
  const t = useTexts(texts);
  const styles = useStyles();
  const { size } = useTheme();
  const lines = linePropsOf(editing);
  const labels = WORDS[useLanguage().language].columns;
  return (
    <View role="table" aria-label={t('lines')}>
      <View role="row" style={[styles.row, styles.head]}>
        {COLUMNS.map((column) => (
          <View key={column} role="columnheader" style={styles[column]}>
            <Text
              variant="small"
              color="secondary"
              align={FIGURES.includes(column) ? 'right' : undefined}
              style={column === 'position' ? styles.count : styles.plain}
            >
              {labels[column]}
            </Text>
          </View>
        ))}
        <View style={styles.menu} />
      </View>
      <WhenNear estimatedRowHeight={size.row + 1} wantedIndex={lines.findIndex(({ spot }) => spot)}>
        {lines.map((props) => (
          <GridRow key={props.line.id} {...props} />
        ))}
      </WhenNear>
    </View>
  );
}

const GridRow = memo(function GridRow(props: LineProps) {
  const { line, position, total, actions, spot } = props;
  const t = useTexts(texts);
  const styles = useStyles();
  const format = useFormat();
  const fields = useLineFields(props);
  const refOf = useFocusAt(spot);

  function steer(field: string, event: TextInputKeyPressEvent) {
    const { key, altKey, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    const isMove = altKey && (key === 'ArrowUp' || key === 'ArrowDown');
    if (!isMove && (key !== 'Enter' || shiftKey || isComposing)) return;
    event.preventDefault();
    if (isMove) actions.move(line.id, key === 'ArrowUp' ? -1 : 1);
    else actions.goDown({ rowId: line.id, field });
  }

  const box = (field: string) => ({ cell: true, ref: refOf(field) });
  const textBox = (field: string) => ({
    ...box(field),
    onKeyPress: (event: TextInputKeyPressEvent) => steer(field, event),
  });
  const cells: Partial<Record<(typeof COLUMNS)[number], ReactNode>> = {
    position: (
      <Text color="secondary" figures style={styles.count}>
        {position}
      </Text>
    ),
    description: (
      <SavedText
        {...fields.description}
        {...textBox('description')}
        placeholder={fields.description.label}
        autoFocus={position === '1' && isBlank(line)}
      />
    ),
    ...(hasPrice(line) && {
      quantity: <DecimalField {...fields.quantity} {...textBox('quantity')} placeholder="–" />,
      unit: <Select {...fields.unit} {...box('unit')} />,
      price: <DecimalField {...fields.price} {...textBox('price')} placeholder="–" />,
      tax: <Select {...fields.tax} {...box('taxCategory')} />,
      total: (
        <Text figures align="right" style={styles.plain}>
          {total && format.amount(total)}
        </Text>
      ),
    }),
  };

  return (
    <View role="row" aria-label={t('line', { position })} style={styles.row}>
      {COLUMNS.map((column) => (
        <View key={column} role="cell" style={styles[column]}>
          {cells[column]}
        </View>
      ))}
      <View role="cell" style={styles.menu}>
        <LineMenu {...props} />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ color, size }) => ({
  row: { flexDirection: 'row', paddingVertical: space(0.5), borderBottomWidth: 1, borderColor: color.line },
  head: { backgroundColor: color.ground },
  plain: { paddingVertical: space(1.5), paddingHorizontal: size.inset + 1 },
  count: { paddingVertical: space(1.5), paddingLeft: space(1) },
  position: { width: space(8) },
  description: { flex: 1 },
  quantity: { width: space(20) },
  unit: { width: space(19) },
  price: { width: space(24) },
  tax: { width: space(19) },
  total: { width: space(25) },
  menu: { width: size.control },
}));
