import { fireEvent, screen } from '@testing-library/react-native';
import { createCurrentUser } from '../../test/factories/users';
import { createErrorResponse } from '../../test/mockApi';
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
