import { DEMO_POSITIONS, expect, test } from './fixtures';

test('Acceptance check 3: denying location shows the city picker, and Near me lists the chosen city', async ({
  app,
  page,
}) => {
  await app.launchApp({ location: 'denied' });

  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(
    page.getByRole('heading', { name: 'Pick a city' }),
  ).toBeVisible();
  await page.getByLabel('Search for a city').fill('lisb');
  await page.getByRole('button', { name: /^Lisbon .*Portugal/ }).click();

  await expect(
    page.getByRole('button', { name: 'Lisbon Whole city' }),
  ).toBeVisible();
  await expect(page.getByTestId('meal-card').first()).toContainText('€');
});

test('Acceptance check 4: an empty city shows the empty message and the + button', async ({
  app,
  page,
}) => {
  await app.openApp({ city: 'Boise' });

  await expect(
    page.getByText('Nothing here yet — add the first meal'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Add a meal, menu or place' }),
  ).toBeVisible();
});

test('scrolling pages on to the restaurants that need a meal price', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.getByTestId('meal-card').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(
      page.getByRole('button', { name: 'Add a meal at Little Pho House' }),
    ).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('a cold start offline in another city shows the last prices, then refetches on reconnection', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.waitForFunction(() =>
    localStorage.getItem('queryCache')?.includes('Two al pastor tacos'),
  );

  await app.setDevice({ network: 'offline', position: DEMO_POSITIONS.Lisbon });
  await app.restartApp();
  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(page.getByTestId('meal-card').first()).toContainText('$');

  await app.goOnline();
  await expect(page.getByText('Within 5 km · Lisbon')).toBeVisible();
  await expect(page.getByTestId('meal-card').first()).toContainText('€');
});

test('a budget and a sort apply to the list, and survive a restart', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByLabel('Budget for a meal').fill('5');
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await page.getByRole('button', { name: /^Show \d/ }).click();

  await app.restartApp();

  await expect(
    page.getByRole('button', { name: 'Under $5', exact: true }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nearest' })).toBeVisible();
  await expect(page.getByTestId('meal-card').first()).toContainText(
    /\$([0-4]\.\d\d|5\.00)/,
  );
});

test('offline, Use my location shows the cached nearby list', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.getByRole('button', { name: /^Near you/ }).click();
  await page.getByRole('button', { name: /^Mumbai/ }).click();
  await expect(page.getByTestId('meal-card').first()).toContainText('₹');
  await app.goOffline();

  await page.getByRole('button', { name: 'Mumbai Whole city' }).click();
  await page.getByRole('button', { name: /^Use my location/ }).click();

  await expect(page.getByText('Within 3 mi · Austin')).toBeVisible();
  await expect(page.getByTestId('meal-card').first()).toContainText('$');
});

test('the + button asks a guest to sign in, from any tab', async ({
  app,
  page,
}) => {
  await app.openApp();
  await app.getTab('Foodlists').click();

  await page.getByRole('button', { name: 'Add a meal, menu or place' }).click();

  await expect(page.getByRole('button', { name: /WhatsApp/ })).toBeVisible();
});

test("a user's chosen city is restored after a reinstall", async ({
  app,
  api,
  page,
}) => {
  const user = await api.createUser();
  await app.openApp({ user });
  await page.getByRole('button', { name: /^Near you/ }).click();
  await page.getByRole('button', { name: /^Mumbai/ }).click();
  await expect
    .poll(() => api.fetchJson('GET', '/me', { user }))
    .toMatchObject({ cityName: 'Mumbai' });

  await app.launchApp({ user });

  await expect(
    page.getByRole('button', { name: 'Mumbai Whole city' }),
  ).toBeVisible();
});
