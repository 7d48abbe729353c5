import type { Company } from '@trades/domain/company/company';
import type { Language } from '@trades/domain/company/contact';
import { placeOf } from '@trades/domain/invoicing/print/parties';
import { present } from '@trades/domain/locale/present';
import type { Strip } from './flow';
import type { Pen } from './pen';

/** What is printed on a firm's letterhead, as finished strings. */
export interface Paper {
  language: Language;
  size: 'A4' | 'Letter';
  firmName: string;
  logoHash: string | null;
  /** The file's title, and the head of each page after the first. */
  heading: string;
  watermark?: string;
  /** Makes it a letter for a window envelope. Without this the content starts under the firm's name. */
  letter?: { senderLine: string; address: string[]; info: { label: string; value: string }[] };
  /** One or more columns of lines. */
  footer: string[][];
  legalFooter?: string;
  content(pen: Pen): Strip[];
  /** Is told the characters that no font has, and may refuse the paper. Otherwise each prints as a placeholder. */
  onUndrawable?(characters: string[]): void;
}

/** For a paper that a worker may fetch, so without the firm's bank and tax details. */
export const plainLetterhead = (company: Company) => ({
  size: company.paper,
  firmName: company.name,
  logoHash: company.logoHash,
  footer: [[present(company.name, ...placeOf(company), company.phone, company.email, company.website).join(' · ')]],
});
