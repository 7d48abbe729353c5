import { expect, test } from 'vitest';
import { inOrder, keysToMoveDown } from './line';

function afterMoving(keys, index) {
  const lines = keys.map((sortKey, place) => ({ id: 'abcd'[place], sortKey }));
  const changes = keysToMoveDown(lines, index);
  const moved = lines.map((line) => changes.find(({ id }) => id === line.id) ?? line);
  return inOrder(moved)
    .map(({ id }) => id)
    .join('');
}

test.each([[['a0', 'a1', 'a2', 'a3']], [['a0', 'a1', 'a1', 'a2']], [['a0', 'a0', 'a0', 'a0']]])(
  'a line moves by one place and no further than the ends, with the keys %j',
  (keys) => {
    expect([-1, 0, 1, 2, 3].map((index) => afterMoving(keys, index))).toEqual(['abcd', 'bacd', 'acbd', 'abdc', 'abcd']);
  },
);
