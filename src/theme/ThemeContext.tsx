import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from './themes';

const ThemeContext = createContext(themes.light);

/** Provides the theme that matches the phone's appearance. */
export function ThemeProvider({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** `StyleSheet.create` for styles that depend on the theme. Returns a hook; each theme's sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create<Styles>(buildStyles(themes.light)),
    dark: StyleSheet.create<Styles>(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
