import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { useTestDatabase } from '../../test/database.js';
import { createPrice } from '../../test/factories.js';
import { createScene } from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';
import { renewPriceReports } from './edit-meals.js';
import { markMealsNotServed } from './team-corrections.js';

useTestDatabase();

async function createWebsitePrice() {
  const scene = await createScene();
  const { meal, report } = await createPrice(scene.restaurant, {
    observedAt: getDateDaysAgo(60),
  });
  async function renewPrice(readAt = new Date()) {
    await runInTransaction(transaction =>
      renewPriceReports([report.id], readAt, transaction),
    );
    return meal.reload();
  }
  return { ...scene, meal, renewPrice };
}

test('renewing the current price counts it as read that day', async () => {
  const { renewPrice } = await createWebsitePrice();
  const readAt = new Date();
  expect((await renewPrice(readAt)).observedAt).toEqual(readAt);
});

test('renewing does not restore a price that a user has replaced', async () => {
  const { restaurant, maya, renewPrice } = await createWebsitePrice();
  await createPrice(restaurant, {
    userId: maya.id,
    price: '9.00',
    observedAt: getDateDaysAgo(1),
  });
  expect((await renewPrice()).currentPrice).toBe('9.00');
});

test('renewing does not restore a dish that is no longer served', async () => {
  const { meal, renewPrice } = await createWebsitePrice();
  await runInTransaction(transaction =>
    markMealsNotServed([meal.id], transaction),
  );
  expect((await renewPrice(getDateDaysAgo(-1))).isHidden).toBe(true);
});
