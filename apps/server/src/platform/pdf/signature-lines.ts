import type { Strip } from './flow';
import type { Pen } from './pen';
import { INK, LEFT, lineHeight, mm, STYLES } from './style';

const WIDTH = mm(72);

/** Room for two people to sign by hand. */
export const signatureLines = (pen: Pen, labels: string[], room = mm(24)): Strip => ({
  height: room + lineHeight(STYLES.small) + 2,
  draw(top) {
    for (const [index, label] of labels.entries()) {
      const from = index === 0 ? LEFT : pen.right - WIDTH;
      pen.rule(top + room, { from, to: from + WIDTH, color: INK.text });
      pen.write(label, STYLES.small, from, top + room + 2);
    }
  },
});
