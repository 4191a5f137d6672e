import { DARK_THEME, EXERCISE_GRADIENT, EXERCISE_THEME, LIGHT_THEME } from './colors';

const MIN_CONTRAST_RATIO = 4.5;

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

/** Composites layers from the bottom up and returns the WCAG relative luminance. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseChannels)
    .reduce((below, above) => {
      const alpha = above[3] ?? 1;
      return below.map((channel, index) => above[index] * alpha + channel * (1 - alpha));
    })
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(textColor, backgroundLayers) {
  const luminances = [computeLuminance([textColor]), computeLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(theme, pageColors) {
  const tints = Object.values(theme.tints);
  const textColors = [theme.text, theme.textMuted, theme.primary];
  const neutralBackgrounds = [...pageColors, theme.sheet].flatMap((page) => [
    [page],
    [page, theme.surface],
    [page, theme.surfaceMuted],
  ]);
  return [
    ...neutralBackgrounds.flatMap((layers) =>
      [...textColors, ...tints.map((tint) => tint.text)].map((color) => [color, layers]),
    ),
    ...tints.flatMap((tint) =>
      [...textColors, tint.text].map((color) => [color, [tint.background]]),
    ),
    [theme.onHeader, [theme.header]],
    [theme.onHeader, [theme.header, theme.headerControl]],
    [theme.onHeaderMuted, [theme.header]],
    [theme.header, [theme.onHeader]],
    [theme.onPrimary, [theme.primary]],
    [theme.onInverse, [theme.inverse]],
    [theme.onSos, [theme.sos]],
  ];
}

it('computes a ratio of 21 for black on white', () => {
  expect(computeContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
});

it.each([
  ['light', LIGHT_THEME, [LIGHT_THEME.background]],
  ['dark', DARK_THEME, [DARK_THEME.background]],
  ['exercise', EXERCISE_THEME, EXERCISE_GRADIENT],
])(
  'has a contrast of at least 4.5 for every color pair of the %s theme',
  (_name, theme, pageColors) => {
    const failingPairs = listColorPairs(theme, pageColors).filter(
      ([color, layers]) => computeContrastRatio(color, layers) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  },
);
