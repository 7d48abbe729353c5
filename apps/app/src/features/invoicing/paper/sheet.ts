import { useTheme } from '@trades/ui';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

/** In points, like every length of the paper: they are those of the PDF. */
export const PAGES = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };

export type Sheet = ReturnType<typeof useSheet>;

/** The paper's styles at `scale` pixels to the point. On a phone it reflows, so that it stays readable. */
export function useSheet(scale: number) {
  const { color, shadow, isOffice } = useTheme();
  return useMemo(() => {
    const pt = (points: number) => points * scale;
    const type = (size: number, ink = color.text) => ({ fontSize: pt(size), lineHeight: pt(size * 1.32), color: ink });
    const bold = { fontWeight: '600' } as const;
    const figures = (width: number) => ({ width: pt(width), textAlign: 'right' as const });
    return StyleSheet.create({
      page: {
        gap: pt(12),
        backgroundColor: color.surface,
        boxShadow: shadow,
        ...(isOffice
          ? { paddingTop: pt(45), paddingRight: pt(57), paddingBottom: pt(28), paddingLeft: pt(71) }
          : { padding: pt(12) }),
      },
      band: { flexDirection: 'row', alignItems: 'center', gap: pt(14), minHeight: pt(isOffice ? 62 : 30) },
      logo: { maxWidth: '38%', height: pt(isOffice ? 62 : 36) },
      parties: isOffice
        ? { flexDirection: 'row', gap: pt(56), minHeight: pt(148), paddingTop: pt(23) }
        : { gap: pt(12) },
      window: isOffice ? { width: pt(227), paddingTop: pt(22) } : {},
      sender: { marginBottom: pt(3), paddingBottom: pt(2), borderBottomWidth: 1, borderColor: color.line },
      info: { flexGrow: 1, flexShrink: 1, gap: pt(2) },
      pair: { flexDirection: 'row', justifyContent: 'space-between', gap: pt(6) },
      row: { flexDirection: 'row', gap: pt(6), paddingVertical: pt(5), borderBottomWidth: 1, borderColor: color.line },
      rule: { borderColor: color.text },
      sums: { alignSelf: 'flex-end', width: isOffice ? '55%' : '100%', gap: pt(4), paddingTop: pt(8) },
      grandTotal: { paddingTop: pt(4), borderTopWidth: 1, borderColor: color.text },
      foot: { marginTop: 'auto', gap: pt(4), paddingTop: pt(6), borderTopWidth: 1, borderColor: color.line },
      footColumns: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: pt(8) },
      rest: { flex: 1 },

      position: { width: pt(24) },
      description: { flex: 1 },
      quantity: figures(46),
      unit: { width: pt(42) },
      price: figures(60),
      tax: figures(44),
      total: figures(68),

      firm: { ...type(15), ...bold },
      heading: { ...type(17), ...bold },
      title: { ...type(11), ...bold },
      address: type(10.5),
      body: type(9.5),
      strong: { ...type(9.5), ...bold },
      aside: type(9, color.secondary),
      value: { ...type(9), flex: 1, textAlign: 'right' },
      columnHead: { ...type(8.5, color.secondary), ...bold },
      small: type(8.25, color.secondary),
      fine: type(isOffice ? 7 : 8.25, color.secondary),
    });
  }, [scale, color, shadow, isOffice]);
}
