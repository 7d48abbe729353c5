import { expect, test } from 'vitest';
import { CACHE_BYTES_MAX, CACHE_FILES_MAX, surplus } from './surplus';

const DAY_MS = 24 * 60 * 60_000;
const file = (name, ageDays, sizeBytes = 1) => ({ name, sizeBytes, savedAtMs: -ageDays * DAY_MS });

function dropped(entries, { owed, kept, named }) {
  const needs = { owed: new Set(owed), kept: new Set(kept), named: new Set(named) };
  return surplus(entries, needs, 0).map(({ name }) => name);
}

test('without a record, a download goes at once, and an own file only after 30 days and once it is not owed', () => {
  const entries = [file('a-full', 0), file('b-own', 29), file('c-own', 31), file('d-own', 400)];
  expect(dropped(entries, { owed: ['d'] })).toEqual(['a-full', 'c-own']);
});

test('the oldest go when the cache is full, but never what is owed or kept', () => {
  const half = CACHE_BYTES_MAX / 2;
  const entries = ['a-full', 'b-full', 'c-full', 'd-full', 'e-own'].map((name, index) => file(name, 40 + index, half));
  expect(dropped(entries, { named: 'abcde', kept: ['d'], owed: ['e'] })).toEqual(['c-full']);

  const hashes = Array.from({ length: CACHE_FILES_MAX + 1 }, (_, index) => `${index}`);
  const many = hashes.map((hash, index) => file(`${hash}-thumbnail`, index));
  expect(dropped(many, { named: hashes })).toEqual([`${CACHE_FILES_MAX}-thumbnail`]);
});
