import type { Language } from '../company/contact';

const en = {
  sheet: 'Measurement sheet',
  customer: 'Customer',
  measuredBy: (date: string, name: string) => `Measured on ${date} by ${name}`,
  rooms: ['Living room', 'Bedroom', 'Kitchen', 'Bathroom', 'Hall', 'Stairwell', 'Office', 'Cellar'],
  parts: { walls: 'Walls', ceiling: 'Ceiling', floor: 'Floor', skirting: 'Skirting' },
  openings: { door: 'Door', window: 'Window', other: 'Opening' },
  deducted: 'deducted',
  deductedOver: (limit: string) => `deducted (over ${limit}\u00a0m²)`,
  keptUpTo: (limit: string) => `not deducted (up to ${limit}\u00a0m² each)`,
  vobRule: (wall: string, floor: string) =>
    `VOB rule: openings of up to ${wall}\u00a0m² each (${floor}\u00a0m² in floors) are not deducted.`,
  plainRule: 'Every opening is deducted.',
  working: 'Description and calculation',
  sum: 'Total',
  contractorSigns: 'Date, contractor’s signature',
  customerSigns: 'Date, customer’s signature',
};

const de: typeof en = {
  sheet: 'Aufmaß',
  customer: 'Auftraggeber',
  measuredBy: (date, name) => `Aufgemessen am ${date} von ${name}`,
  rooms: ['Wohnzimmer', 'Schlafzimmer', 'Küche', 'Bad', 'Flur', 'Treppenhaus', 'Büro', 'Keller'],
  parts: { walls: 'Wände', ceiling: 'Decke', floor: 'Boden', skirting: 'Sockelleisten' },
  openings: { door: 'Tür', window: 'Fenster', other: 'Öffnung' },
  deducted: 'abgezogen',
  deductedOver: (limit) => `abgezogen (über ${limit}\u00a0m²)`,
  keptUpTo: (limit) => `übermessen (je bis ${limit}\u00a0m²)`,
  vobRule: (wall, floor) =>
    `Nach VOB: Öffnungen bis ${wall}\u00a0m² Einzelgröße (in Böden bis ${floor}\u00a0m²) werden übermessen.`,
  plainRule: 'Alle Öffnungen werden abgezogen.',
  working: 'Bezeichnung und Rechenansatz',
  sum: 'Summe',
  contractorSigns: 'Datum, Unterschrift Auftragnehmer',
  customerSigns: 'Datum, Unterschrift Auftraggeber',
};

/** What a sheet says, on the screen and on paper. */
export const WORDS: Record<Language, typeof en> = { en, de };
