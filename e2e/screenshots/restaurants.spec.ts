import type { Page } from '@playwright/test';
import { expect, test } from '../fixtures';
import {
  createPendingRestaurant,
  drawPhoto,
  findRestaurantId,
  saveLongMenu,
  uploadPhoto,
} from '../support/restaurants';

const SERVER_ERROR = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { code: 'internal_error', message: 'The server failed' },
};

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('restaurant page', async ({ page, app, api }) => {
  await app.openApp();
  await app.restartApp(
    `/restaurants/${await findRestaurantId(api, 'Doña Luz')}`,
  );
  await expect(page.getByText('Cheapest meal')).toBeVisible();
  await app.takeScreenshot('page');

  await pressButton(page, 'More options');
  await app.takeScreenshot('options');
  await pressButton(page, 'Close');

  await pressButton(page, 'Directions');
  await app.takeScreenshot('maps-app');
  await page.getByRole('radio', { name: 'Apple Maps' }).click();
  await expect(page.getByRole('radio', { name: 'Apple Maps' })).toBeHidden();

  await pressButton(page, /^(Open|Closed)/);
  await app.takeScreenshot('hours');
  await pressButton(page, /^(Open|Closed)/);

  await app.goOffline();
  await app.takeScreenshot('offline');
  await app.goOnline();

  await page.getByRole('heading', { name: 'Doña Luz' }).hover();
  await page.mouse.wheel(0, 2000);
  await app.takeScreenshot('scrolled');
});

test('restaurant states', async ({ page, app, api, database }) => {
  const user = await api.createUser();
  await app.openApp({ user });
  async function captureRestaurant(
    name: string,
    restaurantId: string,
    text: string,
  ) {
    await app.restartApp(`/restaurants/${restaurantId}`);
    await expect(page.getByText(text).last()).toBeVisible();
    await app.takeScreenshot(name);
  }

  await captureRestaurant(
    'no-prices',
    await findRestaurantId(api, 'Little Pho House'),
    'No prices yet',
  );
  await captureRestaurant(
    'long-name',
    await findRestaurantId(api, 'Pupusería Hermanas'),
    'Directions',
  );
  await captureRestaurant(
    'pending',
    await createPendingRestaurant(api, user, 'Basement Noodles'),
    'Waiting for review',
  );
  const closedId = await createPendingRestaurant(
    api,
    user,
    'Lantern Noodle Bar',
  );
  await database.query(
    "UPDATE restaurants SET status = 'removed', removal_reason = 'closed' WHERE id = $1",
    [closedId],
  );
  await captureRestaurant('removed', closedId, 'has closed');
  await captureRestaurant('not-found', user.id, 'We can’t find this place');

  const restaurantId = await findRestaurantId(api, 'Saigon Corner');
  await page.route(`${api.url}/restaurants/${restaurantId}`, route =>
    route.fulfill(SERVER_ERROR),
  );
  await captureRestaurant('error', restaurantId, 'Retry');
  await page.route(`${api.url}/restaurants/${restaurantId}`, () => {});
  await app.restartApp(`/restaurants/${restaurantId}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await app.takeScreenshot('loading');
});

test('photos', async ({ page, app, api, database }) => {
  const user = await api.createUser();
  const author = await api.createUser({ username: 'eastside_photo_taker' });
  const restaurantId = await findRestaurantId(api, 'El Comal de Rosa');
  const photo = await drawPhoto(page, 'stew');
  const setStatus = (photoId: string, status: string) =>
    database.query('UPDATE photos SET status = $1 WHERE id = $2', [
      status,
      photoId,
    ]);
  await setStatus(
    await uploadPhoto(api, author, restaurantId, await drawPhoto(page)),
    'approved',
  );
  await setStatus(
    await uploadPhoto(api, user, restaurantId, photo),
    'rejected',
  );
  await app.openApp({ user, camera: 'denied' });
  await app.restartApp(`/restaurants/${restaurantId}`);

  await pressButton(page, 'Add photo');
  await app.takeScreenshot('photo-source');
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await app.takeScreenshot('camera-denied');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Add photo');
  await app.pickPhoto(
    page.getByRole('button', { name: 'Choose from library' }),
    photo,
  );
  await page.getByRole('radio', { name: 'Food', exact: true }).click();
  await app.takeScreenshot('add-photo');
  await app.goOffline();
  await app.takeScreenshot('add-photo-offline');
  await app.goOnline();
  const heldUpload = new Promise<() => void>(resolve => {
    void page.route(`${api.url}/restaurants/*/photos`, route =>
      resolve(() => void route.continue()),
    );
  });
  await pressButton(page, 'Add photo');
  const progressBar = page.getByRole('progressbar', { name: 'Uploading' });
  await expect(page.getByText(/^Photo saved on your phone/)).toBeVisible();
  await progressBar.scrollIntoViewIfNeeded();
  await app.takeScreenshot('photo-uploading');
  (await heldUpload)();

  await expect(progressBar).toBeHidden();
  await app.takeScreenshot('own-photo');
  await page.getByRole('heading', { name: 'Photos' }).hover();
  await page.mouse.wheel(0, 2000);
  await app.takeScreenshot('photo-strip');
  await pressButton(page, /Waiting for review$/);
  await app.takeScreenshot('viewer-pending');
  await pressButton(page, 'Delete photo');
  await app.takeScreenshot('delete-photo');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Next photo');
  await app.takeScreenshot('viewer');
});

test('recommendations', async ({ page, app, api, database }) => {
  const user = await api.createUser();
  await app.openApp({ user });
  await app.getTab('Profile').click();
  await pressButton(page, 'My recommendations');
  await expect(page.getByText('No recommendations yet')).toBeVisible();
  await app.takeScreenshot('recommendations-empty');

  await createPendingRestaurant(api, user, 'Basement Noodles');
  await database.query(
    "UPDATE restaurants SET status = 'removed', removal_reason = 'chain' WHERE id = $1",
    [await createPendingRestaurant(api, user, 'Noodle Express International')],
  );
  await pressButton(page, 'Recommend a place');
  await pressButton(page, 'Recommend');
  await app.takeScreenshot('recommend-invalid');
  await pressButton(page, /Choose$/);
  await pressButton(page, /^Saigon Corner/);
  await page.getByRole('checkbox', { name: 'independent' }).click();
  await app.takeScreenshot('recommend');
  await pressButton(page, 'Recommend');
  await expect(page.getByText('Thanks for the tip')).toBeVisible();
  await app.takeScreenshot('recommend-saved');
  await pressButton(page, 'Done');
  await expect(page.getByText('Not listed')).toBeVisible();
  await app.takeScreenshot('recommendations');
});

test('imported details', async ({ page, app, api, database }) => {
  const restaurantId = await findRestaurantId(api, 'Little Pho House');
  // Monday to Saturday from 17:00, with no closing time.
  const midnights = [0, 1, 2, 3, 4, 5].map(dayIndex => dayIndex * 1440);
  const listIntervals = (endMinute: number) =>
    midnights.map(midnight => [midnight + 1020, midnight + endMinute]);
  await database.query(
    `UPDATE restaurants SET cuisines = '{vietnamese,south_east_asian}', diets = '{vegetarian,vegan,gluten_free}',
      is_wholly_vegetarian = true, other_names = '{Quán Phở Nhỏ}', hours = $2 WHERE id = $1`,
    [
      restaurantId,
      {
        source: 'Apr-Oct Mo-Sa 17:00+',
        weeklyIntervals: listIntervals(1260),
        uncertainIntervals: listIntervals(1680),
        isDateDependent: true,
      },
    ],
  );
  await app.openApp();
  await app.restartApp(`/restaurants/${restaurantId}`);
  await pressButton(page, /^(Open|Closed|May be open)/);
  await expect(page.getByText('All vegetarian')).toBeVisible();
  await app.takeScreenshot('imported-details');
});

test('a long menu', async ({ page, app, api }) => {
  const user = await api.createUser();
  const restaurantId = await createPendingRestaurant(api, user, 'Cedar Deli');
  const mealIds = await saveLongMenu(api, user, restaurantId);
  await app.openApp({ user });
  await app.restartApp(
    `/restaurants/${restaurantId}?mealId=${mealIds.get('Falafel noodles')}`,
  );
  await expect(page.getByTestId('highlighted-meal-row')).toBeInViewport();
  await app.takeScreenshot('menu-opened-dish');

  await pressButton(page, 'Search the menu');
  await page.getByRole('textbox').fill('falafel');
  await app.takeScreenshot('menu-search');

  await page.getByRole('textbox').fill('sushi');
  await app.takeScreenshot('menu-search-empty');
});

test('public pages', async ({ page, app, api }) => {
  const restaurantId = await findRestaurantId(api, 'Doña Luz');
  const { shareUrl } = await api.fetchJson<{ shareUrl: string }>(
    'GET',
    `/restaurants/${restaurantId}`,
  );

  await page.goto(shareUrl);
  await app.takeScreenshot('public-restaurant');

  await page.getByRole('link', { name: 'Fairplate', exact: true }).click();
  await app.takeScreenshot('public-home');
});
