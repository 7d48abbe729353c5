import * as z from 'zod';

export type Storage = 'id' | 'text' | 'int' | 'decimal' | 'date' | 'instant' | 'bool' | 'json';

/**
 * What deleting the referenced row does: `cascade` deletes this row too, `clear` empties the
 * field, and `archive` keeps the referenced row, archived, because it has history.
 */
export type OnDelete = 'cascade' | 'clear' | 'archive';

/** What a file that a device makes may be. */
export interface FileKind {
  name: string;
  bytesMax: number;
  /** Media types. */
  types: readonly string[];
}

export interface Field<Value = unknown> {
  storage: Storage;
  schema: z.ZodType<Value>;
  nullable?: true;
  adminOnly?: true;
  /** The value of a new row that does not name this field. */
  initial?: Value;
  references?: { entity: string; onDelete: OnDelete };
  file?: FileKind;
}

// PostgreSQL refuses NUL and lone surrogates, and no font draws the other control characters.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

export const cleanText = (text: string): string => text.replace(UNSTORABLE, '').normalize().trim();

const text = (lengthMax: number) => z.string().overwrite(cleanText).max(lengthMax);
const stored = <Value>(storage: Storage, schema: z.ZodType<Value>): Field<Value> => ({ storage, schema });
// Lower case, as PostgreSQL gives ids back: they are compared as text.
const id = () => stored('id', z.uuid().lowercase());
const inKnownYears = (value: string) => value >= '1900' && value < '2200';

export const fileHash = z.string().regex(/^[0-9a-f]{64}$/);

export const field = {
  id,
  ref: (entity: string, onDelete: OnDelete): Field<string> => ({ ...id(), references: { entity, onDelete } }),
  /** Text that may be empty. */
  text: (lengthMax: number) => initially('', stored('text', text(lengthMax))),
  /** Text that must not be empty. */
  name: (lengthMax: number) => stored('text', text(lengthMax).min(1)),
  /** Text in a fixed format, such as an e-mail address. */
  format: (schema: z.ZodType<string>) => stored('text', schema),
  oneOf: <const Values extends [string, ...string[]]>(...values: Values) =>
    stored<Values[number]>('text', z.literal(values)),
  bool: () => initially(false, stored('bool', z.boolean())),
  int: (min: number, max: number) => stored('int', z.int().min(min).max(max)),
  /** An exact number as text, spelled the one way that PostgreSQL gives back unchanged. */
  decimal: (places: number, { min = -1e12, max = 1e12 } = {}) =>
    stored(
      'decimal',
      z
        .string()
        .regex(new RegExp(`^(?!-[0.]+$)-?(0|[1-9]\\d{0,11})(\\.\\d{1,${places}})?$`), {
          error: 'input.decimal',
          abort: true,
        })
        .refine((value) => Number(value) >= min && Number(value) <= max, 'input.range'),
    ),
  date: () => stored('date', z.iso.date().refine(inKnownYears, 'input.range')),
  /** UTC with milliseconds, as `toISOString` writes it, so that instants sort as text. */
  instant: () => stored('instant', z.iso.datetime({ precision: 3 }).refine(inKnownYears, 'input.range')),
  /** The SHA-256 of a file. The device that writes it uploads the file after the record. */
  file: (kind: FileKind): Field<string> => ({ ...stored('text', fileHash), file: kind }),
  json: <Value>(schema: z.ZodType<Value>) => stored('json', schema),
};

export function initially<Value>(initial: NoInfer<Value>, base: Field<Value>): Field<Value> & { initial: Value } {
  return { ...base, initial };
}

export function optional<Value>(base: Field<Value>): Field<Value | null> & { initial: null } {
  return { ...base, schema: base.schema.nullable(), nullable: true, initial: null };
}

/** Never sent to a worker, whose device holds the field's initial value instead. */
export function adminOnly<Hidden extends Field & { initial: unknown }>(base: Hidden): Hidden {
  return { ...base, adminOnly: true };
}
