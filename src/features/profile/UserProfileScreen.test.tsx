import { act, screen, waitFor } from '@testing-library/react-native';
import { createCurrentUser, createProfile } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { UserProfileScreen } from './UserProfileScreen';

const profile = createProfile();
const PATH = `/users/${profile.id}`;

function renderProfile(
  api: MockRoutes = {},
  session: object = { user: createCurrentUser() },
) {
  return renderWithProviders(
    <UserProfileScreen route={{ params: { userId: profile.id } }} />,
    {
      ...session,
      api: { [`GET ${PATH}`]: profile, ...api },
    },
  );
}

test('shows a follow before the server responds', async () => {
  let sendResponse = (_body: object) => {};
  await renderProfile({
    [`PUT ${PATH}/follow`]: new Promise(resolve => (sendResponse = resolve)),
  });

  await pressButton('Follow');

  expect(
    await screen.findByRole('button', { name: 'Followers: 39' }),
  ).toBeOnTheScreen();
  await act(async () => sendResponse({}));
});

test('rolls back a follow that fails', async () => {
  await renderProfile({
    [`PUT ${PATH}/follow`]: createErrorResponse(500, 'internal_error'),
  });

  await pressButton('Follow');

  await screen.findByText(/try again/i);
  expect(
    screen.getByRole('button', { name: 'Followers: 38' }),
  ).toBeOnTheScreen();
});

test('prompts a guest to sign in before following', async () => {
  const { onNavigate } = await renderProfile({}, {});

  await pressButton('Follow');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'follow' });
});

test('blocks only after a confirmation', async () => {
  await renderProfile({ [`PUT ${PATH}/block`]: {} });
  await pressButton('Block this person');
  expect(getRequests(`PUT ${PATH}/block`)).toEqual([]);

  await pressButton('Block');

  await waitFor(() => expect(getRequests(`PUT ${PATH}/block`)).toHaveLength(1));
});

test('offers to report a profile photo that exists', async () => {
  const { onNavigate } = await renderProfile({
    [`GET ${PATH}`]: { ...profile, photoUrl: '/media/1/thumbnail.jpg' },
  });

  await pressButton('Report profile photo');

  expect(onNavigate).toHaveBeenCalledWith('Report', {
    targetType: 'profile_photo',
    targetId: profile.id,
  });
});

test("offers Edit profile instead of Follow and Block on one's own profile", async () => {
  await renderProfile({}, { user: createCurrentUser({ id: profile.id }) });

  expect(await screen.findByText('Edit profile')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Follow|Block this person)$/)).toBeNull();
});

test('shows that a deleted profile is not found', async () => {
  await renderProfile({
    [`GET ${PATH}`]: createErrorResponse(404, 'user_not_found'),
  });

  expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
});
