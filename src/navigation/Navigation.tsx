import {
  createStaticNavigation,
  DefaultTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme, type Theme } from '../theme';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: colors.primaryText,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.dangerFill,
    },
  };
}

export function Navigation() {
  const { apiUrl } = useServices();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <StaticNavigation
      theme={navigationTheme}
      linking={{
        prefixes: ['fairplate://', apiUrl],
        // Puts the tabs under a linked screen, so that Back stays in the app.
        config: { initialRouteName: 'Tabs' },
      }}
    />
  );
}
