import { buttonColors } from '../../src/ui/button-colors';
import {
  darkPalette,
  getToneColors,
  lightPalette,
  panicGradient,
  panicPalette,
} from '../../src/ui/palettes';

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

const tones = ['neutral', 'primary', 'danger', 'amber', 'blue', 'rose', 'rust', 'green', 'violet'];
const tonePairs = tones.map(getToneColors);
const textPairs = [
  ...tonePairs,
  ...Object.values(buttonColors).map((pair) => ({ background: 'background', ...pair })),
  ...['background', 'surface'].flatMap((background) =>
    tonePairs.map(({ foreground }) => ({ foreground, background })),
  ),
  ...['background', 'surface', ...tonePairs.map((pair) => pair.background)].flatMap((background) =>
    ['text', 'textSecondary'].map((foreground) => ({ foreground, background })),
  ),
];

/** Returns the red, green and blue channels of `color` when it is drawn over `backdrop`. */
function parseColor(color: string, backdrop?: string): number[] {
  if (color.startsWith('#')) return color.match(/\w\w/g).map((digits) => parseInt(digits, 16));
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  const backdropChannels = parseColor(backdrop);
  return [red, green, blue].map(
    (channel, index) => alpha * channel + (1 - alpha) * backdropChannels[index],
  );
}

function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colors: string[], backdrop?: string) {
  const luminances = colors.map((color) => calculateLuminance(parseColor(color, backdrop)));
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe('palettes', () => {
  it.each([
    ['light', lightPalette],
    ['dark', darkPalette],
    ['panic', panicPalette],
  ])('gives text a contrast of 4.5 in the %s palette', (_name, palette) => {
    const failingPairs = textPairs.filter(
      ({ foreground, background }) =>
        calculateContrast([palette[foreground], palette[background]], palette.background) <
        MIN_TEXT_CONTRAST,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(['text', 'textSecondary', 'primary'])(
    'gives %s a contrast of 4.5 on a card at the light end of the panic gradient',
    (colorName) => {
      const colors = [panicPalette[colorName], panicPalette.surface];

      expect(calculateContrast(colors, panicGradient[1])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each([
    ['light', lightPalette],
    ['dark', darkPalette],
  ])('gives the outline of a control a contrast of 3 in the %s palette', (_name, palette) => {
    const contrast = calculateContrast([palette.outline, palette.surface]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
  });
});
