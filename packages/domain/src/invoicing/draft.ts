import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import type { Reader } from '@trades/kernel';
import { stringify } from 'safe-stable-stringify';
import { type Company, company } from '../company/company';
import type { Language } from '../company/contact';
import { type Customer, customer } from '../customers/customer';
import { type Project, project } from '../projects/project';
import { type Document, document } from './document';
import { type DocumentLine, documentLine, inOrder } from './line';
import { withPositions } from './positions';
import { type Content, contentSchema, freeze, type Snapshot } from './snapshot';

/** A document with the rows that it prints from. */
export interface Draft {
  document: Document;
  /** In any order. */
  lines: readonly DocumentLine[];
  company: Company;
  customer: Customer;
  project: Project | undefined;
  quote: Document | undefined;
}

export async function readDraft(read: Reader, companyId: string, id: string): Promise<Draft> {
  const row = await read.get(document, id);
  return {
    document: row,
    lines: await read.list(documentLine, { documentId: id }),
    company: await read.get(company, companyId),
    customer: await read.get(customer, row.customerId),
    project: row.projectId ? await read.get(project, row.projectId) : undefined,
    quote: row.quoteId ? await read.get(document, row.quoteId) : undefined,
  };
}

type Parties = Pick<Draft, 'company' | 'customer'>;

export const languageOf = (draft: Parties): Language => draft.customer.language ?? draft.company.language;

/** What applies while the document names no term of its own. */
export const usualTermDays = (kind: Document['kind'], draft: Parties): number =>
  kind === 'quote' ? draft.company.quoteValidDays : (draft.customer.paymentDays ?? draft.company.paymentDays);

export function contentOf(draft: Draft): Content {
  return contentSchema.parse({
    ...draft.document,
    language: languageOf(draft),
    seller: draft.company,
    buyer: draft.customer,
    project: draft.project ?? null,
    termDays: draft.document.termDays ?? usualTermDays(draft.document.kind, draft),
    lines: withPositions(inOrder(draft.lines)),
  });
}

export const hashOf = (value: object): string => bytesToHex(sha256(utf8ToBytes(stringify(value))));

/** Names what the admin saw. Nothing that the server sets is part of it, so it can be taken offline. */
export const contentHashOf = (draft: Draft): string => hashOf(contentOf(draft));

/** The snapshot that issuing on `issueDate` gives. With no number it prints as a draft. */
export function snapshotOf(draft: Draft, issueDate: string, number: string | null = null): Snapshot {
  return freeze(contentOf(draft), {
    number,
    issueDate,
    customerNumber: draft.customer.number,
    quoteNumber: draft.quote?.number ?? null,
    logoHash: draft.company.logoHash,
  });
}
