import { expect, test } from '../fixtures';

test('Search', async ({ app, page }) => {
  await app.openApp();
  await app.getTab('Search').click();
  const field = page.getByLabel('Search places, dishes and lists');

  await field.fill('pho');
  await field.press('Enter');
  await expect(
    page.getByRole('button', { name: 'Little Pho House' }),
  ).toBeVisible();
  await app.takeScreenshot('results');

  await field.fill('chiken');
  await field.press('Enter');
  await expect(
    page.getByRole('button', { name: 'Little Pho House' }),
  ).toBeHidden();
  await app.takeScreenshot('typo');

  await page.getByRole('button', { name: 'See all dishes' }).click();
  await expect(page.getByRole('heading', { name: '“chiken”' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /chicken/i }).first(),
  ).toBeVisible();
  await app.takeScreenshot('all-dishes');
  await page.getByRole('button', { name: 'Back' }).click();

  await field.fill('qqqzzz');
  await expect(page.getByText('No matches in Austin')).toBeVisible();
  await app.takeScreenshot('no-matches');

  await field.clear();
  await expect(page.getByText('What do you fancy?')).toBeVisible();
  await app.takeScreenshot('suggestions');

  await app.goOffline();
  await field.fill('taco');
  await expect(page.getByText('Searching only what’s saved')).toBeVisible();
  await app.takeScreenshot('offline-results');

  await field.fill('zzzqqq');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await app.takeScreenshot('offline');
});
