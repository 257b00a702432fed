import { describe, expect, test } from 'vitest';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { runDueJobs } from '../../test/due-jobs.js';
import {
  createCity,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { addListItem } from '../../test/foodlist-edits.js';
import { createPublishedList } from '../../test/foodlist-factories.js';
import {
  createNewUser,
  createPriceClient,
  createPricedRestaurants,
  createReferencePrice,
  createScene,
} from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';
import { getCity } from '../cities/get-city.js';
import { refreshReferencePrices } from './reference-prices.js';
import { refreshAgedMeals } from './refresh-aged-meals.js';

const { request, dependencies } = useTestApp();
const { addPrice, postMenu, listMeals, findCardMeal } =
  createPriceClient(request);

const TYPO = { dishName: 'Burrito', price: '0.01' };

const listPrices = (count: number) =>
  Array.from({ length: count }, (_, index) => (5 + index).toFixed(2));

async function createSceneWithReference() {
  const scene = await createScene();
  await createReferencePrice(scene.city);
  return scene;
}

describe('the reference price', () => {
  test.each([
    [19, null],
    [20, '14.50'],
    [21, '15.00'],
  ])('of %i restaurants priced from 5.00 up is %s', async (count, expected) => {
    const city = await createCity();
    await createPricedRestaurants(city, listPrices(count));
    await refreshReferencePrices();
    expect((await getCity(city.id)).referencePrice).toBe(expected);
  });

  test('of a city with few restaurants is that of its currency', async () => {
    await createReferencePrice(await createCity());
    expect((await getCity((await createCity()).id)).referencePrice).toBe(
      '10.00',
    );
  });

  test('is not taken from another currency', async () => {
    await createReferencePrice(await createCity());
    const lisbon = await createCity({ currency: 'EUR' });
    expect((await getCity(lisbon.id)).referencePrice).toBeNull();
  });

  test("of a city with enough restaurants is its own, not its currency's", async () => {
    const city = await createCity();
    await createPricedRestaurants(await createCity(), Array(21).fill('20.00'));
    await createReferencePrice(city);
    expect((await getCity(city.id)).referencePrice).toBe('10.00');
  });

  test('is computed without waiting for the schedule when there is none', async () => {
    const city = await createCity();
    await createPricedRestaurants(city, listPrices(19));
    await runDueJobs(dependencies);
    await createPricedRestaurants(city, ['24.00']);
    await runDueJobs(dependencies);
    expect((await getCity(city.id)).referencePrice).toBe('14.50');
  });

  test('holds back a low price that was saved before it existed', async () => {
    const { city, restaurant, maya } = await createScene();
    await addPrice(maya, restaurant, TYPO);
    await createReferencePrice(city);
    expect(await listMeals(restaurant)).toMatchObject([
      { exclusionReason: 'low_price' },
    ]);
  });

  test('releases a price when it falls', async () => {
    const { city, restaurant, maya } = await createSceneWithReference();
    await addPrice(maya, restaurant, { dishName: 'Burrito', price: '1.90' });
    await createPricedRestaurants(city, Array(21).fill('9.00'));
    await refreshReferencePrices();
    expect(await findCardMeal(restaurant)).toMatchObject({
      currentPrice: '1.90',
    });
  });
});

describe('a dish that is not a meal', () => {
  test("shows on the restaurant's page with the reason", async () => {
    const { restaurant, maya } = await createScene();
    await addPrice(maya, restaurant, { dishName: 'Flat white', price: '3' });
    expect(await listMeals(restaurant)).toMatchObject([
      { isSideOrDrink: true, exclusionReason: 'not_a_meal' },
    ]);
  });

  test('leaves the card to the cheapest meal of a whole menu', async () => {
    const { restaurant, maya } = await createScene();
    await postMenu(maya, restaurant, [
      { dishName: 'Pickled onion', price: '0.75' },
      { dishName: 'The Hemingway', price: '4', section: 'Cocktails' },
      { dishName: 'Goat roti', price: '9', section: 'Mains' },
    ]);
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Goat roti',
      section: 'Mains',
    });
  });
});

describe("a user's price under a fifth of the reference price", () => {
  test('is left out of Cheap eats', async () => {
    const { restaurant, maya } = await createSceneWithReference();
    await addPrice(maya, restaurant);
    await addPrice(maya, restaurant, TYPO);
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Pad Thai',
    });
  });

  test.each([
    ['1.99', 'low_price'],
    ['2.00', null],
  ])('at %s has the exclusion reason %s', async (price, exclusionReason) => {
    const { restaurant, maya } = await createSceneWithReference();
    const { meal } = await addPrice(maya, restaurant, { ...TYPO, price });
    expect(meal.exclusionReason).toBe(exclusionReason);
  });

  test('stays held back when two new accounts verify it', async () => {
    const { restaurant } = await createSceneWithReference();
    await addPrice(await createNewUser(), restaurant, TYPO);
    const { meal } = await addPrice(await createNewUser(), restaurant, TYPO);
    expect(meal).toMatchObject({
      label: 'verified',
      exclusionReason: 'low_price',
    });
  });

  test('ranks once a pair includes a week-old account', async () => {
    const { restaurant, maya } = await createSceneWithReference();
    await addPrice(maya, restaurant, TYPO);
    await addPrice(await createNewUser(), restaurant, TYPO);
    expect(await findCardMeal(restaurant)).toMatchObject({
      currentPrice: '0.01',
    });
  });

  test('ranks once an account of its pair turns a week old', async () => {
    const { restaurant } = await createSceneWithReference();
    await addPrice(await createNewUser(), restaurant, TYPO);
    await addPrice(await createNewUser(), restaurant, TYPO);
    setCurrentTime(getDateDaysAgo(-6));
    await refreshAgedMeals();
    expect(await findCardMeal(restaurant)).toMatchObject({
      currentPrice: '0.01',
    });
  });

  test('ranks once the team verifies it', async () => {
    const { restaurant, maya } = await createSceneWithReference();
    await addPrice(maya, restaurant, TYPO);
    await createPrice(restaurant, { ...TYPO, source: 'team' });
    expect(await findCardMeal(restaurant)).toMatchObject({
      currentPrice: '0.01',
    });
  });

  test('does not inherit the trust in the price that it replaces', async () => {
    const { restaurant, maya } = await createSceneWithReference();
    await createPrice(restaurant, { dishName: 'Burrito', source: 'team' });
    const { meal } = await addPrice(maya, restaurant, TYPO);
    expect(meal.exclusionReason).toBe('low_price');
  });

  test('does not stand for its restaurant on a list that names it', async () => {
    const { city, restaurant, maya } = await createSceneWithReference();
    const list = await createPublishedList(city, [
      await createRestaurant(city),
    ]);
    await addPrice(maya, restaurant);
    const { meal } = await addPrice(maya, restaurant, { dishName: 'Burrito' });
    await addListItem(list.id, restaurant.id, { mealId: meal.id });
    await addPrice(maya, restaurant, TYPO);
    const { body } = await request().get(`/foodlists/${list.id}`);
    expect(body.items[1].meal.dishName).toBe('Pad Thai');
  });
});

test('a price from the restaurant is not held back, however low', async () => {
  const { restaurant } = await createSceneWithReference();
  const { meal } = await createPrice(restaurant, {
    ...TYPO,
    source: 'website',
  });
  expect(meal.exclusionReason).toBeNull();
});

describe('a dish with no recent report', () => {
  async function createAgedMeal(dayCount: number) {
    const scene = await createScene();
    await addPrice(scene.maya, scene.restaurant);
    setCurrentTime(getDateDaysAgo(-dayCount));
    await refreshAgedMeals();
    return scene;
  }

  test.each([
    [364, null],
    [365, 'stale'],
  ])(
    'after %i days has the exclusion reason %s',
    async (dayCount, exclusionReason) => {
      const { restaurant } = await createAgedMeal(dayCount);
      expect(await listMeals(restaurant)).toMatchObject([{ exclusionReason }]);
    },
  );

  test('ranks again when it is reported again', async () => {
    const { restaurant } = await createAgedMeal(400);
    await createPrice(restaurant, { dishName: 'Pad Thai' });
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Pad Thai',
    });
  });
});
