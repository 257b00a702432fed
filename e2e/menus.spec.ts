import type { Page } from '@playwright/test';
import type { Client } from 'pg';
import { expect, test, type ApiDriver } from './fixtures';
import { signInToConsole } from './support/console';
import {
  createListedRestaurant,
  getButton,
  reportPrice,
} from './support/prices';

/** One of the dev server's fictional sites. */
const WEBSITE = 'https://thenightherondiner.example.com/';

/** Lists a restaurant with a website, reads it in the console, and opens the draft. */
async function openWebsiteDraft(
  fixtures: { page: Page; api: ApiDriver; database: Client },
  cityName: string,
) {
  const { page, api, database } = fixtures;
  const restaurant = await createListedRestaurant(fixtures, cityName);
  await database.query('UPDATE restaurants SET website = $1 WHERE id = $2', [
    WEBSITE,
    restaurant.id,
  ]);
  await signInToConsole(fixtures);
  await page.goto(`${api.url}/admin/restaurants/${restaurant.id}/menus`);
  await getButton(page, 'Read the website').click();
  await page.getByRole('link', { name: /^Review/ }).click({ timeout: 60_000 });
  return restaurant;
}

test('a published menu is From the restaurant with its link, and Spotted after a matching report', async ({
  page,
  app,
  api,
  database,
  viewport,
}) => {
  const { id, position } = await openWebsiteDraft(
    { page, api, database },
    'Bakersfield',
  );
  await getButton(page, 'Publish 8 prices').click();
  await expect(page.getByRole('status')).toHaveText(
    'Published 8 prices for Casa Marisol',
  );

  await page.setViewportSize(viewport!);
  await app.openApp({ position });
  const card = page.getByTestId('meal-card').first();
  await expect(card).toContainText('Biscuits and gravy');
  await card.getByRole('button', { name: /^From the restaurant/ }).click();
  await page.getByRole('link', { name: /Read on/ }).click();
  await expect.poll(() => app.getLastOpenedUrl()).toBe(`${WEBSITE}menu`);

  const user = await api.createUser();
  await reportPrice(api, user, {
    restaurantId: id,
    dishName: 'Biscuits and gravy',
    price: '5.75',
  });
  await app.openApp({ position });

  await expect(card).toContainText(`Spotted by ${user.username}`);
});

test('the card preview follows an edit', async ({ page, api, database }) => {
  await openWebsiteDraft({ page, api, database }, 'Billings');

  await page.getByLabel('Price of Turkey club').fill('4,50');

  await expect(page.getByRole('region', { name: 'Its card' })).toContainText(
    /Turkey club\s*\$4.50/,
  );
});

test('Control+Enter publishes the ticked sections', async ({
  page,
  api,
  database,
}) => {
  await openWebsiteDraft({ page, api, database }, 'Sioux Falls');
  await page.getByLabel('Publish all of Sides and drinks').uncheck();

  await page.keyboard.press('Control+Enter');

  await expect(page.getByRole('status')).toHaveText(
    'Published 6 prices for Casa Marisol',
  );
});
