import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { useTestApp } from '../../test/app.js';
import { setCurrentTime } from '../../test/database.js';
import { createPrice, createRestaurant } from '../../test/factories.js';
import {
  createNewUser,
  createPriceClient,
  createScene,
} from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';
import { refreshAgedMeals } from './refresh-aged-meals.js';
import { correctMeal } from './team-corrections.js';

const { request } = useTestApp();
const {
  addPrice,
  postMenu,
  postCorrection,
  undoPrice,
  listMeals,
  findCardMeal,
} = createPriceClient(request);

const NOT_A_MEAL = { isSideOrDrink: true };

/** A scene in which the team has verified Pad Thai at 8.50. */
async function createVerifiedScene() {
  const scene = await createScene();
  const { meal } = await createPrice(scene.restaurant, {
    dishName: 'Pad Thai',
    price: '8.50',
    source: 'team',
  });
  return { ...scene, meal };
}

describe('whether a dish is a meal', () => {
  test("follows a week-old account's choice", async () => {
    const { restaurant, maya } = await createVerifiedScene();
    await addPrice(maya, restaurant, NOT_A_MEAL);
    expect(await findCardMeal(restaurant)).toBeUndefined();
  });

  test('follows the newest of two choices', async () => {
    const { restaurant, maya, theo } = await createVerifiedScene();
    await addPrice(maya, restaurant, NOT_A_MEAL);
    const { meal } = await addPrice(theo, restaurant, { isSideOrDrink: false });
    expect(meal.isSideOrDrink).toBe(false);
  });

  test('is unchanged by a report with no choice', async () => {
    const { restaurant, maya, theo } = await createVerifiedScene();
    await addPrice(maya, restaurant, NOT_A_MEAL);
    expect((await addPrice(theo, restaurant)).meal.isSideOrDrink).toBe(true);
  });

  test('reverts when the report with the choice is undone', async () => {
    const { restaurant, maya } = await createVerifiedScene();
    await undoPrice(maya, await addPrice(maya, restaurant, NOT_A_MEAL));
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Pad Thai',
    });
  });

  test('reverts when the report that a correction names is undone', async () => {
    const { restaurant, meal, maya } = await createVerifiedScene();
    const report = await addPrice(maya, restaurant);
    await postCorrection(maya, meal, {
      type: 'not_meal',
      priceReportId: report.id,
    }).expect(201);
    await undoPrice(maya, report);
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Pad Thai',
    });
  });

  test('follows the choice of a repeat on the same day', async () => {
    const { restaurant, maya } = await createScene();
    await addPrice(maya, restaurant);
    expect(await addPrice(maya, restaurant, NOT_A_MEAL)).toMatchObject({
      outcome: 'repeat',
      meal: NOT_A_MEAL,
    });
  });

  test("follows the team's choice over a newer one", async () => {
    const { restaurant, meal, maya } = await createVerifiedScene();
    await runInTransaction(transaction =>
      correctMeal(meal.id, { isSideOrDrink: false }, transaction),
    );
    expect(
      (await addPrice(maya, restaurant, NOT_A_MEAL)).meal.isSideOrDrink,
    ).toBe(false);
  });

  test("follows a new account's choice if only it reported the dish", async () => {
    const { restaurant } = await createScene();
    await addPrice(await createNewUser(), restaurant, {
      dishName: 'Guacamole',
      isSideOrDrink: false,
    });
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Guacamole',
    });
  });

  test("ignores a new account's choice if others reported the dish", async () => {
    const { restaurant } = await createVerifiedScene();
    const { meal } = await addPrice(
      await createNewUser(),
      restaurant,
      NOT_A_MEAL,
    );
    expect(meal.isSideOrDrink).toBe(false);
  });

  test("follows a new account's choice once the account is a week old", async () => {
    const { restaurant } = await createVerifiedScene();
    await addPrice(await createNewUser(), restaurant, NOT_A_MEAL);
    setCurrentTime(getDateDaysAgo(-6));
    await refreshAgedMeals();
    expect(await listMeals(restaurant)).toMatchObject([NOT_A_MEAL]);
  });

  test("keeps an established user's choice after their account is deleted", async () => {
    const { restaurant, meal, maya } = await createVerifiedScene();
    await postCorrection(maya, meal, { type: 'not_meal' });
    await request(maya).delete('/me').expect(204);
    expect(await listMeals(restaurant)).toMatchObject([NOT_A_MEAL]);
  });

  test("does not take a waiting choice when its author's account is deleted", async () => {
    const { restaurant, meal } = await createVerifiedScene();
    const user = await createNewUser();
    await postCorrection(user, meal, { type: 'not_meal' });
    await request(user).delete('/me').expect(204);
    expect(await listMeals(restaurant)).toMatchObject([
      { isSideOrDrink: false },
    ]);
  });

  test("is judged again when the restaurant's other prices arrive", async () => {
    const { restaurant, maya, theo } = await createScene();
    await addPrice(maya, restaurant, { dishName: 'Zorblat', price: '2' });
    const dishNames = ['Cheeseburger', 'Chicken curry', 'Beef burrito'];
    await postMenu(
      theo,
      restaurant,
      dishNames.map(dishName => ({ dishName, price: '14' })),
    );
    expect(await findCardMeal(restaurant)).toMatchObject({
      currentPrice: '14.00',
    });
  });
});

describe('isVegetarian', () => {
  test.each([
    ['a name with no meat word', { dishName: 'Tomato soup' }, false],
    ['a name that says so', { dishName: 'Vegan burger' }, true],
    ['a section that says so', { section: 'Vegetarian' }, true],
    ['a choice', { isVegetarian: true }, true],
    [
      'a choice against the name',
      { dishName: 'Vegan burger', isVegetarian: false },
      false,
    ],
  ])('from %s', async (_title, line, expected) => {
    const { restaurant, maya } = await createScene();
    expect((await addPrice(maya, restaurant, line)).meal.isVegetarian).toBe(
      expected,
    );
  });

  test("from the mark on the restaurant's own menu", async () => {
    const { restaurant } = await createScene();
    const { meal } = await createPrice(restaurant, {
      source: 'website',
      isVegetarian: true,
    });
    expect(meal.isVegetarian).toBe(true);
  });

  test('from a wholly vegetarian restaurant', async () => {
    const { city, maya } = await createScene();
    const restaurant = await createRestaurant(city, {
      isWhollyVegetarian: true,
    });
    expect((await addPrice(maya, restaurant)).meal.isVegetarian).toBe(true);
  });
});

test('a repeat on the same day supplies a missing section', async () => {
  const { restaurant, maya } = await createScene();
  await addPrice(maya, restaurant);
  const { meal } = await addPrice(maya, restaurant, { section: 'Noodles' });
  expect(meal.section).toBe('Noodles');
});
