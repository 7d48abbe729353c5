import type { Content } from '@trades/domain/reports/content';
import { type Strip, space } from '../../platform/pdf/flow';
import type { Pen } from '../../platform/pdf/pen';
import { INK, LEFT, lineHeight, mm, STYLES } from '../../platform/pdf/style';
import type { Printable } from './printable';

type Photo = Content['photos'][number];

const GAP = mm(5);
const CAPTION_GAP = 3;
const HEIGHT_MAX = mm(60);
// As on the screen.
const PENS = { red: '#FF2D20', yellow: '#FFD60A', blue: '#0A84FF' };
const PEN_WIDTHS_PER_SIDE = 130;

function drawStrokes({ pdf }: Pen, { width, height, strokes }: Photo, x: number, y: number, scale: number): void {
  pdf.save().translate(x, y).scale(scale).rect(0, 0, width, height).clip();
  pdf
    .lineWidth(Math.max(width, height) / PEN_WIDTHS_PER_SIDE)
    .lineCap('round')
    .lineJoin('round');
  for (const { ink, points } of strokes) pdf.path(`M${points[0]}L${points.join('L')}`).stroke(PENS[ink]);
  pdf.restore();
}

/** Two photos abreast, each with what was drawn on it and its caption. */
export function photoStrips(pen: Pen, { content: { photos }, pictures, words }: Printable): Strip[] {
  const columnWidth = (pen.right - LEFT - GAP) / 2;

  function cellOf(photo: Photo, column: number) {
    const x = LEFT + column * (columnWidth + GAP);
    const scale = Math.min(columnWidth / photo.width, HEIGHT_MAX / photo.height);
    const [width, height] = [photo.width * scale, photo.height * scale];
    const caption = photo.caption ? pen.wrap(photo.caption.replace(/\s+/g, ' '), STYLES.small, columnWidth) : [];
    const jpeg = pictures.get(photo.id);
    return {
      height: height + CAPTION_GAP + caption.length * lineHeight(STYLES.small),
      draw(top: number) {
        if (jpeg) {
          pen.pdf.image(jpeg, x, top, { width, height });
          drawStrokes(pen, photo, x, top, scale);
        } else {
          pen.pdf.rect(x, top, width, height).lineWidth(0.5).stroke(INK.line);
          pen.write(words.notUploaded, STYLES.small, x + GAP, top + GAP);
        }
        pen.writeLines(caption, STYLES.small, x, top + height + CAPTION_GAP);
      },
    };
  }

  return photos.flatMap((_photo, index) => {
    if (index % 2 === 1) return [];
    const cells = photos.slice(index, index + 2).map(cellOf);
    const row: Strip = {
      height: Math.max(...cells.map(({ height }) => height)),
      draw(top) {
        for (const cell of cells) cell.draw(top);
      },
    };
    return [space(index === 0 ? 6 : 10), row];
  });
}
