import { runInTransaction } from '../../src/database/connection.js';
import { Meal } from '../../src/models/meal.js';
import { Restaurant } from '../../src/models/restaurant.js';
import { Vote } from '../../src/models/vote.js';
import {
  createFoodlist,
  publishFoodlist,
} from '../../src/modules/foodlists/edit-foodlists.js';
import { addListItem } from '../../src/modules/foodlists/edit-items.js';
import { followFoodlist } from '../../src/modules/foodlists/follow-queries.js';
import { recountListVotes } from '../../src/modules/foodlists/vote-queries.js';
import { refreshRestaurantSummaries } from '../../src/modules/summaries/queries.js';
import { getDateDaysAgo } from '../../src/time.js';
import { DEMO_FOODLISTS, type DemoFoodlist } from './foodlist-data.js';

interface SeedOptions {
  cityId: string;
  userIds: string[];
}

/** Inserts the votes directly, because casting them would notify the demo users hundreds of times. */
function seedVotes(
  listId: string,
  restaurantId: string,
  netVotes: number,
  userIds: string[],
): Promise<void> {
  const downvoteCount = netVotes % 2;
  const votes = userIds
    .slice(0, netVotes + 2 * downvoteCount)
    .map((userId, index) => ({
      userId,
      listId,
      restaurantId,
      value: index < netVotes + downvoteCount ? (1 as const) : (-1 as const),
      createdAt: getDateDaysAgo(index + 1),
    }));
  return runInTransaction(async transaction => {
    await Vote.bulkCreate(votes, { transaction });
    await recountListVotes([restaurantId], transaction);
    await refreshRestaurantSummaries([restaurantId], transaction);
  });
}

async function seedFoodlist(
  { title, fromThread = false, followerCount, items }: DemoFoodlist,
  { cityId, userIds }: SeedOptions,
): Promise<void> {
  const list = await runInTransaction(transaction =>
    createFoodlist(
      {
        title,
        cityId,
        fromThread,
        official: !fromThread,
        ownerId: null,
        ...(fromThread && {
          threadUrl: 'https://forum.example/threads/cheap-eats',
          threadPostedOn: getDateDaysAgo(40).toISOString().slice(0, 10),
        }),
      },
      transaction,
    ),
  );
  for (const [name, netVotes, dishName = null, threadPrice = null] of items) {
    const restaurant = await Restaurant.findOne({
      where: { cityId, name },
      rejectOnEmpty: new Error(
        `Demo list "${title}" names the unknown restaurant "${name}"`,
      ),
    });
    const meal = await Meal.findOne({
      where: { restaurantId: restaurant.id, dishName: dishName ?? '' },
    });
    await runInTransaction(transaction =>
      addListItem(
        list.id,
        restaurant.id,
        threadPrice ? { dishName, threadPrice } : { mealId: meal?.id },
        transaction,
      ),
    );
    await seedVotes(list.id, restaurant.id, netVotes, userIds);
  }
  await runInTransaction(transaction => publishFoodlist(list.id, transaction));
  for (const userId of userIds.slice(0, followerCount)) {
    await followFoodlist(userId, list.id);
  }
}

/** Adds a demo city's Official and thread lists, with votes and followers from `memberIds`. */
export async function seedFoodlists(options: SeedOptions): Promise<void> {
  // Browse shows the newest list first.
  for (const demoList of (DEMO_FOODLISTS[options.cityId] ?? []).toReversed()) {
    await seedFoodlist(demoList, options);
  }
}
