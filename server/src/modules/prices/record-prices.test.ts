import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import { expectDerivedDataToMatchSources } from '../../test/consistency.js';
import { useTestDatabase } from '../../test/database.js';
import { createPrice, createUser } from '../../test/factories.js';
import { createScene } from '../../test/price-client.js';
import { changeRestaurant } from '../restaurant-changes/change-restaurants.js';
import { recordPrices } from './record-prices.js';
import { MAX_PAIRS_PER_REPORT } from './rules/report-pairs.js';

useTestDatabase();

/** How many statements `operation` sends, and how many rows they return. */
async function measureStatements(operation: () => Promise<unknown>) {
  const statementSpy = vi.spyOn(pg.Client.prototype, 'query');
  const rowSpy = vi.spyOn(
    pg.Result.prototype as unknown as { addRow(): void },
    'addRow',
  );
  await operation();
  const counts = {
    statementCount: statementSpy.mock.calls.length,
    rowCount: rowSpy.mock.calls.length,
  };
  vi.restoreAllMocks();
  return counts;
}

function saveMenu(restaurantId: string, userId: string, lineCount: number) {
  const lines = Array.from({ length: lineCount }, (_, index) => ({
    dishName: `Burger ${index}`,
    price: '5.00',
    isVegetarian: true,
  }));
  const origin = {
    source: 'menu_scan' as const,
    userId,
    observedAt: new Date(),
  };
  return runInTransaction(transaction =>
    changeRestaurant(restaurantId, transaction, restaurant =>
      recordPrices(restaurant, lines, origin, transaction),
    ),
  );
}

async function addReports(restaurant: { id: string }, reportCount: number) {
  for (let index = 0; index < reportCount; index++) {
    await createPrice(restaurant, { userId: (await createUser()).id });
  }
}

test('saving 100 lines takes as many statements as saving one', async () => {
  const { restaurant, maya, theo } = await createScene();
  await saveMenu(restaurant.id, (await createUser()).id, 50);
  const oneLine = await measureStatements(() =>
    saveMenu(restaurant.id, maya.id, 1),
  );
  const manyLines = await measureStatements(() =>
    saveMenu(restaurant.id, theo.id, 100),
  );
  expect(manyLines.statementCount).toBe(oneLine.statementCount);
});

test('adding a price reads no more rows as the dish gains reports', async () => {
  const { restaurant, maya, theo } = await createScene();
  await addReports(restaurant, MAX_PAIRS_PER_REPORT + 1);
  const early = await measureStatements(() =>
    createPrice(restaurant, { userId: maya.id }),
  );
  await addReports(restaurant, MAX_PAIRS_PER_REPORT);
  const late = await measureStatements(() =>
    createPrice(restaurant, { userId: theo.id }),
  );
  expect(late.rowCount).toBeGreaterThan(MAX_PAIRS_PER_REPORT);
  expect(late.rowCount).toBeLessThanOrEqual(early.rowCount);
});

test('a dish with more reports than are read still equals a recomputation', async () => {
  const { restaurant } = await createScene();
  await addReports(restaurant, MAX_PAIRS_PER_REPORT + 5);
  await expectDerivedDataToMatchSources();
});

test('a verified price stays verified when one reporter later blocks the other', async () => {
  const { restaurant, maya, theo } = await createScene();
  await createPrice(restaurant, { userId: maya.id });
  await createPrice(restaurant, { userId: theo.id });
  await Block.create({ blockerId: maya.id, blockedId: theo.id });
  const { meal } = await createPrice(restaurant, { source: 'website' });
  expect(meal.label).toBe('verified');
});
