import { DARK_COLORS, LIGHT_COLORS } from '../../theme/colors';

const TONES = ['accent', 'bleeding', 'fertile', 'therapy', 'appointment', 'change'];

const getLuminance = (color) => {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (first, second) => {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const TEXT_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap((text) =>
    ['background', 'panel', 'card'].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
    ['onAccent', tone],
  ]),
  ['onInverse', 'inverse'],
  ['inverseAccent', 'inverse'],
];

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('every text color reaches a contrast of 4.5 in the %s theme', (_name, colors) => {
  expect(TEXT_PAIRS.filter(([text, surface]) => getContrast(colors[text], colors[surface]) < 4.5)).toEqual(
    [],
  );
});
