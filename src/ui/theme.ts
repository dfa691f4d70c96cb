import { StyleSheet } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

import type { Language } from '@/domain/language';
import { START_ALIGNED } from '@/platform/device/direction';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = 6;
export const TARGET = 48;
const FORM_WIDTH = 640;
/** The style of a column that a tablet keeps narrow. */
export const column = { width: '100%', maxWidth: FORM_WIDTH, alignSelf: 'center' } as const;

const light = {
  bar: '#0B3C49',
  onBar: '#FFFFFF',
  primary: '#005F73',
  onPrimary: '#FFFFFF',
  tint: '#CFE9EE',
  onTint: '#04303A',
  ground: '#FFFFFF',
  raised: '#FFFFFF',
  sunk: '#EDF3F4',
  text: '#101D21',
  muted: '#44575D',
  outline: '#6B7F85',
  rule: '#D3DEE1',
  red: '#B3261E',
  onRed: '#FFFFFF',
  redGround: '#FCE4E1',
  onRedGround: '#8C1710',
  amber: '#7A4B00',
  amberGround: '#FFE7B0',
};

const dark: typeof light = {
  bar: '#0A2A33',
  onBar: '#F0F8FA',
  primary: '#7FD4E6',
  onPrimary: '#00323D',
  tint: '#124753',
  onTint: '#CFF1F8',
  ground: '#0D1619',
  raised: '#22343B',
  sunk: '#18262B',
  text: '#E4EEF0',
  muted: '#A9BDC2',
  outline: '#82979D',
  rule: '#2C3E44',
  red: '#FFB4AB',
  onRed: '#5F0A06',
  redGround: '#5C1712',
  onRedGround: '#FFDAD5',
  amber: '#FFCF70',
  amberGround: '#4A3200',
};

/** The grounds of a guard's verdict. They are solid and the same in both themes, as a road sign is by day and night. */
export const signals = {
  go: { ground: '#05612B', ink: '#FFFFFF' },
  stop: { ground: '#AD120A', ink: '#FFFFFF' },
  ask: { ground: '#FFC928', ink: '#000000' },
} as const;

export type AppTheme = MD3Theme & { colors: Pick<typeof light, 'bar' | 'onBar' | 'amber' | 'amberGround'> };

// Spaced letters would break the joins of Arabic and Devanagari.
const plain = { ...START_ALIGNED, letterSpacing: 0 } as const;
const bold = { ...plain, fontWeight: '700' } as const;
// In a style sheet they are worked out once, and not for each text that is drawn.
const fonts = StyleSheet.create(
  configureFonts({
    config: {
      displaySmall: bold,
      headlineLarge: bold,
      headlineMedium: bold,
      headlineSmall: bold,
      titleLarge: { ...bold, fontSize: 20 },
      titleMedium: bold,
      titleSmall: bold,
      labelLarge: { ...bold, fontSize: 15 },
      labelMedium: plain,
      labelSmall: plain,
      bodyLarge: plain,
      bodyMedium: plain,
      bodySmall: { ...plain, fontSize: 13, lineHeight: 18 },
    },
  }),
);

function themeFrom(base: MD3Theme, palette: typeof light): AppTheme {
  const { primary, onPrimary, tint, onTint, ground, raised, sunk, text, muted } = palette;
  return {
    ...base,
    fonts,
    roundness: RADIUS,
    colors: {
      ...base.colors,
      bar: palette.bar,
      onBar: palette.onBar,
      amber: palette.amber,
      amberGround: palette.amberGround,
      primary,
      onPrimary,
      primaryContainer: tint,
      onPrimaryContainer: onTint,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: tint,
      onSecondaryContainer: onTint,
      background: ground,
      onBackground: text,
      surface: ground,
      onSurface: text,
      surfaceVariant: sunk,
      onSurfaceVariant: muted,
      outline: palette.outline,
      outlineVariant: palette.rule,
      error: palette.red,
      onError: palette.onRed,
      errorContainer: palette.redGround,
      onErrorContainer: palette.onRedGround,
      inverseSurface: text,
      inverseOnSurface: ground,
      inversePrimary: tint,
      elevation: {
        level0: 'transparent',
        level1: raised,
        level2: raised,
        level3: raised,
        level4: raised,
        level5: raised,
      },
    },
  };
}

export const lightTheme = themeFrom(MD3LightTheme, light);
export const darkTheme = themeFrom(MD3DarkTheme, dark);

/** A phone clips what stands outside a set line height, as Nastaliq and Devanagari's vowel signs do. */
const TALL_SCRIPTS: readonly Language[] = ['hi', 'ur', 'ar'];
const tallFonts = StyleSheet.create(
  Object.fromEntries(
    Object.entries(fonts).map(([variant, font]) => [variant, { ...font, lineHeight: undefined }]),
  ),
) as unknown as typeof fonts;

export function fittedTo(language: Language, theme: AppTheme): AppTheme {
  return TALL_SCRIPTS.includes(language) ? { ...theme, fonts: tallFonts } : theme;
}

export function useColors(): AppTheme['colors'] {
  return useTheme<AppTheme>().colors;
}
