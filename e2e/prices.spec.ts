import { expect, test } from './fixtures';
import { openAtRestaurant } from './support/offline';
import {
  addMeal,
  createListedRestaurant,
  fillMeal,
  findCity,
  getButton,
  listOwnReports,
  openAddMeal,
  reportPrice,
  waitUntilCached,
} from './support/prices';

test('Acceptance check 1: a second user’s equal price makes a meal Verified', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await createListedRestaurant({ api, database }, 'Tulsa');
  const first = await api.createUser();
  const card = page.getByTestId('meal-card').first();
  await app.openApp({ user: first, position });
  await addMeal(page, 'Chicken tinga', '8.50');
  await expect(card).toContainText(`Spotted by ${first.username}`);

  await app.openApp({ user: await api.createUser(), position });
  await addMeal(page, ' chicken  TINGA', '8,5');

  await expect(card).toContainText('Verified');
});

test('adding a meal at the restaurant one is in takes 4 taps', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await createListedRestaurant({ api, database }, 'Omaha');
  const user = await api.createUser();
  await app.openApp({ user, position });
  await waitUntilCached(page, 'nearestRestaurants');

  await getButton(page, 'Add a meal, menu or place').click();
  await getButton(page, /^Add meal/).click();
  await expect(page.getByRole('textbox', { name: 'Dish' })).toBeFocused();
  await page.keyboard.type('Tamales');
  await page.getByRole('textbox', { name: 'Price you paid' }).click();
  await page.keyboard.type('6');
  await getButton(page, 'Save price').click();

  await expect(page.getByText('Price saved')).toBeVisible();
  expect(await listOwnReports(api, user)).toMatchObject([{ price: '6.00' }]);
});

test('confirming a price takes 2 taps', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id, position } = await createListedRestaurant(
    { api, database },
    'Wichita',
  );
  const spotter = await api.createUser();
  await reportPrice(api, spotter, {
    restaurantId: id,
    dishName: 'Pozole',
    price: '9',
  });
  await app.openApp({ user: await api.createUser(), position });
  const card = page.getByTestId('meal-card').first();

  await card.getByRole('button', { name: /^Spotted by/ }).click();
  await getButton(page, 'I paid $9.00 too').click();

  await expect(page.getByText('You verified this price')).toBeVisible();
  await expect(card).toContainText('Verified');
});

test('Undo of a confirmation restores the label', async ({
  page,
  app,
  api,
  database,
}) => {
  const { spotter } = await openAtRestaurant(
    { page, app, api, database },
    'Flagstaff',
  );
  const card = page.getByTestId('meal-card').first();
  await card.getByRole('button', { name: /^Spotted by/ }).click();
  await getButton(page, 'I paid $9.00 too').click();
  await expect(card).toContainText('Verified');

  await getButton(page, 'Undo').click();

  await expect(card).toContainText(`Spotted by ${spotter.username}`);
});

test('offline mutations are stored once each, despite restarts and a lost response', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id, position } = await createListedRestaurant(
    { api, database },
    'Fresno',
  );
  await reportPrice(api, await api.createUser(), {
    restaurantId: id,
    dishName: 'Bean burrito',
    price: '5',
  });
  const user = await api.createUser();
  await app.openApp({ user, position });
  await waitUntilCached(page, 'Bean burrito');
  await waitUntilCached(page, 'nearestRestaurants');

  await app.goOffline();
  await app.restartApp();
  await expect(page.getByText(/Prices as of/)).toBeVisible();
  await expect(page.getByTestId('meal-card')).toContainText('Bean burrito');
  await addMeal(page, 'Tamales', '6');
  await addMeal(page, 'Sopes', '7');
  await app.restartApp();
  await expect(page.getByText('2 meals waiting to send')).toBeVisible();

  let postCount = 0;
  await page.route(`${api.url}/price-reports`, async route => {
    postCount += 1;
    const response = await route.fetch();
    await (postCount === 1 ? route.abort() : route.fulfill({ response }));
  });
  await app.goOnline();

  await expect.poll(() => postCount).toBe(3);
  await expect
    .poll(() => listOwnReports(api, user))
    .toMatchObject([
      { meal: { dishName: 'Sopes' }, heat: 1 },
      { meal: { dishName: 'Tamales' }, heat: 1 },
    ]);
  await expect(page.getByText(/waiting to send/)).toBeHidden();
});

test('a user starts an empty city with a new restaurant and a photo', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await findCity(api, 'Spokane');
  const user = await api.createUser();
  await app.openApp({ user, position });

  await getButton(page, 'Add a meal').click();
  await getButton(page, /^Where did you eat/).click();
  await getButton(page, 'Add a new place').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nadia’s Pierogi');
  await page.getByRole('textbox', { name: 'Address' }).fill('4 River Road');
  await page.getByRole('switch', { name: 'I’m here now' }).click();
  await page.getByRole('radio', { name: 'Home cooking' }).click();
  await page.getByRole('checkbox', { name: /independent/ }).click();
  await getButton(page, 'Use this place').click();
  await fillMeal(page, 'Potato pierogi', '7');
  await getButton(page, 'Add a photo').click();
  await app.pickPhoto(getButton(page, /library/i), {
    name: 'meal.jpg',
    mimeType: 'image/jpeg',
    buffer: await page.screenshot({ type: 'jpeg' }),
  });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save price').click();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('meal-card')).toContainText('Nadia’s Pierogi');
  await expect
    .poll(async () => {
      const { rows } = await database.query(
        'SELECT status FROM photos WHERE user_id = $1 AND meal_id IS NOT NULL',
        [user.id],
      );
      return rows;
    })
    .toEqual([{ status: 'pending' }]);
});

test('a price from a phone whose clock is 3 hours slow becomes the current one', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    'Knoxville',
  );
  await reportPrice(api, await api.createUser(), {
    restaurantId,
    dishName: 'Pozole',
    price: '9',
  });
  await page.clock.install({ time: Date.now() - 3 * 3_600_000 });
  await app.openApp({ user: await api.createUser(), position });

  await addMeal(page, 'Pozole', '10');

  await expect(page.getByTestId('meal-card').first()).toContainText('$10.00');
});

test('offline, a price far below the city’s reference price requires confirmation', async ({
  page,
  app,
  api,
}) => {
  await app.openApp({ user: await api.createUser() });
  await waitUntilCached(page, 'nearestRestaurants');
  await app.goOffline();
  await app.restartApp();
  await openAddMeal(page);
  await getButton(page, /Choose$|Change$/).click();
  await page.getByRole('dialog').getByText('Taquería Doña Luz').click();
  await fillMeal(page, 'Breakfast burrito', '0.01');

  await getButton(page, 'Save price').click();

  await expect(page.getByText('Is $0.01 right?')).toBeVisible();
});
