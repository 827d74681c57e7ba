import { PURPOSES } from '@/domain/dictionary/purpose';

import { themes } from '../theme';

function getRelativeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('the $colorScheme theme', ({ colors, purposeColors }) => {
  it.each([
    ['textSecondary', 'surfaceSecondary'],
    ['textSecondary', 'highlightContainer'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['onHighlight', 'highlight'],
    ['error', 'errorContainer'],
    ['onError', 'error'],
  ])('meets WCAG AA for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(PURPOSES)('meets WCAG AA for a %s chip', (purpose) => {
    const { foreground, container } = purposeColors[purpose];

    expect(getContrastRatio(foreground, container)).toBeGreaterThanOrEqual(4.5);
  });
});
