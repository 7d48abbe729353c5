import { field } from '@trades/kernel';
import type { Trade } from '../company/company';
import type { Language } from '../company/contact';

/** Codes of UN/ECE Recommendation 20, which e-invoices require. */
const UNITS = ['H87', 'HUR', 'MTR', 'MTK', 'MTQ', 'LS', 'LTR', 'KGM', 'DAY', 'KMT', 'SET', 'C62'] as const;
export type Unit = (typeof UNITS)[number];

export const isUnit = (code: string): code is Unit => UNITS.some((unit) => unit === code);

export const unitField = field.oneOf(...UNITS);
export const quantityField = field.decimal(4, { min: -1e9, max: 1e9 });

const LABELS: Record<Unit, Record<Language, string>> = {
  H87: { en: 'pcs', de: 'Stk.' },
  HUR: { en: 'h', de: 'Std.' },
  MTR: { en: 'm', de: 'm' },
  MTK: { en: 'm²', de: 'm²' },
  MTQ: { en: 'm³', de: 'm³' },
  LS: { en: 'lump sum', de: 'psch.' },
  LTR: { en: 'l', de: 'l' },
  KGM: { en: 'kg', de: 'kg' },
  DAY: { en: 'days', de: 'Tg.' },
  KMT: { en: 'km', de: 'km' },
  SET: { en: 'set', de: 'Satz' },
  C62: { en: 'units', de: 'Einh.' },
};

export const unitLabel = (unit: Unit, language: Language): string => LABELS[unit][language];

const USUAL_UNITS: Record<Trade, Unit[]> = {
  electrician: ['H87', 'MTR', 'HUR'],
  painter: ['MTK', 'MTR', 'HUR', 'LTR'],
  plumbing_heating: ['H87', 'MTR', 'HUR', 'SET'],
  roofer: ['MTK', 'MTR', 'H87', 'HUR'],
  other: ['H87', 'HUR'],
};

/** Every unit, those of the company's trades first. The first is the default of a new line. */
export const unitsFor = (trades: Trade[]) =>
  [...new Set([...trades.flatMap((trade) => USUAL_UNITS[trade]), ...UNITS])] as [Unit, ...Unit[]];
