import { GOAL_CARD_COLORS, PALETTES, TONES } from './colors';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_ROLES = ['text', 'textSecondary', 'primary', 'run', 'rhythm', 'estimate'];
const COLOR_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => ['background', 'card', 'inset'].map((fill) => [role, fill])),
  ...TEXT_ROLES.map((fill) => ['textInverse', fill]),
  ...Object.values(TONES).flatMap(({ foreground, tint }) =>
    [foreground, 'text', 'textSecondary'].map((role) => [role, tint]),
  ),
];

/** WCAG 2 relative luminance of #RRGGBB. */
function calculateLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(firstHex, secondHex) {
  const luminances = [calculateLuminance(firstHex), calculateLuminance(secondHex)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('%s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)('keeps %s readable on %s', (textRole, fillRole) => {
    expect(calculateContrastRatio(colors[textRole], colors[fillRole])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });
});

it.each(GOAL_CARD_COLORS.gradient)('keeps the goal card readable on %s', (fill) => {
  expect(calculateContrastRatio(GOAL_CARD_COLORS.text, fill)).toBeGreaterThanOrEqual(
    MIN_CONTRAST_RATIO,
  );
});
