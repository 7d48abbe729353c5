import { type Printable, printableOf } from '@trades/domain/invoicing/print/printable';
import type { Snapshot } from '@trades/domain/invoicing/snapshot';
import { space, ThemeProvider, useTheme } from '@trades/ui';
import { memo, useState } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle, View } from 'react-native';
import { Logo } from './logo';
import { PaperTable } from './paper-table';
import { PAGES, type Sheet, useSheet } from './sheet';

const SITE_SCALE = 1.5;

/** What the PDF says, in its layout, on one sheet of any length. It needs no server. */
export const Paper = memo(function Paper({ snapshot }: { snapshot: Snapshot }) {
  const { isOffice } = useTheme();
  const [width, setWidth] = useState(0);
  const scale = isOffice ? width / PAGES[snapshot.seller.paper].width : SITE_SCALE;
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <ThemeProvider scheme="light">{scale > 0 && <Letter snapshot={snapshot} scale={scale} />}</ThemeProvider>
    </View>
  );
});

function Words({ text, style }: { text: string | string[]; style: StyleProp<TextStyle> }) {
  return text.length > 0 && <Text style={style}>{[text].flat().join('\n')}</Text>;
}

function Letter({ snapshot, scale }: { snapshot: Snapshot; scale: number }) {
  const { isOffice } = useTheme();
  const sheet = useSheet(scale);
  const printable = printableOf(snapshot);
  return (
    <View
      role="document"
      aria-label={printable.heading}
      style={[sheet.page, isOffice && { minHeight: PAGES[printable.paper].height * scale }]}
    >
      <View style={sheet.band}>
        <Words text={printable.sellerName} style={[sheet.firm, sheet.rest]} />
        {snapshot.logoHash && <Logo hash={snapshot.logoHash} style={sheet.logo} />}
      </View>
      <Parties printable={printable} sheet={sheet} />
      <View>
        <Words text={printable.heading} style={sheet.heading} />
        <Words text={printable.title} style={sheet.title} />
        <Words text={printable.references} style={sheet.aside} />
      </View>
      <Words text={printable.intro} style={sheet.body} />
      <PaperTable printable={printable} sheet={sheet} />
      <Words text={printable.taxNotes} style={sheet.body} />
      <Words text={printable.terms} style={sheet.body} />
      <Words text={printable.notes} style={sheet.body} />
      <Words text={printable.smallPrint} style={sheet.small} />
      <View style={sheet.foot}>
        <View style={sheet.footColumns}>
          {printable.footer.map((column) => (
            <Words key={column.join()} text={column} style={sheet.fine} />
          ))}
        </View>
        <Words text={printable.legalFooter} style={sheet.fine} />
      </View>
    </View>
  );
}

function Parties({ printable, sheet }: { printable: Printable; sheet: Sheet }) {
  return (
    <View style={sheet.parties}>
      <View style={sheet.window}>
        <Words text={printable.senderLine} style={[sheet.fine, sheet.sender]} />
        <Words text={printable.address} style={sheet.address} />
      </View>
      <View style={sheet.info}>
        {printable.info.map(({ label, value }) => (
          <View key={label} style={sheet.pair}>
            <Words text={label} style={sheet.aside} />
            <Words text={value} style={sheet.value} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: 'center', width: '100%', maxWidth: space(200) } });
