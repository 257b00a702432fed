import { expect, test } from './fixtures';

// An emulated color scheme would override the appearance control.
test.use({ viewport: { width: 1280, height: 900 }, colorScheme: null });

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Continue' }).click();
  await expect(phone.getByRole('tab', { name: 'Near me' })).toBeVisible();
});

test('the test login signs the app in', async ({ page }) => {
  const phone = page.frameLocator('iframe');

  await page.getByLabel('Test login').fill('preview_tester');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Signed in as preview_tester')).toBeVisible();
  await phone.getByRole('tab', { name: 'Profile' }).click();

  await expect(phone.getByText('preview_tester').first()).toBeVisible();
});

test('the network control takes the app offline', async ({ page }) => {
  await page.getByRole('button', { name: 'Offline' }).click();

  await expect(
    page.frameLocator('iframe').getByText(/You.re offline/),
  ).toBeVisible();
});

test('the text size control enlarges text', async ({ page }) => {
  await page.getByRole('button', { name: '200%' }).click();

  await expect(
    page.frameLocator('iframe').getByText('Lowest price').first(),
  ).toHaveCSS('font-size', /^2\dpx$/);
});

test('the appearance control turns the app dark', async ({ page }) => {
  await page.getByRole('button', { name: 'Dark' }).click();

  await expect(
    page
      .frameLocator('iframe')
      .getByRole('heading', { name: 'Cheap eats', exact: true }),
  ).toHaveCSS('color', 'rgb(242, 244, 246)');
});
