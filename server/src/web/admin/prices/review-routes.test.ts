import { describe, expect, test } from 'vitest';
import { MealCorrection } from '../../../models/meal-correction.js';
import { readNotice, useConsoleApp } from '../../../test/console-app.js';
import { createPrice } from '../../../test/factories.js';
import {
  createNewUser,
  createPriceClient,
  createReferencePrice,
  createScene,
} from '../../../test/price-client.js';
import { getDateDaysAgo } from '../../../time.js';

const { request, signInAsTeam } = useConsoleApp();
const { addPrice, postCorrection, listMeals } = createPriceClient(request);

const EMPTY_TEXT = 'No prices to check';

async function createFixture() {
  const browser = await signInAsTeam();
  const readQueue = async (query = '') =>
    (await browser.get(`/prices${query}`).expect(200)).text;
  return { ...(await createScene()), browser, readQueue };
}

test('verifying takes a price off the list of those that need a check', async () => {
  const { restaurant, browser, readQueue } = await createFixture();
  const { meal } = await createPrice(restaurant, {
    source: 'team',
    observedAt: getDateDaysAgo(181),
  });
  expect(await readQueue()).toContain('Migas plate');
  await browser.post(`/meals/${meal.id}/verify`);
  expect(await readQueue()).toContain(EMPTY_TEXT);
});

test('verifying takes a held-back price off the list', async () => {
  const { city, restaurant, maya, browser, readQueue } = await createFixture();
  await createReferencePrice(city);
  const { meal } = await addPrice(maya, restaurant, {
    dishName: 'Burrito',
    price: '0.01',
  });
  expect(await readQueue()).toMatch(/Held back.*Burrito.*\$0\.01/s);
  await browser.post(`/meals/${meal.id}/verify`);
  expect(await readQueue()).toContain(EMPTY_TEXT);
});

test('Verify on a page that is out of date reports that the price changed', async () => {
  const { restaurant, maya, theo, browser } = await createFixture();
  await addPrice(maya, restaurant);
  const form = await browser.openForm('/prices?group=newest', '/verify');
  await addPrice(theo, restaurant, { price: '9' });
  expect(readNotice(await form.submit())).toContain('This changed');
  expect(await listMeals(restaurant)).toMatchObject([
    { currentPrice: '9.00', label: 'spotted' },
  ]);
});

test.each([
  ['newest', /Laksa.*Pad Thai/s],
  ['oldest', /Pad Thai.*Laksa/s],
])('the %s prices are listed in order', async (group, expected) => {
  const { restaurant, maya, readQueue } = await createFixture();
  await addPrice(maya, restaurant, { observedAt: getDateDaysAgo(3) });
  await addPrice(maya, restaurant, { dishName: 'Laksa' });
  expect(await readQueue(`?group=${group}`)).toMatch(expected);
});

describe('a suggestion', () => {
  async function createSuggestion(body: object) {
    const fixture = await createFixture();
    const user = await createNewUser();
    const { meal } = await addPrice(fixture.maya, fixture.restaurant);
    await postCorrection(user, meal, body).expect(201);
    const { id } = await MealCorrection.findOne({ rejectOnEmpty: true });
    return { ...fixture, user, path: `/corrections/${id}` };
  }

  test('is listed with its note as text', async () => {
    const { readQueue } = await createSuggestion({
      type: 'not_meal',
      note: '<b>Tiny</b>',
    });
    expect(await readQueue()).toMatch(
      /Pad Thai.*It isn’t a meal.*&lt;b&gt;Tiny/s,
    );
  });

  test.each([
    [{ type: 'not_meal' }, [{ isSideOrDrink: true }]],
    [{ type: 'vegetarian' }, [{ isVegetarian: true }]],
    [
      { type: 'wrong_name', dishName: 'Phat Thai' },
      [{ dishName: 'Phat Thai' }],
    ],
    [{ type: 'not_served' }, []],
  ])(
    'of %j leaves the list for the dish when it is applied',
    async (body, expected) => {
      const { restaurant, browser, path, readQueue } =
        await createSuggestion(body);
      await browser.post(`${path}/apply`);
      expect(await listMeals(restaurant)).toMatchObject(expected);
      expect(await readQueue()).toContain(EMPTY_TEXT);
    },
  );

  test('cannot be applied after it was dismissed', async () => {
    const { restaurant, browser, path } = await createSuggestion({
      type: 'not_meal',
    });
    await browser.post(`${path}/dismiss`);
    await browser.post(`${path}/apply`);
    expect(await listMeals(restaurant)).toMatchObject([
      { isSideOrDrink: false },
    ]);
  });

  test('is not listed if the dish already agrees', async () => {
    const { readQueue } = await createSuggestion({ type: 'meal' });
    expect(await readQueue()).toContain(EMPTY_TEXT);
  });

  test('is not listed while its author is banned', async () => {
    const { user, browser, readQueue } = await createSuggestion({
      type: 'not_meal',
    });
    await browser.post(`/members/${user.id}/ban`);
    expect(await readQueue()).toContain(EMPTY_TEXT);
  });
});
