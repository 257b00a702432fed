import { expect, test } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { getDateDaysAgo } from '../../time.js';
import { refreshAgedMeals } from './refresh-aged-meals.js';

const { request } = useTestApp();

async function runJobAfterVerifying(dayCount: number) {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  const now = new Date();
  setCurrentTime(now);
  setCurrentTime(getDateDaysAgo(dayCount));
  await createPrice(restaurant, { source: 'team' });
  setCurrentTime(now);
  await refreshAgedMeals();
  return city;
}

test('Acceptance check 12: the nightly job labels a price verified 181 days ago as needing a check', async () => {
  const city = await runJobAfterVerifying(181);
  const { body } = await request()
    .get('/nearby/meals')
    .query({ cityId: city.id });
  expect(body.items).toMatchObject([{ meal: { label: 'needs_check' } }]);
});

test('keeps a price verified 180 days ago', async () => {
  const city = await runJobAfterVerifying(180);
  const { body } = await request()
    .get('/nearby/meals')
    .query({ cityId: city.id });
  expect(body.items).toMatchObject([{ meal: { label: 'verified' } }]);
});

test('takes a lapsed price out of Verified only', async () => {
  const city = await runJobAfterVerifying(400);
  const { body } = await request()
    .get('/nearby/meals')
    .query({ cityId: city.id, verifiedOnly: true });
  expect(body.items).toEqual([]);
});
