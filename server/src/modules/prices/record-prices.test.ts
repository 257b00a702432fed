import fc from 'fast-check';
import { expect, test } from 'vitest';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import { expectDerivedDataToMatchSources } from '../../test/consistency.js';
import { useTestDatabase } from '../../test/database.js';
import {
  createCity,
  createUser,
  createPrice,
  createRestaurant,
} from '../../test/factories.js';
import { getDateDaysAgo } from '../../time.js';
import { deletePriceReports } from './edit-meals.js';

useTestDatabase();

const userIndexArbitrary = fc.nat(2);
const actionArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant('report' as const),
      userIndex: userIndexArbitrary,
      source: fc.constantFrom(
        'user',
        'user',
        'user',
        'menu_scan',
        'website',
        'team',
      ),
      dishName: fc.constantFrom('Tacos', 'TACOS', 'Torta', 'Iced tea'),
      price: fc.constantFrom('5.00', '6.00', '10.00'),
      ageDays: fc.nat(250),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('remove' as const),
      reportIndex: fc.nat(),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      kind: fc.constant('block' as const),
      userIndex: userIndexArbitrary,
    }),
  },
);

test('stored meals and summaries equal a recomputation after any sequence of reports, removals and blocks', async () => {
  const city = await createCity();
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 5, maxLength: 25, size: 'max' }),
      async actions => {
        const restaurant = await createRestaurant(city);
        const userIds = [
          (await createUser()).id,
          (await createUser()).id,
          (await createUser()).id,
        ];
        const reportIds: string[] = [];
        for (const action of actions) {
          if (action.kind === 'report') {
            const userId =
              action.source === 'website' || action.source === 'team'
                ? null
                : userIds[action.userIndex];
            const { report } = await createPrice(restaurant, {
              ...action,
              userId,
              observedAt: getDateDaysAgo(action.ageDays),
            });
            reportIds.push(report.id);
          } else if (action.kind === 'block') {
            await Block.upsert({
              blockerId: userIds[action.userIndex]!,
              blockedId: userIds.at(action.userIndex - 1)!,
            });
          } else if (reportIds.length > 0) {
            const [id] = reportIds.splice(
              action.reportIndex % reportIds.length,
              1,
            );
            await runInTransaction(transaction =>
              deletePriceReports([id!], transaction),
            );
          }
        }
        await expectDerivedDataToMatchSources();
      },
    ),
    { seed: 1, numRuns: 30 },
  );
});

test('a verified price stays verified when one reporter later blocks the other', async () => {
  const restaurant = await createRestaurant(await createCity());
  const [maya, theo] = [await createUser(), await createUser()];
  await createPrice(restaurant, { userId: maya.id });
  await createPrice(restaurant, { userId: theo.id });
  await Block.create({ blockerId: maya.id, blockedId: theo.id });
  const { meal } = await createPrice(restaurant, { source: 'website' });
  expect(meal.label).toBe('verified');
});
