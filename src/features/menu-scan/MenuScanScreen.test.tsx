import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestServices, TEST_PHOTO } from '../../test/createTestServices';
import {
  createMenuLine,
  renderMenuScan,
  SCAN_ROUTE,
  takePhoto,
} from '../../test/menuScan';
import {
  createErrorResponse,
  getRequests,
  mockApi,
  NETWORK_ERROR,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { SCAN_TIMEOUT_MS } from './useMenuScan';

const FAILURE_TEXT =
  'Couldn’t read this menu — try again or add meals by hand.';
const NO_RESPONSE = new Promise(() => {});

afterEach(() => jest.useRealTimers());

test('sends the photo with the city of the restaurant', async () => {
  const { services } = await renderMenuScan({
    scan: { lines: [createMenuLine()] },
  });
  await takePhoto();

  expect(await screen.findByText('We read 1 price')).toBeOnTheScreen();
  expect(services.fileStore.createPhotoForm).toHaveBeenCalledWith(TEST_PHOTO);
  expect(
    (getRequests(SCAN_ROUTE)[0]?.body as FormData).getAll('cityId'),
  ).toEqual(['4671654']);
});

test('asks for the restaurant before opening the camera', async () => {
  const { services } = await renderMenuScan({ params: {} });
  await takePhoto();

  expect(screen.getByText('Choose the place first.')).toBeOnTheScreen();
  expect(services.photoPicker.pickPhoto).not.toHaveBeenCalled();
});

test('offers the settings when the camera is denied', async () => {
  const services = createTestServices();
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'cameraDenied' });
  await renderMenuScan({ services });
  await takePhoto();
  await pressButton('Open Settings');

  expect(services.links.openSettings).toHaveBeenCalled();
});

test('offers adding by hand in place of the camera when offline', async () => {
  const { services } = await renderMenuScan();
  await act(async () => services.connectivity.setConnected(false));

  expect(
    screen.getByRole('button', { name: 'Add meals by hand' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('ignores the result of a cancelled scan', async () => {
  let respond = (_: object) => {};
  await renderMenuScan({ scan: new Promise(resolve => (respond = resolve)) });
  await takePhoto();
  await pressButton('Cancel');
  await act(async () => respond({ lines: [createMenuLine()] }));

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test.each([
  ['no lines', { lines: [] }],
  ['a server error', createErrorResponse(500, 'internal_error')],
  ['a lost connection', NETWORK_ERROR],
])('shows the failure sentence after %s', async (_, scan) => {
  await renderMenuScan({ scan });
  await takePhoto();

  expect(await screen.findByText(FAILURE_TEXT)).toBeOnTheScreen();
});

test('shows the failure sentence after the timeout', async () => {
  await renderMenuScan({ scan: NO_RESPONSE });
  jest.useFakeTimers();
  await takePhoto();
  await act(() => jest.advanceTimersByTimeAsync(SCAN_TIMEOUT_MS));

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
});

test('Try again resends the same photo when the server was busy', async () => {
  const { services } = await renderMenuScan({
    scan: createErrorResponse(429, 'menu_scan_busy'),
  });
  await takePhoto();
  mockApi({ [SCAN_ROUTE]: { lines: [createMenuLine()] } });
  await pressButton('Try again');

  expect(await screen.findByText('We read 1 price')).toBeOnTheScreen();
  expect(services.photoPicker.pickPhoto).toHaveBeenCalledTimes(1);
});

test('Try again returns to the camera when the photo had no prices', async () => {
  await renderMenuScan({ scan: { lines: [] } });
  await takePhoto();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('Add meals by hand keeps the restaurant', async () => {
  const { onNavigate } = await renderMenuScan({ scan: { lines: [] } });
  await takePhoto();
  fireEvent.press(
    await screen.findByRole('button', { name: 'Add meals by hand' }),
  );

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith('AddMeal', {
      restaurant: expect.objectContaining({ id: 'restaurant-1' }),
    }),
  );
});
