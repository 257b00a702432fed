import { expect, test } from './fixtures';

test('a misspelt, unaccented query finds a dish and opens its restaurant', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.getTab('Search').click();

  await page.getByLabel('Search places, dishes and lists').fill('bahn mi pork');
  await page.getByRole('button', { name: 'Pork bánh mì' }).click();

  await expect(
    page.getByRole('heading', { name: 'Saigon Corner' }),
  ).toBeVisible();
});

test('offline, a restaurant that was opened is found and opens', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.getTab('Search').click();
  const field = page.getByLabel('Search places, dishes and lists');
  const heading = page.getByRole('heading', { name: 'Little Pho House' });
  await field.fill('little pho');
  await page.getByRole('button', { name: /^Little Pho House/ }).click();
  await expect(heading).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await app.goOffline();
  await field.fill('pho house');
  await expect(page.getByText('Searching only what’s saved')).toBeVisible();
  await page.getByRole('button', { name: /^Little Pho House/ }).click();

  await expect(heading).toBeVisible();
});
