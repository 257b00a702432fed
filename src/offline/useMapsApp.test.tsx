import { act, screen, waitFor } from '@testing-library/react-native';
import type { CurrentUser } from '../api/types';
import { Button } from '../components/Button';
import { loadMapsApp, saveMapsApp } from '../context/mapsAppStorage';
import { createTestServices } from '../test/createTestServices';
import { createCurrentUser } from '../test/factories/users';
import { getRequests } from '../test/mockApi';
import { pressButton } from '../test/pressButton';
import { renderWithProviders } from '../test/renderWithProviders';
import { useMapsApp } from './useMapsApp';

const googleUser = createCurrentUser({ mapsApp: 'google' });

/** Its title is the current choice. A press chooses Apple Maps. */
function MapsAppButton() {
  const { mapsApp, setMapsApp } = useMapsApp();
  return (
    <Button title={mapsApp ?? 'ask'} onPress={() => void setMapsApp('apple')} />
  );
}

async function launchOffline(user?: CurrentUser) {
  const services = createTestServices();
  services.connectivity.setConnected(false);
  await renderWithProviders(<MapsAppButton />, {
    user,
    services,
    api: { 'PATCH /me': { ...user, mapsApp: 'apple' } },
  });
  await act(async () => {});
  return services;
}

async function chooseAppleOffline() {
  const services = await launchOffline(googleUser);
  await pressButton('google');
  await screen.findByText('apple');
  return services;
}

test('a choice made offline survives a restart', async () => {
  await chooseAppleOffline();
  screen.unmount();

  await launchOffline(googleUser);

  expect(await screen.findByText('apple')).toBeOnTheScreen();
});

test('a choice made offline is sent on reconnection', async () => {
  const { connectivity } = await chooseAppleOffline();

  await act(async () => connectivity.setConnected(true));

  await waitFor(() =>
    expect(getRequests('PATCH /me')).toMatchObject([
      { body: { mapsApp: 'apple' } },
    ]),
  );
});

test('a user’s choice is not stored for guests', async () => {
  await chooseAppleOffline();

  expect(await loadMapsApp()).toBeNull();
});

test('the phone’s stored choice does not override an account’s "Ask me"', async () => {
  await saveMapsApp('google');

  await launchOffline(createCurrentUser({ mapsApp: null }));

  expect(screen.getByText('ask')).toBeOnTheScreen();
});

test('a guest has the phone’s stored choice', async () => {
  await saveMapsApp('google');

  await launchOffline();

  expect(await screen.findByText('google')).toBeOnTheScreen();
});
