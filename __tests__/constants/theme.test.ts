import { COLORS } from '@/constants/theme';

/** WCAG 2 relative luminance. */
function luminance(hex: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hex.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function contrast(a: string, b: string): number {
  const both = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...both) / Math.min(...both);
}

describe.each(Object.entries(COLORS))('the %s theme', (_scheme, colors) => {
  it.each(['text', 'textMuted', 'accent', 'regret', 'warning', 'danger'] as const)(
    'keeps %s readable on every ground',
    (role) => {
      const grounds = ['page', 'surface', 'accentTint', 'regretTint'] as const;
      expect(grounds.filter((ground) => contrast(colors[role], colors[ground]) < 4.5)).toEqual([]);
    },
  );

  it('keeps buttons readable and bars visible', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.bar, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
