import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { mergeRestaurants } from '../../commands/merge-restaurants.js';
import { runInTransaction } from '../../database/connection.js';
import { MAX_DISHES_PER_RESTAURANT } from '../../domain/limits.js';
import { Meal } from '../../models/meal.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createMenu,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import { markMealsNotServed } from './team-corrections.js';

const { request } = useTestApp();

async function createFullRestaurant() {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  const prices = await createMenu(
    restaurant,
    Array.from({ length: MAX_DISHES_PER_RESTAURANT }, (_, index) => ({
      dishName: `Burger ${index}`,
    })),
  );
  return { city, restaurant, firstMeal: prices[0]!.meal };
}

async function postPrice(restaurantId: string, dishName: string) {
  return request(await createUser())
    .post('/price-reports')
    .send({ clientId: randomUUID(), restaurantId, dishName, price: '8.00' });
}

test('a dish beyond the limit is rejected and not stored', async () => {
  const { restaurant } = await createFullRestaurant();

  const response = await postPrice(restaurant.id, 'Tuna melt');

  expect(response.status).toBe(422);
  expect(response.body.code).toBe('dish_limit_reached');
  expect(await Meal.count()).toBe(MAX_DISHES_PER_RESTAURANT);
});

test('a full restaurant accepts a price of one of its dishes', async () => {
  const { restaurant } = await createFullRestaurant();

  const response = await postPrice(restaurant.id, 'Burger 7');

  expect(response.status).toBe(201);
});

test('a dish that is no longer served does not count', async () => {
  const { restaurant, firstMeal } = await createFullRestaurant();
  await runInTransaction(transaction =>
    markMealsNotServed([firstMeal.id], transaction),
  );

  const response = await postPrice(restaurant.id, 'Tuna melt');

  expect(response.status).toBe(201);
});

test('a merge that would exceed the limit is rejected', async () => {
  const { city, restaurant } = await createFullRestaurant();
  const duplicate = await createRestaurant(city);
  await createPrice(duplicate, { dishName: 'Tuna melt' });

  const merge = runInTransaction(transaction =>
    mergeRestaurants(duplicate.id, restaurant.id, transaction),
  );

  await expect(merge).rejects.toMatchObject({ code: 'dish_limit_reached' });
});
