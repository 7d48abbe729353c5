import { createHash } from 'node:crypto';
import { v7 } from 'uuid';

/** Every choice of a run follows from its seed. */
export function seeded(seed) {
  let drawn = 0;
  const bytes = () => createHash('sha256').update(`${seed}/${drawn++}`).digest();
  const below = (limit) => bytes().readUInt32BE() % limit;
  return {
    below,
    chance: (percent) => below(100) < percent,
    pick: (items) => items[below(items.length || 1)],
    id: () => v7({ msecs: drawn, random: bytes() }),
    word: () => `text ${drawn++}`,
  };
}
