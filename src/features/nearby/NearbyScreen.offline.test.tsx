import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CACHE_STORAGE_KEY } from '../../offline/PersistedCacheGate';
import {
  createTestServices,
  TEST_POSITION,
} from '../../test/createTestServices';
import {
  createCity,
  createNearby,
  createSummary,
  createSummaryPage,
} from '../../test/factories/nearby';
import { mockApi, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NearbyScreen } from './NearbyScreen';

const CACHED_DISH = 'Two al pastor tacos';

async function renderOnline() {
  const result = await renderWithProviders(<NearbyScreen />, {
    city: createCity(),
    position: TEST_POSITION,
    api: { 'GET /nearby': createNearby() },
  });
  await screen.findByText(CACHED_DISH);
  return result;
}

async function fillCacheAndQuit() {
  await renderOnline();
  await waitFor(
    async () =>
      expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain(
        CACHED_DISH,
      ),
    { timeout: 5000 },
  );
  screen.unmount();
}

test('cached content renders before any response or fix', async () => {
  await fillCacheAndQuit();
  const services = createTestServices();
  services.location.getCurrentPosition.mockReturnValue(new Promise(() => {}));

  await renderWithProviders(<NearbyScreen />, {
    services,
    api: { 'GET /nearby': new Promise(() => {}) },
  });

  expect(await screen.findByText(CACHED_DISH)).toBeOnTheScreen();
});

test('a cold start offline at another position shows the last results and their time', async () => {
  await fillCacheAndQuit();
  const services = createTestServices();
  services.connectivity.setConnected(false);
  services.location.getCurrentPosition.mockResolvedValue({
    status: 'granted',
    position: { lat: 30.5, lng: -97.6 },
    accuracyMeters: 20,
  });

  await renderWithProviders(<NearbyScreen />, { services });

  expect(
    await screen.findByText(/You’re offline\. Prices as of \d\d:\d\d\./),
  ).toBeOnTheScreen();
  expect(screen.getByText(CACHED_DISH)).toBeOnTheScreen();
});

test('an unreachable API counts as offline', async () => {
  await fillCacheAndQuit();

  await renderWithProviders(<NearbyScreen />, {
    api: { 'GET /nearby': NETWORK_ERROR, 'GET /restaurants': NETWORK_ERROR },
  });

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText(CACHED_DISH)).toBeOnTheScreen();
});

test('offline, a filter cannot be set', async () => {
  const { services } = await renderOnline();

  act(() => services.connectivity.setConnected(false));

  expect(screen.getByRole('checkbox', { name: 'Open now' })).toBeDisabled();
});

test('offline, a filter can be cleared', async () => {
  const { services } = await renderOnline();
  mockApi({
    'GET /nearby': createNearby({
      meals: createSummaryPage([createSummary({ dishName: 'Pozole' })]),
    }),
  });
  fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));
  await screen.findByText('Pozole');

  act(() => services.connectivity.setConnected(false));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));

  expect(await screen.findByText(CACHED_DISH)).toBeOnTheScreen();
});
