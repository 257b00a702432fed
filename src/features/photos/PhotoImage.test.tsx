import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import type { Photo } from '../../api/photos';
import { createRestaurantPhoto } from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import { getRequests, NETWORK_ERROR } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { PhotoImage } from './PhotoImage';

async function renderPhoto(status: Photo['status']) {
  const photo = createRestaurantPhoto({ status });
  const route = `GET ${photo.thumbnailUrl}`;
  const { services } = await renderWithProviders(<PhotoImage photo={photo} />, {
    user: createCurrentUser(),
    api: { [route]: NETWORK_ERROR },
  });

  async function reconnect() {
    await act(async () => services.connectivity.setConnected(false));
    await act(async () => services.connectivity.setConnected(true));
  }
  return { route, reconnect };
}

test('a pending photo that failed to load is requested again on reconnection', async () => {
  const { route, reconnect } = await renderPhoto('pending');
  await waitFor(() => expect(getRequests(route)).toHaveLength(1));

  await reconnect();

  await waitFor(() => expect(getRequests(route)).toHaveLength(2));
});

test('an approved photo that failed to load is remounted on reconnection', async () => {
  const { reconnect } = await renderPhoto('approved');
  const failedImage = screen.UNSAFE_getByType(Image);
  fireEvent(failedImage, 'error');

  await reconnect();

  expect(screen.UNSAFE_getByType(Image) === failedImage).toBe(false);
});
