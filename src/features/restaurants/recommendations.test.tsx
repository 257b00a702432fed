import { act, fireEvent, screen } from '@testing-library/react-native';
import { createCity } from '../../test/factories/nearby';
import {
  createRecommendation,
  createRestaurantListItem,
} from '../../test/factories/restaurants';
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
import { MyRecommendationsScreen } from './MyRecommendationsScreen';
import { RecommendRestaurantScreen } from './RecommendRestaurantScreen';

const user = createCurrentUser();

describe('Recommend place', () => {
  async function renderWithRestaurantChosen(api: MockRoutes = {}) {
    const { services } = await renderWithProviders(
      <RecommendRestaurantScreen route={{ params: undefined }} />,
      {
        user,
        city: createCity(),
        api: {
          'GET /restaurants': {
            items: [createRestaurantListItem()],
            nextCursor: null,
          },
          'POST /recommendations': createRecommendation(),
          ...api,
        },
      },
    );
    await pressButton(/Choose/);
    await pressButton(/Taquería Doña Luz/);
    return services;
  }

  async function confirmAndSubmit() {
    fireEvent.press(screen.getByRole('checkbox', { name: /independent/ }));
    await pressButton('Recommend');
  }

  test('recommends an existing restaurant', async () => {
    await renderWithRestaurantChosen();

    await confirmAndSubmit();

    expect(
      await screen.findByText(/now counts in Local favourites/),
    ).toBeOnTheScreen();
    expect(getRequests('POST /recommendations')).toMatchObject([
      { body: { restaurantId: 'restaurant-1' } },
    ]);
  });

  test('requires the "independent, not a chain" confirmation', async () => {
    await renderWithRestaurantChosen();

    await pressButton('Recommend');

    expect(
      await screen.findByText('Fairplate lists independent places only.'),
    ).toBeOnTheScreen();
    expect(getRequests('POST /recommendations')).toEqual([]);
  });

  test('shows a message when the restaurant still needs a review', async () => {
    const restaurant = createRestaurantListItem({ status: 'pending' });
    await renderWithRestaurantChosen({
      'POST /recommendations': createRecommendation({ restaurant }),
    });

    await confirmAndSubmit();

    expect(
      await screen.findByText(/We’ll check Taquería Doña Luz/),
    ).toBeOnTheScreen();
  });

  test('with no response, the recommendation is queued', async () => {
    await renderWithRestaurantChosen({
      'POST /recommendations': NETWORK_ERROR,
    });

    await confirmAndSubmit();

    expect(await screen.findByText('Saved on your phone')).toBeOnTheScreen();
  });

  test('a queued recommendation shows its outcome on reconnection', async () => {
    const { connectivity } = await renderWithRestaurantChosen();
    act(() => connectivity.setConnected(false));
    await confirmAndSubmit();
    await screen.findByText('Saved on your phone');

    act(() => connectivity.setConnected(true));

    expect(await screen.findByText('Thanks for the tip')).toBeOnTheScreen();
  });

  test('a rejection renders its cause in the form', async () => {
    await renderWithRestaurantChosen({
      'POST /recommendations': createErrorResponse(410, 'restaurant_removed'),
    });

    await confirmAndSubmit();

    expect(
      await screen.findByText('This place isn’t listed any more.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Taquería Doña Luz')).toBeOnTheScreen();
  });
});

describe('My recommendations', () => {
  function renderList(items: object[]) {
    return renderWithProviders(<MyRecommendationsScreen />, {
      user,
      api: { 'GET /me/recommendations': { items, nextCursor: null } },
    });
  }

  test.each([
    ['pending', true, 'Waiting for review'],
    ['active', true, 'Approved'],
    ['active', false, 'Recommended'],
    ['removed', true, 'Not listed'],
  ] as const)(
    'status %s with isAuthor %s renders as "%s"',
    async (status, isAuthor, expectedText) => {
      await renderList([
        createRecommendation({
          restaurant: createRestaurantListItem({ status }),
          isAuthor,
        }),
      ]);

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('a rejected restaurant renders the reason', async () => {
    await renderList([
      createRecommendation({
        restaurant: createRestaurantListItem({ status: 'removed' }),
        removalReason: 'chain',
      }),
    ]);

    expect(await screen.findByText(/part of a chain/)).toBeOnTheScreen();
  });

  test('the author withdraws a pending restaurant', async () => {
    const restaurant = createRestaurantListItem({ status: 'pending' });
    await renderList([createRecommendation({ restaurant, isAuthor: true })]);
    await pressButton(`Withdraw ${restaurant.name}`);
    mockApi({
      [`DELETE /restaurants/${restaurant.id}`]: () =>
        mockApi({ 'GET /me/recommendations': { items: [], nextCursor: null } }),
    });

    await pressButton('Withdraw place');

    expect(await screen.findByText('No recommendations yet')).toBeOnTheScreen();
  });

  test('an approved restaurant has no Withdraw button', async () => {
    await renderList([createRecommendation({ isAuthor: true })]);
    await screen.findByText('Approved');

    expect(screen.queryByText('Withdraw')).toBeNull();
  });

  test('an empty list leads to Recommend place', async () => {
    const { onNavigate } = await renderList([]);

    await pressButton('Recommend a place');

    expect(onNavigate).toHaveBeenCalledWith('RecommendRestaurant', undefined);
  });
});
