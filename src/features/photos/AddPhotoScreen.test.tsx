import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TEST_PHOTO } from '../../test/createTestServices';
import { createRestaurantPhoto } from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  type MockRoutes,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { AddPhotoScreen } from './AddPhotoScreen';

const ROUTE = 'POST /restaurants/restaurant-1/photos';

function renderForm(
  mockResponse: MockRoutes[string] = createRestaurantPhoto(),
) {
  return renderWithProviders(
    <AddPhotoScreen
      route={{ params: { restaurantId: 'restaurant-1', photo: TEST_PHOTO } }}
    />,
    {
      user: createCurrentUser(),
      api: { [ROUTE]: mockResponse },
    },
  );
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

test('shows progress until the upload ends', async () => {
  let finishUpload = (_photo: object) => {};
  await renderForm(new Promise(resolve => (finishUpload = resolve)));

  await submitMenuPhoto();

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading' }),
  ).toBeOnTheScreen();
  finishUpload(createRestaurantPhoto());
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
});

test("shows the server's rejection", async () => {
  await renderForm(createErrorResponse(422, 'photo_limit_reached'));

  await submitMenuPhoto();

  expect(
    await screen.findByText('Limit of 5 photos reached'),
  ).toBeOnTheScreen();
});

test('a retry carries the same client id', async () => {
  await renderForm(createErrorResponse(503, 'service_unavailable'));
  await submitMenuPhoto();
  await screen.findByText(/busy right now/);
  mockApi({ [ROUTE]: createRestaurantPhoto() });

  await pressButton('Add photo');

  await screen.findByText(/^Photo added/);
  const [firstClientId] = listSentValues('clientId');
  expect(listSentValues('clientId')).toEqual([firstClientId, firstClientId]);
});

test('closing asks before discarding the photo', async () => {
  await renderForm();

  await pressButton('Close');

  expect(await screen.findByText('Keep editing')).toBeOnTheScreen();
});

test('an ended session is reported once, in the form', async () => {
  await renderForm(createErrorResponse(401, 'unauthorized'));

  await submitMenuPhoto();

  await screen.findByRole('button', { name: 'Add photo', busy: false });
  await waitFor(() =>
    expect(screen.getAllByText(/signed out/)).toHaveLength(1),
  );
});

test('a retry after the session ended asks for sign-in', async () => {
  const { onNavigate } = await renderForm(
    createErrorResponse(401, 'unauthorized'),
  );
  await submitMenuPhoto();
  await screen.findAllByText(/signed out/);

  await pressButton('Add photo');

  expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'addPhoto' });
});
