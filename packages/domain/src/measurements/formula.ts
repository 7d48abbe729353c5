import { Refusal, refuse } from '@trades/kernel';
import Big from 'big.js';
import type { Formats } from '../locale/format';

export const FORMULA_LENGTH_MAX = 500;
export const NESTING_MAX = 10;
const RESULT_MAX = 1e9;

/** A quotient stays a fraction until the end, so that 10 ÷ 3 × 3 is 10. */
type Fraction = [above: Big, below: Big];
type Operators = Record<string, (left: Fraction, right: Fraction) => Fraction>;

const SUMS: Operators = {
  '+': ([a, b], [c, d]) => [a.times(d).plus(c.times(b)), b.times(d)],
  '−': ([a, b], [c, d]) => [a.times(d).minus(c.times(b)), b.times(d)],
};
const PRODUCTS: Operators = {
  '×': ([a, b], [c, d]) => [a.times(c), b.times(d)],
  '÷': ([a, b], [c, d]) => (c.eq(0) ? refuse('formula.byZero') : [a.times(d), b.times(c)]),
};

const isNumber = (token: string) => /^\d/.test(token);

// Either mark is always the decimal one: 2.135 is the height of a door in every language.
const tokensOf = (formula: string): string[] =>
  formula
    .replace(/[x*·]/gi, '×')
    .replace(/[/:]/g, '÷')
    .replace(/[-–]/g, '−')
    .replace(/,/g, '.')
    .replace(/(^|\D)\.(?=\d)/g, (_, before) => `${before}0.`)
    .match(/\d+(?:\.\d+)?|\S/g) ?? [];

function calculate(tokens: string[]): Fraction {
  function chain(operators: Operators, operand: () => Fraction): Fraction {
    let value = operand();
    for (let apply = operators[tokens[0] ?? '']; apply; apply = operators[tokens[0] ?? '']) {
      tokens.shift();
      value = apply(value, operand());
    }
    return value;
  }

  function sum(depth: number): Fraction {
    if (depth > NESTING_MAX) refuse('formula.tooDeep');
    const value = chain(SUMS, () => chain(PRODUCTS, () => signed(depth)));
    const end = tokens.shift();
    if (end === (depth === 0 ? undefined : ')')) return value;
    return refuse(end === undefined || end === ')' ? 'formula.brackets' : 'formula.signMissing');
  }

  function signed(depth: number): Fraction {
    const sign = tokens[0] === '−' && tokens.shift() ? -1 : 1;
    const token = tokens.shift() ?? '';
    if (token !== '(' && !isNumber(token)) refuse('formula.numberMissing');
    const [above, below] = token === '(' ? sum(depth + 1) : [Big(token), Big(1)];
    return [above.times(sign), below];
  }

  return sum(0);
}

/** The exact result, rounded once, with halves away from zero. Refuses a formula that cannot be read. */
export function resultOf(formula: string, places: number): string {
  if (formula.length > FORMULA_LENGTH_MAX) refuse('formula.tooLong');
  const tokens = tokensOf(formula);
  if (tokens.some((token) => !/^[\d+−×÷()]/.test(token))) refuse('formula.character');
  const [above, below] = calculate(tokens);
  if (above.abs().gt(below.abs().times(RESULT_MAX))) refuse('formula.tooLarge');
  const Rounded = Object.assign(Big(), { DP: places, RM: Big.roundHalfUp });
  return Rounded(above).div(below).toFixed();
}

/** The reason for which `resultOf` would refuse, if any. */
export function faultOf(formula: string): string | undefined {
  try {
    resultOf(formula, 0);
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.reason;
    throw error;
  }
}

/** With proper signs, even spacing and the reader's decimal mark: `2 × (4,20 + 3,60)`. */
export function spellFormula(formula: string, formats: Formats): string {
  const mark = formats.editable('0.5').charAt(1);
  return tokensOf(formula)
    .map((token, index, tokens) => {
      if (isNumber(token)) return token.replace('.', mark);
      const followsValue = /[\d)]$/.test(tokens[index - 1] ?? '');
      return followsValue && token !== ')' ? ` ${token} ` : token;
    })
    .join('');
}
