import { runInTransaction } from '../database/connection.js';
import type { City } from '../models/city.js';
import type { VoteValue } from '../models/vote.js';
import { castListVote } from '../modules/votes/votes.js';
import { getDateDaysAgo } from '../time.js';
import { createCity, createUser, createRestaurant } from './factories.js';
import {
  addListItem,
  createFoodlist,
  publishFoodlist,
} from './foodlist-edits.js';

export const NO_ITEM_FIELDS = { dishName: null, threadPrice: null };

export function createDraftList(city: City, fields = {}) {
  return createFoodlist({
    title: 'Best tacos',
    cityId: city.id,
    official: true,
    fromThread: false,
    ownerId: null,
    ...fields,
  });
}

export async function createPublishedList(
  city: City,
  restaurants: { id: string }[],
  fields = {},
) {
  const list = await createDraftList(city, fields);
  for (const restaurant of restaurants) {
    await addListItem(list.id, restaurant.id, NO_ITEM_FIELDS);
  }
  await publishFoodlist(list.id);
  return list;
}

/** A city with one restaurant on one published list. `item` identifies that list item. */
export async function createListedRestaurant({
  listFields = {},
  restaurantFields = {},
} = {}) {
  const city = await createCity();
  const restaurant = await createRestaurant(city, restaurantFields);
  const list = await createPublishedList(city, [restaurant], listFields);
  return {
    city,
    restaurant,
    list,
    item: { listId: list.id, restaurantId: restaurant.id },
  };
}

/** A city with `restaurantCount` restaurants, all on one published list. */
export async function createListedRestaurants(restaurantCount: number) {
  const city = await createCity();
  const restaurants = await Promise.all(
    Array.from({ length: restaurantCount }, () => createRestaurant(city)),
  );
  return {
    city,
    restaurants,
    list: await createPublishedList(city, restaurants),
  };
}

export function createVote(
  item: { listId: string; restaurantId: string },
  user: { id: string },
  value: VoteValue,
) {
  return runInTransaction(transaction =>
    castListVote({ ...item, userId: user.id, value }, transaction),
  );
}

/** Casts `count` votes, each from a new user. */
export async function createVotes(
  item: { listId: string; restaurantId: string },
  {
    count,
    value,
    accountAgeDays = 30,
  }: { count: number; value: VoteValue; accountAgeDays?: number },
) {
  for (let index = 0; index < count; index++) {
    await createVote(
      item,
      await createUser({ createdAt: getDateDaysAgo(accountAgeDays) }),
      value,
    );
  }
}
