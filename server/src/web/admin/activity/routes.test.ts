import { load } from 'cheerio';
import { expect, test } from 'vitest';
import { useConsoleApp } from '../../../test/console-app.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../../test/factories.js';
import { getDateDaysAgo } from '../../../time.js';
import { PriceReport } from '../../../models/price-report.js';

const { signInAsTeam } = useConsoleApp();

async function readCityRow() {
  const { text } = await (await signInAsTeam()).get('/').expect(200);
  return load(text)('.cities tbody tr').text().replace(/\s+/g, ' ');
}

test('Overview counts the listed restaurants that have a meal', async () => {
  const city = await createCity();
  await createPrice(await createRestaurant(city));
  await createPrice(await createRestaurant(city), {
    dishName: 'Espresso',
    price: '2.00',
  });
  await createPrice(await createRestaurant(city, { status: 'removed' }));

  expect(await readCityRow()).toContain('1of 2 restaurants');
});

test('Overview shows the Verified share of meals', async () => {
  const restaurant = await createRestaurant(await createCity());
  await createPrice(restaurant, { source: 'team' });
  await createPrice(restaurant, { dishName: 'Burrito' });

  expect(await readCityRow()).toContain('50%');
});

test('Overview counts the prices and contributors of the last seven days', async () => {
  const restaurant = await createRestaurant(await createCity());
  const [maya, theo] = [await createUser(), await createUser()];
  await createPrice(restaurant, { userId: maya.id });
  await createPrice(restaurant, { userId: maya.id, dishName: 'Burrito' });
  const { report } = await createPrice(restaurant, {
    userId: theo.id,
    dishName: 'Pozole',
  });
  await PriceReport.update(
    { createdAt: getDateDaysAgo(8) },
    { where: { id: report.id } },
  );

  expect(await readCityRow()).toMatch(/2 prices ?1 contributor\b/);
});
