import { field } from '@trades/kernel';
import * as z from 'zod';

/** A ceiling counts as a wall. */
export const SURFACES = ['wall', 'floor'] as const;
export type Surface = (typeof SURFACES)[number];

export const OPENINGS_MAX = 30;
export const OPENING_NAME_LENGTH_MAX = 60;

/** In metres. */
export const dimension = field.decimal(4, { min: 0.001, max: 1000 }).schema;

export const opening = z.object({
  name: field.text(OPENING_NAME_LENGTH_MAX).schema,
  count: field.int(1, 999).schema,
  width: dimension,
  height: dimension,
});
export type Opening = z.infer<typeof opening>;
