import {
  createNativeStackNavigator,
  createNativeStackScreen,
} from '@react-navigation/native-stack';
import { authScreens } from '../features/auth/screens';
import { correctionsScreens } from '../features/corrections/screens';
import { foodlistsScreens } from '../features/foodlists/screens';
import { menuScanScreens } from '../features/menu-scan/screens';
import { moderationScreens } from '../features/moderation/screens';
import { Realtime } from '../features/notifications/Realtime';
import { notificationsScreens } from '../features/notifications/screens';
import { OnboardingGate } from '../features/onboarding/OnboardingGate';
import { onboardingScreens } from '../features/onboarding/screens';
import { photosScreens } from '../features/photos/screens';
import { pricesScreens } from '../features/prices/screens';
import { UnconfirmedDeletionCheck } from '../features/profile/accountDeletion';
import { profileScreens } from '../features/profile/screens';
import { restaurantsScreens } from '../features/restaurants/screens';
import { searchScreens } from '../features/search/screens';
import { getStatusBarStyle } from '../theme';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    statusBarStyle: getStatusBarStyle(theme.dark),
  }),
  // Inside the navigator, so that a notification can open its screen.
  layout: ({ children }) => (
    <>
      {children}
      <Realtime />
      <UnconfirmedDeletionCheck />
    </>
  ),
  screens: {
    Tabs: createNativeStackScreen({
      screen: Tabs,
      // Onboarding and every tab start with the gradient.
      options: { statusBarStyle: 'light' },
      layout: ({ children }) => <OnboardingGate>{children}</OnboardingGate>,
    }),
    ...authScreens,
    ...correctionsScreens,
    ...foodlistsScreens,
    ...menuScanScreens,
    ...moderationScreens,
    ...notificationsScreens,
    ...onboardingScreens,
    ...photosScreens,
    ...pricesScreens,
    ...profileScreens,
    ...restaurantsScreens,
    ...searchScreens,
  },
});

type RootStackType = typeof RootStack;

// Types the route names and parameters of every useNavigation() call.
declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface RootNavigator extends RootStackType {}
}
