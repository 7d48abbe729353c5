import type { Face, Fonts } from './fonts';
import { INK, LEFT, lineHeight, RIGHT_MARGIN, type Style } from './style';

// Soft hyphens, direction marks and the like arrive with pasted text, and have no shape.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const PLACEHOLDER = '\ufffd';
const AFTER_BREAK = /(?<=[^§] |\p{L}[-/])(?! )/u;

/** Measures and draws single lines. PDFKit's own wrapping knows neither a second font nor a row that spans pages. */
export class Pen {
  /** The characters that were asked for and that no font has. */
  readonly undrawable = new Set<string>();
  /** The edge of the text. */
  readonly right: number;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {
    this.right = pdf.page.width - RIGHT_MARGIN;
  }

  /** Without kerning, which is too slight to matter and would need the text laid out. */
  width(text: string, style: Style): number {
    let width = 0;
    for (const run of this.runs(text, style)) {
      for (const character of run.text) width += run.face.widths.get(character) ?? 0;
    }
    return width * style.size;
  }

  wrap(text: string, style: Style, widthMax: number): string[] {
    // Adding widths up is not exact, and a column can be just as wide as its text.
    const room = widthMax + 0.01;
    const visible = text.replace(INVISIBLE, '').replace(/\t/g, '  ');
    return visible.split(/[\n\u2028\u2029]/).flatMap((paragraph) => {
      if (this.width(paragraph, style) <= room) return [paragraph];
      const words = paragraph.split(AFTER_BREAK);
      const pieces = words.flatMap((word) => (this.width(word.trimEnd(), style) > room ? [...word] : [word]));
      const lines: string[] = [];
      let line = '';
      for (const piece of pieces) {
        if (line && this.width((line + piece).trimEnd(), style) > room) {
          lines.push(line.trimEnd());
          line = '';
        }
        line += piece;
      }
      return [...lines, line];
    });
  }

  /** `x` is the edge that the text is aligned to. */
  write(text: string, style: Style, x: number, top: number, align: 'left' | 'right' = 'left'): void {
    let left = align === 'left' ? x : x - this.width(text, style);
    for (const run of this.runs(text, style)) {
      this.pdf.font(run.face.font, style.size).fillColor(style.color);
      this.pdf.text(run.text, left, top + style.size, { lineBreak: false, baseline: 'alphabetic' });
      left = this.pdf.x;
    }
  }

  writeLines(lines: string[], style: Style, x: number, top: number, align?: 'right'): void {
    for (const [index, line] of lines.entries()) this.write(line, style, x, top + index * lineHeight(style), align);
  }

  rule(y: number, { from = LEFT, to = this.right, color = INK.line } = {}): void {
    this.pdf.moveTo(from, y).lineTo(to, y).lineWidth(0.5).stroke(color);
  }

  private runs(text: string, { weight }: Style): { face: Face; text: string }[] {
    const runs: { face: Face; text: string }[] = [];
    for (const wanted of text.replace(INVISIBLE, '').replace(/[\t\n]/g, ' ')) {
      const found = this.fonts[weight].find(({ widths }) => widths.has(wanted));
      if (!found) this.undrawable.add(wanted);
      const face = found ?? this.fonts[weight][1];
      const character = found ? wanted : PLACEHOLDER;
      const last = runs.at(-1);
      if (last?.face === face) last.text += character;
      else runs.push({ face, text: character });
    }
    return runs;
  }
}
