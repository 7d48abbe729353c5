import type { Voice } from '@trades/domain/invoicing/print/voice';
import type { RecordFile } from '@trades/domain/media/api';
import { type Signature, signature } from '@trades/domain/signatures/signature';
import type { Strip } from '../../platform/pdf/flow';
import { oneLine } from '../../platform/pdf/letterhead';
import type { Pen } from '../../platform/pdf/pen';
import { INK, LEFT, lineHeight, mm, STYLES } from '../../platform/pdf/style';

const BOX = { width: mm(72), height: mm(28) };

export const imageOf = ({ id, image }: Signature): RecordFile => ({
  entity: signature.name,
  rowId: id,
  field: 'image',
  hash: image,
});

export function signatureStrip(
  pen: Pen,
  { signerName, signedAt }: Signature,
  jpeg: Buffer | undefined,
  { words, formats }: Voice,
): Strip {
  const lines = pen.wrap(`${oneLine(signerName)}\n${formats.dateTime(signedAt)}`, STYLES.value, pen.right - LEFT);
  return {
    height: BOX.height + 3 + lines.length * lineHeight(STYLES.value),
    draw(top) {
      const base = top + BOX.height;
      if (jpeg) pen.pdf.image(jpeg, LEFT, top, { fit: [BOX.width, BOX.height] });
      else pen.write(words.notUploaded, STYLES.small, LEFT, base - mm(6));
      pen.rule(base, { to: LEFT + BOX.width, color: INK.text });
      pen.writeLines(lines, STYLES.value, LEFT, base + 3);
    },
  };
}
