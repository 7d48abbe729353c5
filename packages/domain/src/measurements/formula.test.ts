import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../locale/format';
import { faultOf, resultOf, spellFormula } from './formula';
import { quantityField } from './units';

const german = createFormats({ language: 'de', country: 'DE', currency: 'EUR', timeZone: 'UTC' });
const nested = (depth) => `${'('.repeat(depth)}1${')'.repeat(depth)}`;

test.each([
  ['2 x (4,20 + 3.60) * 2,5', '39'],
  ['0.1+0.2', '0.3'],
  ['2 + 3 × 4', '14'],
  ['10 - 4 − 3 – 1', '2'],
  ['100 / 5 : 2 ÷ 4', '2.5'],
  ['10 ÷ 3 × 3', '10'],
  ['2 / 3', '0.6667'],
  ['0,00005 ÷ 3 × 3', '0.0001'],
  ['-0,00005', '-0.0001'],
  ['-0,00004', '0'],
  ['3 X -(1 + ,5)', '-4.5'],
  ['2.135', '2.135'],
  ['007', '7'],
  [nested(10), '1'],
])('%s is %s', (formula, result) => expect(resultOf(formula, 4)).toBe(result));

test.each([
  ['', 'numberMissing'],
  ['4,2 ×', 'numberMissing'],
  ['2 ** 3', 'numberMissing'],
  ['()', 'numberMissing'],
  ['4 20', 'signMissing'],
  ['2(3 + 4)', 'signMissing'],
  ['(1 + 2', 'brackets'],
  ['1 + 2)', 'brackets'],
  ['1.200,5', 'character'],
  ['4 m', 'character'],
  ['1e9', 'character'],
  ['process.exit()', 'character'],
  ['1 / (2 - 2)', 'byZero'],
  ['99999 × 99999', 'tooLarge'],
  [nested(11), 'tooDeep'],
])('“%s” is refused as %s', (formula, reason) => expect(faultOf(formula)).toBe(`formula.${reason}`));

test('a formula has 500 characters at most', () => {
  expect(resultOf(`${'1/7+'.repeat(124)}16/7`, 4)).toBe('20');
  expect(faultOf(`${'1+'.repeat(250)}1`)).toBe('formula.tooLong');
});

test('a formula is spelled with proper signs, and keeps its places', () => {
  expect(spellFormula('2x(4.20+3,6)*-.5/2-1', german)).toBe('2 × (4,20 + 3,6) × −0,5 ÷ 2 − 1');
});

// Each term carries its value as a fraction of integers, and has brackets only where precedence needs them.
const OPERATORS = [
  { signs: ['+'], binds: 1, apply: ([a, b], [c, d]) => [a * d + c * b, b * d] },
  { signs: ['-', ' − '], binds: 1, apply: ([a, b], [c, d]) => [a * d - c * b, b * d] },
  { signs: ['x', '*', ' × '], binds: 2, apply: ([a, b], [c, d]) => [a * c, b * d] },
  { signs: ['/', ' ÷ '], binds: 2, apply: ([a, b], [c, d]) => [a * d, d === 0n ? 0n : b * c] },
];
const { term } = fc.letrec((tie) => ({
  term: fc.oneof({ maxDepth: 4 }, tie('number'), { arbitrary: tie('pair'), weight: 4 }),
  number: fc.tuple(fc.nat(2000), fc.constantFrom('.', ',')).map(([cents, mark]) => ({
    text: `${Math.floor(cents / 100)}${mark}${`${cents % 100}`.padStart(2, '0')}`,
    value: [BigInt(cents), 100n],
    binds: 3,
  })),
  pair: fc
    .tuple(tie('term'), fc.constantFrom(...OPERATORS), tie('term'), fc.nat())
    .map(([left, operator, right, pick]) => {
      const { signs, binds, apply } = operator;
      const written = (side, bindsMin) => (side.binds < bindsMin ? `(${side.text})` : side.text);
      const text = written(left, binds) + signs[pick % signs.length] + written(right, binds + 1);
      return { text, value: apply(left.value, right.value), binds };
    }),
}));

test('any formula, as typed and as spelled, gives what integer arithmetic gives', () => {
  const size = (value) => (value < 0n ? -value : value);
  const agrees = fc.property(term, ({ text, value: [above, below] }) => {
    if (below === 0n) return void expect(faultOf(text)).toBe('formula.byZero');
    if (size(above) > size(below) * 10n ** 9n) return void expect(faultOf(text)).toBe('formula.tooLarge');
    const rounded = (size(above) * 20_000n + size(below)) / (size(below) * 2n);
    const [whole, fraction = ''] = resultOf(text, 4).split('.');
    expect(BigInt(whole + fraction.padEnd(4, '0'))).toBe(above * below < 0n ? -rounded : rounded);
    expect(resultOf(spellFormula(text, german), 4)).toBe(resultOf(text, 4));
  });
  fc.assert(agrees, { seed: 1, numRuns: 1000 });
});

test('any text is refused by name, or gives a quantity that a quote can hold', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'00123459.,+-x/() e😀'), maxLength: 8 });
  const isHandled = fc.property(typed, (text) => {
    if (!faultOf(text)?.startsWith('formula.')) quantityField.schema.parse(resultOf(text, 4));
  });
  fc.assert(isHandled, { seed: 2, numRuns: 3000 });
});
