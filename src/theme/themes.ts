import {
  darkColors,
  darkTints,
  lightColors,
  lightTints,
  type Colors,
  type Tints,
} from './colors';

export type ColorScheme = 'light' | 'dark';

function createTheme(
  scheme: ColorScheme,
  colors: Colors,
  tints: Tints,
  shadows: Record<'card' | 'raised' | 'pin' | 'primary', string>,
) {
  return {
    scheme,
    colors,
    tints,
    shadows: {
      card: { boxShadow: shadows.card },
      raised: { boxShadow: shadows.raised },
      pin: { boxShadow: shadows.pin },
      primary: { boxShadow: shadows.primary },
    },
    gradients: {
      brand: `linear-gradient(to right, ${colors.gradientStart}, ${colors.gradientEnd})`,
      /** Keeps a white status bar readable on a pale photo. */
      statusBarScrim:
        'linear-gradient(to bottom, rgba(0, 0, 0, 0.55), rgba(0, 0, 0, 0))',
    },
  };
}

export type Theme = ReturnType<typeof createTheme>;

export const themes: Record<ColorScheme, Theme> = {
  light: createTheme('light', lightColors, lightTints, {
    card: '0 1px 6px rgba(30, 35, 41, 0.10)',
    raised: '0 4px 14px rgba(30, 35, 41, 0.20)',
    pin: '0 1px 3px rgba(30, 35, 41, 0.45)',
    primary: '0 6px 16px rgba(207, 69, 0, 0.40)',
  }),
  dark: createTheme('dark', darkColors, darkTints, {
    card: '0 1px 6px rgba(0, 0, 0, 0.30)',
    // A shadow alone is invisible on a dark surface, so a 1 px outline comes with it.
    raised:
      '0 0 0 1px rgba(255, 255, 255, 0.08), 0 4px 14px rgba(0, 0, 0, 0.55)',
    pin: '0 1px 3px rgba(0, 0, 0, 0.60)',
    primary: '0 6px 16px rgba(0, 0, 0, 0.50)',
  }),
};
