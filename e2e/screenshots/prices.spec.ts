import { expect, test } from '../fixtures';
import { failRequests } from '../support/requests';
import {
  addMeal,
  createListedRestaurant,
  fillMeal,
  findCity,
  getButton,
  openAddMeal,
  reportPrice,
  waitUntilCached,
} from '../support/prices';

const LONG_DISH_NAME =
  'Slow-roasted cochinita pibil with pickled onions, black beans and warm tortillas';

test('adding a meal', async ({ page, app, api, database }) => {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    'Tucson',
  );
  const theo = await api.createUser({ username: 'theo' });
  for (const [dishName, price] of [
    ['Migas plate', '7.25'],
    ['Pozole rojo', '9'],
    ['Enchiladas verdes', '10.50'],
  ] as const) {
    await reportPrice(api, theo, { restaurantId, dishName, price });
  }
  const user = await api.createUser({ username: 'sam_eats' });
  await app.openApp({ user, position });

  await getButton(page, 'Add a meal, menu or place').click();
  await app.takeScreenshot('add-sheet');
  await getButton(page, /^Add meal/).click();
  await expect(getButton(page, 'Pozole rojo')).toBeVisible();
  await app.takeScreenshot('add-meal-empty');
  await fillMeal(page, '', '4.5.0');
  await getButton(page, 'Save price').click();
  await app.takeScreenshot('add-meal-errors');
  await fillMeal(page, 'Migas plate', '72.50');
  await getButton(page, 'Save price').click();
  await app.takeScreenshot('add-meal-outlier');
  await getButton(page, 'Change the price').click();
  await expect(getButton(page, 'Change the price')).toBeHidden();
  await fillMeal(page, 'Migas plate', '7.25');
  await app.takeScreenshot('add-meal');
  await getButton(page, 'Save price').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await app.takeScreenshot('saved-verified');

  const photo = await page
    .getByTestId('meal-card')
    .last()
    .locator('img')
    .screenshot({ type: 'jpeg' });
  await getButton(page, 'Add another dish').click();
  await fillMeal(page, LONG_DISH_NAME, '14');
  await getButton(page, 'Add a photo').click();
  await app.pickPhoto(getButton(page, /library/i), {
    name: 'meal.jpg',
    mimeType: 'image/jpeg',
    buffer: photo,
  });
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await app.takeScreenshot('add-meal-photo');
  await getButton(page, 'Save price').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await app.takeScreenshot('saved-spotted');
  await getButton(page, 'Done').click();

  await reportPrice(api, theo, {
    restaurantId,
    dishName: 'Migas plate',
    price: '7.75',
  });
  await app.getTab('Profile').click();
  await getButton(page, 'My prices').click();
  await expect(page.getByText('Now $7.75')).toBeVisible();
  await app.takeScreenshot('my-prices');
  await getButton(page, 'Remove Migas plate').click();
  await app.takeScreenshot('my-prices-remove');
});

test('choosing a restaurant', async ({ page, app, api }) => {
  await app.openApp({ user: await api.createUser(), accuracyMeters: 500 });
  await openAddMeal(page);
  await app.takeScreenshot('add-meal-no-restaurant');
  await getButton(page, /^Where did you eat/).click();
  await expect(page.getByText('Nearest first')).toBeVisible();
  await app.takeScreenshot('picker');

  await page.getByRole('textbox', { name: /Search/ }).fill('Wendy’s');
  await expect(page.getByText('No places found')).toBeVisible();
  await app.takeScreenshot('picker-no-matches');
  await getButton(page, 'Add a new place').click();
  await expect(page.getByText(/looks like a chain/)).toBeVisible();
  await getButton(page, 'Use this place').click();
  await app.takeScreenshot('new-restaurant-chain');
  await page.getByRole('textbox', { name: 'Name' }).fill('Saigon corner');
  await page.getByRole('switch', { name: 'I’m here now' }).click();
  await expect(page.getByText('Use it')).toBeVisible();
  await app.takeScreenshot('new-restaurant-duplicate');
});

test('how we know', async ({ page, app, api }) => {
  await app.openApp();
  const openLabel = (name: string | RegExp) =>
    getButton(page, name).first().click();
  const closeSheet = async () => {
    await getButton(page, 'Close').click();
    await expect(page.getByText('How we know')).toBeHidden();
  };

  await openLabel('Verified');
  await expect(page.getByText(/confirmed it/).first()).toBeVisible();
  await app.takeScreenshot('history-verified');
  await closeSheet();

  await page.route(`${api.url}/meals/*`, () => {});
  await openLabel(/^Spotted by/);
  await app.takeScreenshot('history-loading');
  await closeSheet();

  await failRequests(page, `${api.url}/meals/*`, 500, 'internal_error');
  await openLabel(/^Spotted by/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.takeScreenshot('history-error');
  await closeSheet();

  await app.goOffline();
  await openLabel(/^Spotted by/);
  await app.takeScreenshot('history-offline');
});

test('a thread’s price', async ({ page, app, api }) => {
  const { items } = await api.fetchJson<{
    items: { id: string; fromThread: boolean }[];
  }>('GET', '/foodlists', {
    params: { cityId: await api.getCityId('Austin') },
  });
  await app.openApp();
  await app.restartApp(`/lists/${items.find(list => list.fromThread)!.id}`);
  await getButton(page, 'Said in the thread').first().click();
  await app.takeScreenshot('thread-price');
});

test('waiting to send', async ({ page, app, api, database }) => {
  const { id, position } = await createListedRestaurant(
    { api, database },
    'Albuquerque',
  );
  await app.openApp({ user: await api.createUser(), position });
  await waitUntilCached(page, 'nearestRestaurants');
  await app.goOffline();

  await getButton(page, 'Add a meal, menu or place').click();
  await app.takeScreenshot('add-sheet-offline');
  await getButton(page, /^Add meal/).click();
  await fillMeal(page, 'Green chile stew', '8');
  await app.takeScreenshot('add-meal-offline');
  await getButton(page, /^Casa Marisol/).click();
  await app.takeScreenshot('picker-offline');
  await page.getByRole('dialog').getByText('Casa Marisol').click();
  await getButton(page, 'Save price').click();
  await app.takeScreenshot('saved-waiting');
  await getButton(page, 'Done').click();
  await addMeal(page, 'Carne adovada', '6');
  await getButton(page, /^2 meals waiting/).click();
  await app.takeScreenshot('queue');

  await database.query(
    `UPDATE restaurants SET status = 'removed' WHERE id = $1`,
    [id],
  );
  await getButton(page, 'Discard Carne adovada').click();
  await app.takeScreenshot('queue-discard');
  await getButton(page, 'Discard').click();
  await expect(page.getByText(/Carne adovada/)).toHaveCount(0);
  await app.goOnline();
  await expect(page.getByText('Not sent')).toBeVisible();
  await expect(page.getByText(/^A price couldn’t be sent/)).toBeHidden();
  await app.takeScreenshot('queue-rejected');
  await getButton(page, 'Back').click();
  await app.takeScreenshot('queue-card-failed');
  await app.getTab('Profile').click();
  await getButton(page, 'Sign out').click();
  await app.takeScreenshot('sign-out-warning');
  await getButton(page, 'Stay signed in').click();
  await app.getTab('Near me').click();
  await getButton(page, /^1 meal couldn’t/).click();
  await getButton(page, /^Discard /).click();
  await getButton(page, 'Discard').click();
  await app.takeScreenshot('queue-empty');
});

test('before the first price', async ({ page, app, api }) => {
  const { position } = await findCity(api, 'Duluth');
  await app.openApp({ user: await api.createUser(), position });
  await app.getTab('Profile').click();
  await failRequests(
    page,
    `${api.url}/me/price-reports*`,
    500,
    'internal_error',
  );
  await getButton(page, 'My prices').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.takeScreenshot('my-prices-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No prices yet')).toBeVisible();
  await app.takeScreenshot('my-prices-empty');
  await getButton(page, 'Add a meal').click();
  await getButton(page, /^Where did you eat/).click();
  await app.takeScreenshot('picker-empty-city');
});

test('saving after the session was revoked', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await createListedRestaurant(
    { api, database },
    'Spokane',
  );
  const user = await api.createUser();
  await app.openApp({ user, position });
  await openAddMeal(page);
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await fillMeal(page, 'Migas plate', '7.25');
  await database.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);
  await getButton(page, 'Save price').click();
  await expect(page.getByText('safe on this phone')).toBeVisible();
  await expect(page.getByText('You’ve been signed out')).toHaveCount(1);
  await app.takeScreenshot('saved-signed-out');
});
