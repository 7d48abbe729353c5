import Big from 'big.js';
import { resultOf } from './formula';
import type { Opening, Surface } from './opening';
import type { Unit } from './units';

/** VOB/C, section 5 of each trade's standard: the largest single opening that is not deducted, in m². */
export const VOB_LIMITS: Record<Surface, string> = { wall: '2.5', floor: '0.5' };

export interface Measurable {
  formula: string;
  unit: Unit;
  surface: Surface;
  openings: Opening[];
}

export const isArea = (unit: Unit | null): boolean => unit === 'MTK';

/** The trade reckons areas to two places. Anything else keeps all four of a quantity. */
const placesOf = (unit: Unit) => (isArea(unit) ? 2 : 4);

/** The result and each deduction are rounded by themselves, so that the printed figures add up. */
export function measure({ formula, unit, surface, openings }: Measurable, vobRule: boolean) {
  const result = resultOf(formula, placesOf(unit));
  const judged = (isArea(unit) ? openings : []).map((each) => {
    const single = Big(each.width).times(each.height);
    const area = single.times(each.count).round(placesOf(unit), Big.roundHalfUp).toFixed();
    return { ...each, area, isDeducted: !vobRule || single.gt(VOB_LIMITS[surface]) };
  });
  const quantity = judged.reduce((rest, { area, isDeducted }) => (isDeducted ? rest.minus(area) : rest), Big(result));
  return { result, openings: judged, quantity: quantity.toFixed() };
}
