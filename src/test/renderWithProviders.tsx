import {
  createNavigationContainerRef,
  NavigationContainer,
  type NavigationAction,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CurrentUser } from '../api/types';
import { AppProviders } from '../AppProviders';
import { saveLocation, type StoredLocation } from '../context/locationStorage';
import { writeSessionUser } from '../context/sessionStorage';
import { createTestServices, type TestServices } from './createTestServices';
import { mockApi, type MockRoutes } from './mockApi';

export const TEST_SESSION_TOKEN = 'test-session-token';

const Stack = createNativeStackNavigator();

interface RenderOptions {
  /** The signed-in user. Omit for a guest. */
  user?: CurrentUser;
  /** The selected city. Omit for an install that has not finished onboarding. */
  city?: StoredLocation['city'];
  /** Browses around this position instead of the whole of `city`. */
  position?: StoredLocation['position'];
  api?: MockRoutes;
  services?: TestServices;
}

function PreviousScreen() {
  return null;
}

/**
 * Renders `element` as the top screen of a stack, inside the app's real providers.
 * Going back unmounts it. Navigating to another route calls `onNavigate(name, params)`.
 */
export async function renderWithProviders(
  element: ReactElement,
  {
    user,
    city,
    position = null,
    api = {},
    services = createTestServices(),
  }: RenderOptions = {},
) {
  if (user) {
    await services.secureStore.setSessionToken(TEST_SESSION_TOKEN);
    await writeSessionUser(TEST_SESSION_TOKEN, user);
    mockApi({ 'GET /me': user });
  }
  if (city) {
    await saveLocation({ city, position, prefersPosition: position !== null });
  }
  mockApi(api);

  const navigation = createNavigationContainerRef<ParamListBase>();
  const onNavigate = jest.fn();

  function handleUnhandledAction({ payload }: NavigationAction) {
    const { name, params }: { name?: string; params?: object } = payload ?? {};
    onNavigate(name, params);
  }

  render(
    <AppProviders services={services}>
      <View testID="test-root" />
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject' }] }}
        onUnhandledAction={handleUnhandledAction}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  // The providers render their children after they have read storage.
  await screen.findByTestId('test-root', { includeHiddenElements: true });

  return { services, navigation, onNavigate };
}
