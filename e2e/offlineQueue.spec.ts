import { expect, test } from './fixtures';
import {
  addRestaurantPhoto,
  countPhotos,
  doubleTap,
  enterNewRestaurant,
  listRecommendedNames,
  openAtRestaurant,
  openRestaurantPage,
  saveMeal,
} from './support/offline';
import {
  fillMeal,
  getButton,
  listOwnReports,
  openAddMeal,
} from './support/prices';
import {
  createPendingRestaurant,
  drawPhoto,
  recommendNewRestaurant,
} from './support/restaurants';

test('an offline Undo is listed as waiting until it is sent', async ({
  page,
  app,
  api,
  database,
}) => {
  const { user } = await openAtRestaurant(
    { page, app, api, database },
    'Tallahassee',
  );
  await saveMeal(page, 'Tamales', '6');
  await expect(page.getByText('Price saved')).toBeVisible();
  await app.goOffline();

  await getButton(page, 'Undo').click();

  await expect(page.getByText(/^Not removed yet/)).toBeVisible();
  await app.restartApp();
  await expect(page.getByText('Remove: Tamales at Casa Marisol')).toBeVisible();
  await app.goOnline();
  await expect.poll(() => listOwnReports(api, user)).toEqual([]);
});

test('a queued meal keeps its photo through an Edit that spans a reconnection', async ({
  page,
  app,
  api,
  database,
}) => {
  const { user } = await openAtRestaurant(
    { page, app, api, database },
    'Baton Rouge',
  );
  const photo = await drawPhoto(page);
  await app.goOffline();
  await openAddMeal(page);
  await fillMeal(page, 'Tamales', '6');
  await getButton(page, 'Add a photo').click();
  await app.pickPhoto(getButton(page, /library/i), photo);
  await expect(getButton(page, 'Remove photo')).toBeVisible();
  await getButton(page, 'Save price').click();
  await getButton(page, 'Done').click();
  await page.getByText('1 meal waiting to send').click();
  await getButton(page, 'Edit Tamales').click();
  await app.goOnline();
  await expect.poll(() => countPhotos(database, user)).toBe(1);

  await fillMeal(page, 'Tamales', '6.50');
  await getButton(page, 'Save price').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await listOwnReports(api, user)).toMatchObject([{ price: '6.50' }]);
  await expect.poll(() => countPhotos(database, user)).toBe(1);
});

test('correcting the restaurant’s name in a rejected meal leaves one restaurant', async ({
  page,
  app,
  api,
  database,
}) => {
  const { user } = await openAtRestaurant(
    { page, app, api, database },
    'Shreveport',
  );
  await app.goOffline();
  await openAddMeal(page);
  await enterNewRestaurant(page, 'Nadia’s Pirogi');
  await fillMeal(page, 'Bullshit pierogi', '7');
  await getButton(page, 'Save price').click();
  await getButton(page, 'Done').click();
  await app.goOnline();
  await page.getByText('1 meal couldn’t be sent').click();
  await getButton(page, /^Edit/).click();

  await getButton(page, /Change$/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Nadia’s Pierogi');
  await getButton(page, 'Use this place').click();
  await fillMeal(page, 'Potato pierogi', '7');
  await getButton(page, 'Save price').click();

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await listRecommendedNames(api, user)).toEqual(['Nadia’s Pierogi']);
});

test('a recommendation made offline is sent after a restart', async ({
  page,
  app,
  api,
}) => {
  const user = await api.createUser();
  await app.openApp({ user });
  await app.goOffline();
  await recommendNewRestaurant(page, {
    name: 'Tía’s Hatch',
    address: '11 Persimmon Lane',
    category: 'Mexican',
  });
  await expect(
    page.getByText('Recommendation at Tía’s Hatch').last(),
  ).toBeVisible();

  await app.restartApp();
  await app.goOnline();

  await expect
    .poll(() => listRecommendedNames(api, user))
    .toEqual(['Tía’s Hatch']);
});

test('a photo added offline is uploaded on reconnection', async ({
  page,
  app,
  api,
  database,
}) => {
  await openAtRestaurant({ page, app, api, database }, 'Des Moines');
  await openRestaurantPage(page);
  await app.goOffline();
  await addRestaurantPhoto(page, app);
  await expect(getButton(page, 'Your photo, waiting to send')).toBeVisible();

  await app.goOnline();

  await expect(
    getButton(page, /^Front photo 1 of 1/)
      .locator('img')
      .last(),
  ).toBeAttached();
});

test('the author withdraws a pending restaurant', async ({
  page,
  app,
  api,
}) => {
  const user = await api.createUser();
  await createPendingRestaurant(api, user, 'Noodle Window');
  await app.openApp({ user });
  await app.getTab('Profile').click();
  await getButton(page, /^My recommendations/).click();

  await getButton(page, 'Withdraw Noodle Window').click();
  await getButton(page, 'Withdraw place').click();

  await expect(page.getByText('No recommendations yet')).toBeVisible();
});

for (const [cityName, responseDelayMs] of [
  ['Casper', 0],
  ['Bismarck', 800],
] as const) {
  test(`a double tap on Confirm shows the saved sheet after a ${responseDelayMs} ms response`, async ({
    page,
    app,
    api,
    database,
  }) => {
    await openAtRestaurant({ page, app, api, database }, cityName);
    await openRestaurantPage(page);
    await page.route(`${api.url}/price-reports`, route => {
      setTimeout(() => void route.continue(), responseDelayMs);
    });

    await doubleTap(page, getButton(page, /^Confirm.*Pozole/));

    await expect(page.getByText('You verified this price')).toBeVisible();
    // A sheet that the second tap dismissed is still visible while it closes.
    await getButton(page, 'Add another dish').click();
    await expect(getButton(page, 'Save price')).toBeVisible();
  });
}

test('at 320 points, the price error is above the footer', async ({
  page,
  app,
  api,
  database,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openAtRestaurant({ page, app, api, database }, 'Green Bay');
  // The offline banner moves the price field down to the footer.
  await app.goOffline();

  await saveMeal(page, 'Po', '4.5.0');

  await expect(page.getByText(/^Check the dots/)).toBeInViewport({ ratio: 1 });
});

test('at 200% text, a label is not truncated', async ({
  page,
  app,
  api,
  database,
}) => {
  await openAtRestaurant({ page, app, api, database }, 'Hartford');
  await page.setViewportSize({ width: 320, height: 568 });

  await app.setDevice({ fontScale: 2 });

  const label = page.getByText(/^Spotted by/).first();
  await expect(label).toHaveCSS('font-size', '24px');
  expect(
    await label.evaluate(node => node.scrollWidth - node.clientWidth),
  ).toBe(0);
});
