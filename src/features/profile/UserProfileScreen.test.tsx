import { act, screen } from '@testing-library/react-native';
import { createRestaurantCard } from '../../test/factories/nearby';
import { createCurrentUser, createProfile } from '../../test/factories/users';
import {
  createErrorResponse,
  NETWORK_ERROR,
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
      api: {
        [`GET ${PATH}`]: profile,
        [`GET ${PATH}/recommendations`]: { items: [], nextCursor: null },
        ...api,
      },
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

test('has Report and Block in a menu', async () => {
  const { onNavigate } = await renderProfile();

  await pressButton('Report or block');

  expect(onNavigate).toHaveBeenCalledWith('Safety', {
    userId: profile.id,
    username: 'maya',
    hasPhoto: false,
  });
});

test('counts confirmations apart from spotted prices', async () => {
  await renderProfile();

  expect(await screen.findByText('27')).toBeOnTheScreen();
});

test('opens a recommended restaurant', async () => {
  const restaurant = { ...createRestaurantCard(), cityName: 'Austin' };
  const { onNavigate } = await renderProfile({
    [`GET ${PATH}/recommendations`]: { items: [restaurant], nextCursor: null },
  });

  await pressButton(new RegExp(restaurant.name));

  expect(onNavigate).toHaveBeenCalledWith('Restaurant', {
    restaurantId: restaurant.id,
  });
});

test('offers Retry when the recommendations cannot be loaded', async () => {
  await renderProfile({ [`GET ${PATH}/recommendations`]: NETWORK_ERROR });

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test("offers Edit profile instead of Follow and Block on one's own profile", async () => {
  await renderProfile({}, { user: createCurrentUser({ id: profile.id }) });

  expect(await screen.findByText('Edit profile')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Follow|Report or block)$/ }),
  ).toBeNull();
});

test('shows that a deleted profile is not found', async () => {
  await renderProfile({
    [`GET ${PATH}`]: createErrorResponse(404, 'user_not_found'),
  });

  expect(await screen.findByText('Profile not found')).toBeOnTheScreen();
});

test('offers Report and Block on a profile that is hidden', async () => {
  const { onNavigate } = await renderProfile({
    [`GET ${PATH}`]: createErrorResponse(404, 'user_not_found'),
  });

  await pressButton('Report or block');

  expect(onNavigate).toHaveBeenCalledWith('Safety', { userId: profile.id });
});
