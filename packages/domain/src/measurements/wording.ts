import type { Language } from '../company/contact';
import type { Formats } from '../locale/format';
import { spellFormula } from './formula';
import { type Measurable, measure, VOB_LIMITS } from './quantity';
import { type Unit, unitLabel } from './units';
import { WORDS } from './words';

const METRIC: Unit[] = ['MTR', 'MTK', 'MTQ'];

export type Wording = ReturnType<typeof wordingOf>;

/** Spells a sheet's figures, and how they came about, for one reader. */
export function wordingOf(vobRule: boolean, language: Language, formats: Formats) {
  const words = WORDS[language];
  const figure = (quantity: string, unit: Unit) => (METRIC.includes(unit) ? formats.price : formats.quantity)(quantity);
  const amount = (quantity: string, unit: Unit) => `${figure(quantity, unit)}\u00a0${unitLabel(unit, language)}`;
  const limits = { wall: formats.quantity(VOB_LIMITS.wall), floor: formats.quantity(VOB_LIMITS.floor) };

  function openingLines(row: Measurable): string[] {
    return measure(row, vobRule).openings.map(({ name, count, width, height, area, isDeducted }) => {
      const size = `${count > 1 ? `${count} × ` : ''}${formats.editable(width, 2)} × ${formats.editable(height, 2)}`;
      const verdict = vobRule ? words[isDeducted ? 'deductedOver' : 'keptUpTo'](limits[row.surface]) : words.deducted;
      return `${name || words.openings.other}: ${size} = ${amount(area, row.unit)}, ${verdict}`;
    });
  }

  return {
    figure,
    amount,
    rule: vobRule ? words.vobRule(limits.wall, limits.floor) : words.plainRule,
    sumLabel: (unit: Unit) => `${words.sum} ${unitLabel(unit, language)}`,
    /** The formula, then a line for each opening. A plain quantity needs none. */
    working(row: Measurable): string[] {
      const openings = openingLines(row);
      const result = amount(measure(row, vobRule).result, row.unit);
      if (/^[\d.,]+$/.test(row.formula)) return openings.length > 0 ? [result, ...openings] : [];
      return [`${spellFormula(row.formula, formats)} = ${result}`, ...openings];
    },
  };
}
