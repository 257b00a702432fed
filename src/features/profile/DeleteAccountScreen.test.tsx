import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getQueueStorageKey } from '../../offline/queueStorage';
import { createPricePayload, storeQueue } from '../../test/factories/queue';
import { createCurrentUser, createProfile } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  type MockRequest,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import {
  renderWithProviders,
  TEST_SESSION_TOKEN,
} from '../../test/renderWithProviders';
import { UnconfirmedDeletionCheck } from './accountDeletion';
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

  expect(await screen.findByText(/didn’t hear back/)).toBeOnTheScreen();
  expect(await services.secureStore.getSessionToken()).toBe(TEST_SESSION_TOKEN);
});

describe('after a lost response', () => {
  const user = createCurrentUser();
  const PROFILE_ROUTE = `GET /users/${user.id}`;

  async function loseResponseAndRestart(api: MockRoutes) {
    const { services } = await submitConfirmation('DELETE', {
      'DELETE /me': NETWORK_ERROR,
    });
    await screen.findByText(/didn’t hear back/);
    screen.unmount();
    await storeQueue(user.id, [
      { payload: createPricePayload(), status: 'failed' },
    ]);
    await renderWithProviders(<UnconfirmedDeletionCheck />, { services, api });
  }

  const DELETED_ACCOUNT_API = {
    [PROFILE_ROUTE]: ({ authorization }: MockRequest) =>
      authorization
        ? createErrorResponse(401, 'unauthorized')
        : createErrorResponse(404, 'user_not_found'),
  };

  test('shows that the account was deleted', async () => {
    await loseResponseAndRestart(DELETED_ACCOUNT_API);

    expect(
      await screen.findByText('Your account has been deleted.'),
    ).toBeOnTheScreen();
  });

  test("deletes the deleted account's queue", async () => {
    await loseResponseAndRestart(DELETED_ACCOUNT_API);

    await waitFor(async () =>
      expect(
        await AsyncStorage.getItem(getQueueStorageKey(user.id)),
      ).toBeNull(),
    );
  });

  test('keeps the queue of an account that still exists', async () => {
    await loseResponseAndRestart({ [PROFILE_ROUTE]: createProfile() });

    await waitFor(() => expect(getRequests(PROFILE_ROUTE)).not.toEqual([]));

    expect(
      await AsyncStorage.getItem(getQueueStorageKey(user.id)),
    ).not.toBeNull();
  });
});
