import { expect, test } from '../fixtures';

test('onboarding and the city picker', async ({ app, page }) => {
  await app.launchApp({ location: 'denied' });
  await expect(page.getByText('No account needed')).toBeVisible();
  await app.takeScreenshot('onboarding');

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Open Settings')).toBeVisible();
  await app.takeScreenshot('city-picker-denied');

  await page.getByLabel('Search for a city').fill('portland');
  await expect(page.getByText('Oregon')).toBeVisible();
  await app.takeScreenshot('city-picker-results');

  await page.getByLabel('Search for a city').fill('qqqzzz');
  await expect(page.getByText('No city called')).toBeVisible();
  await app.takeScreenshot('city-picker-no-matches');
});

test('Near me', async ({ app, page }) => {
  await app.openApp();
  await expect(page.getByText('Two al pastor tacos').first()).toBeVisible();
  await app.takeScreenshot('near-me');

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Budget for a meal').fill('6');
  await page.getByRole('radio', { name: /^20.min walk/ }).click();
  await expect(page.getByRole('button', { name: /^Show \d/ })).toBeVisible();
  await app.takeScreenshot('filter-sheet');

  await page.getByRole('button', { name: /^Show \d/ }).click();
  await app.takeScreenshot('filtered');

  await page.getByRole('radio', { name: 'Barbecue' }).click();
  await expect(page.getByText('No prices match')).toBeVisible();
  await app.takeScreenshot('no-filter-matches');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('radio', { name: 'Noodles' }).click();
  await page.getByText('Beef phở').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Need a meal price')).toBeVisible();
  await app.takeScreenshot('unpriced');
});

test('Check a price', async ({ app, api, page }) => {
  await app.openApp({ user: await api.createUser() });
  await page.getByTestId('unverified-card').first().scrollIntoViewIfNeeded();
  await app.takeScreenshot('check-a-price');
});

test('Near me offline and without a fix', async ({ app, page }) => {
  await app.openApp({ city: 'Mumbai' });
  await app.goOffline();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await app.takeScreenshot('offline');

  await app.setDevice({ position: { lat: 19.09, lng: 72.87 } });
  await app.restartApp();
  await expect(page.getByText('You’ve moved')).toBeVisible();
  await app.takeScreenshot('moved');

  await app.setDevice({ network: 'online', location: 'timeout' });
  await app.restartApp();
  await expect(page.getByText('We couldn’t find where you are')).toBeVisible();
  await app.takeScreenshot('no-fix');
});

test('Near me with nothing to show', async ({ app, page }) => {
  await app.openApp({ city: 'Boise' });
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await app.takeScreenshot('empty-city');

  await app.openApp({ position: { lat: 30.4, lng: -97.85 } });
  await expect(page.getByText('No prices within 3 mi')).toBeVisible();
  await app.takeScreenshot('out-of-range');
});

test('Near me loading', async ({ app, page }) => {
  await app.openApp();
  await page.route('**/nearby?*', () => {});
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await app.takeScreenshot('loading');
});

test('Near me failing', async ({ app, page }) => {
  await app.openApp();
  await page.route('**/nearby?*', route =>
    route.fulfill({
      status: 500,
      headers: { 'access-control-allow-origin': '*' },
      json: { code: 'internal_error', message: 'The request failed' },
    }),
  );
  await page.getByRole('checkbox', { name: 'Verified only' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.takeScreenshot('error');
});
