import { expect, test } from 'vitest';

import { DARK_COLORS, LIGHT_COLORS } from './colors';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(color.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

// Hex labels are paths, so the end-to-end accessibility scan cannot measure them.
test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('%s hex labels and track numbers have a contrast of at least 4.5', (_name, colors) => {
  const { inScale, outOfScale, pressedLabel } = colors.grid;
  const colorPairs = [
    ...inScale.fills.map((fill) => [fill, inScale.label]),
    [outOfScale.fill, outOfScale.label],
    [inScale.pressedFill, pressedLabel],
    [outOfScale.pressedFill, pressedLabel],
    ...colors.tracks.map((fill) => [fill, colors.onVividFill]),
  ];
  expect(colorPairs.filter((pair) => getContrastRatio(pair) < 4.5)).toEqual([]);
});
