import { entity, field, isAdmin, optional, type Row } from '@trades/kernel';
import { generateKeyBetween, generateNKeysBetween } from 'fractional-indexing';
import { checkDraft, document } from './document';
import { lineFields } from './fields';
import { checkTax } from './tax';

export const documentLine = entity('document_lines', {
  fields: {
    documentId: field.ref('documents', 'cascade'),
    ...lineFields,
    source: optional(field.oneOf('hours', 'quote_line', 'report_item', 'measurement_row')),
    /** Empty for hours: each of those entries points at this line instead. */
    sourceId: optional(field.id()),
  },
  workerSees: 'none',
  together: [
    ['quantity', 'unit'],
    ['price', 'pricePer'],
    ['taxCategory', 'taxPercent'],
  ],
  edit: {
    fields: Object.keys(lineFields) as (keyof typeof lineFields)[],
    createWith: ['documentId', 'source', 'sourceId'],
    deletable: true,
    allow: isAdmin,
    guard: async (row, read) => checkDraft(await read.get(document, row.documentId)),
  },
  check: checkTax,
});

export type DocumentLine = Row<typeof documentLine>;

type Sorted = Pick<DocumentLine, 'id' | 'sortKey'>;

/** Two devices can give two lines the same key, and then the id decides. */
export const inOrder = <Line extends Sorted>(lines: readonly Line[]): Line[] =>
  [...lines].sort((a, b) => ((a.sortKey === b.sortKey ? a.id < b.id : a.sortKey < b.sortKey) ? -1 : 1));

/** The key of a line that follows all of `lines`. */
export const sortKeyAfter = (lines: readonly Sorted[]): string =>
  generateKeyBetween(inOrder(lines).at(-1)?.sortKey, null);

/** The new keys that put the line at `index` of `ordered` after the next one. */
export function keysToMoveDown(ordered: readonly DocumentLine[], index: number): { id: string; sortKey: string }[] {
  const [moved, passed, ...rest] = index < 0 ? [] : ordered.slice(index);
  if (!moved || !passed) return [];
  // No key lies between two equal ones, so the lines that share it move along.
  const shifted = [moved, ...rest.filter(({ sortKey }) => sortKey === passed.sortKey)];
  const keys = generateNKeysBetween(passed.sortKey, rest[shifted.length - 1]?.sortKey, shifted.length);
  return shifted.map(({ id }, place) => ({ id, sortKey: keys[place] as string }));
}

/** A line that was added and never filled in. */
export const isBlank = ({ kind, description, quantity, price }: DocumentLine): boolean =>
  kind === 'item' && description === '' && quantity === null && price === null;
