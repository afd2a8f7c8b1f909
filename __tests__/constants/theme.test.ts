import { createTheme, TONES } from '@/constants/theme';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_AND_FILL_PAIRS = [
  ...Object.values(TONES).flatMap(({ text, fill }) =>
    [fill, 'surface', 'background'].map((fillName) => [text, fillName]),
  ),
  ...['accent', 'danger', 'task'].map((fill) => ['onAccent', fill]),
];

describe.each(['light', 'dark'] as const)('the %s theme', (scheme) => {
  const { colors } = createTheme(scheme, 'default', 1);

  it.each(TEXT_AND_FILL_PAIRS)('gives %s on %s a contrast of 4.5', (text, fill) => {
    expect(getContrastRatio(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });
});

it('scales typography by the text size preference and not by the system font scale', () => {
  expect(createTheme('light', 'largest', 2).typography.body.fontSize).toBe(21);
});
