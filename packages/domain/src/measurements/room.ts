import { refuse } from '@trades/kernel';
import * as z from 'zod';
import type { Language } from '../company/contact';
import { type RowContent, rowContent } from './measurement';
import { dimension } from './opening';
import { WORDS } from './words';

export const ROOM_PARTS = ['walls', 'ceiling', 'floor', 'skirting'] as const;

export const room = z.object({
  position: rowContent.shape.position.pipe(z.string().min(1)),
  length: dimension,
  width: dimension,
  /** Only the walls need it. */
  height: dimension.nullable(),
  parts: z.array(z.enum(ROOM_PARTS)).min(1),
  /** In the walls. */
  openings: rowContent.shape.openings,
});
export type Room = z.infer<typeof room>;

/** As the trade writes it: 2.5 is 2.50. */
function metres(value: string): string {
  const [whole, fraction = ''] = value.split('.');
  return `${whole}.${fraction.padEnd(2, '0')}`;
}

/** The rows of a rectangular room, described in the sheet's language. */
export function rowsOfRoom(
  { position, length, width, height, parts, openings }: Room,
  language: Language,
): RowContent[] {
  if (parts.includes('walls') && !height) refuse('measurement.heightMissing', { fields: ['height'] });
  const around = `2 × (${metres(length)} + ${metres(width)})`;
  const across = `${metres(length)} × ${metres(width)}`;
  const measured = {
    walls: { formula: `${around} × ${height && metres(height)}`, openings },
    ceiling: { formula: across },
    floor: { formula: across, surface: 'floor' },
    skirting: { formula: around, unit: 'MTR' },
  } as const;
  return ROOM_PARTS.filter((part) => parts.includes(part)).map((part) => ({
    position,
    description: WORDS[language].parts[part],
    unit: 'MTK',
    surface: 'wall',
    openings: [],
    ...measured[part],
  }));
}

/** The next room is most likely as high as the last one. */
export const lastRoomHeight = (rows: readonly RowContent[]): string | null =>
  rows.flatMap(({ formula }) => /^2 × \([\d.]+ \+ [\d.]+\) × ([\d.]+)$/.exec(formula)?.[1] ?? []).at(-1) ?? null;

/** Numbers a name that is taken, since rows with one position stand as one room. */
export function unusedName(name: string, rows: readonly RowContent[], count = 1): string {
  const numbered = count === 1 ? name : `${name} ${count}`;
  return rows.some(({ position }) => position === numbered) ? unusedName(name, rows, count + 1) : numbered;
}
