import { fireEvent, screen } from '@testing-library/react-native';
import {
  createCurrentUser,
  createUserSummary,
} from '../../test/factories/users';
import { createErrorResponse, mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { BlockedUsersScreen } from './BlockedUsersScreen';

const blockedUser = createUserSummary();
const FULL_PAGE = { items: [blockedUser], nextCursor: null };

function renderList(mockResponse: object) {
  return renderWithProviders(<BlockedUsersScreen />, {
    user: createCurrentUser(),
    api: { 'GET /me/blocks': mockResponse },
  });
}

test('removes a user from the list on Unblock', async () => {
  await renderList(FULL_PAGE);
  const button = await screen.findByRole('button', { name: 'Unblock maya' });
  mockApi({
    [`DELETE /users/${blockedUser.id}/block`]: {},
    'GET /me/blocks': { items: [], nextCursor: null },
  });

  fireEvent.press(button);

  expect(
    await screen.findByText('You haven’t blocked anyone'),
  ).toBeOnTheScreen();
});

test('loads the list on Retry', async () => {
  await renderList(createErrorResponse(503, 'service_unavailable'));
  const button = await screen.findByRole('button', { name: 'Retry' });
  mockApi({ 'GET /me/blocks': FULL_PAGE });

  fireEvent.press(button);

  expect(await screen.findByText('maya')).toBeOnTheScreen();
});
