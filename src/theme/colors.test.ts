import { COLORS_BY_SCHEME, TONES } from './colors';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const TEXT_PAIRS = [
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
    ['textSecondary', background],
  ]),
  ['onAccent', 'accentGradientStart'],
  ['onPositive', 'positive'],
  ['accentText', 'surfaceRaised'],
];

describe.each(['light', 'dark'])('%s theme', (scheme) => {
  it.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (...colorNames) => {
    const luminances = colorNames.map(
      (name) => calculateLuminance(COLORS_BY_SCHEME[scheme][name]) + 0.05,
    );

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.5);
  });
});
