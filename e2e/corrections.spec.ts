import { expect, test } from './fixtures';
import {
  openMealCorrections,
  openRestaurantCorrections,
} from './support/corrections';
import {
  addMeal,
  createListedRestaurant,
  fillMeal,
  getButton,
  openAddMeal,
  reportPrice,
  waitUntilCached,
} from './support/prices';

test('a dish corrected offline to not a meal leaves Cheap eats on reconnection', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    'Akron',
  );
  const spotter = await api.createUser();
  await reportPrice(api, spotter, {
    restaurantId,
    dishName: 'Chicken burrito',
    price: '7',
  });
  await reportPrice(api, spotter, {
    restaurantId,
    dishName: 'Carne asada plate',
    price: '12',
  });
  await app.openApp({ user: await api.createUser(), position });
  await waitUntilCached(page, 'Chicken burrito');
  await app.goOffline();

  await openMealCorrections(page);
  await getButton(page, /^It isn’t a meal/).click();
  await getButton(page, 'Send').click();
  await expect(page.getByText('1 item waiting to send')).toBeVisible();
  await app.restartApp();
  await app.goOnline();

  await expect(page.getByTestId('meal-card').first()).toContainText(
    'Carne asada plate',
  );
});

test('a dish’s only reporter renames it at once', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await createListedRestaurant(
    { api, database },
    'Laredo',
  );
  await app.openApp({ user: await api.createUser(), position });
  await addMeal(page, 'Chicken burito', '8');

  await openMealCorrections(page);
  await getButton(page, /^The name is wrong/).click();
  await page
    .getByRole('textbox', { name: 'The right name' })
    .fill('Chicken burrito');
  await getButton(page, 'Send').click();

  await expect(page.getByTestId('meal-card').first()).toContainText(
    'Chicken burrito',
  );
});

test('a restaurant’s wrong hours reach the team with their note', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id, name, position } = await createListedRestaurant(
    { api, database },
    'Tacoma',
  );
  await app.openApp({ user: await api.createUser(), position });
  await page.getByText(name).first().click();

  await openRestaurantCorrections(page);
  await getButton(page, /^The hours are wrong/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Closed on Mondays');
  await getButton(page, 'Send').click();

  await expect(page.getByText('Our team will take a look')).toBeVisible();
  const { rows } = await database.query(
    'SELECT reason, note FROM reports WHERE target_id = $1',
    [id],
  );
  expect(rows).toEqual([{ reason: 'wrong_hours', note: 'Closed on Mondays' }]);
});

test('Price saved moves a dish that was classified as a side to the meals', async ({
  page,
  app,
  api,
  database,
}) => {
  const { position } = await createListedRestaurant(
    { api, database },
    'Topeka',
  );
  await app.openApp({ user: await api.createUser(), position });
  await openAddMeal(page);
  await expect(page.getByText(/^Nearest to you/)).toBeVisible();
  await fillMeal(page, 'Guacamole', '7');
  await getButton(page, 'Save price').click();
  await expect(page.getByText(/^Listed with drinks, sides/)).toBeVisible();

  await getButton(page, 'It’s a meal').click();
  await expect(page.getByText(/^Listed as a meal/)).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(page.getByTestId('meal-card')).toContainText('Guacamole');
});

test('Undo reverts the choice that a report made', async ({
  page,
  app,
  api,
  database,
}) => {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    'Peoria',
  );
  await reportPrice(api, await api.createUser(), {
    restaurantId,
    dishName: 'Chicken burrito',
    price: '8',
  });
  await app.openApp({ user: await api.createUser(), position });
  await openAddMeal(page);
  await getButton(page, 'Chicken burrito').click();
  await page.getByRole('textbox', { name: 'Price you paid' }).fill('8');
  await page.getByRole('radio', { name: 'Drink, side or dessert' }).click();
  await getButton(page, 'Save price').click();
  await expect(page.getByText(/^Listed with drinks, sides/)).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Done')).toBeHidden();
  await expect(page.getByTestId('meal-card')).toContainText('Chicken burrito');
});
