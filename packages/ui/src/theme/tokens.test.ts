import { describe, expect, test } from 'vitest';
import { PALETTES, TONES } from './tokens';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const tones = Object.values(TONES);
const inks = ['text', ...tones.map(({ ink }) => ink)];
const pairs = [
  // Any ink can stand in a row, and a row can be hovered or selected.
  ...inks.flatMap((ink) => ['surface', 'ground', 'hover', 'actionTint'].map((ground) => [ink, ground])),
  ...tones.flatMap(({ ink, tint }) => [ink, 'text', 'secondary', 'action'].map((each) => [each, tint])),
  ['surface', 'action'],
  ['surface', 'actionHover'],
];

test('contrast is measured as WCAG defines it', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))('in the %s theme', (_, color) => {
  test.each(pairs)('%s on %s has a contrast of 7:1', (ink, ground) => {
    expect(contrast(color[ink], color[ground])).toBeGreaterThanOrEqual(7);
  });

  test('the outline of an input has a contrast of 3:1', () => {
    expect(contrast(color.edge, color.surface)).toBeGreaterThanOrEqual(3);
  });
});
