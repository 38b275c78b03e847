import { severityGradients, themes } from '../../src/theme';

const MIN_TEXT_CONTRAST = 4.5;
const STATUS_TONES = ['critical', 'warning', 'info', 'ok', 'neutral'];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexPair) => {
    const channel = parseInt(hexPair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getLowestContrast(textColor, fillColors) {
  const ratios = fillColors.map((fillColor) => {
    const luminances = [getLuminance(textColor), getLuminance(fillColor)];
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

describe.each(Object.values(themes))('the $scheme theme', ({ colors }) => {
  test.each(['primary', 'secondary', 'tertiary', 'accent', ...STATUS_TONES])(
    '%s text is readable on background, surface and raised',
    (tone) => {
      const fillColors = [colors.background, colors.surface, colors.raised];

      expect(getLowestContrast(colors.text[tone], fillColors)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(STATUS_TONES)('%s text is readable on its tint', (tone) => {
    expect(getLowestContrast(colors.text[tone], [colors.tint[tone]])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each([
    ['onAccent', 'accent'],
    ['onInverse', 'inverse'],
    ['onCritical', 'criticalFill'],
    ['onMedia', 'mediaBackground'],
  ])('%s text is readable on %s', (tone, fill) => {
    expect(getLowestContrast(colors.text[tone], [colors[fill]])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(Object.entries(severityGradients))(
    'text is readable on both ends of the %s gradient',
    (_, gradient) => {
      expect(getLowestContrast(colors.text[gradient.textTone], gradient.colors)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});
