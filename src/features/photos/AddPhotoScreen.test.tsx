import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PHOTO } from '../../test/createTestServices';
import { createRestaurantPhoto } from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AddPhotoScreen } from './AddPhotoScreen';

const ROUTE = 'POST /restaurants/restaurant-1/photos';
const params = {
  restaurantId: 'restaurant-1',
  restaurantName: 'Olive & Thyme',
  photo: TEST_PHOTO,
};

function renderForm(
  mockResponse: MockRoutes[string] = createRestaurantPhoto(),
) {
  return renderWithProviders(<AddPhotoScreen route={{ params }} />, {
    user: createCurrentUser(),
    api: { [ROUTE]: mockResponse },
  });
}

async function submitMenuPhoto() {
  fireEvent.press(await screen.findByRole('radio', { name: 'Menu' }));
  await pressButton('Add photo');
}

function listSentValues(fieldName: string) {
  return getRequests(ROUTE).map(
    ({ body }) => (body as FormData).getAll(fieldName)[0],
  );
}

test('uploads the photo with its category', async () => {
  await renderForm();

  await submitMenuPhoto();

  await waitFor(() =>
    expect(screen.queryByText('What does it show?')).toBeNull(),
  );
  expect(listSentValues('category')).toEqual(['menu']);
});

test('a successful upload closes the form with a toast', async () => {
  await renderForm();

  await submitMenuPhoto();

  await waitFor(() =>
    expect(screen.queryByText('What does it show?')).toBeNull(),
  );
  expect(screen.getByText(/^Photo added/)).toBeOnTheScreen();
});

test('requires a category', async () => {
  await renderForm();

  await pressButton('Add photo');

  expect(
    await screen.findByText('Choose what the photo shows.'),
  ).toBeOnTheScreen();
  expect(getRequests(ROUTE)).toEqual([]);
});

test("shows the server's rejection", async () => {
  await renderForm(createErrorResponse(422, 'photo_limit_reached'));

  await submitMenuPhoto();

  expect(
    await screen.findByText('Limit of 5 photos reached'),
  ).toBeOnTheScreen();
});

test.each([
  ['no response', NETWORK_ERROR],
  ['a 503', createErrorResponse(503, 'service_unavailable')],
  ['a 401', createErrorResponse(401, 'unauthorized')],
])('after %s, the photo is queued', async (_, response) => {
  await renderForm(response);

  await submitMenuPhoto();

  expect(await screen.findByText(/waiting to send/)).toBeOnTheScreen();
});

test('a retry carries the same client id', async () => {
  const { services } = await renderForm(NETWORK_ERROR);
  await submitMenuPhoto();
  await screen.findByText(/waiting to send/);
  mockApi({ [ROUTE]: createRestaurantPhoto() });

  await act(async () => services.connectivity.setConnected(true));

  const [firstClientId] = listSentValues('clientId');
  await waitFor(() =>
    expect(listSentValues('clientId')).toEqual([firstClientId, firstClientId]),
  );
});

test('closing requires confirmation', async () => {
  await renderForm();

  await pressButton('Close');

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('submitting with no session opens sign-in', async () => {
  const { onNavigate } = await renderWithProviders(
    <AddPhotoScreen route={{ params }} />,
  );

  await submitMenuPhoto();

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'addPhoto' });
});
