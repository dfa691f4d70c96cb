import { darkTheme, lightTheme, signals, type AppTheme } from '@/ui/theme';

function luminance(hex: string) {
  expect(hex).toMatch(/^#[\dA-F]{6}$/);
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(one: string, other: string) {
  const both = [luminance(one), luminance(other)];
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

function colorsOf({ colors: { elevation, ...colors } }: AppTheme) {
  return { ...colors, sheet: elevation.level3 };
}

type Name = keyof ReturnType<typeof colorsOf>;
const GROUNDS: Name[] = ['background', 'surfaceVariant', 'sheet'];

/** Each ink, with the grounds that it is written on. */
const TEXT: Partial<Record<Name, Name[]>> = {
  onSurface: [...GROUNDS, 'errorContainer'],
  onSurfaceVariant: [...GROUNDS, 'errorContainer'],
  primary: [...GROUNDS, 'primaryContainer', 'errorContainer', 'amberGround'],
  error: [...GROUNDS, 'errorContainer'],
  amber: [...GROUNDS, 'amberGround'],
  onBar: ['bar'],
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer'],
  onErrorContainer: ['errorContainer'],
  inverseOnSurface: ['inverseSurface'],
};
const EDGES: typeof TEXT = { outline: [...GROUNDS, 'errorContainer', 'amberGround'] };

function tooFaint(theme: AppTheme, pairs: typeof TEXT, least: number) {
  const colors = colorsOf(theme);
  return Object.entries(pairs).flatMap(([ink, grounds]) =>
    grounds
      .filter((ground) => contrast(colors[ink as Name], colors[ground]) < least)
      .map((ground) => `${ink} on ${ground}`),
  );
}

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#777777')).toBeCloseTo(4.48);
});

test('a guard’s verdict, which is read in sunlight, has a contrast of 7', () => {
  for (const { ink, ground } of Object.values(signals)) expect(contrast(ink, ground)).toBeGreaterThan(7);
});

test.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('in the %s theme, text has a contrast of 4.5 and the edge of a control 3', (_name, theme) => {
  expect(tooFaint(theme, TEXT, 4.5)).toEqual([]);
  expect(tooFaint(theme, EDGES, 3)).toEqual([]);
});
