import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { City } from '../../api/types';
import { createCity } from '../../test/factories/nearby';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { EditProfileScreen } from './EditProfileScreen';

const user = createCurrentUser();

function renderForm(api: MockRoutes = {}, params?: { city: City }) {
  return renderWithProviders(<EditProfileScreen route={{ params }} />, {
    user,
    api: {
      'GET /me/photo': { photo: null },
      'GET /username-status': { status: 'available' },
      ...api,
    },
  });
}

function saveUsername(username: string) {
  fireEvent.changeText(screen.getByLabelText('Username'), username);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves the changes and closes', async () => {
  const { navigation } = await renderForm({ 'PATCH /me': user });
  fireEvent.press(screen.getByRole('radio', { name: 'Sushi' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Google Maps' }));

  saveUsername('sam_cooks');

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
  await waitFor(() =>
    expect(getRequests('PATCH /me').map(({ body }) => body)).toEqual([
      { username: 'sam_cooks', foodFriend: 'sushi' },
      { mapsApp: 'google' },
    ]),
  );
});

test('shows a username that was taken meanwhile under its field', async () => {
  await renderForm({
    'PATCH /me': createErrorResponse(422, 'username_taken', {
      fieldErrors: { username: 'taken' },
    }),
  });

  saveUsername('maya');

  expect(
    await screen.findByText('Someone already has that username.'),
  ).toBeOnTheScreen();
});

test('keeps the input when saving fails', async () => {
  await renderForm({ 'PATCH /me': NETWORK_ERROR });

  saveUsername('sam_cooks');

  expect(await screen.findByText(/offline/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('sam_cooks');
});

test('requires confirmation before closing with unsaved changes', async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText('Username'), 'sam_cooks');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('shows that a new photo awaits review', async () => {
  await renderForm({
    'GET /me/photo': {
      photo: {
        id: '1',
        url: '/media/1/full.jpg',
        thumbnailUrl: '/media/1/thumbnail.jpg',
        status: 'pending',
      },
    },
  });

  expect(await screen.findByText(/once it’s approved/)).toBeOnTheScreen();
});

test('the maps app can be changed offline', async () => {
  await renderForm({ 'PATCH /me': NETWORK_ERROR });
  fireEvent.press(screen.getByRole('radio', { name: 'Google Maps' }));

  await pressButton('Save');

  expect(await screen.findByText('Profile saved')).toBeOnTheScreen();
});

test('sends only the field that was changed', async () => {
  await renderForm({ 'PATCH /me': user });
  fireEvent.press(screen.getByRole('radio', { name: 'Sushi' }));

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(getRequests('PATCH /me')[0]?.body).toEqual({ foodFriend: 'sushi' });
});

test('shows a username that another phone has changed', async () => {
  await renderForm({ 'GET /me': { ...user, username: 'sam_cooks' } });

  expect(await screen.findByDisplayValue('sam_cooks')).toBeOnTheScreen();
});

test('saves the city that the picker returned', async () => {
  const city = createCity({ id: 'lisbon', name: 'Lisbon' });
  await renderForm({ 'PATCH /me': user }, { city });

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(getRequests('PATCH /me')[0]?.body).toEqual({ cityId: 'lisbon' });
});

test('removing a rejected replacement keeps the approved photo', async () => {
  await renderForm({
    'GET /me': { ...user, photoUrl: '/media/approved/thumbnail.jpg' },
    'GET /me/photo': {
      photo: {
        id: 'new',
        thumbnailUrl: '/media/new/thumbnail.jpg',
        status: 'rejected',
      },
    },
    'DELETE /photos/new': {},
  });
  await screen.findByText(/wasn’t approved/);

  await pressButton('Remove photo');
  await pressButton('Remove');

  await waitFor(() =>
    expect(getRequests('DELETE /photos/new')).toHaveLength(1),
  );
  expect(getRequests('DELETE /me/photo')).toEqual([]);
});
