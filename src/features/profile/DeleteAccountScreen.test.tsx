import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser } from '../../test/factories/users';
import {
  getRequests,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import {
  renderWithProviders,
  TEST_SESSION_TOKEN,
} from '../../test/renderWithProviders';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function submitConfirmation(
  text: string,
  api: MockRoutes = { 'DELETE /me': {} },
) {
  const result = await renderWithProviders(<DeleteAccountScreen />, {
    user: createCurrentUser(),
    api,
  });
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  return result;
}

test('deletes nothing until DELETE is typed', async () => {
  await submitConfirmation('DELET');

  expect(
    await screen.findByText('Type DELETE to delete your account.'),
  ).toBeOnTheScreen();
  expect(getRequests('DELETE /me')).toEqual([]);
});

test('deletes the account', async () => {
  const { navigation } = await submitConfirmation('Delete ');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  expect(getRequests('DELETE /me')).toHaveLength(1);
});

test('deletes the session token', async () => {
  const { services, navigation } = await submitConfirmation('Delete ');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  expect(await services.secureStore.getSessionToken()).toBeNull();
});

test('stays signed in, with an error message, when the request fails', async () => {
  const { services } = await submitConfirmation('DELETE', {
    'DELETE /me': NETWORK_ERROR,
  });

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(await services.secureStore.getSessionToken()).toBe(TEST_SESSION_TOKEN);
});
