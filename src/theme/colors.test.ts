import { darkColors, getTint, lightColors } from './colors';

const GROUNDS = ['background', 'surface', 'surfaceRaised'];
const ACCENTS = ['primaryForeground', 'market', 'sunset', 'festival', 'positive', 'destructive'];
const TEXT_PAIRS = [
  ...GROUNDS.flatMap((ground) =>
    ['foreground', 'foregroundSubtle', ...ACCENTS].map((text) => [text, ground]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'routeShield'],
  ['foreground', 'mapLand'],
  ['foreground', 'mapWater'],
];

const parseChannels = (color) => color.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOver(translucentColor, ground) {
  const [red, green, blue, alpha] = parseChannels(translucentColor);
  return [red, green, blue].map(
    (value, index) => value * alpha + parseChannels(ground)[index] * (1 - alpha),
  );
}

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('%s theme', (_, colors) => {
  it.each(TEXT_PAIRS)('keeps 4.5:1 for %s on %s', (text, ground) => {
    const ratio = getContrastRatio(parseChannels(colors[text]), parseChannels(colors[ground]));
    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });

  it.each(ACCENTS)('keeps 4.5:1 for %s on its own tint', (accent) => {
    const tint = blendOver(getTint(colors[accent]), colors.surface);
    expect(getContrastRatio(parseChannels(colors[accent]), tint)).toBeGreaterThanOrEqual(4.5);
  });
});
