import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createFoodlist,
  createFoodlistPage,
} from '../../../test/factories/foodlists';
import {
  createCity,
  createNearby,
  createSummary,
  createSummaryPage,
} from '../../../test/factories/nearby';
import { createCurrentUser } from '../../../test/factories/users';
import { getRequests } from '../../../test/mockApi';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { NearbyScreen } from '../NearbyScreen';

const city = createCity();

test('Local favourites loads its next page at the end of the row', async () => {
  await renderWithProviders(<NearbyScreen />, {
    city,
    api: {
      'GET /nearby': createNearby({
        favourites: createSummaryPage([createSummary()], 'page-2'),
      }),
      'GET /nearby/restaurants': createSummaryPage([
        createSummary({ dishName: 'Pozole' }),
      ]),
    },
  });

  fireEvent(await screen.findByTestId('favourites-row'), 'endReached');

  expect(await screen.findByText('Pozole')).toBeOnTheScreen();
});

test('Official lists replace an empty Local favourites', async () => {
  const page = createFoodlistPage(
    createFoodlist({ id: '1', title: 'Taco trail', official: true }),
    createFoodlist({ id: '2', title: 'From a thread', official: false }),
  );
  await renderWithProviders(<NearbyScreen />, {
    city,
    api: { 'GET /nearby': createNearby(), 'GET /foodlists': page },
  });

  expect(await screen.findByText('Taco trail')).toBeOnTheScreen();
  expect(screen.queryByText('From a thread')).not.toBeOnTheScreen();
});

test('Check a price confirms a price with one press', async () => {
  const summary = createSummary({ dishName: 'Burrito', label: 'spotted' });
  await renderWithProviders(<NearbyScreen />, {
    city,
    user: createCurrentUser(),
    api: {
      'GET /nearby': createNearby(),
      'GET /nearby/unverified': createSummaryPage([summary]),
    },
  });

  fireEvent.press(
    await screen.findByRole('button', { name: /^Confirm.*Burrito/ }),
  );

  await waitFor(() =>
    expect(getRequests('POST /price-reports')).toMatchObject([
      {
        body: {
          restaurantId: summary.restaurant.id,
          dishName: 'Burrito',
          price: '4.50',
        },
      },
    ]),
  );
});

test('a guest is not offered Check a price', async () => {
  await renderWithProviders(<NearbyScreen />, {
    city,
    api: { 'GET /nearby': createNearby() },
  });

  await screen.findByTestId('meal-card');

  expect(getRequests('GET /nearby/unverified')).toEqual([]);
});
