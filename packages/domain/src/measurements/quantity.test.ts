import { expect, test } from 'vitest';
import { createFormats } from '../locale/format';
import { usesVobRule } from '../projects/project';
import { measure } from './quantity';
import { lastRoomHeight, ROOM_PARTS, rowsOfRoom, unusedName } from './room';
import { wordingOf } from './wording';

const opening = (width, height, count = 1, name = '') => ({ name, count, width, height });
const LIVING_ROOM = {
  position: 'Wohnzimmer',
  length: '4.20',
  width: '3.60',
  height: '2.5',
  parts: ROOM_PARTS,
  openings: [opening('0.885', '2.01', 1, 'Tür'), opening('1.26', '1.38'), opening('2.01', '2.135', 1, 'Terrassentür')],
};
const [walls, ...others] = rowsOfRoom(LIVING_ROOM, 'de');

test('a room of 4.20 × 3.60, 2.50 high, has 39.00 m² of wall: 34.71 under the VOB rule, 31.19 without', () => {
  expect(measure(walls, true)).toMatchObject({
    result: '39',
    openings: [
      { area: '1.78', isDeducted: false },
      { area: '1.74', isDeducted: false },
      { area: '4.29', isDeducted: true },
    ],
    quantity: '34.71',
  });
  expect(measure(walls, false).quantity).toBe('31.19');
});

test('the room also gives its ceiling, floor and skirting, and needs a height only for walls', () => {
  expect(others.map((row) => [row.description, measure(row, true).quantity, row.unit, row.surface])).toEqual([
    ['Decke', '15.12', 'MTK', 'wall'],
    ['Boden', '15.12', 'MTK', 'floor'],
    ['Sockelleisten', '15.6', 'MTR', 'wall'],
  ]);
  expect(rowsOfRoom({ ...LIVING_ROOM, height: null, parts: ['floor'] }, 'en')).toMatchObject([
    { description: 'Floor' },
  ]);
  expect(() => rowsOfRoom({ ...LIVING_ROOM, height: null }, 'en')).toThrow('measurement.heightMissing');
});

test('the next room starts with the last one’s height, and a name of its own', () => {
  expect([lastRoomHeight([walls, ...others]), lastRoomHeight(others)]).toEqual(['2.50', null]);
  expect([unusedName('Wohnzimmer', others), unusedName('Bad', others)]).toEqual(['Wohnzimmer 2', 'Bad']);
});

test.each([
  ['a wall opening of exactly 2.5 m² stays', 'wall', opening('1.25', '2'), '20'],
  ['one that is a hair larger goes whole', 'wall', opening('1.25', '2.001'), '17.5'],
  ['small openings stay, however many', 'wall', opening('1', '2', 4), '20'],
  ['large ones all go', 'wall', opening('1.5', '2', 4), '8'],
  ['a floor opening of exactly 0.5 m² stays', 'floor', opening('1', '0.5'), '20'],
  ['a larger floor opening goes', 'floor', opening('1', '0.51'), '19.49'],
])('under the VOB rule %s', (_name, surface, each, quantity) => {
  expect(measure({ formula: '20', unit: 'MTK', surface, openings: [each] }, true).quantity).toBe(quantity);
});

test('openings are deducted from areas only', () => {
  expect(measure({ ...walls, unit: 'MTR' }, false)).toEqual({ result: '39', openings: [], quantity: '39' });
});

test('the VOB rule is usual in Germany alone, and a project can differ', () => {
  const usual = ['DE', 'AT', 'GB', 'US'].filter((country) => usesVobRule({ vobRule: null }, { country }));
  expect(usual).toEqual(['DE']);
  expect(usesVobRule({ vobRule: false }, { country: 'DE' })).toBe(false);
  expect(usesVobRule({ vobRule: true }, { country: 'AT' })).toBe(true);
});

test('each opening says whether it is deducted, and why', () => {
  const formats = createFormats({ language: 'de', country: 'DE', currency: 'EUR', timeZone: 'UTC' });
  expect(
    wordingOf(true, 'de', formats)
      .working(walls)
      .map((line) => line.replaceAll('\u00a0', ' ')),
  ).toEqual([
    '2 × (4,20 + 3,60) × 2,50 = 39,00 m²',
    'Tür: 0,885 × 2,01 = 1,78 m², übermessen (je bis 2,5 m²)',
    'Öffnung: 1,26 × 1,38 = 1,74 m², übermessen (je bis 2,5 m²)',
    'Terrassentür: 2,01 × 2,135 = 4,29 m², abgezogen (über 2,5 m²)',
  ]);
});
