import { fireEvent, screen } from '@testing-library/react-native';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { ProfileScreen } from './ProfileScreen';

const user = createCurrentUser();

test('prompts a guest to sign in', async () => {
  const { onNavigate } = await renderWithProviders(<ProfileScreen />);

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
});

test.each([
  'Heat: 142',
  'Followers: 38',
  'Following: 21',
  'First spot: Earned',
  'Price checker: 4 of 10',
])('shows a user "%s"', async name => {
  await renderWithProviders(<ProfileScreen />, { user });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('replaces the stored Heat with the current one', async () => {
  await renderWithProviders(<ProfileScreen />, {
    user,
    api: { 'GET /me': { ...user, heat: 145 } },
  });

  expect(
    await screen.findByRole('button', { name: 'Heat: 145' }),
  ).toBeOnTheScreen();
});

test('explains Heat', async () => {
  await renderWithProviders(<ProfileScreen />, { user });

  fireEvent.press(await screen.findByRole('button', { name: 'Heat: 142' }));

  expect(
    await screen.findByText('Your price becomes Verified'),
  ).toBeOnTheScreen();
});

test('shows the requirement of an unearned badge', async () => {
  await renderWithProviders(<ProfileScreen />, { user });

  fireEvent.press(await screen.findByRole('button', { name: /Local legend/ }));

  expect(await screen.findByText('Reach 250 Heat')).toBeOnTheScreen();
});

test('returns to the guest state and deletes the token after a 401', async () => {
  const { services } = await renderWithProviders(<ProfileScreen />, {
    user,
    api: { 'GET /me': createErrorResponse(401, 'unauthorized') },
  });

  expect(await screen.findByText('Become an Explorer')).toBeOnTheScreen();
  expect(await services.secureStore.getSessionToken()).toBeNull();
});

test('shows a toast when a 401 ends the session', async () => {
  await renderWithProviders(<ProfileScreen />, {
    user,
    api: { 'GET /me': createErrorResponse(401, 'unauthorized') },
  });

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
});

test.each([
  ['pending', /new photo is waiting/],
  ['rejected', /new photo wasn’t approved/],
])('shows that a new photo is %s', async (status, message) => {
  await renderWithProviders(<ProfileScreen />, {
    user,
    api: { 'GET /me/photo': { photo: { id: '1', status } } },
  });

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

describe('Sign out everywhere', () => {
  async function signOutEverywhere(response: MockRoutes[string]) {
    const result = await renderWithProviders(<ProfileScreen />, {
      user,
      api: { 'DELETE /auth/sessions': response },
    });
    await pressButton('Sign out everywhere');
    await screen.findByText('Sign out everywhere?');
    fireEvent.press(screen.getAllByText('Sign out everywhere').at(-1)!);
    return result;
  }

  test('signs this phone out too', async () => {
    const { services } = await signOutEverywhere({});

    await screen.findByText(/signed out on all your phones/);
    expect(await services.secureStore.getSessionToken()).toBeNull();
  });

  test('stays signed in when the request fails', async () => {
    const { services } = await signOutEverywhere(NETWORK_ERROR);

    await screen.findByText(/Check your connection/);
    expect(await services.secureStore.getSessionToken()).not.toBeNull();
  });
});
