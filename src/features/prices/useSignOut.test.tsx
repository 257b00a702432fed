import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Button } from '../../components/Button';
import { createPricePayload, storeQueue } from '../../test/factories/queue';
import { createCurrentUser } from '../../test/factories/users';
import { getRequests } from '../../test/mockApi';
import {
  renderWithProviders,
  TEST_SESSION_TOKEN,
} from '../../test/renderWithProviders';
import { useSignOut } from './useSignOut';

const user = createCurrentUser();

function SignOutButton() {
  const { requestSignOut, signOutDialog } = useSignOut();
  return (
    <>
      <Button title="Open" onPress={requestSignOut} />
      {signOutDialog}
    </>
  );
}

async function openDialog() {
  const rendered = await renderWithProviders(<SignOutButton />, { user });
  fireEvent.press(await screen.findByText('Open'));
  return rendered;
}

test('signing out revokes the token', async () => {
  await openDialog();

  fireEvent.press(await screen.findByText('Sign out'));

  await waitFor(() =>
    expect(getRequests('DELETE /auth/session')).toMatchObject([
      { authorization: `Bearer ${TEST_SESSION_TOKEN}` },
    ]),
  );
});

test('signing out deletes the token', async () => {
  const { services } = await openDialog();

  fireEvent.press(await screen.findByText('Sign out'));

  await waitFor(async () =>
    expect(await services.secureStore.getSessionToken()).toBeNull(),
  );
});

test('with queued mutations, a warning comes first', async () => {
  await storeQueue(user.id, [
    { payload: createPricePayload(), status: 'failed' },
  ]);

  const { services } = await openDialog();

  expect(await screen.findByText('1 item hasn’t been sent')).toBeVisible();
  expect(await services.secureStore.getSessionToken()).not.toBeNull();
});
