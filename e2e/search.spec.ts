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
