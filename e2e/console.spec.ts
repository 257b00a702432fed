import { expect, test } from './fixtures';
import { SCREEN_SIZE } from './support/AppDriver';
import {
  openSection,
  searchFor,
  signInToConsole,
  submitForm,
} from './support/console';
import { createListedRestaurant, reportPrice } from './support/prices';
import { drawPhoto, recommendNewRestaurant } from './support/restaurants';

test('a recommended restaurant and its photo reach guests once the team approves them', async ({
  page,
  app,
  api,
  database,
}) => {
  const photo = await drawPhoto(page);
  const user = await api.createUser();
  await app.openApp({ user, city: 'Lisbon' });
  await recommendNewRestaurant(page, {
    name: 'Janela da Avó',
    address: 'Beco do Figo 9',
    category: 'Seafood',
  });
  await page
    .getByRole('button', { name: /Janela da Avó.*Waiting for review/ })
    .click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await app.pickPhoto(
    page.getByRole('button', { name: 'Choose from library' }),
    photo,
  );
  await page.getByRole('radio', { name: 'Front' }).click();
  await page.getByRole('button', { name: 'Add photo' }).last().click();
  await expect(page.getByText('Photo added')).toBeVisible();

  await signInToConsole({ page, api, database });
  await openSection(page, 'Photos');
  await page.getByRole('checkbox', { name: user.username }).check();
  await submitForm(page, 'Approve', '1 photo approved');
  await openSection(page, 'New restaurants');
  await page.getByRole('link', { name: 'Janela da Avó' }).click();
  await page.getByLabel('Coordinates').fill('38.7139, -9.1302');
  await submitForm(page, 'Save and approve', 'Restaurant approved');

  await page.setViewportSize(SCREEN_SIZE);
  await app.openApp({ city: 'Lisbon' });
  await app.getTab('Search').click();
  await page
    .getByLabel('Search places, dishes and lists')
    .fill('janela da avo');
  await page
    .getByRole('button', { name: /^Janela da Avó/ })
    .last()
    .click();
  const approvedPhoto = page
    .getByRole('button', { name: /^Front photo 1 of 1/ })
    .first();
  await expect(approvedPhoto.locator('img').first()).toHaveAttribute(
    'src',
    /\/media\//,
  );
});

test('a price that the team verifies shows on the Official list that it publishes', async ({
  page,
  app,
  api,
  database,
}) => {
  const restaurant = await createListedRestaurant(
    { api, database },
    'Chattanooga',
    'Riverbend Tamales',
  );
  await reportPrice(api, await api.createUser(), {
    restaurantId: restaurant.id,
    dishName: 'Pork tamale plate',
    price: '6.40',
  });

  await signInToConsole({ page, api, database });
  await openSection(page, 'Restaurants');
  await searchFor(page, 'riverbend');
  await page.getByRole('link', { name: 'Riverbend Tamales' }).click();
  await page.getByRole('link', { name: 'Prices', exact: true }).click();
  await submitForm(page, 'Verify: Pork tamale plate', 'Price verified');
  await openSection(page, 'Foodlists');
  await page.getByRole('link', { name: 'New list' }).click();
  await page.getByLabel('Title').fill('Lunch by the river');
  await page.getByLabel('Kind').selectOption('Official');
  await page.getByLabel('City').selectOption('Chattanooga, Tennessee, US');
  await submitForm(page, 'Create draft', 'List created');
  await searchFor(page, 'tamales');
  await submitForm(page, 'Add: Riverbend Tamales', 'Added to the list');
  await submitForm(page, 'Publish', 'List published');

  await page.setViewportSize(SCREEN_SIZE);
  await app.openApp({ position: restaurant.position });
  await app.getTab('Foodlists').click();
  await page
    .getByRole('button', {
      name: /Lunch by the river.*Official|Official.*Lunch by the river/,
    })
    .click();
  await expect(page.getByText('$6.40').last()).toBeVisible();
  await expect(
    page.getByText('Verified', { exact: true }).last(),
  ).toBeVisible();
});
