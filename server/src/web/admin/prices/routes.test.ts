import { expect, test } from 'vitest';
import { Meal } from '../../../models/meal.js';
import { useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../../test/factories.js';
import { getDateDaysAgo } from '../../../time.js';

const { signInAsTeam } = useConsoleApp();

async function createFixture() {
  const restaurant = await createRestaurant(await createCity());
  return {
    restaurant,
    path: `/restaurants/${restaurant.id}/prices`,
    browser: await signInAsTeam(),
  };
}

test.each([
  ['team', 'verified'],
  ['website', 'from_restaurant'],
  ['owner', 'from_restaurant'],
])('a price from source %s is labelled %s', async (source, label) => {
  const { path, browser } = await createFixture();
  await browser.post(path, { dishName: 'Pozole', price: '$8,5', source });
  expect(await Meal.findAll()).toMatchObject([{ currentPrice: '8.50', label }]);
});

test('an invalid price shows its cause and keeps the dish', async () => {
  const { path, browser } = await createFixture();
  const { text } = await browser
    .post(path, { dishName: 'Pozole', price: '0', source: 'owner' })
    .expect(422);
  expect(text).toMatch(
    /value="Pozole".*must be greater than 0.*value="owner" selected/s,
  );
});

test('verifying takes a price off the list of those that need a check', async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant, {
    source: 'team',
    observedAt: getDateDaysAgo(181),
  });
  expect((await browser.get('/prices')).text).toContain('Migas plate');
  await browser.post(`/meals/${meal.id}/prices`, {
    price: '7.25',
    source: 'team',
  });
  expect((await browser.get('/prices')).text).toContain('No prices to check');
});

test('renaming a dish to an existing one merges them and opens the survivor', async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant, {
    userId: (await createUser()).id,
  });
  const typo = await createPrice(restaurant, {
    dishName: 'Migs',
    userId: (await createUser()).id,
  });
  await browser
    .post(`/meals/${typo.meal.id}`, { dishName: 'Migas plate' })
    .expect('Location', `/admin/meals/${meal.id}`);
  expect(await Meal.findAll()).toMatchObject([
    { id: meal.id, label: 'verified' },
  ]);
});

test('a dish can be marked as a drink or side', async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant);
  await browser.post(`/meals/${meal.id}`, {
    dishName: meal.dishName,
    isSideOrDrink: 'true',
  });
  expect((await meal.reload()).isSideOrDrink).toBe(true);
});

test('deleting a false report restores the earlier price', async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant, { source: 'team' });
  const { report } = await createPrice(restaurant, {
    price: '1.00',
    userId: (await createUser()).id,
  });
  await browser.post(`/price-reports/${report.id}/delete`);
  expect(await meal.reload()).toMatchObject({
    currentPrice: '7.25',
    label: 'verified',
  });
});

test('deleting a dish’s only report leads to the restaurant’s prices', async () => {
  const { restaurant, path, browser } = await createFixture();
  const { report } = await createPrice(restaurant);
  await browser
    .post(`/price-reports/${report.id}/delete`)
    .expect('Location', `/admin${path}`);
});
