import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Meal } from '../../models/meal.js';
import { Report } from '../../models/report.js';
import { useTestDatabase } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { changeRestaurants } from '../restaurant-changes/change-restaurants.js';
import { moveMeals } from './merge-meals.js';
import { correctMeal } from './team-corrections.js';

useTestDatabase();

test('renaming a dish to an existing one merges their reports and recomputes the label', async () => {
  const restaurant = await createRestaurant(await createCity());
  await createPrice(restaurant, {
    dishName: 'Pad Thai',
    userId: (await createUser()).id,
  });
  const { meal } = await createPrice(restaurant, {
    dishName: 'Pad Tai',
    userId: (await createUser()).id,
  });
  await runInTransaction(transaction =>
    correctMeal(
      meal.id,
      { dishName: 'Pad Thai', isSideOrDrink: false },
      transaction,
    ),
  );
  expect(await Meal.findAll()).toMatchObject([
    { dishName: 'Pad Thai', label: 'verified' },
  ]);
});

test("a user's report does not undo the team's drink-or-side correction", async () => {
  const restaurant = await createRestaurant(await createCity());
  const { meal } = await createPrice(restaurant, { dishName: 'Topo Chico' });
  await runInTransaction(transaction =>
    correctMeal(
      meal.id,
      { dishName: 'Topo Chico', isSideOrDrink: true },
      transaction,
    ),
  );
  await createPrice(restaurant, {
    dishName: 'Topo Chico',
    isSideOrDrink: false,
    userId: (await createUser()).id,
  });
  expect((await meal.reload()).isSideOrDrink).toBe(true);
});

test('moving meals keeps distinct dishes and merges equal ones', async () => {
  const city = await createCity();
  const [duplicate, target] = [
    await createRestaurant(city),
    await createRestaurant(city),
  ];
  await createPrice(target, {
    dishName: 'Tacos',
    userId: (await createUser()).id,
  });
  await createPrice(duplicate, {
    dishName: 'Tacos',
    userId: (await createUser()).id,
  });
  await createPrice(duplicate, { dishName: 'Torta' });
  await runInTransaction(transaction =>
    changeRestaurants([duplicate.id, target.id], transaction, () =>
      moveMeals(duplicate.id, target.id, transaction),
    ),
  );
  expect(
    await Meal.findAll({
      where: { restaurantId: target.id },
      order: ['dishName'],
    }),
  ).toMatchObject([
    { dishName: 'Tacos', label: 'verified' },
    { dishName: 'Torta', label: 'from_restaurant' },
  ]);
});

test('an open report about a merged dish follows it', async () => {
  const restaurant = await createRestaurant(await createCity());
  const { meal: target } = await createPrice(restaurant, {
    dishName: 'Pad Thai',
  });
  const { meal } = await createPrice(restaurant, { dishName: 'Pad Tai' });
  await Report.create({
    targetType: 'meal',
    targetId: meal.id,
    reason: 'false_price',
  });
  await runInTransaction(transaction =>
    correctMeal(
      meal.id,
      { dishName: 'Pad Thai', isSideOrDrink: false },
      transaction,
    ),
  );
  expect(await Report.findAll()).toMatchObject([
    { targetId: target.id, status: 'open' },
  ]);
});
