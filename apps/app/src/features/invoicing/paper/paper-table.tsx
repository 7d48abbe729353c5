import type { Printable } from '@trades/domain/invoicing/print/printable';
import type { PrintedRow } from '@trades/domain/invoicing/print/rows';
import { present } from '@trades/domain/locale/present';
import { useTheme, WhenNear } from '@trades/ui';
import { memo } from 'react';
import { Text, View } from 'react-native';
import { joined } from '../../../platform/language';
import type { Sheet } from './sheet';

export function PaperTable({ printable: { columns, rows, sums }, sheet }: { printable: Printable; sheet: Sheet }) {
  const { isOffice } = useTheme();
  const showsTax = columns.some(({ key }) => key === 'tax');
  const heads = columns.filter(({ key }) => isOffice || ['position', 'description', 'total'].includes(key));
  return (
    <View>
      <View style={[sheet.row, sheet.rule]}>
        {heads.map(({ key, label }) => (
          <Text key={key} style={[sheet.columnHead, sheet[key]]}>
            {label}
          </Text>
        ))}
      </View>
      <WhenNear estimatedRowHeight={sheet.body.lineHeight + 2 * sheet.row.paddingVertical}>
        {rows.map(({ id, carried: _carried, details, ...cells }) => (
          <PaperRow key={id} {...cells} details={details.join('\n')} showsTax={showsTax} sheet={sheet} />
        ))}
      </WhenNear>
      <View style={sheet.sums}>
        {sums.map(({ label, value, strong }) => (
          <View key={label} style={[sheet.pair, strong && sheet.grandTotal]}>
            <Text style={[strong ? sheet.strong : sheet.body, sheet.rest]}>{label}</Text>
            <Text style={strong ? sheet.strong : sheet.body}>{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

/** Plain strings, so that a row that says the same is not drawn again. */
type PaperRowProps = Omit<PrintedRow, 'id' | 'carried' | 'details'> & {
  details: string;
  showsTax: boolean;
  sheet: Sheet;
};

const PaperRow = memo(function PaperRow({ kind, details, showsTax, sheet, ...cells }: PaperRowProps) {
  const { isOffice } = useTheme();
  const type = kind === 'heading' ? sheet.strong : sheet.body;
  const figures = isOffice ? present<keyof typeof cells>('quantity', 'unit', 'price', showsTax && 'tax') : [];
  const reckoning =
    !isOffice && cells.unit && joined(`${cells.quantity} ${cells.unit} × ${cells.price}`, showsTax && cells.tax);
  const smallPrint = present(reckoning, details).join('\n');
  return (
    <View style={sheet.row}>
      <Text style={[type, sheet.position]}>{cells.position}</Text>
      <View style={sheet.description}>
        <Text style={type}>{cells.description}</Text>
        {smallPrint ? <Text style={sheet.small}>{smallPrint}</Text> : null}
      </View>
      {[...figures, 'total' as const].map((key) => (
        <Text key={key} style={[type, sheet[key]]}>
          {cells[key]}
        </Text>
      ))}
    </View>
  );
});
