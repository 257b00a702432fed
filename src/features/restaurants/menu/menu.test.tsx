import { fireEvent, screen } from '@testing-library/react-native';
import { MAX_DISHES_PER_RESTAURANT } from '../../../domain';
import {
  createRestaurantDetail,
  createRestaurantMeal,
} from '../../../test/factories/restaurants';
import { pressButton } from '../../../test/pressButton';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { RestaurantScreen } from '../RestaurantScreen';
import type { RestaurantMeal } from './menuRows';
import { MenuSearchScreen } from './MenuSearchScreen';

const restaurantId = 'restaurant-1';

/** "Dish 0" onward, ten to a section. */
function createMenu(dishCount: number) {
  return Array.from({ length: dishCount }, (_, index) =>
    createRestaurantMeal({
      id: `dish-${index}`,
      dishName: `Dish ${index}`,
      section: `Section ${Math.floor(index / 10)}`,
    }),
  );
}

function createApiOptions(meals: RestaurantMeal[]) {
  const restaurant = createRestaurantDetail({ meals });
  return { api: { [`GET /restaurants/${restaurantId}`]: restaurant } };
}

async function renderPage(meals: RestaurantMeal[], mealId?: string) {
  const result = await renderWithProviders(
    <RestaurantScreen route={{ params: { restaurantId, mealId } }} />,
    createApiOptions(meals),
  );
  await screen.findByText('Directions');
  return result;
}

describe('figures', () => {
  test('give the cheapest meal, the typical one and the verified count', async () => {
    await renderPage([
      createRestaurantMeal({ currentPrice: '14.00', label: 'spotted' }),
      createRestaurantMeal({ currentPrice: '6.50', label: 'verified' }),
      createRestaurantMeal({ currentPrice: '11.00', label: 'spotted' }),
    ]);

    expect(
      screen.getByRole('button', { name: 'Cheapest meal: $6.50' }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Typical meal: $11' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });

  test('lead to the cheapest meal', async () => {
    await renderPage([
      createRestaurantMeal({ dishName: 'Steak', currentPrice: '14.00' }),
      createRestaurantMeal({ dishName: 'Bowl', currentPrice: '9.00' }),
      createRestaurantMeal({ dishName: 'Wrap', currentPrice: '6.50' }),
    ]);

    await pressButton(/Cheapest meal/);

    expect(screen.getByTestId('highlighted-meal-row')).toHaveTextContent(
      /^Wrap/,
    );
  });

  test('are omitted for two meals', async () => {
    await renderPage(createMenu(2));

    expect(screen.queryByText('Cheapest meal')).toBeNull();
  });
});

describe('sections', () => {
  test("a section's other dishes follow its meals, with the reason", async () => {
    await renderPage([
      createRestaurantMeal({
        dishName: 'Add bacon',
        section: 'Burgers',
        isSideOrDrink: true,
      }),
      createRestaurantMeal({ dishName: 'Cheeseburger', section: 'Burgers' }),
    ]);

    const texts = screen.getAllByText(
      /^(Burgers|Cheeseburger|Add bacon|Not in Cheap eats.*)$/,
    );

    expect(texts.map(text => text.props.children)).toEqual([
      'Burgers',
      'Cheeseburger',
      'Not in Cheap eats, which shows only meals',
      'Add bacon',
    ]);
  });

  test('a short menu has no chips and no search', async () => {
    await renderPage(createMenu(9));

    expect(screen.queryByLabelText('Menu sections')).toBeNull();
    expect(
      screen.queryByRole('button', { name: 'Search the menu' }),
    ).toBeNull();
  });

  test('a long menu opens its search', async () => {
    const { onNavigate } = await renderPage(createMenu(20));

    await pressButton('Search the menu');

    expect(onNavigate).toHaveBeenCalledWith('MenuSearch', { restaurantId });
  });

  test('the longest menu mounts under 30 rows', async () => {
    await renderPage(createMenu(MAX_DISHES_PER_RESTAURANT));

    expect(screen.getAllByTestId('meal-row').length).toBeLessThan(30);
  });

  test('an opened dish is mounted and highlighted, however far down it is', async () => {
    await renderPage(createMenu(MAX_DISHES_PER_RESTAURANT), 'dish-420');

    expect(await screen.findByTestId('highlighted-meal-row')).toHaveTextContent(
      /^Dish 420/,
    );
  });
});

describe('search', () => {
  async function searchMenu(query: string) {
    await renderWithProviders(
      <MenuSearchScreen route={{ params: { restaurantId } }} />,
      createApiOptions([
        createRestaurantMeal({
          dishName: 'Chicken shawarma',
          section: 'Wraps',
        }),
        createRestaurantMeal({ dishName: 'Mujadara', section: 'Plates' }),
      ]),
    );
    await screen.findByText('Mujadara');
    fireEvent.changeText(screen.getByLabelText('Search the menu'), query);
  }

  test.each(['shaw', 'chiken', 'wrap'])(
    '"%s" finds only the chicken shawarma',
    async query => {
      await searchMenu(query);

      expect(await screen.findByTestId('meal-row')).toHaveTextContent(
        /^Chicken shawarma/,
      );
    },
  );

  test('no match offers Add a meal', async () => {
    await searchMenu('pizza');

    expect(
      await screen.findByText('No “pizza” on this menu'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Add a meal' }),
    ).toBeOnTheScreen();
  });
});
