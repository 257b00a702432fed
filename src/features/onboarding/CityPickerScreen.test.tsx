import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadLocation } from '../../context/locationStorage';
import type { LocationFailure } from '../../services';
import { TEST_POSITION } from '../../test/createTestServices';
import { createCity, createNearby } from '../../test/factories/nearby';
import { createCurrentUser } from '../../test/factories/users';
import {
  getRequests,
  mockApi,
  NETWORK_ERROR,
  type MockRequest,
} from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { returnToForeground } from '../../test/returnToForeground';
import { CityPickerScreen } from './CityPickerScreen';

const portlands = [
  createCity({ id: '1', name: 'Portland', region: 'Oregon' }),
  createCity({ id: '2', name: 'Portland', region: 'Maine' }),
];

function respondWithCities({ params }: MockRequest) {
  return {
    items: { '': [createCity()], port: portlands }[String(params.query)] ?? [],
    nextCursor: null,
  };
}

async function renderPicker(failure?: LocationFailure) {
  const result = await renderWithProviders(
    <CityPickerScreen route={{ params: { failure } }} />,
    {
      api: { 'GET /cities': respondWithCities, 'GET /nearby': createNearby() },
    },
  );
  await screen.findByText('Austin');
  return result;
}

function typeQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Search for a city'), query);
}

test('choosing among cities of one name persists the chosen one', async () => {
  await renderPicker();

  typeQuery(' port ');
  fireEvent.press(await screen.findByText('Maine, United States'));

  await waitFor(async () =>
    expect(await loadLocation()).toEqual({
      city: portlands[1],
      position: null,
      prefersPosition: false,
    }),
  );
  expect(screen.queryByText('Pick a city')).not.toBeOnTheScreen();
});

test('a chosen city is listed as recent next time', async () => {
  await renderPicker();
  typeQuery('port');
  fireEvent.press(await screen.findByText('Maine, United States'));
  screen.unmount();

  await renderPicker();

  expect(await screen.findByText('Maine, United States')).toBeOnTheScreen();
});

test('a query with no city renders the empty state', async () => {
  await renderPicker();

  typeQuery('qqq');

  expect(await screen.findByText('No city called “qqq”')).toBeOnTheScreen();
});

test('a failed search offers Retry', async () => {
  await renderPicker();
  mockApi({ 'GET /cities': NETWORK_ERROR });

  typeQuery('port');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
});

test.each([
  ['denied', /isn’t allowed to use your location/],
  ['unavailable', /Location is switched off/],
  ['timeout', /couldn’t find where you are/],
] as const)('the reason %s is explained', async (failure, expected) => {
  await renderPicker(failure);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('allowing location in Settings switches to it on return', async () => {
  const { services } = await renderPicker('denied');

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await returnToForeground();

  expect(services.links.openSettings).toHaveBeenCalled();
  await waitFor(() =>
    expect(screen.queryByText('Pick a city')).not.toBeOnTheScreen(),
  );
  expect(await loadLocation()).toMatchObject({ position: TEST_POSITION });
});

test('a slow fix does not replace a city that was chosen meanwhile', async () => {
  await renderPicker();
  let sendResponse = (_body: object) => {};
  mockApi({ 'GET /nearby': new Promise(resolve => (sendResponse = resolve)) });
  await pressButton(/Use my location/);
  await waitFor(() => expect(getRequests('GET /nearby')).toHaveLength(1));

  await pressButton(/Austin/);
  await act(async () => sendResponse(createNearby()));

  expect(await loadLocation()).toMatchObject({ position: null });
});

describe('for a user', () => {
  const user = createCurrentUser({ cityId: 'lisbon' });

  function renderUserPicker(params?: { isForProfile: true }) {
    return renderWithProviders(<CityPickerScreen route={{ params }} />, {
      user,
      api: {
        'GET /cities': respondWithCities,
        'GET /nearby': createNearby(),
        'PATCH /me': user,
      },
    });
  }

  test('a chosen city is saved to the account', async () => {
    await renderUserPicker();

    await pressButton(/Austin/);

    await waitFor(() =>
      expect(getRequests('PATCH /me')).toMatchObject([
        { body: { cityId: createCity().id } },
      ]),
    );
  });

  test("Use my location returns the position's city to Edit profile", async () => {
    const { onNavigate } = await renderUserPicker({ isForProfile: true });

    await pressButton(/Use my location/);

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('EditProfile', {
        city: createCity(),
      }),
    );
  });
});
