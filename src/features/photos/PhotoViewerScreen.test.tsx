import { screen, waitFor } from '@testing-library/react-native';
import type { RestaurantPhoto } from '../../api/photos';
import {
  createRestaurantDetail,
  createRestaurantPhoto,
} from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import { createErrorResponse, mockApi } from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const user = createCurrentUser();
const ownPhoto = createRestaurantPhoto({ author: user });

function renderViewer(photos: RestaurantPhoto[]) {
  return renderWithProviders(
    <PhotoViewerScreen
      route={{ params: { restaurantId: 'restaurant-1', photoId: 'photo-1' } }}
    />,
    {
      user,
      api: {
        'GET /restaurants/restaurant-1': createRestaurantDetail({ photos }),
      },
    },
  );
}

async function confirmDeletion() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

const threePhotos = [
  createRestaurantPhoto({ id: 'photo-0' }),
  createRestaurantPhoto(),
  createRestaurantPhoto({ id: 'photo-2', category: 'menu' }),
];

test('opens on the chosen photo', async () => {
  await renderViewer(threePhotos);

  expect(await screen.findByText('Food · 2/3')).toBeOnTheScreen();
});

test('Next photo shows the next one', async () => {
  await renderViewer(threePhotos);

  await pressButton('Next photo');

  expect(screen.getByText('Menu · 3/3')).toBeOnTheScreen();
});

test("another user's photo can be reported", async () => {
  const { onNavigate } = await renderViewer([createRestaurantPhoto()]);

  await pressButton('Report photo');

  expect(onNavigate).toHaveBeenCalledWith('Report', {
    targetType: 'photo',
    targetId: 'photo-1',
  });
});

test("another user's photo cannot be deleted", async () => {
  await renderViewer([createRestaurantPhoto()]);
  await screen.findByRole('button', { name: 'Report photo' });

  expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
});

test('deleting the only photo closes the viewer', async () => {
  const { navigation } = await renderViewer([ownPhoto]);
  await screen.findByText('Food');
  mockApi({
    'DELETE /photos/photo-1': null,
    'GET /restaurants/restaurant-1': createRestaurantDetail(),
  });

  await confirmDeletion();

  await waitFor(() =>
    expect(navigation.getCurrentRoute()?.name).toBe('Previous'),
  );
});

describe('a failed deletion', () => {
  beforeEach(async () => {
    await renderViewer([ownPhoto]);
    mockApi({
      'DELETE /photos/photo-1': createErrorResponse(503, 'service_unavailable'),
    });
    await confirmDeletion();
  });

  test('is reported', async () => {
    expect(await screen.findByText(/busy right now/)).toBeOnTheScreen();
  });

  test('keeps the photo', async () => {
    await screen.findByText(/busy right now/);

    expect(screen.getByText('Food')).toBeOnTheScreen();
  });
});

test("the author's name opens their profile", async () => {
  const photo = createRestaurantPhoto();
  const { onNavigate } = await renderViewer([photo]);

  await pressButton(/^By /);

  expect(onNavigate).toHaveBeenCalledWith('UserProfile', {
    userId: photo.author.id,
  });
});
