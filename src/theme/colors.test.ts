import { darkColors, lightColors } from './colors';

const SURFACES = ['page', 'sheet', 'card', 'surfaceLow', 'surfaceMiddle'];
const HERO_BACKGROUNDS = [
  'morningHeroStart',
  'morningHeroEnd',
  'eveningHeroStart',
  'eveningHeroEnd',
];

// `a+b+c` is the opaque color `a` beneath the translucent colors `b` and `c`.
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'page+flash'],
  textSecondary: [...SURFACES, 'surfaceHigh', 'page+flash'],
  heading: SURFACES,
  arabic: SURFACES,
  goldText: [...SURFACES, 'goldSurface'],
  error: SURFACES,
  onError: ['error'],
  onGold: ['gold'],
  gold: ['filled', ...HERO_BACKGROUNDS],
  onFilled: [
    'filled',
    ...HERO_BACKGROUNDS.flatMap(name => [name, `${name}+onFilledWell+onFilledTrack`]),
  ],
  onFilledSecondary: [
    'filled',
    ...HERO_BACKGROUNDS.flatMap(name => [name, `${name}+onFilledWell`]),
  ],
};

const PAIRS = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background]),
);

/** Returns the red, green, blue and, if present, alpha of `hexColor`, each from 0 to 1. */
function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map(digits => parseInt(digits, 16) / 255);
}

function blendColors(base, overlay) {
  const alpha = overlay[3];
  return base.map((channel, index) => channel * (1 - alpha) + overlay[index] * alpha);
}

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const background = backgroundLayers.map(parseColor).reduce(blendColors);
  const luminances = [parseColor(textColor), background].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrastRatio matches the published ratio of #767676 on white', () => {
  expect(getContrastRatio('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
});

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s scheme', (_scheme, colors) => {
  test.each(PAIRS)('%s on %s has a contrast of at least 4.5', (text, background) => {
    const layers = background.split('+').map(name => colors[name]);

    expect(getContrastRatio(colors[text], layers)).toBeGreaterThanOrEqual(4.5);
  });
});
