import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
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
import { createCurrentUser } from '../../test/factories/users';
import { mockApi, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NearbyScreen } from './NearbyScreen';

const CACHED_DISH = 'Two al pastor tacos';

const UNREACHABLE_API = {
  'GET /nearby': NETWORK_ERROR,
  'GET /nearby/categories': NETWORK_ERROR,
  'GET /foodlists': NETWORK_ERROR,
  'GET /restaurants': NETWORK_ERROR,
};

/** 400 m north of `TEST_POSITION`. */
const SITE = { ...TEST_POSITION, lat: TEST_POSITION.lat + 0.0036 };
/** 8 km south of `TEST_POSITION`. */
const FAR_POSITION = { ...TEST_POSITION, lat: TEST_POSITION.lat - 0.072 };

async function renderOnline() {
  const result = await renderWithProviders(<NearbyScreen />, {
    city: createCity(),
    position: TEST_POSITION,
    api: {
      'GET /nearby': createNearby({
        meals: createSummaryPage([createSummary({}, SITE)]),
      }),
    },
  });
  await screen.findByText(CACHED_DISH);
  return result;
}

async function quitOnceCached(text: string) {
  await waitFor(
    async () =>
      expect(await AsyncStorage.getItem(CACHE_STORAGE_KEY)).toContain(text),
    { timeout: 5000 },
  );
  screen.unmount();
}

async function fillCacheAndQuit() {
  await renderOnline();
  await quitOnceCached(CACHED_DISH);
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
    api: UNREACHABLE_API,
  });

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText(CACHED_DISH)).toBeOnTheScreen();
});

test('offline, a filter cannot be set', async () => {
  const { services } = await renderOnline();

  act(() => services.connectivity.setConnected(false));

  expect(screen.getByRole('checkbox', { name: 'Open now' })).toBeDisabled();
});

test('offline, clearing one filter keeps the other', async () => {
  const verifiedMeals = [
    createSummary({ dishName: 'Pozole' }),
    createSummary({ dishName: 'Dal', isVegetarian: true }),
  ];
  const { services } = await renderWithProviders(<NearbyScreen />, {
    city: createCity(),
    api: {
      'GET /nearby': ({ params }) =>
        createNearby({
          meals: createSummaryPage(
            params.vegetarianOnly
              ? verifiedMeals.slice(1)
              : [createSummary({ label: 'spotted' }), ...verifiedMeals],
          ),
        }),
    },
  });
  await screen.findByText(CACHED_DISH);
  fireEvent.press(screen.getByRole('checkbox', { name: 'Vegetarian' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'Verified only' }));
  await screen.findByText('Dal');
  mockApi(UNREACHABLE_API);
  act(() => services.connectivity.setConnected(false));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Vegetarian' }));

  expect(await screen.findByText('Pozole')).toBeOnTheScreen();
  expect(screen.queryByText(CACHED_DISH)).not.toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Verified only' })).toBeChecked();
});

test.each([
  ['an unreachable API', NETWORK_ERROR],
  ['a hanging API', new Promise(() => {})],
])(
  'after a move with %s, distances are from the new position',
  async (_name, response) => {
    await fillCacheAndQuit();
    const services = createTestServices();
    services.location.getCurrentPosition.mockResolvedValue({
      status: 'granted',
      position: FAR_POSITION,
      accuracyMeters: 20,
    });

    await renderWithProviders(<NearbyScreen />, {
      services,
      api: { 'GET /nearby': response },
    });

    expect(await screen.findByText(/You’ve moved 5 mi/)).toBeOnTheScreen();
    expect(screen.getByTestId('meal-card')).toHaveTextContent(/5\.2 mi/);
    expect(screen.getByText('Where you last were · Austin')).toBeOnTheScreen();
  },
);

test('a cold start offline has the rows of later pages', async () => {
  await renderWithProviders(<NearbyScreen />, {
    city: createCity(),
    api: {
      'GET /nearby': createNearby({
        meals: createSummaryPage([createSummary()], 'page-2'),
        unpriced: null,
      }),
      'GET /nearby/meals': createSummaryPage([
        createSummary({ dishName: 'Pozole' }),
      ]),
      'GET /nearby/unpriced': createSummaryPage(),
    },
  });
  await screen.findByText('Pozole');
  await quitOnceCached('Pozole');

  await renderWithProviders(<NearbyScreen />, {
    api: UNREACHABLE_API,
  });

  await screen.findByText(/You’re offline/);
  expect(screen.getByText('Pozole')).toBeOnTheScreen();
});

test("signing out offline keeps the list, without the user's pending restaurant", async () => {
  function SignOutButton() {
    const { signOut } = useSession();
    return <Button title="Sign out" onPress={() => void signOut()} />;
  }
  const pending = createSummary({ dishName: 'Pozole' }, { status: 'pending' });
  const { services } = await renderWithProviders(
    <>
      <NearbyScreen />
      <SignOutButton />
    </>,
    {
      city: createCity(),
      user: createCurrentUser(),
      api: {
        'GET /nearby': createNearby({
          meals: createSummaryPage([createSummary(), pending]),
        }),
      },
    },
  );
  await screen.findByText('Pozole');
  mockApi(UNREACHABLE_API);
  act(() => services.connectivity.setConnected(false));

  fireEvent.press(screen.getByText('Sign out'));

  await waitFor(() =>
    expect(screen.queryByText('Pozole')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(CACHED_DISH)).toBeOnTheScreen();
});
