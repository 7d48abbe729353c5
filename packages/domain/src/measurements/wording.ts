import type { Language } from '../company/contact';
import type { Formats } from '../locale/format';
import { spellFormula } from './formula';
import type { Opening } from './opening';
import { type Measurable, measure, VOB_LIMITS } from './quantity';
import type { Sheet } from './sheet';
import { type Unit, unitLabel } from './units';
import { WORDS } from './words';

const METRIC: Unit[] = ['MTR', 'MTK', 'MTQ'];

export function spellOpening({ name, count, width, height }: Opening, language: Language, formats: Formats): string {
  const size = `${formats.editable(width, 2)} × ${formats.editable(height, 2)}`;
  return `${name || WORDS[language].openings.other}: ${count > 1 ? `${count} × ` : ''}${size}`;
}

export type Wording = ReturnType<typeof wordingOf>;

/** Spells a sheet's figures, and how they came about, for one reader. */
export function wordingOf(vobRule: boolean, language: Language, formats: Formats) {
  const words = WORDS[language];
  const figure = (quantity: string, unit: Unit) => (METRIC.includes(unit) ? formats.price : formats.quantity)(quantity);
  const amount = (quantity: string, unit: Unit) => `${figure(quantity, unit)}\u00a0${unitLabel(unit, language)}`;
  const limits = { wall: formats.quantity(VOB_LIMITS.wall), floor: formats.quantity(VOB_LIMITS.floor) };

  function openingLines(row: Measurable): string[] {
    return measure(row, vobRule).openings.map(({ area, isDeducted, ...each }) => {
      const verdict = vobRule ? words[isDeducted ? 'deductedOver' : 'keptUpTo'](limits[row.surface]) : words.deducted;
      return `${spellOpening(each, language, formats)} = ${amount(area, row.unit)}, ${verdict}`;
    });
  }

  return {
    figure,
    amount,
    rule: vobRule ? words.vobRule(limits.wall, limits.floor) : words.plainRule,
    sum: ({ unit, quantity }: Sheet['sums'][number]) => ({
      label: `${words.sum} ${unitLabel(unit, language)}`,
      value: figure(quantity, unit),
      strong: true,
    }),
    /** The formula, then a line for each opening. A plain quantity needs none. */
    working(row: Measurable): string[] {
      const openings = openingLines(row);
      const result = amount(measure(row, vobRule).result, row.unit);
      if (/^[\d.,]+$/.test(row.formula)) return openings.length > 0 ? [result, ...openings] : [];
      return [`${spellFormula(row.formula, formats)} = ${result}`, ...openings];
    },
  };
}
