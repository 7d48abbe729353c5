import { field } from '@trades/kernel';
import * as z from 'zod';

export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Lower case, because phone keyboards capitalise and addresses are compared as text. */
export const emailAddress = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(/^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u, 'input.email');

const withoutSpaces = (text: string) => text.replace(/\s/g, '');

/** A code that people type in groups and in either case, such as an IBAN. */
export const compactCode = z.string().overwrite(withoutSpaces).toUpperCase();

export const vatId = field.format(compactCode.regex(/^[A-Z0-9.+*-]{5,20}$/, 'input.vatId'));

export const addressFields = {
  street: field.text(120),
  postcode: field.text(12),
  city: field.text(80),
  /** ISO 3166-1 alpha-2. */
  country: field.format(z.string().regex(/^[A-Z]{2}$/)),
};
