import { beforeEach, expect, test } from 'vitest';
import type { Restaurant } from '../../models/restaurant.js';
import { useTestApp } from '../../test/app.js';
import {
  createCity,
  createMenu,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';

const { request } = useTestApp();

let restaurant: Restaurant;

beforeEach(async () => {
  restaurant = await createRestaurant(await createCity());
});

function saveMenu(...dishNames: string[]) {
  return createMenu(
    restaurant,
    dishNames.map(dishName => ({ dishName, isSideOrDrink: false })),
  );
}

async function listDishNames() {
  const { body } = await request()
    .get(`/restaurants/${restaurant.id}`)
    .expect(200);
  return body.meals.map((meal: { dishName: string }) => meal.dishName);
}

test("meals keep their menu's order, whatever their prices", async () => {
  await createMenu(restaurant, [
    { dishName: 'Steak plate', price: '19.00' },
    { dishName: 'Burger', price: '9.00' },
  ]);

  expect(await listDishNames()).toEqual(['Steak plate', 'Burger']);
});

test('meals that were added singly follow, cheapest first', async () => {
  await createPrice(restaurant, { dishName: 'Burrito', price: '8.00' });
  await createPrice(restaurant, { dishName: 'Gyro wrap', price: '6.00' });
  await saveMenu('Pho', 'Laksa');

  expect(await listDishNames()).toEqual([
    'Pho',
    'Laksa',
    'Gyro wrap',
    'Burrito',
  ]);
});

test('a new price does not move a dish', async () => {
  await saveMenu('Pho', 'Laksa');

  await createPrice(restaurant, { dishName: 'Pho', price: '9.00' });

  expect(await listDishNames()).toEqual(['Pho', 'Laksa']);
});

test('a shorter menu appends its new dishes and moves no other', async () => {
  await saveMenu('Pho', 'Laksa', 'Ramen');

  await saveMenu('Udon', 'Pho');

  expect(await listDishNames()).toEqual(['Pho', 'Laksa', 'Ramen', 'Udon']);
});

test('a longer menu that has all the dishes sets their order', async () => {
  await saveMenu('Ramen', 'Pho');

  await saveMenu('Pho', 'Laksa', 'Ramen');

  expect(await listDishNames()).toEqual(['Pho', 'Laksa', 'Ramen']);
});

test('a longer second page follows the first', async () => {
  await saveMenu('Ramen', 'Pho');

  await saveMenu('Udon', 'Laksa', 'Soba');

  expect(await listDishNames()).toEqual([
    'Ramen',
    'Pho',
    'Udon',
    'Laksa',
    'Soba',
  ]);
});
