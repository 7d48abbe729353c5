import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

export interface Face {
  font: Font;
  /** Of each character that the font can draw, at size 1. */
  widths: Map<string, number>;
}

/** For each weight, the faces in the order in which a character is looked for. */
export type Fonts = Record<'regular' | 'bold', [text: Face, signs: Face]>;

// PDFKit would set their words in the wrong order.
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

async function openFace(file: string, keepFeatures: string[] = []): Promise<Face> {
  const whole = await readFile(createRequire(import.meta.url).resolve(file));
  const offered = (create(whole) as Font).characterSet.map((codePoint) => String.fromCodePoint(codePoint));
  const wanted = offered.filter((character) => !RIGHT_TO_LEFT.test(character)).join('');
  // Applying a font's ligatures and other features takes over half of a document's time, and even empty tables cost.
  const dropTables = keepFeatures.length === 0 ? ['GSUB', 'GPOS'] : [];
  const font = create(await subsetFont(whole, wanted, { keepFeatures, dropTables, noHinting: true })) as Font;

  const widths = new Map<string, number>();
  for (const codePoint of font.characterSet) {
    const { id, advanceWidth } = font.glyphForCodePoint(codePoint);
    if (id !== 0) widths.set(String.fromCodePoint(codePoint), advanceWidth / font.unitsPerEm);
  }
  return { font, widths };
}

/** Slow, so keep the result. Source Sans has figures of one width, and DejaVu the technical signs that it lacks. */
export async function openFonts(): Promise<Fonts> {
  const [regular, bold, signs] = await Promise.all([
    openFace('@expo-google-fonts/source-sans-3/400Regular/SourceSans3_400Regular.ttf'),
    // Kerning shows at the size of a heading.
    openFace('@expo-google-fonts/source-sans-3/600SemiBold/SourceSans3_600SemiBold.ttf', ['kern']),
    openFace('dejavu-fonts-ttf/ttf/DejaVuSans.ttf'),
  ]);
  return { regular: [regular, signs], bold: [bold, signs] };
}
