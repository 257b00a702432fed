import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { parseOpeningHours } from '../opening-hours/parse-opening-hours.js';
import { renewDateDependentHours } from './renew-hours.js';

const { request } = useTestApp();

const JUNE_NOON = new Date('2026-06-03T17:00Z');

async function createSummerRestaurantInWinter() {
  const hours = parseOpeningHours(
    'Apr-Oct 10:00-20:00',
    new Date('2026-01-12'),
  );
  setCurrentTime(JUNE_NOON);
  return createRestaurant(await createCity(), { hours });
}

test("renewal gives a restaurant's page the new season's hours", async () => {
  const { id } = await createSummerRestaurantInWinter();
  await renewDateDependentHours();
  const { body } = await request().get(`/restaurants/${id}`);
  expect(body.hours).toMatchObject({ isOpen: true, isDateDependent: true });
});

test('renewal lets a restaurant pass Open now in its season', async () => {
  const restaurant = await createSummerRestaurantInWinter();
  await createPrice(restaurant);
  await renewDateDependentHours();
  const { body } = await request()
    .get('/nearby/meals')
    .query({ cityId: restaurant.cityId, openNow: true });
  expect(body.items).toHaveLength(1);
});
