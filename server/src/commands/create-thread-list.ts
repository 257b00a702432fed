import type { Transaction } from 'sequelize';
import { createFieldError } from '../http/api-error.js';
import type { Foodlist } from '../models/foodlist.js';
import { Restaurant } from '../models/restaurant.js';
import { getCity } from '../modules/cities/get-city.js';
import {
  createFoodlist,
  type FoodlistFields,
} from '../modules/foodlists/edit-foodlists.js';
import {
  addListItem,
  MAX_LIST_ITEM_COUNT,
} from '../modules/foodlists/edit-items.js';
import { MenuFileError } from '../modules/menu-reading/menu-file.js';
import type { MenuReader } from '../modules/menu-reading/menu-reader.js';
import { lockRestaurants } from '../modules/restaurant-changes/queries.js';
import { readThreadPost } from '../modules/thread-posts/read-post.js';

export const MAX_POST_LENGTH = 20_000;

type Post = Awaited<ReturnType<typeof readThreadPost>>;

function rejectPost(message: string): never {
  throw createFieldError('invalid_input', 'text', message);
}

/** Reads a pasted post against the city's listed restaurants. It can take seconds, so it precedes the transaction. */
export async function readCityPost(
  text: string,
  cityId: string,
  reader: MenuReader,
): Promise<Post> {
  const city = await getCity(cityId);
  const restaurants = await Restaurant.scope('active').findAll({
    attributes: ['id', 'name'],
    where: { cityId },
    raw: true,
  });
  const post = await readThreadPost(text, restaurants, async sentence => {
    try {
      return (
        await reader.read(
          { format: 'text', content: Buffer.from(sentence) },
          city,
        )
      ).items;
    } catch (error) {
      if (!(error instanceof MenuFileError)) throw error;
      rejectPost(error.message.replace(/^Line \d+/, () => `In “${sentence}”`));
    }
  });
  if (post.entries.length === 0) {
    rejectPost(`The post names no listed restaurant in ${city.name}`);
  }
  if (post.entries.length > MAX_LIST_ITEM_COUNT) {
    rejectPost(
      `The post names ${post.entries.length} restaurants, and a list holds ${MAX_LIST_ITEM_COUNT}. Paste it in parts`,
    );
  }
  return post;
}

/** Creates a draft list of the restaurants and prices that `post` quotes. */
export async function createThreadList(
  fields: Pick<FoodlistFields, 'title' | 'threadUrl' | 'threadPostedOn'> & {
    cityId: string;
  },
  { entries, lines }: Post,
  transaction: Transaction,
): Promise<Foodlist> {
  const list = await createFoodlist(
    {
      ...fields,
      official: false,
      fromThread: true,
      ownerId: null,
      threadLines: lines,
    },
    transaction,
  );
  // One statement takes the locks in id order, which the post's order would not.
  await lockRestaurants(
    entries.map(entry => entry.restaurantId),
    transaction,
  );
  for (const { restaurantId, ...quote } of entries) {
    await addListItem(list.id, restaurantId, quote, transaction);
  }
  return list;
}
