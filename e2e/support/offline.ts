import { expect, type Locator, type Page } from '@playwright/test';
import type { Client } from 'pg';
import type { ApiDriver, TestUser } from './ApiDriver';
import type { AppDriver } from './AppDriver';
import {
  createListedRestaurant,
  fillMeal,
  getButton,
  openAddMeal,
  reportPrice,
  waitUntilCached,
} from './prices';
import { drawPhoto } from './restaurants';

interface Drivers {
  page: Page;
  app: AppDriver;
  api: ApiDriver;
  database: Client;
}

/** Opens Near me for a new user, at a restaurant with another user's price. Give each test a city of its own. */
export async function openAtRestaurant(
  { page, app, api, database }: Drivers,
  cityName: string,
) {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    cityName,
  );
  const spotter = await api.createUser();
  await reportPrice(api, spotter, {
    restaurantId,
    dishName: 'Pozole',
    price: '9',
  });
  const user = await api.createUser();
  await app.openApp({ user, position });
  await waitUntilCached(page, 'nearestRestaurants');
  return { user, spotter };
}

export async function openRestaurantPage(page: Page): Promise<void> {
  await page.getByTestId('meal-card').first().getByText('Pozole').click();
  await expect(getButton(page, /^Confirm.*Pozole/)).toBeVisible();
}

/** Saves a meal at the preselected restaurant, and leaves the saved sheet open. */
export async function saveMeal(page: Page, dishName: string, price: string) {
  await openAddMeal(page);
  await fillMeal(page, dishName, price);
  await getButton(page, 'Save price').click();
}

/** Enters a new restaurant in the open form's restaurant field. */
export async function enterNewRestaurant(page: Page, name: string) {
  await getButton(page, /Choose$|Change$/).click();
  await getButton(page, 'Add a new place').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Address' }).fill('4 River Road');
  await page
    .getByRole('checkbox', { name: /independent/ })
    .last()
    .click();
  await getButton(page, 'Use this place').click();
}

/** Submits a photo of the front from the open restaurant page. */
export async function addRestaurantPhoto(page: Page, app: AppDriver) {
  const photo = await drawPhoto(page);
  await getButton(page, /^Add the first photo/).click();
  await app.pickPhoto(getButton(page, /library/i), photo);
  await page.getByRole('radio', { name: 'Front' }).click();
  await getButton(page, 'Add photo').last().click();
}

export async function listRecommendedNames(api: ApiDriver, user: TestUser) {
  const { items } = await api.fetchJson<{
    items: { restaurant: { name: string } }[];
  }>('GET', '/me/recommendations', { user });
  return items.map(({ restaurant }) => restaurant.name);
}

export async function countPhotos(database: Client, user: TestUser) {
  const { rowCount } = await database.query(
    'SELECT FROM photos WHERE user_id = $1',
    [user.id],
  );
  return rowCount;
}

/** Unlike `dblclick`, pauses between the taps, so that the second one hits whatever the first one rendered. */
export async function doubleTap(page: Page, target: Locator): Promise<void> {
  await target.click();
  await page.waitForTimeout(150);
  await page.mouse.down();
  await page.mouse.up();
}
