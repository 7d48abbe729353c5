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

/** The rows of a rectangular room, described in the sheet's language. */
export function rowsOfRoom(
  { position, length, width, height, parts, openings }: Room,
  language: Language,
): RowContent[] {
  if (parts.includes('walls') && !height) refuse('measurement.heightMissing', { fields: ['height'] });
  const around = `2 × (${length} + ${width})`;
  const across = `${length} × ${width}`;
  const measured = {
    walls: { formula: `${around} × ${height}`, openings },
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
