import { describe, expect, test } from 'vitest';
import { Meal } from '../../../models/meal.js';
import { useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../../test/factories.js';
import { createReferencePrice } from '../../../test/price-client.js';

const { signInAsTeam } = useConsoleApp();

async function createFixture() {
  const city = await createCity();
  const restaurant = await createRestaurant(city);
  return {
    city,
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

describe('the Source field', () => {
  const SELECTED_SOURCE_PATTERN = /value="(team|website|owner)" selected/;

  test('has no default', async () => {
    const { path, browser } = await createFixture();
    expect((await browser.get(path)).text).not.toMatch(SELECTED_SOURCE_PATTERN);
  });

  test('is required', async () => {
    const { path, browser } = await createFixture();
    await browser
      .post(path, { dishName: 'Pozole', price: '8', source: '' })
      .expect(422);
  });

  test.each([
    ['website', 'website'],
    ['owner', 'owner'],
    ['team', undefined],
  ])('after a price from %s starts as %s', async (source, expected) => {
    const { path, browser } = await createFixture();
    const response = await browser.post(path, {
      dishName: 'Pozole',
      price: '8',
      source,
    });
    const { text } = await browser.get(
      response.get('Location')!.replace('/admin', ''),
    );
    expect(SELECTED_SOURCE_PATTERN.exec(text)?.[1]).toBe(expected);
  });
});

test('a price is recorded with its section and vegetarian mark', async () => {
  const { path, browser } = await createFixture();
  await browser.post(path, {
    dishName: 'Pozole',
    price: '8',
    source: 'owner',
    section: 'Soups',
    isVegetarian: 'true',
  });
  expect(await Meal.findAll()).toMatchObject([
    { section: 'Soups', isVegetarian: true },
  ]);
});

describe('an outlier', () => {
  async function postOutlier(fields = {}) {
    const { restaurant, browser } = await createFixture();
    const { meal } = await createPrice(restaurant, { price: '9.50' });
    const { text } = await browser.post(`/meals/${meal.id}/prices`, {
      price: '950',
      source: 'team',
      ...fields,
    });
    return { text, price: (await meal.reload()).currentPrice };
  }

  test("beside the dish's price is questioned", async () => {
    expect(await postOutlier()).toEqual({
      text: expect.stringMatching(
        /Is \$950\.00 right\?.*name="confirmedPrice" value="950"/s,
      ),
      price: '9.50',
    });
  });

  test('is saved once it is confirmed', async () => {
    expect((await postOutlier({ confirmedPrice: '950' })).price).toBe('950.00');
  });

  test('is questioned again if it was edited after the question', async () => {
    expect((await postOutlier({ confirmedPrice: '95' })).price).toBe('9.50');
  });

  test.each([
    ['Burrito', '950', 422],
    ['Burrito', '0.95', 422],
    ['Espresso', '0.95', 303],
  ])(
    "beside the city's reference price: a new %s at %s gets %i",
    async (dishName, price, status) => {
      const { city, path, browser } = await createFixture();
      await createReferencePrice(city);
      await browser
        .post(path, { dishName, price, source: 'owner' })
        .expect(status);
    },
  );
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

test("choosing Automatic removes the team's choice", async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant, {
    dishName: 'Burrito',
    isSideOrDrink: true,
  });
  await browser.post(`/meals/${meal.id}`, {
    dishName: 'Burrito',
    isSideOrDrink: '',
  });
  expect((await meal.reload()).isSideOrDrink).toBe(false);
});

test("a dish's page shows that it is no longer served", async () => {
  const { restaurant, browser } = await createFixture();
  const { meal } = await createPrice(restaurant);
  await browser.post(`/meals/${meal.id}/not-served`);
  expect((await browser.get(`/meals/${meal.id}`)).text).toContain(
    'Not in Cheap eats: no longer served',
  );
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
  const { meal, report } = await createPrice(restaurant);
  await browser
    .post(`/price-reports/${report.id}/delete`, {
      returnPath: `/admin/meals/${meal.id}`,
    })
    .expect('Location', `/admin${path}`);
});
