import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useRestaurant } from '../../api/restaurants';
import {
  createCity,
  createNearby,
  createRestaurantCard,
  createSummary,
  createSummaryPage,
} from '../../test/factories/nearby';
import { createRestaurantDetail } from '../../test/factories/restaurants';
import { createErrorResponse, getRequests, mockApi } from '../../test/mockApi';
import { renderWithProviders } from '../../test/renderWithProviders';
import { NearbyScreen } from './NearbyScreen';

const city = createCity();

function renderNearby(nearby: object = createNearby()) {
  return renderWithProviders(<NearbyScreen />, {
    city,
    api: { 'GET /nearby': nearby },
  });
}

function createSummaries(count: number) {
  return Array.from({ length: count }, (_, index) =>
    createSummary({ dishName: `Dish ${index}` }),
  );
}

function scrollTo(y: number) {
  fireEvent.scroll(screen.getByTestId('nearby-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 60_000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

describe('cheap eats', () => {
  test('a card shows the dish, price, restaurant, other meals, label and age', async () => {
    const summary = createSummary({
      label: 'spotted',
      spottedBy: { id: '1', username: 'maya' },
    });
    await renderNearby(
      createNearby({
        meals: createSummaryPage([{ ...summary, moreMealCount: 7 }]),
      }),
    );

    expect(await screen.findByTestId('meal-card')).toHaveTextContent(
      /Two al pastor tacos\$4\.50Taquería Doña Luz7 more meals.Spotted by mayaToday/,
    );
  });

  test('a vegetarian dish is marked', async () => {
    const summary = createSummary({ isVegetarian: true });
    await renderNearby(createNearby({ meals: createSummaryPage([summary]) }));

    expect(await screen.findByLabelText('Vegetarian')).toBeOnTheScreen();
  });

  test("a card takes the price that its restaurant's page shows", async () => {
    const summary = createSummary({}, { id: 'restaurant-1' });
    const meal = { ...summary.meal, currentPrice: '5.25', canConfirm: true };
    let showRestaurant!: (restaurantId: string) => void;
    function RestaurantProbe() {
      const [restaurantId, setRestaurantId] = useState<string>();
      showRestaurant = setRestaurantId;
      useRestaurant(restaurantId);
      return <NearbyScreen />;
    }
    await renderWithProviders(<RestaurantProbe />, {
      city,
      api: {
        'GET /nearby': createNearby({ meals: createSummaryPage([summary]) }),
      },
    });
    await screen.findByText('$4.50');
    mockApi({
      'GET /restaurants/restaurant-1': createRestaurantDetail({
        meals: [meal],
      }),
      'GET /nearby': createNearby({
        meals: createSummaryPage([{ ...summary, meal }]),
      }),
    });

    act(() => showRestaurant('restaurant-1'));

    expect(await screen.findByText('$5.25')).toBeOnTheScreen();
  });

  test('a card opens its restaurant', async () => {
    const summary = createSummary();
    const { onNavigate } = await renderNearby(
      createNearby({ meals: createSummaryPage([summary]) }),
    );

    fireEvent.press(await screen.findByText('Two al pastor tacos'));

    expect(onNavigate).toHaveBeenCalledWith('Restaurant', {
      restaurantId: summary.restaurant.id,
      mealId: summary.meal.id,
    });
  });

  test('a label opens the price history', async () => {
    const summary = createSummary();
    const { onNavigate } = await renderNearby(
      createNearby({ meals: createSummaryPage([summary]) }),
    );

    fireEvent.press(await screen.findByText('Verified'));

    expect(onNavigate.mock.calls).toEqual([
      ['PriceHistory', expect.objectContaining({ mealId: summary.meal.id })],
    ]);
  });

  test('local favourites follow the three cheapest meals', async () => {
    const favourites = createSummaryPage([
      createSummary({ dishName: 'Beef phở' }),
    ]);
    await renderNearby(
      createNearby({
        meals: createSummaryPage(createSummaries(4)),
        favourites,
      }),
    );

    await screen.findByText('Beef phở');

    expect(screen.getByTestId('nearby-list')).toHaveTextContent(
      /Cheap eats.*Dish 2.*Local favourites.*Beef phở.*More cheap eats.*Dish 3/,
    );
  });
});

describe('paging', () => {
  const firstPage = createNearby({
    meals: createSummaryPage([createSummary()], 'page-2'),
    unpriced: null,
  });

  test('the next page of meals is requested with its cursor', async () => {
    mockApi({
      'GET /nearby/meals': createSummaryPage([
        createSummary({ dishName: 'Pozole' }),
      ]),
      'GET /nearby/unpriced': createSummaryPage([
        {
          restaurant: createRestaurantCard({ name: 'Little Pho House' }),
          meal: null,
          moreMealCount: 0,
        },
      ]),
    });
    await renderNearby(firstPage);

    expect(
      await screen.findByRole('button', {
        name: 'Add a meal at Little Pho House',
      }),
    ).toBeOnTheScreen();
    expect(getRequests('GET /nearby/meals')).toMatchObject([
      { params: { cityId: city.id, cursor: 'page-2' } },
    ]);
  });

  test('unpriced restaurants follow the last page of meals', async () => {
    mockApi({
      'GET /nearby/meals': createSummaryPage([
        createSummary({ dishName: 'Pozole' }),
      ]),
      'GET /nearby/unpriced': createSummaryPage([
        {
          restaurant: createRestaurantCard({ name: 'Little Pho House' }),
          meal: null,
          moreMealCount: 0,
        },
      ]),
    });
    await renderNearby(firstPage);

    expect(
      await screen.findByRole('button', {
        name: 'Add a meal at Little Pho House',
      }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Pozole')).toBeOnTheScreen();
  });

  test('a restaurant that is on two pages shows once', async () => {
    const repriced = {
      ...firstPage.meals.items[0]!,
      meal: createSummary({ dishName: 'Pozole' }).meal,
    };
    mockApi({
      'GET /nearby/meals': createSummaryPage([repriced]),
      'GET /nearby/unpriced': createSummaryPage(),
    });
    await renderNearby(firstPage);

    await screen.findByText('Pozole');

    expect(screen.getAllByTestId('meal-card')).toHaveLength(1);
  });

  test('a failed page keeps the list and can be retried', async () => {
    mockApi({
      'GET /nearby/meals': createErrorResponse(429, 'rate_limited'),
      'GET /nearby/unpriced': createSummaryPage(),
    });
    await renderNearby(firstPage);
    await screen.findByText('We couldn’t load any more.');

    mockApi({
      'GET /nearby/meals': createSummaryPage([
        createSummary({ dishName: 'Pozole' }),
      ]),
    });
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Pozole')).toBeOnTheScreen();
    expect(screen.getByText('Two al pastor tacos')).toBeOnTheScreen();
  });

  test('scrolling through 500 rows mounts a bounded number of cards', async () => {
    await renderNearby(
      createNearby({ meals: createSummaryPage(createSummaries(500)) }),
    );
    await screen.findByText('Dish 0');

    // FlashList renders ahead by the scroll velocity, which it derives from the clock.
    const startTime = Date.now();
    const clock = jest.spyOn(Date, 'now');
    for (let y = 5000; y <= 50_000; y += 5000) {
      clock.mockReturnValue(startTime + y);
      scrollTo(y);
      expect(screen.getAllByTestId('meal-card').length).toBeLessThan(30);
    }
    clock.mockRestore();

    expect(await screen.findByText('Dish 499')).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a skeleton shows until the first response', async () => {
    await renderNearby(new Promise(() => {}));

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test('a city with only unpriced restaurants asks for the first meal above them', async () => {
    const unpriced = createSummaryPage([
      { restaurant: createRestaurantCard(), meal: null, moreMealCount: 0 },
    ]);
    await renderNearby(
      createNearby({
        meals: createSummaryPage(),
        unpriced,
        cityHasPrices: false,
      }),
    );

    expect(await screen.findByText('Need a meal price')).toBeOnTheScreen();
    expect(
      screen.getByText('Nothing here yet — add the first meal'),
    ).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    await renderNearby(createErrorResponse(503, 'service_unavailable'));
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    mockApi({ 'GET /nearby': createNearby() });
    fireEvent.press(retryButton);

    expect(await screen.findByText('Two al pastor tacos')).toBeOnTheScreen();
  });

  test('pulling down shows new prices', async () => {
    await renderNearby();
    await screen.findByText('$4.50');
    mockApi({
      'GET /nearby': createNearby({
        meals: createSummaryPage([createSummary({ currentPrice: '5.00' })]),
      }),
    });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText('$5.00')).toBeOnTheScreen();
  });

  test('a failed refresh keeps the rows with an error message', async () => {
    await renderNearby();
    await screen.findByText('$4.50');
    mockApi({ 'GET /nearby': createErrorResponse(503, 'service_unavailable') });

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(/We couldn’t refresh/)).toBeOnTheScreen();
    expect(screen.getByText('$4.50')).toBeOnTheScreen();
  });
});
