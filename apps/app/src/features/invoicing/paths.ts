import type { DocumentKind, WRITABLE_KINDS } from '@trades/domain/invoicing/fields';

export type ListKind = (typeof WRITABLE_KINDS)[number];

/** Every kind of invoice is listed and worded as an invoice. */
export const listKindOf = (kind: DocumentKind): ListKind => (kind === 'quote' ? 'quote' : 'invoice');

export const listPath = (kind: DocumentKind): string => `/${listKindOf(kind)}s`;

export const documentPath = (id: string): string => `/documents/${id}`;
