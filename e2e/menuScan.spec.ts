import { expect, test } from './fixtures';
import {
  openSnapMenu,
  takeMenuPhoto,
  waitForScanResult,
} from './support/menuScan';
import {
  createListedRestaurant,
  getButton,
  listOwnReports,
  reportPrice,
} from './support/prices';

const MENU_ROWS = [
  ['Migas plate', '$7.25'],
  ['Pozole rojo', '$9.00'],
  ['Enchiladas verdes', '$10.50'],
];

test('Acceptance check 10: only the ticked lines of a menu scan are stored', async ({
  page,
  app,
  api,
  database,
}) => {
  const restaurant = await createListedRestaurant({ api, database }, 'Dayton');
  const user = await api.createUser();
  await app.openApp({ user, position: restaurant.position });
  await openSnapMenu(page);
  await takeMenuPhoto(page, app, MENU_ROWS);
  await waitForScanResult(page);

  await page.getByRole('checkbox', { name: 'Save Pozole rojo' }).click();
  await getButton(page, 'Save 2 prices').click();

  await expect(page.getByText('2 prices added')).toBeVisible();
  const reports = await listOwnReports(api, user);
  expect(
    reports.map(({ meal, price }) => `${meal.dishName} ${price}`).sort(),
  ).toEqual(['Enchiladas verdes 10.50', 'Migas plate 7.25']);
});

test('a menu saved offline is sent on reconnection, and shows as Spotted by its user', async ({
  page,
  app,
  api,
  database,
}) => {
  const restaurant = await createListedRestaurant({ api, database }, 'Reno');
  const user = await api.createUser();
  await app.openApp({ user, position: restaurant.position });
  await openSnapMenu(page);
  await takeMenuPhoto(page, app, MENU_ROWS);
  await waitForScanResult(page);

  await app.goOffline();
  await getButton(page, 'Save 3 prices').click();
  await expect(page.getByText('3 prices waiting to send')).toBeVisible();
  await app.goOnline();
  await expect(page.getByText('3 prices added')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('meal-card').first()).toContainText(
    `Spotted by ${user.username}`,
  );
});

test('a second user’s scan verifies a dish that the first scan misread', async ({
  page,
  app,
  api,
  database,
}) => {
  const restaurant = await createListedRestaurant({ api, database }, 'Abilene');
  await reportPrice(api, await api.createUser(), {
    restaurantId: restaurant.id,
    dishName: 'Pozole roja',
    price: '9.00',
  });
  await app.openApp({
    user: await api.createUser(),
    position: restaurant.position,
  });
  await openSnapMenu(page);
  await takeMenuPhoto(page, app, MENU_ROWS);
  await waitForScanResult(page);

  await getButton(page, 'Save 3 prices').click();

  await expect(page.getByText('You verified 1 price')).toBeVisible();
});
