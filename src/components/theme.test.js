import { palettes, tones } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'secondary', 'action', 'danger', 'success', 'waiting'].flatMap((ink) => [
    [ink, 'ground'],
    [ink, 'surface'],
  ]),
  ...Object.values(tones).flatMap(({ ink, tint }) => [
    [ink, tint],
    ['text', tint],
  ]),
  ['onAction', 'action'],
  ['onAction', 'danger'],
  ['onPlate', 'plate'],
  ['onPlate', 'emergencyPlate'],
];

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  test('gives all text a contrast of 4.5', () => {
    expect(TEXT_PAIRS.filter(([ink, fill]) => contrast(colors[ink], colors[fill]) < 4.5)).toEqual([]);
  });

  test('gives the edge of a field a contrast of 3', () => {
    expect(['ground', 'surface'].filter((fill) => contrast(colors.fieldBorder, colors[fill]) < 3)).toEqual([]);
  });
});
