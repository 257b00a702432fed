import { expect, test } from '../fixtures';
import {
  openMealCorrections,
  openRestaurantCorrections,
} from '../support/corrections';
import {
  createListedRestaurant,
  fillMeal,
  getButton,
  openAddMeal,
  reportPrice,
} from '../support/prices';

test('correcting a dish', async ({ page, app, api, database }) => {
  const { id: restaurantId, position } = await createListedRestaurant(
    { api, database },
    'Savannah',
  );
  await reportPrice(api, await api.createUser(), {
    restaurantId,
    dishName: 'Chicken burito',
    price: '8',
  });
  await app.openApp({ user: await api.createUser(), position });

  await openMealCorrections(page);
  await app.takeScreenshot('meal-sheet');
  await getButton(page, /^The name is wrong/).click();
  await getButton(page, 'Send').click();
  await app.takeScreenshot('wrong-name');
  await getButton(page, 'Close').click();

  await app.goOffline();
  await openMealCorrections(page);
  await getButton(page, /^Something else/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Only at lunchtime');
  await app.takeScreenshot('something-else-offline');
  await getButton(page, 'Send').click();
  await getButton(page, /^1 item waiting/).click();
  await app.takeScreenshot('queued');
});

test('dishes that do not rank', async ({ page, app, api, database }) => {
  const {
    id: restaurantId,
    name,
    position,
  } = await createListedRestaurant({ api, database }, 'Eugene');
  await reportPrice(api, await api.createUser(), {
    restaurantId,
    dishName: 'Carne asada plate',
    price: '12',
  });
  await database.query(
    `UPDATE price_reports SET source = 'website', user_id = NULL, source_url = 'https://casamarisol.example/menu'
     WHERE meal_id IN (SELECT id FROM meals WHERE restaurant_id = $1)`,
    [restaurantId],
  );
  await app.openApp({ user: await api.createUser(), position });

  await openAddMeal(page);
  await expect(getButton(page, 'Carne asada plate')).toBeVisible();
  await fillMeal(page, 'Carne asada plates', '12');
  await app.takeScreenshot('near-match');
  await getButton(page, 'Use that name').click();
  await getButton(page, 'Save price').click();
  await getButton(page, 'Add another dish').click();

  await fillMeal(page, 'Guacamole', '5');
  await page.getByRole('checkbox', { name: 'Vegetarian' }).click();
  await app.takeScreenshot('choices');
  await getButton(page, 'Save price').click();
  await expect(getButton(page, 'It’s a meal')).toBeVisible();
  await app.takeScreenshot('saved-side');
  await getButton(page, 'Add another dish').click();

  await fillMeal(page, 'Bean burrito', '0.50');
  await page.getByRole('radio', { name: 'A meal' }).click();
  await getButton(page, 'Save price').click();
  await app.takeScreenshot('outlier');
  await getButton(page, 'Yes, save $0.50').click();
  await expect(page.getByText(/unusually cheap/)).toBeVisible();
  await app.takeScreenshot('saved-low-price');
  await getButton(page, 'Done').click();

  await page.getByText(name).first().click();
  await expect(page.getByText(/^Unusually cheap/)).toBeVisible();
  await app.takeScreenshot('restaurant-reasons');
  await page.getByText('Carne asada plate').last().click();
  await expect(page.getByText(/^Read on/)).toBeVisible();
  await app.takeScreenshot('history-website');
  await getButton(page, 'Close').click();

  await openRestaurantCorrections(page);
  await app.takeScreenshot('restaurant-sheet');
  await getButton(page, /^The hours are wrong/).click();
  await app.takeScreenshot('wrong-hours');
});
