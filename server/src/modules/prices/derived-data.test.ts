import fc from 'fast-check';
import type { Transaction } from 'sequelize';
import { test } from 'vitest';
import { banUser, unbanUser } from '../../commands/ban-user.js';
import { runInTransaction } from '../../database/connection.js';
import { Block } from '../../models/block.js';
import {
  CORRECTION_TYPES,
  MealCorrection,
} from '../../models/meal-correction.js';
import { Meal } from '../../models/meal.js';
import { PriceReport } from '../../models/price-report.js';
import type { Restaurant } from '../../models/restaurant.js';
import type { User } from '../../models/user.js';
import { expectDerivedDataToMatchSources } from '../../test/consistency.js';
import { useTestDatabase } from '../../test/database.js';
import {
  createCity,
  createPrice,
  createRestaurant,
  createUser,
} from '../../test/factories.js';
import {
  createNewUser,
  createReferencePrice,
} from '../../test/price-client.js';
import { getDateDaysAgo } from '../../time.js';
import { castVote } from '../votes/votes.js';
import { createMealCorrection } from './create-meal-correction.js';
import { deletePriceReports } from './edit-meals.js';
import { hasStandingReport } from './rules/label.js';
import {
  applyCorrection,
  correctMeal,
  dismissCorrection,
} from './team-corrections.js';

useTestDatabase();

interface Scene {
  restaurant: Restaurant;
  users: User[];
  /** Counts down, so that most reports are the newest and resume from the stored state. */
  ageDays: number;
}

type Action = (scene: Scene) => Promise<unknown>;

const index = fc.nat(99);
const choice = fc.constantFrom(undefined, undefined, true, false);
const dishName = fc.constantFrom(
  'Tacos',
  'TACOS',
  'Tacos',
  'Torta',
  'Iced tea',
);

function pickItem<Item>(items: Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length];
}

function pickActiveUser({ users }: Scene, userIndex: number) {
  return pickItem(
    users.filter(user => !user.bannedAt),
    userIndex,
  );
}

async function pickMeal({ restaurant }: Scene, mealIndex: number) {
  const where = { restaurantId: restaurant.id };
  const meals = await Meal.findAll({ where, order: ['searchText'] });
  return pickItem(meals.filter(hasStandingReport), mealIndex);
}

/** An action that a counterexample prints with its arguments. */
function defineAction<Input>(
  name: string,
  weight: number,
  fields: { [Key in keyof Input]: fc.Arbitrary<Input[Key]> },
  run: (scene: Scene, input: Input) => Promise<unknown>,
): fc.WeightedArbitrary<Action> {
  const arbitrary = fc.record<Input>(fields).map(input =>
    Object.assign((scene: Scene) => run(scene, input), {
      [fc.toStringMethod]: () => `${name} ${JSON.stringify(input)}`,
    }),
  );
  return { weight, arbitrary };
}

/** Runs `change` on `row`, if there is one. */
function changeRow<Row>(
  row: Row | undefined,
  change: (row: Row, transaction: Transaction) => Promise<unknown>,
) {
  return runInTransaction(async transaction => row && change(row, transaction));
}

const actionArbitrary = fc.oneof(
  defineAction(
    'report',
    12,
    {
      userIndex: index,
      source: fc.constantFrom(
        'user',
        'user',
        'user',
        'user',
        'menu_scan',
        'website',
        'team',
      ),
      elapsedDays: fc.constantFrom(0, 0, 1, 30, 61),
      delayDays: fc.constantFrom(0, 0, 0, 0, 45),
      line: fc.record({
        dishName,
        price: fc.constantFrom('5.00', '5.00', '6.00', '1.00'),
        section: fc.constantFrom(null, null, 'Mains', 'Drinks'),
        isSideOrDrink: choice,
        isVegetarian: choice,
      }),
    },
    (scene, { userIndex, source, elapsedDays, delayDays, line }) => {
      scene.ageDays = Math.max(scene.ageDays - elapsedDays, 0);
      const isByUser = source === 'user' || source === 'menu_scan';
      return createPrice(scene.restaurant, {
        ...line,
        source,
        userId: isByUser ? pickItem(scene.users, userIndex)!.id : null,
        observedAt: getDateDaysAgo(scene.ageDays + delayDays),
      });
    },
  ),
  defineAction(
    'undo',
    2,
    { mealIndex: index, reportIndex: index },
    async (scene, { mealIndex, reportIndex }) =>
      changeRow(
        await pickMeal(scene, mealIndex),
        async ({ id: mealId }, transaction) => {
          const reports = await PriceReport.findAll({
            where: { mealId },
            order: ['receiptOrder'],
          });
          await deletePriceReports(
            [pickItem(reports, reportIndex)!.id],
            transaction,
          );
        },
      ),
  ),
  defineAction('block', 1, { userIndex: index }, ({ users }, { userIndex }) =>
    Block.upsert({
      blockerId: pickItem(users, userIndex)!.id,
      blockedId: pickItem(users, userIndex + 1)!.id,
    }),
  ),
  defineAction(
    'ban or lift a ban',
    3,
    { userIndex: index },
    async ({ users }, { userIndex }) => {
      const user = pickItem(users, userIndex)!;
      await runInTransaction(transaction =>
        (user.bannedAt ? unbanUser : banUser)(user.id, transaction),
      );
      await user.reload();
    },
  ),
  defineAction('recommend', 1, { userIndex: index }, (scene, { userIndex }) =>
    changeRow(pickActiveUser(scene, userIndex), ({ id: userId }, transaction) =>
      castVote(
        { userId, listId: null, restaurantId: scene.restaurant.id, value: 1 },
        transaction,
      ),
    ),
  ),
  defineAction(
    'correct',
    4,
    {
      userIndex: index,
      mealIndex: index,
      type: fc.constantFrom(...CORRECTION_TYPES),
      dishName,
    },
    async (scene, { userIndex, mealIndex, ...body }) => {
      const user = pickActiveUser(scene, userIndex);
      const meal = await pickMeal(scene, mealIndex);
      if (user && meal) {
        const viewer = {
          ...user.get(),
          sessionId: '',
          blockedUserIds: [],
          blockerUserIds: [],
        };
        await createMealCorrection(viewer, meal.id, {
          ...body,
          clientId: crypto.randomUUID(),
        });
      }
    },
  ),
  defineAction(
    'correct as the team',
    1,
    { mealIndex: index, dishName, isSideOrDrink: choice },
    async (scene, { mealIndex, ...correction }) =>
      changeRow(await pickMeal(scene, mealIndex), ({ id }, transaction) =>
        correctMeal(id, correction, transaction),
      ),
  ),
  defineAction(
    'decide a suggestion',
    1,
    { isApplied: fc.boolean() },
    async ({ restaurant }, { isApplied }) => {
      const [correction] = await MealCorrection.findAll({
        where: { isWaiting: true },
        include: {
          association: 'meal',
          where: { restaurantId: restaurant.id },
        },
        order: ['receiptOrder'],
      });
      await changeRow(
        correction,
        isApplied ? applyCorrection : dismissCorrection,
      );
    },
  ),
);

test('stored meals, Heat and summaries equal a recomputation after every report, correction, block and ban', async () => {
  const city = await createCity();
  await createReferencePrice(city);
  await fc.assert(
    fc.asyncProperty(
      fc.array(actionArbitrary, { minLength: 10, maxLength: 30, size: 'max' }),
      async actions => {
        const scene = {
          restaurant: await createRestaurant(city),
          users: [
            await createUser(),
            await createUser(),
            await createNewUser(),
            await createNewUser(),
          ],
          ageDays: 400,
        };
        for (const runAction of actions) {
          await runAction(scene);
          await expectDerivedDataToMatchSources([scene.restaurant.id]);
        }
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});

test('a dish whose reports arrive in order equals a replay of them all', async () => {
  const city = await createCity();
  const reportArbitrary = fc.record({
    userIndex: index,
    price: fc.constantFrom('5.00', '5.00', '6.00'),
    elapsedDays: fc.constantFrom(0, 1, 1, 10, 30),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(reportArbitrary, { minLength: 20, maxLength: 20 }),
      async reports => {
        const restaurant = await createRestaurant(city);
        const users = [
          await createUser(),
          await createUser(),
          await createUser(),
        ];
        await Block.create({
          blockerId: users[0]!.id,
          blockedId: users[1]!.id,
        });
        let ageDays = 600;
        for (const { userIndex, price, elapsedDays } of reports) {
          ageDays -= elapsedDays;
          await createPrice(restaurant, {
            price,
            userId: pickItem(users, userIndex)!.id,
            observedAt: getDateDaysAgo(ageDays),
          });
        }
        await expectDerivedDataToMatchSources([restaurant.id]);
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
