import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createTestServices,
  TEST_POSITION,
} from '../../test/createTestServices';
import {
  createCity,
  createNearby,
  createSummary,
  createSummaryPage,
} from '../../test/factories/nearby';
import { getRequests, mockApi, type MockRequest } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { returnToForeground } from '../../test/returnToForeground';
import { NearbyScreen } from './NearbyScreen';

const austin = createCity();
const lisbon = createCity({
  id: '2267057',
  name: 'Lisbon',
  countryCode: 'PT',
  currency: 'EUR',
  lat: 38.7167,
  lng: -9.1333,
});

function respondByArea({ params }: MockRequest) {
  const dishName = params.cityId ? 'City dish' : 'Nearby dish';
  return createNearby({
    city: params.lat === lisbon.lat ? lisbon : austin,
    meals: createSummaryPage([createSummary({ dishName })]),
  });
}

async function renderAtPosition(
  services = createTestServices(),
  mockResponse = respondByArea,
) {
  return renderWithProviders(<NearbyScreen />, {
    city: austin,
    position: TEST_POSITION,
    services,
    api: { 'GET /nearby': mockResponse },
  });
}

test('the first page takes one request', async () => {
  await renderAtPosition();

  await screen.findByText('Nearby dish');

  expect(screen.getByText('Within 3 mi · Austin')).toBeOnTheScreen();
  expect(getRequests('GET /nearby')).toMatchObject([{ params: TEST_POSITION }]);
});

test('travelling changes the city and its currency', async () => {
  const { services } = await renderAtPosition();
  await screen.findByText('$4.50');

  services.location.getCurrentPosition.mockResolvedValue({
    status: 'granted',
    position: { lat: lisbon.lat, lng: lisbon.lng },
    accuracyMeters: 3000,
  });
  await returnToForeground();

  expect(await screen.findByText('Within 5 km · Lisbon')).toBeOnTheScreen();
  expect(await screen.findByText('€4.50')).toBeOnTheScreen();
});

test('with no price in range, the whole city is offered', async () => {
  await renderAtPosition(createTestServices(), () =>
    createNearby({ meals: createSummaryPage() }),
  );
  await screen.findByText('No prices within 3 mi of you');

  mockApi({ 'GET /nearby': respondByArea });
  fireEvent.press(screen.getByRole('button', { name: 'Show all of Austin' }));

  expect(await screen.findByText('City dish')).toBeOnTheScreen();
  expect(screen.getByText('Whole city')).toBeOnTheScreen();
});

test('revoking permission in Settings shows the whole city, with the reason', async () => {
  const { services } = await renderAtPosition();
  await screen.findByText('Nearby dish');

  services.location.hasPermission.mockResolvedValue(false);
  await returnToForeground();

  expect(await screen.findByText('City dish')).toBeOnTheScreen();
  expect(
    screen.getByText(/can’t use your location any more/),
  ).toBeOnTheScreen();
});

test('granting permission again in Settings switches back', async () => {
  const services = createTestServices();
  services.location.hasPermission.mockResolvedValue(false);
  await renderAtPosition(services);
  await screen.findByText('City dish');

  services.location.hasPermission.mockResolvedValue(true);
  await returnToForeground();

  expect(await screen.findByText('Nearby dish')).toBeOnTheScreen();
  expect(screen.queryByText(/can’t use your location/)).not.toBeOnTheScreen();
});

test.each(['timeout', 'unavailable'] as const)(
  '%s keeps the last position and leads to the city picker',
  async failure => {
    const services = createTestServices();
    services.location.getCurrentPosition.mockResolvedValue({ status: failure });
    const { onNavigate } = await renderAtPosition(services);
    await screen.findByText('Nearby dish');

    fireEvent.press(screen.getByRole('button', { name: 'Change location' }));

    expect(onNavigate).toHaveBeenCalledWith('CityPicker', { failure });
  },
);

test('a chosen city never requests the position', async () => {
  const { services } = await renderWithProviders(<NearbyScreen />, {
    city: austin,
    api: { 'GET /nearby': respondByArea },
  });

  await returnToForeground();

  await waitFor(() => expect(screen.getByText('City dish')).toBeOnTheScreen());
  expect(services.location.getCurrentPosition).not.toHaveBeenCalled();
});
