import type { DocumentKind } from './fields';

export const documentNumber = (
  prefixes: Record<`${DocumentKind}Prefix`, string>,
  kind: DocumentKind,
  year: number,
  serial: number,
): string => `${prefixes[`${kind}Prefix`]}-${year}-${String(serial).padStart(4, '0')}`;
