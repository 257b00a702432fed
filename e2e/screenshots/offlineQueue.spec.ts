import { expect, test } from '../fixtures';
import {
  addRestaurantPhoto,
  enterNewRestaurant,
  openAtRestaurant,
  openRestaurantPage,
  saveMeal,
} from '../support/offline';
import { getButton, openAddMeal, reportPrice } from '../support/prices';
import { createPendingRestaurant } from '../support/restaurants';

test('queued Undo and recommendation', async ({ page, app, api, database }) => {
  await openAtRestaurant({ page, app, api, database }, 'Roanoke');
  await saveMeal(page, 'Tamales', '16');
  await expect(page.getByText('Price saved')).toBeVisible();
  await app.goOffline();
  await getButton(page, 'Undo').click();
  await expect(page.getByText('1 item waiting to send')).toBeVisible();
  await app.takeScreenshot('undo-waiting');

  await getButton(page, 'Add a meal, menu or place').click();
  await getButton(page, /^Recommend place/).click();
  await enterNewRestaurant(page, 'Nadia’s Pierogi');
  await getButton(page, 'Recommend').click();
  await expect(page.getByText('Saved on your phone')).toBeVisible();
  await app.takeScreenshot('recommendation-waiting');
  await getButton(page, 'Done').click();

  await page.getByText('2 items waiting to send').click();
  await app.takeScreenshot('queue');
});

test('queued restaurant photo', async ({ page, app, api, database }) => {
  await openAtRestaurant({ page, app, api, database }, 'Macon');
  await openRestaurantPage(page);
  await app.goOffline();
  await addRestaurantPhoto(page, app);
  await getButton(page, 'Your photo, waiting to send').scrollIntoViewIfNeeded();
  await app.takeScreenshot('photo-waiting');
});

test('errors in Add meal and its new restaurant', async ({
  page,
  app,
  api,
  database,
}) => {
  await openAtRestaurant({ page, app, api, database }, 'Yakima');
  await openAddMeal(page);
  await enterNewRestaurant(page, 'Nadia’s Pirogi');
  await page.getByRole('textbox', { name: 'Dish' }).fill('Potato pierogi');
  await getButton(page, 'Save price').click();
  await expect(page.getByText('Enter the price.')).toBeVisible();
  await app.takeScreenshot('price-error');

  await getButton(page, /Change$/).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Bullshit Pierogi');
  await expect(page.getByText(/words we don’t allow/)).toBeVisible();
  await app.takeScreenshot('restaurant-name-error');
});

test('pending and rejected restaurants', async ({
  page,
  app,
  api,
  database,
}) => {
  const user = await api.createUser({ username: 'margarita_eats_out' });
  for (const name of ['Burger Empire', 'Noodle Hatch']) {
    const restaurantId = await createPendingRestaurant(api, user, name);
    await reportPrice(api, user, {
      restaurantId,
      dishName: 'House special',
      price: '9',
    });
  }
  await database.query(
    `UPDATE restaurants SET status = 'removed', removal_reason = 'chain' WHERE created_by = $1 AND name = 'Burger Empire'`,
    [user.id],
  );
  await app.openApp({ user });
  await app.getTab('Profile').click();
  await getButton(page, /^My prices/).click();
  await expect(page.getByText('Place not listed')).toBeVisible();
  await app.takeScreenshot('my-prices');

  await getButton(page, 'Back').click();
  await getButton(page, /^My recommendations/).click();
  await expect(getButton(page, 'Withdraw Noodle Hatch')).toBeVisible();
  await app.takeScreenshot('my-recommendations');
});
