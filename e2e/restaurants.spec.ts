import { expect, test } from './fixtures';
import {
  createPendingRestaurant,
  drawPhoto,
  findRestaurantId,
  uploadPhoto,
  recommendNewRestaurant,
} from './support/restaurants';

test('a guest is asked for a maps app once, also after a restart', async ({
  page,
  app,
  api,
}) => {
  const restaurantPath = `/restaurants/${await findRestaurantId(api, 'Doña Luz')}`;
  await app.openApp();
  await app.restartApp(restaurantPath);
  await page.getByRole('button', { name: 'Directions' }).click();
  await page.getByRole('radio', { name: 'Google Maps' }).click();
  await app.setDevice({ lastOpenedUrl: null });

  await app.restartApp(restaurantPath);
  await page.getByRole('button', { name: 'Directions' }).click();

  await expect
    .poll(() => app.getLastOpenedUrl())
    .toMatch(
      /^https:\/\/www\.google\.com\/maps\/dir\/\?api=1&destination=30\./,
    );
});

test('Acceptance check 6: an uploaded photo shows to its author only, who can delete it', async ({
  page,
  app,
  api,
}) => {
  const user = await api.createUser();
  const restaurantId = await findRestaurantId(api, 'Little Pho House');
  const listPhotos = async (viewer?: typeof user) =>
    (
      await api.fetchJson('GET', `/restaurants/${restaurantId}`, {
        user: viewer,
      })
    ).photos;
  const photo = await drawPhoto(page);
  await app.openApp({ user });
  await app.restartApp(`/restaurants/${restaurantId}`);

  await page.getByRole('button', { name: 'Add photo' }).click();
  await app.pickPhoto(
    page.getByRole('button', { name: 'Choose from library' }),
    photo,
  );
  await page.getByRole('radio', { name: 'Front' }).click();
  await page.getByRole('button', { name: 'Add photo' }).last().click();

  const ownPhoto = page
    .getByRole('button', { name: /^Front photo 1 of .*Waiting for review/ })
    .first();
  await expect(ownPhoto.locator('img').first()).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  const [{ id, url }] = await listPhotos(user);
  expect(await listPhotos()).not.toContainEqual(
    expect.objectContaining({ id }),
  );
  expect((await api.sendRequest('GET', url)).status()).toBe(404);

  await ownPhoto.click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Photo deleted')).toBeVisible();
  expect((await api.sendRequest('GET', url, { user })).status()).toBe(404);
});

test('swiping moves through the photos, on the page and full screen', async ({
  page,
  app,
  api,
}) => {
  const user = await api.createUser();
  const restaurantId = await createPendingRestaurant(api, user, 'Swipe Stall');
  const photo = await drawPhoto(page);
  for (let index = 0; index < 3; index++) {
    await uploadPhoto(api, user, restaurantId, photo);
  }
  async function swipeLeft(y: number) {
    await page.mouse.move(350, y);
    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 8 });
    // Repeating the last position makes the release velocity independent of the machine's speed.
    await page.mouse.move(40, y, { steps: 20 });
    await page.mouse.up();
  }
  await app.openApp({ user });
  await app.restartApp(`/restaurants/${restaurantId}`);
  await expect(page.getByText('Food · 1/3')).toBeVisible();

  await swipeLeft(170);
  await expect(page.getByText('Food · 2/3')).toBeVisible();
  await page
    .getByRole('button', { name: /^Food photo 2 of 3/ })
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'Food · 2/3' })).toBeVisible();
  await swipeLeft(420);

  await expect(page.getByRole('heading', { name: 'Food · 3/3' })).toBeVisible();
});

test('a user recommends a new restaurant and sees it waiting for review', async ({
  page,
  app,
  api,
}) => {
  await app.openApp({ user: await api.createUser() });

  await recommendNewRestaurant(page, {
    name: 'Abuela’s Window',
    address: '9 Persimmon Lane',
    category: 'Mexican',
  });

  await expect(
    page.getByRole('button', { name: /Abuela’s Window.*Waiting for review/ }),
  ).toBeVisible();
});
