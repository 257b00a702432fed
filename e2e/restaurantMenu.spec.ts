import type { Page } from '@playwright/test';
import { expect, test, type ApiDriver, type AppDriver } from './fixtures';
import {
  createPendingRestaurant,
  findRestaurantId,
  saveLongMenu,
} from './support/restaurants';

/** Opens a restaurant with 40 meals, at the dish `dishName` if there is one. */
async function openLongMenu(app: AppDriver, api: ApiDriver, dishName?: string) {
  const user = await api.createUser();
  const restaurantId = await createPendingRestaurant(api, user, 'Cedar Deli');
  const mealIds = await saveLongMenu(api, user, restaurantId);
  const query = dishName ? `?mealId=${mealIds.get(dishName)}` : '';
  await app.openApp({ user });
  await app.restartApp(`/restaurants/${restaurantId}${query}`);
}

function getSectionChip(page: Page, name: string) {
  return page.getByRole('radio', { name });
}

test('an opened dish is in view, with its section selected', async ({
  page,
  app,
  api,
}) => {
  await openLongMenu(app, api, 'Halloumi rice bowls');

  await expect(page.getByTestId('highlighted-meal-row')).toBeInViewport({
    ratio: 1,
  });
  await expect(getSectionChip(page, 'Rice bowls')).toBeChecked();
});

test("a section's chip scrolls to the section, and stays in view", async ({
  page,
  app,
  api,
}) => {
  await openLongMenu(app, api);

  await getSectionChip(page, 'Noodles').click();

  await expect(page.getByRole('heading', { name: 'Noodles' })).toBeInViewport();
  await expect(getSectionChip(page, 'Noodles')).toBeInViewport();
  await expect(getSectionChip(page, 'Noodles')).toBeChecked();
});

test('a loaded menu can be searched offline', async ({ page, app, api }) => {
  await openLongMenu(app, api);
  await expect(page.getByText('Cheapest meal')).toBeVisible();
  await app.goOffline();

  await page.getByRole('button', { name: 'Search the menu' }).click();
  await page.getByRole('textbox').fill('prawn burger');

  await expect(
    page.getByTestId('meal-row').filter({ visible: true }),
  ).toHaveText([/^Prawn burgers/]);
});

test('Share sends a link whose page shows the labelled prices', async ({
  page,
  app,
  api,
}) => {
  await app.openApp();
  await app.restartApp(
    `/restaurants/${await findRestaurantId(api, 'Doña Luz')}`,
  );

  await page.getByRole('button', { name: 'Share' }).click();
  await expect.poll(() => app.getLastOpenedUrl()).toContain('/places/');
  await page.goto((await app.getLastOpenedUrl())!);

  await expect(
    page.getByRole('listitem').filter({ hasText: 'Two al pastor tacos' }),
  ).toContainText(/\$4\.50\s*Verified/);
});
