import { expect, test } from '../fixtures';
import {
  openSnapMenu,
  takeMenuPhoto,
  waitForScanResult,
} from '../support/menuScan';
import {
  createListedRestaurant,
  getButton,
  reportPrice,
} from '../support/prices';

const MENU_ROWS = [
  ['Two al pastor tacos', '$4.50'],
  ['Migas plate', '$7.25'],
  ['Pozole rojo', '$9.00'],
  ['Chile relleno', '$81.50'],
  ['Enchiladas verdes', '$10.50'],
  ['Horchata', '$3.50'],
  ['Carne asada plate', '$12.00'],
  ['Torta de milanesa', '$8.00'],
];
const LONG_DISH_NAME =
  'Slow-roasted cochinita pibil with pickled onions, black beans and warm tortillas';

test('reviewing a menu', async ({ page, app, api, database }) => {
  const { position } = await createListedRestaurant(
    { api, database },
    'Amarillo',
  );
  await app.openApp({ user: await api.createUser(), position });
  await openSnapMenu(page);
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await app.takeScreenshot('capture');

  await takeMenuPhoto(page, app, MENU_ROWS);
  await waitForScanResult(page);
  await page.getByRole('checkbox', { name: 'Save Enchiladas verdes' }).click();
  await app.takeScreenshot('review');

  await page.getByLabel('Price, line 3').fill('725');
  await app.takeScreenshot('review-choices');
  await page.getByLabel('Price, line 4').fill('900');
  await getButton(page, 'Save 6 prices').click();
  await app.takeScreenshot('review-outliers');
  await getButton(page, 'Change the prices').click();
  await expect(getButton(page, 'Change the prices')).toBeHidden();
  await page.getByLabel('Price, line 4').fill('9.00');

  await getButton(page, 'View your menu photo').click();
  await app.takeScreenshot('photo');
  await getButton(page, 'Close').click();

  await page.getByLabel('Dish, line 2').fill(LONG_DISH_NAME);
  await page.getByLabel('Price, line 3').fill('0');
  await page.getByLabel('Dish, line 4').fill('Migas plate');
  await getButton(page, 'Save 6 prices').click();
  await app.takeScreenshot('review-errors');

  await getButton(page, 'Retake photo').click();
  await app.takeScreenshot('review-retake');
  await getButton(page, 'Cancel').click();
  await expect(getButton(page, 'Cancel')).toBeHidden();

  await page.getByLabel('Price, line 3').fill('7.25');
  await page.getByLabel('Dish, line 4').fill('Pozole rojo');
  await getButton(page, 'Add a line').click();
  await app.goOffline();
  await app.takeScreenshot('review-added-line');
  await getButton(page, 'Save 6 prices').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await app.takeScreenshot('saved-waiting');

  await app.goOnline();
  await expect(page.getByText('6 prices added')).toBeVisible();
  await app.takeScreenshot('saved');
});

test('a second scan of a menu', async ({ page, app, api, database }) => {
  const restaurant = await createListedRestaurant({ api, database }, 'Waco');
  const firstUser = await api.createUser();
  for (const meal of [
    { dishName: 'Migas plate', price: '7.25' },
    { dishName: 'Pozole roja', price: '9.00' },
  ]) {
    await reportPrice(api, firstUser, { restaurantId: restaurant.id, ...meal });
  }
  await app.openApp({
    user: await api.createUser(),
    position: restaurant.position,
  });
  await openSnapMenu(page);
  await takeMenuPhoto(page, app, MENU_ROWS.slice(0, 3));
  await waitForScanResult(page);
  await app.takeScreenshot('review-matched');

  await getButton(page, 'Save 3 prices').click();
  await expect(page.getByText('You verified 2 prices')).toBeVisible();
  await app.takeScreenshot('saved-verified');
});

test('reading a menu, and failing to', async ({ page, app, api, database }) => {
  const { position } = await createListedRestaurant(
    { api, database },
    'Lubbock',
  );
  await app.openApp({
    user: await api.createUser(),
    position,
    camera: 'denied',
  });
  await openSnapMenu(page);
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await getButton(page, 'Take photo').click();
  await app.takeScreenshot('camera-denied');
  await getButton(page, 'Cancel').click();

  await app.setDevice({ camera: 'granted', network: 'offline' });
  await app.takeScreenshot('capture-offline');
  await app.goOnline();

  // The request is held until the user cancels it.
  await page.route(`${api.url}/menu-scans`, () => {}, { times: 1 });
  await takeMenuPhoto(page, app, MENU_ROWS);
  await expect(page.getByText('Reading the menu…')).toBeVisible();
  await app.takeScreenshot('reading');
  await getButton(page, 'Cancel').click();

  await takeMenuPhoto(page, app, []);
  await waitForScanResult(page);
  await app.takeScreenshot('failure');
});
