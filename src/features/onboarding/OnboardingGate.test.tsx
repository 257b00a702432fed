import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from '../../components/Text';
import {
  createTestServices,
  TEST_POSITION,
} from '../../test/createTestServices';
import { createCity, createNearby } from '../../test/factories/nearby';
import { createCurrentUser } from '../../test/factories/users';
import { getRequests, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { OnboardingGate } from './OnboardingGate';

function renderGate(options?: Parameters<typeof renderWithProviders>[1]) {
  return renderWithProviders(
    <OnboardingGate>
      <Text>Tabs</Text>
    </OnboardingGate>,
    options,
  );
}

function pressUseLocation() {
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('a persisted city skips onboarding', async () => {
  await renderGate({ city: createCity() });

  expect(screen.getByText('Tabs')).toBeOnTheScreen();
});

test('an approximate position ends onboarding', async () => {
  const { services } = await renderGate({
    api: { 'GET /nearby': createNearby() },
  });
  services.location.getCurrentPosition.mockResolvedValue({
    status: 'granted',
    position: TEST_POSITION,
    accuracyMeters: 3000,
  });

  pressUseLocation();

  expect(await screen.findByText('Tabs')).toBeOnTheScreen();
});

test.each(['denied', 'unavailable', 'timeout'] as const)(
  '%s navigates to the city picker with that reason',
  async failure => {
    const { services, onNavigate } = await renderGate();
    services.location.getCurrentPosition.mockResolvedValue({ status: failure });

    pressUseLocation();

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('CityPicker', { failure }),
    );
  },
);

test('offline, onboarding stays, with the reason', async () => {
  await renderGate({ api: { 'GET /nearby': NETWORK_ERROR } });

  pressUseLocation();

  expect(await screen.findByText(/offline|connection/)).toBeOnTheScreen();
  expect(screen.queryByText('Tabs')).not.toBeOnTheScreen();
});

describe("a user's city", () => {
  const city = createCity();

  test("an account with no city takes the phone's on reconnection", async () => {
    const user = createCurrentUser({ cityId: null });
    const services = createTestServices();
    services.connectivity.setConnected(false);
    await renderGate({
      user,
      city,
      services,
      api: { 'PATCH /me': { ...user, cityId: city.id } },
    });

    act(() => services.connectivity.setConnected(true));

    await waitFor(() =>
      expect(getRequests('PATCH /me')).toMatchObject([
        { body: { cityId: city.id } },
      ]),
    );
  });

  test("the phone's city does not replace the account's", async () => {
    await renderGate({ user: createCurrentUser({ cityId: 'lisbon' }), city });

    await waitFor(() => expect(getRequests('GET /me')).toHaveLength(1));

    expect(getRequests('PATCH /me')).toEqual([]);
  });

  test('a phone with no city takes the one on the account', async () => {
    await renderGate({
      user: createCurrentUser({ cityId: city.id }),
      api: { [`GET /cities/${city.id}`]: city },
    });

    expect(await screen.findByText('Tabs')).toBeOnTheScreen();
  });
});
