import {
  createStaticNavigation,
  DefaultTheme,
  type Theme,
} from '@react-navigation/native';
import { colors } from '../theme';
import { RootStack } from './RootStack';

const StaticNavigation = createStaticNavigation(RootStack);

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.card,
    text: colors.text,
    border: colors.divider,
  },
};

export function Navigation() {
  return (
    <StaticNavigation
      theme={theme}
      linking={{
        prefixes: ['fairplate://'],
        // Puts the tabs under a linked screen, so that Back stays in the app.
        config: { initialRouteName: 'Tabs' },
      }}
    />
  );
}
