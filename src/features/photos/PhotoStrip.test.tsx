import { screen, waitFor } from '@testing-library/react-native';
import { TEST_PHOTO } from '../../test/createTestServices';
import { storeQueue } from '../../test/factories/queue';
import {
  createRestaurantDetail,
  createRestaurantPhoto,
} from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { PhotoStrip } from './PhotoStrip';

const user = createCurrentUser();
const restaurant = createRestaurantDetail({ photos: [] });

async function renderWithQueuedPhoto(response: MockRoutes[string]) {
  await storeQueue(user.id, [
    {
      payload: {
        kind: 'restaurantPhoto',
        restaurantId: restaurant.id,
        restaurantName: restaurant.name,
        category: 'front',
        photo: TEST_PHOTO,
      },
    },
  ]);
  return renderWithProviders(
    <PhotoStrip restaurant={restaurant} onAddPress={jest.fn()} />,
    {
      user,
      api: { [`POST /restaurants/${restaurant.id}/photos`]: response },
    },
  );
}

test.each([
  ['has no response', NETWORK_ERROR, 'Waiting to send'],
  ['is rejected', createErrorResponse(422, 'photo_limit_reached'), 'Not sent'],
])(
  'a photo whose upload %s renders its state',
  async (_, response, expected) => {
    await renderWithQueuedPhoto(response);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('a queued photo opens the queue', async () => {
  const { onNavigate } = await renderWithQueuedPhoto(NETWORK_ERROR);

  await pressButton('Your photo, waiting to send');

  expect(onNavigate).toHaveBeenCalledWith('OfflineQueue', undefined);
});

test('shows progress until the upload ends', async () => {
  let finishUpload = (_photo: object) => {};
  await renderWithQueuedPhoto(new Promise(resolve => (finishUpload = resolve)));

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading' }),
  ).toBeOnTheScreen();
  finishUpload(createRestaurantPhoto());
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
});
