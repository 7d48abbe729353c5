import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

export interface Face {
  font: Font;
  characters: Set<string>;
}

/** For each weight, the faces in the order in which a character is looked for. */
export type Fonts = Record<'regular' | 'bold', [Face, ...Face[]]>;

// PDFKit would set their words in the wrong order.
const RIGHT_TO_LEFT = /[\p{Script=Arabic}\p{Script=Hebrew}\p{Script=Nko}]/u;

async function openFace(file: string, keepFeatures: string[] = []): Promise<Face> {
  const whole = await readFile(createRequire(import.meta.url).resolve(file));
  const offered = (create(whole) as Font).characterSet.map((codePoint) => String.fromCodePoint(codePoint));
  const wanted = offered.filter((character) => !RIGHT_TO_LEFT.test(character)).join('');
  // Applying a font's ligatures and other features takes over half of a document's time.
  const font = create(await subsetFont(whole, wanted, { keepFeatures, noHinting: true })) as Font;

  // fontkit remembers a glyph's character from its first use. First used as part of another glyph
  // (the И in Й) it gets none, and is then missing from the searchable text of every later PDF.
  const drawn = font.characterSet.filter((codePoint) => font.glyphForCodePoint(codePoint).id !== 0);
  return { font, characters: new Set(drawn.map((codePoint) => String.fromCodePoint(codePoint))) };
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
