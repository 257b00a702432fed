import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { RestaurantDetail } from '../../api/restaurants';
import { TEST_PHOTO, TEST_POSITION } from '../../test/createTestServices';
import { createCity } from '../../test/factories/nearby';
import { createPriceReportResult } from '../../test/factories/queue';
import {
  createRestaurantDetail,
  createRestaurantMeal,
  createRestaurantPhoto,
} from '../../test/factories/restaurants';
import { createCurrentUser } from '../../test/factories/users';
import { createErrorResponse, getRequests, mockApi } from '../../test/mockApi';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { RestaurantScreen } from './RestaurantScreen';

const ROUTE = 'GET /restaurants/restaurant-1';
const user = createCurrentUser();
const element = (
  <RestaurantScreen route={{ params: { restaurantId: 'restaurant-1' } }} />
);

function renderRestaurant(
  overrides: Partial<RestaurantDetail> = {},
  options: Parameters<typeof renderWithProviders>[1] = {},
) {
  return renderWithProviders(element, {
    ...options,
    api: { [ROUTE]: createRestaurantDetail(overrides), ...options.api },
  });
}

describe('details', () => {
  test('shows the category, address and distance', async () => {
    await renderRestaurant({}, { city: createCity(), position: TEST_POSITION });

    expect(
      await screen.findByText('Mexican · 14 Pecan Row · 0.2 mi'),
    ).toBeOnTheScreen();
  });

  test('offline, the cached prices stay rendered', async () => {
    const { services } = await renderRestaurant();
    await screen.findByText('$4.50');

    act(() => services.connectivity.setConnected(false));

    expect(await screen.findByText(/Prices as of/)).toBeOnTheScreen();
    expect(screen.getByText('$4.50')).toBeOnTheScreen();
  });

  test('offers only the contacts that the restaurant has', async () => {
    const { services } = await renderRestaurant({
      website: 'https://donaluz.example',
    });

    await pressButton('Website');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://donaluz.example',
    );
    expect(
      screen.queryByRole('button', { name: /Call|WhatsApp|Menu/ }),
    ).toBeNull();
  });
});

describe('sharing', () => {
  test("Share sends the restaurant's public link", async () => {
    const { services } = await renderRestaurant();

    await pressButton('Share');

    expect(services.links.shareUrl).toHaveBeenCalledWith(
      'https://fairplate.example/places/restaurant-1',
      'What a meal costs at Taquería Doña Luz',
    );
  });

  test('a restaurant with no public link has no Share', async () => {
    await renderRestaurant({ status: 'pending', shareUrl: null }, { user });

    await screen.findByText('Directions');

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

describe('directions', () => {
  test("the first use asks for a maps app and saves it to the user's account", async () => {
    const { services } = await renderRestaurant(
      {},
      { user, api: { 'PATCH /me': { ...user, mapsApp: 'apple' } } },
    );

    await pressButton('Directions');
    fireEvent.press(await screen.findByRole('radio', { name: 'Apple Maps' }));

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://maps.apple.com/?daddr=30.2708,-97.7431',
    );
    await waitFor(() =>
      expect(getRequests('PATCH /me')).toMatchObject([
        { body: { mapsApp: 'apple' } },
      ]),
    );
  });

  test('a saved maps app opens without a question', async () => {
    const { services } = await renderRestaurant(
      {},
      { user: { ...user, mapsApp: 'google' } },
    );

    await pressButton('Directions');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://www.google.com/maps/dir/?api=1&destination=30.2708,-97.7431',
    );
  });
});

describe('prices', () => {
  test('drinks and sides are grouped below the meals', async () => {
    await renderRestaurant({
      meals: [
        createRestaurantMeal({ dishName: 'Horchata', isSideOrDrink: true }),
        createRestaurantMeal({ dishName: 'Migas' }),
      ],
    });

    const texts = await screen.findAllByText(
      /^(Horchata|Migas|Drinks, sides and desserts)$/,
    );

    expect(texts.map(text => text.props.children)).toEqual([
      'Migas',
      'Drinks, sides and desserts',
      'Horchata',
    ]);
  });

  test.each([
    [
      { exclusionReason: 'low_price' },
      /^Unusually cheap, so not in Cheap eats/,
    ],
    [{ exclusionReason: 'stale' }, /^Over a year old, so not in Cheap eats/],
    [
      { exclusionReason: 'not_a_meal', isSideOrDrink: true },
      /which shows only meals$/,
    ],
  ] as const)(
    'a dish with %j shows why it does not rank',
    async (meal, reason) => {
      await renderRestaurant({ meals: [createRestaurantMeal(meal)] });

      expect(await screen.findByText(reason)).toBeOnTheScreen();
    },
  );

  test('Confirm reports the current price', async () => {
    await renderRestaurant(
      {},
      { user, api: { 'POST /price-reports': createPriceReportResult() } },
    );

    await pressButton('Confirm price of Two al pastor tacos');

    await waitFor(() =>
      expect(getRequests('POST /price-reports')).toMatchObject([
        {
          body: {
            restaurantId: 'restaurant-1',
            dishName: 'Two al pastor tacos',
            price: '4.50',
          },
        },
      ]),
    );
  });

  test('a confirmation made offline shows as waiting', async () => {
    const { services } = await renderRestaurant({}, { user });
    await screen.findByText('$4.50');
    act(() => services.connectivity.setConnected(false));

    await pressButton(/^Confirm price/);

    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('a user is not prompted to confirm their own price', async () => {
    await renderRestaurant(
      { meals: [createRestaurantMeal({ canConfirm: false })] },
      { user },
    );

    await screen.findByText('$4.50');

    expect(screen.queryByText('Confirm')).toBeNull();
  });

  test('a label opens How we know', async () => {
    const meal = createRestaurantMeal();
    const { onNavigate } = await renderRestaurant({ meals: [meal] });

    await pressButton('Verified');

    expect(onNavigate).toHaveBeenCalledWith(
      'PriceHistory',
      expect.objectContaining({ mealId: meal.id }),
    );
  });

  test('with no prices, Add a meal opens the form for this restaurant', async () => {
    const { onNavigate } = await renderRestaurant({ meals: [] }, { user });

    await pressButton('Add a meal');

    expect(onNavigate).toHaveBeenCalledWith('AddMeal', {
      restaurantId: 'restaurant-1',
    });
  });
});

describe('photos', () => {
  test('a guest signs in before adding a photo', async () => {
    const { onNavigate } = await renderRestaurant();

    await pressButton('Add photo');

    expect(onNavigate).toHaveBeenCalledWith('SignIn', { reason: 'addPhoto' });
  });

  test('a picked photo opens the upload form', async () => {
    const { onNavigate } = await renderRestaurant({}, { user });

    await pressButton('Add photo');
    await pressButton('Choose from library');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('AddPhoto', {
        restaurantId: 'restaurant-1',
        restaurantName: 'Taquería Doña Luz',
        photo: TEST_PHOTO,
      }),
    );
  });

  test('Acceptance check 5: at the limit, Add photo says "Limit of 5 photos reached"', async () => {
    await renderRestaurant({ isPhotoLimitReached: true }, { user });

    await pressButton('Add photo');

    expect(
      await screen.findByText('Limit of 5 photos reached'),
    ).toBeOnTheScreen();
  });

  test("the user's pending photo is marked as waiting for review", async () => {
    await renderRestaurant(
      { photos: [createRestaurantPhoto({ status: 'pending', author: user })] },
      { user },
    );

    expect(await screen.findAllByText('Waiting for review')).not.toHaveLength(
      0,
    );
  });
});

describe('options', () => {
  test('What’s wrong? opens the restaurant’s correction sheet', async () => {
    const { onNavigate } = await renderRestaurant({}, { user });

    await pressButton('More options');
    await pressButton('What’s wrong?');

    await waitFor(() =>
      expect(onNavigate).toHaveBeenCalledWith('RestaurantCorrection', {
        restaurantId: 'restaurant-1',
        restaurantName: 'Taquería Doña Luz',
      }),
    );
  });

  test('a recommendation can be withdrawn', async () => {
    await renderRestaurant(
      { isRecommended: true },
      { user, api: { 'DELETE /recommendations/restaurant-1': null } },
    );

    await pressButton('More options');
    await pressButton('Withdraw my recommendation');

    expect(
      await screen.findByText('Recommendation withdrawn'),
    ).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('a pending restaurant shows that only its author sees it', async () => {
    await renderRestaurant({ status: 'pending' }, { user });

    expect(
      await screen.findByText(/Only you can see this place/),
    ).toBeOnTheScreen();
  });

  test('a closed restaurant renders a notice instead of directions', async () => {
    await renderRestaurant({ status: 'removed', removalReason: 'closed' });

    expect(
      await screen.findByText('Taquería Doña Luz has closed'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Directions')).toBeNull();
  });

  test('a merged restaurant leads to the listed one', async () => {
    const { onNavigate } = await renderRestaurant({
      status: 'removed',
      removalReason: 'duplicate',
      mergedIntoId: 'restaurant-2',
    });

    await pressButton('Open the listed place');

    expect(onNavigate).toHaveBeenCalledWith('Restaurant', {
      restaurantId: 'restaurant-2',
    });
  });

  test.each([
    [404, 'restaurant_not_found'],
    [422, 'invalid_input'],
  ] as const)(
    'a %i response renders the not-found state',
    async (status, code) => {
      await renderWithProviders(element, {
        api: { [ROUTE]: createErrorResponse(status, code) },
      });

      expect(
        await screen.findByText('We can’t find this place'),
      ).toBeOnTheScreen();
    },
  );

  test('a failed load can be retried', async () => {
    await renderWithProviders(element, {
      api: { [ROUTE]: createErrorResponse(503, 'service_unavailable') },
    });
    await screen.findByText('Retry');
    mockApi({ [ROUTE]: createRestaurantDetail() });

    await pressButton('Retry');

    expect(await screen.findByText('$4.50')).toBeOnTheScreen();
  });
});
