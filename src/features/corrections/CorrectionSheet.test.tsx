import { screen } from '@testing-library/react-native';
import {
  createPriceHistory,
  createSpottedMeal,
} from '../../test/factories/prices';
import { createCurrentUser } from '../../test/factories/users';
import { pressButton } from '../../test/pressButton';
import { renderWithProviders } from '../../test/renderWithProviders';
import { MealCorrectionSheet } from './MealCorrectionSheet';
import { RestaurantCorrectionSheet } from './RestaurantCorrectionSheet';

function renderMealSheet(meal = createSpottedMeal()) {
  const summary = createPriceHistory({ meal });
  return renderWithProviders(
    <MealCorrectionSheet route={{ params: { summary } }} />,
    { user: createCurrentUser() },
  );
}

describe('a dish’s sheet', () => {
  test('renders a summary of the meal', async () => {
    await renderMealSheet();

    expect(
      screen.getByText('Migas plate · $7.25 · Taquería Doña Luz'),
    ).toBeOnTheScreen();
  });

  test.each([
    [/^It isn’t a meal/, {}, { type: 'not_meal', mealId: 'meal-1' }],
    [/^It’s a meal/, { isSideOrDrink: true }, { type: 'meal' }],
    [/^They don’t serve it/, {}, { type: 'not_served' }],
    [/^The name is wrong/, {}, { type: 'wrong_name' }],
    [/^It’s vegetarian/, {}, { type: 'vegetarian' }],
    [
      /^It isn’t vegetarian/,
      { isVegetarian: true },
      { type: 'not_vegetarian' },
    ],
    [
      /^Something else/,
      {},
      { kind: 'report', targetType: 'meal', targetId: 'meal-1' },
    ],
  ])(
    '%s, for a dish with %j, opens the form for %j',
    async (title, meal, draft) => {
      const { onNavigate } = await renderMealSheet(createSpottedMeal(meal));

      await pressButton(title);

      expect(onNavigate.mock.calls).toMatchObject([
        ['CorrectionForm', { draft }],
      ]);
    },
  );

  test('a different price opens Add meal for the dish', async () => {
    const { onNavigate } = await renderMealSheet();

    await pressButton(/^It’s a different price/);

    expect(onNavigate.mock.calls).toMatchObject([
      ['AddMeal', { dishName: 'Migas plate' }],
    ]);
  });
});

test.each([
  [/^The hours are wrong/, 'wrong_hours'],
  [/^It has moved/, 'moved'],
  [/^It has closed/, 'closed'],
  [/^It’s a chain/, 'chain'],
])(
  '%s on a restaurant’s sheet opens the form for %s',
  async (title, reason) => {
    const params = { restaurantId: 'restaurant-1', restaurantName: 'Luz' };
    const { onNavigate } = await renderWithProviders(
      <RestaurantCorrectionSheet route={{ params }} />,
    );

    await pressButton(title);

    expect(onNavigate.mock.calls).toMatchObject([
      ['CorrectionForm', { draft: { targetId: 'restaurant-1', reason } }],
    ]);
  },
);
