import type { Page, Route } from '@playwright/test';
import { expect, test } from '../fixtures';
import {
  createFollower,
  createFoodlist,
  voteOutLastRestaurant,
} from '../support/foodlists';

const UNAVAILABLE = {
  status: 503,
  headers: { 'access-control-allow-origin': '*' },
  json: { code: 'service_unavailable', message: 'The database is unavailable' },
};

function holdNextRequest(page: Page, url: string) {
  return new Promise<Route>(
    resolve => void page.route(url, resolve, { times: 1 }),
  );
}

test('Foodlists tab', async ({ app, api, page }) => {
  await app.openApp({ user: await api.createUser() });
  await app.getTab('Foodlists').click();
  await page.getByRole('tab', { name: 'Saved lists' }).click();
  await expect(page.getByText('No saved lists yet')).toBeVisible();
  await app.takeScreenshot('saved-empty');

  await page.getByRole('button', { name: 'Browse lists' }).click();
  await page.getByRole('button', { name: /^Follow Best tacos/ }).click();
  await app.takeScreenshot('browse');

  await page.getByRole('tab', { name: 'Saved lists' }).click();
  await expect(page.getByTestId('foodlist-card')).toHaveCount(1);
  await app.goOffline();
  await app.takeScreenshot('saved-offline');

  await page.getByRole('button', { name: /^Best tacos/ }).click();
  await app.takeScreenshot('list-offline');
});

test('Foodlists tab, for a guest in an empty city', async ({
  app,
  api,
  page,
}) => {
  await app.openApp({ city: 'Boise' });
  const heldRoute = holdNextRequest(page, `${api.url}/foodlists?*`);
  await app.getTab('Foodlists').click();
  await app.takeScreenshot('browse-loading');

  await (await heldRoute).fulfill(UNAVAILABLE);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.takeScreenshot('browse-error');

  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No Foodlists in Boise yet')).toBeVisible();
  await app.takeScreenshot('browse-empty');

  await page.getByRole('tab', { name: 'Saved lists' }).click();
  await app.takeScreenshot('saved-guest');
});

test('Foodlist', async ({ app, api, page }) => {
  await app.openApp({ user: await api.createUser() });
  await app.getTab('Foodlists').click();
  await page.getByRole('button', { name: /^Best tacos/ }).click();
  await page.getByRole('checkbox', { name: /^Up-vote Taquería/ }).click();
  await page.getByRole('button', { name: /^Pin 1/ }).click();
  await app.takeScreenshot('list');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Where do you get/ }).click();
  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await app.takeScreenshot('list-thread');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Home cooking/ }).click();
  await page.getByRole('button', { name: 'Show more of the list' }).click();
  await app.takeScreenshot('list-expanded');
});

test('Foodlist states', async ({ app, api, page, database }) => {
  const list = await createFoodlist(database, 'Sunday lunch');
  await database.query('DELETE FROM list_items WHERE list_id = $1', [list.id]);
  await app.launchApp();
  const heldRoute = holdNextRequest(page, `${api.url}/foodlists/*`);
  await app.restartApp(`/lists/${list.id}`);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.takeScreenshot('list-loading');

  await (await heldRoute).continue();
  await expect(page.getByText('No places on this list')).toBeVisible();
  await app.takeScreenshot('list-empty');

  await app.restartApp('/lists/3f2a');
  await expect(page.getByText('This list isn’t available')).toBeVisible();
  await app.takeScreenshot('list-not-found');
});

test('shared page', async ({ app, api, page }) => {
  const { items } = await api.fetchJson('GET', '/foodlists', {
    params: { cityId: await api.getCityId('Austin') },
  });
  await page.goto(items.at(-1).shareUrl);
  await app.takeScreenshot('shared-page');
});

test('notifications', async ({ app, api, page, database }) => {
  await app.openApp({ user: await api.createUser() });
  await app.getTab('Profile').click();
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('22:00')).toBeVisible();
  await app.takeScreenshot('settings');

  await page.getByRole('button', { name: /From/ }).click();
  await app.takeScreenshot('settings-time');

  const list = await createFoodlist(database, 'Tascas worth the climb');
  await app.openApp({
    user: await createFollower(api, list),
    city: 'Lisbon',
  });
  await voteOutLastRestaurant(api, list);
  await expect(page.getByText('A saved list changed')).toBeVisible();
  await app.takeScreenshot('banner');
});
