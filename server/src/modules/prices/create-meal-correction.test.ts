import { describe, expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { MealCorrection } from '../../models/meal-correction.js';
import { useTestApp } from '../../test/app.js';
import { createRestaurant, createUser } from '../../test/factories.js';
import {
  createNewUser,
  createPriceClient,
  createScene,
} from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';
import { correctMeal, markMealsNotServed } from './team-corrections.js';

const { request } = useTestApp();
const { addPrice, postCorrection, listMeals, findCardMeal } =
  createPriceClient(request);

const NOT_SERVED = { type: 'not_served' };

/** A scene in which only Maya has reported Pad Thai. */
async function createSpottedScene() {
  const scene = await createScene();
  const { meal } = await addPrice(scene.maya, scene.restaurant);
  return { ...scene, meal };
}

test.each([
  ['not_meal', { isSideOrDrink: true }],
  ['vegetarian', { isVegetarian: true }],
])("an established user's %s applies at once", async (type, expected) => {
  const { meal, theo } = await createSpottedScene();
  const { body } = await postCorrection(theo, meal, { type }).expect(201);
  expect(body).toMatchObject({ status: 'applied', meal: expected });
});

test("a new user's choice waits", async () => {
  const { meal } = await createSpottedScene();
  const { body } = await postCorrection(await createNewUser(), meal, {
    type: 'not_meal',
  });
  expect(body).toMatchObject({
    status: 'waiting',
    meal: { isSideOrDrink: false },
  });
});

test('stores the note, the author and the dish as it stood', async () => {
  const { restaurant, meal, maya, theo } = await createSpottedScene();
  await postCorrection(theo, meal, {
    type: 'not_meal',
    note: ' A starter\nportion ',
  });
  await addPrice(maya, restaurant, { price: '9' });
  expect(await MealCorrection.findAll()).toMatchObject([
    {
      userId: theo.id,
      note: 'A starter portion',
      dishName: 'Pad Thai',
      price: '8.50',
    },
  ]);
});

test('a retry does not override a later correction', async () => {
  const { meal, maya, theo } = await createSpottedScene();
  const first = { clientId: 'retried', type: 'not_meal' };
  await postCorrection(theo, meal, first);
  await postCorrection(maya, meal, { type: 'meal' });
  const { body } = await postCorrection(theo, meal, first).expect(201);
  expect(body.meal.isSideOrDrink).toBe(false);
});

test('a correction that waited offline does not override a later one', async () => {
  const { meal, maya, theo } = await createSpottedScene();
  await postCorrection(maya, meal, { type: 'meal' });
  const { body } = await postCorrection(theo, meal, {
    type: 'not_meal',
    observedAt: getDateDaysAgo(1),
  });
  expect(body.meal.isSideOrDrink).toBe(false);
});

test("rejects another user's report as priceReportId", async () => {
  const { restaurant, meal, maya, theo } = await createSpottedScene();
  const { id } = await addPrice(maya, restaurant);
  await postCorrection(theo, meal, { type: 'meal', priceReportId: id }).expect(
    404,
  );
});

test("rejects a dish of another user's pending restaurant", async () => {
  const { city, maya, theo } = await createScene();
  const restaurant = await createRestaurant(city, {
    status: 'pending',
    createdBy: maya.id,
  });
  const { meal } = await addPrice(maya, restaurant);
  await postCorrection(theo, meal, { type: 'not_meal' }).expect(404);
});

describe('no longer served', () => {
  async function createHiddenScene() {
    const scene = await createSpottedScene();
    await postCorrection(scene.maya, scene.meal, NOT_SERVED);
    await postCorrection(scene.theo, scene.meal, NOT_SERVED);
    return scene;
  }

  test("from two week-old accounts hides the dish from the restaurant's page", async () => {
    const { restaurant } = await createHiddenScene();
    expect(await listMeals(restaurant)).toEqual([]);
  });

  test('hides the dish from Search', async () => {
    const { city } = await createHiddenScene();
    const { body } = await request()
      .get('/search')
      .query({ cityId: city.id, query: 'pad thai' });
    expect(body.dishes).toEqual([]);
  });

  test('from the team takes the dish out of Cheap eats', async () => {
    const { restaurant, meal } = await createSpottedScene();
    await runInTransaction(transaction =>
      markMealsNotServed([meal.id], transaction),
    );
    expect(await findCardMeal(restaurant)).toBeUndefined();
  });

  test('waits when one account says it twice', async () => {
    const { meal, theo } = await createSpottedScene();
    await postCorrection(theo, meal, NOT_SERVED);
    expect((await postCorrection(theo, meal, NOT_SERVED)).body.status).toBe(
      'waiting',
    );
  });

  test('waits when the second account is new', async () => {
    const { meal, theo } = await createSpottedScene();
    await postCorrection(theo, meal, NOT_SERVED);
    const { body } = await postCorrection(
      await createNewUser(),
      meal,
      NOT_SERVED,
    );
    expect(body.status).toBe('waiting');
  });

  test('ends when the dish is reported again, also by its reporter on the same day', async () => {
    const { restaurant, maya } = await createHiddenScene();
    await addPrice(maya, restaurant);
    expect(await findCardMeal(restaurant)).toMatchObject({
      dishName: 'Pad Thai',
    });
  });

  test('is not ended by an earlier report that arrives late', async () => {
    const { restaurant } = await createHiddenScene();
    await addPrice(await createUser(), restaurant, {
      observedAt: getDateDaysAgo(2),
    });
    expect(await listMeals(restaurant)).toEqual([]);
  });
});

describe('a wrong name', () => {
  const RENAME = { type: 'wrong_name', dishName: 'Pad See Ew' };

  test('is replaced at once by the only reporter', async () => {
    const { meal, maya } = await createSpottedScene();
    expect((await postCorrection(maya, meal, RENAME)).body).toMatchObject({
      status: 'applied',
      meal: { id: meal.id, dishName: 'Pad See Ew' },
    });
  });

  test('merges the dish into one that has the new name', async () => {
    const { restaurant, meal, maya, theo } = await createSpottedScene();
    const existing = await addPrice(theo, restaurant, {
      dishName: 'Pad See Ew',
    });
    const { body } = await postCorrection(maya, meal, RENAME);
    expect(body.meal).toMatchObject({
      id: existing.meal.id,
      label: 'verified',
    });
  });

  test('from anyone else is a suggestion', async () => {
    const { meal, theo } = await createSpottedScene();
    expect((await postCorrection(theo, meal, RENAME)).body).toMatchObject({
      status: 'waiting',
      meal: { dishName: 'Pad Thai' },
    });
  });

  test('is a suggestion once a second user has reported the dish', async () => {
    const { restaurant, meal, maya, theo } = await createSpottedScene();
    await addPrice(theo, restaurant, { price: '9' });
    expect((await postCorrection(maya, meal, RENAME)).body.status).toBe(
      'waiting',
    );
  });

  test('is a suggestion once the team has named the dish', async () => {
    const { meal, maya } = await createSpottedScene();
    await runInTransaction(transaction =>
      correctMeal(meal.id, { dishName: 'Phat Thai' }, transaction),
    );
    expect((await postCorrection(maya, meal, RENAME)).body.status).toBe(
      'waiting',
    );
  });

  test.each([
    [undefined, 'invalid_input'],
    ['Shit sandwich', 'offensive_text'],
    ['Order at tacos.example.com', 'contact_details'],
  ])('rejects the name %j with %s', async (dishName, code) => {
    const { meal, maya } = await createSpottedScene();
    const { body } = await postCorrection(maya, meal, {
      ...RENAME,
      dishName,
    }).expect(422);
    expect(body).toMatchObject({
      code,
      fieldErrors: { dishName: expect.any(String) },
    });
  });
});
