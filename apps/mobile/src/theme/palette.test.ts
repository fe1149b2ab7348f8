import { PALETTES, TONES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const on = (grounds, ...inks) => grounds.flatMap((ground) => inks.map((ink) => [ink, ground]));

const TEXT = [
  ...on(['canvas', 'surface', 'inset', 'accentWash'], 'ink', 'body', 'muted', 'accentText', 'danger'),
  ...on(['well'], 'ink', 'body'),
  ...on(['accent', 'protein', 'mint', 'yellow', 'lavender'], 'onAccent'),
  ...on(['inverse'], 'onInverse', 'inverseAccent'),
  ...Object.values(TONES).map(({ text, fill }) => [text, fill]),
];

describe.each(Object.entries(PALETTES))('the %s scheme', (_name, palette) => {
  const below = (pairs, ratio) => pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < ratio);

  test('keeps text at a contrast of 4.5', () => expect(below(TEXT, 4.5)).toEqual([]));
  test('keeps the edges of controls at 3', () => expect(below(on(['canvas', 'surface'], 'outline'), 3)).toEqual([]));
});
