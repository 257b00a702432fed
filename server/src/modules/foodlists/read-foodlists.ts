import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import { selectRows } from '../../database/query.js';
import { createNotFoundError } from '../../http/api-error.js';
import type { Viewer } from '../../http/authentication.js';
import {
  createPage,
  decodeCursor,
  PAGE_SIZE,
  type Page,
} from '../../http/pagination.js';
import { presentMeal, type MealRow } from '../cards/meal-response.js';
import { MEAL_COLUMNS } from '../cards/queries.js';
import { CITY_JSON } from '../cities/city-response.js';
import { buildItemMealId, VISIBLE_ITEMS } from './item-sql.js';
import type {
  FoodlistItem,
  FoodlistResponse,
  FoodlistSummary,
} from './schemas.js';

interface ReadContext {
  viewer: Viewer | null;
  publicUrl: string;
}

type ListRow<Response> = Omit<
  Response,
  'shareUrl' | 'itemCount' | 'updatedAt' | 'items'
> & { updatedAt: Date };

type ItemRow = FoodlistItem['restaurant'] &
  Pick<FoodlistItem, 'netVotes' | 'myVote'> & {
    threadPrice: string | null;
    threadDishName: string | null;
  } & (MealRow | { mealId: null });

const cursorSchema = z.tuple([z.iso.datetime().regex(/^[1-9]/), z.guid()]);

export function getShareUrl(publicUrl: string, listId: string): string {
  return `${publicUrl}/lists/${listId}`;
}

// A guest gets literals here and in `buildMyVote`: with a bound NULL, PostgreSQL would plan the query on every request.
function buildListColumns(viewer: Viewer | null): Sql {
  const isFollowing = viewer
    ? sql`EXISTS (SELECT FROM follows WHERE follower_id = ${viewer.id} AND target_type = 'list' AND target_id = foodlists.id)`
    : sql`false`;
  return sql`foodlists.id, title, official, from_thread AS "fromThread", follower_count AS "followerCount",
    updated_at AS "updatedAt", ${isFollowing} AS "isFollowing"`;
}

function buildMyVote(viewer: Viewer | null): Sql {
  return viewer
    ? sql`COALESCE((
        SELECT value FROM votes WHERE restaurant_id = restaurants.id AND user_id = ${viewer.id} AND list_id = list_items.list_id
      ), 0)`
    : sql`0`;
}

function presentSharedFields(
  row: ListRow<FoodlistSummary | FoodlistResponse>,
  publicUrl: string,
) {
  const { id, title, official, fromThread, followerCount, isFollowing } = row;
  return {
    id,
    title,
    official,
    fromThread,
    followerCount,
    isFollowing,
    updatedAt: row.updatedAt.toISOString(),
    shareUrl: getShareUrl(publicUrl, id),
  };
}

function presentItem(row: ItemRow): FoodlistItem {
  const {
    id,
    name,
    category,
    address,
    lat,
    lng,
    threadPrice,
    threadDishName,
    netVotes,
    myVote,
  } = row;
  return {
    restaurant: { id, name, category, address, lat, lng },
    meal: row.mealId === null ? null : presentMeal(row),
    thread:
      threadPrice === null
        ? null
        : { price: threadPrice, dishName: threadDishName },
    netVotes,
    myVote,
  };
}

/** A published list with its items in order. */
export async function getFoodlist(
  listId: string,
  { viewer, publicUrl }: ReadContext,
): Promise<FoodlistResponse> {
  const [list] = await selectRows<ListRow<FoodlistResponse>>(sql`
    SELECT ${buildListColumns(viewer)}, ${CITY_JSON} AS city
    FROM foodlists JOIN cities ON cities.id = foodlists.city_id
    WHERE foodlists.id = ${listId} AND published_at IS NOT NULL`);
  if (!list) {
    throw createNotFoundError('foodlist', listId);
  }
  const itemRows = await selectRows<ItemRow>(sql`
    SELECT restaurants.id, restaurants.name, restaurants.category, address, lat, lng, ${MEAL_COLUMNS},
      thread_price AS "threadPrice", list_items.dish_name AS "threadDishName", upvote_count - downvote_count AS "netVotes",
      ${buildMyVote(viewer)} AS "myVote"
    FROM ${VISIBLE_ITEMS}
    JOIN restaurant_summaries AS summaries ON summaries.restaurant_id = restaurants.id
    LEFT JOIN meals ON meals.id = ${buildItemMealId(viewer)}
    WHERE list_id = ${listId} ORDER BY list_items.position, restaurants.id`);
  return {
    ...presentSharedFields(list, publicUrl),
    city: list.city,
    itemCount: itemRows.length,
    items: itemRows.map(presentItem),
  };
}

/** Pages through the published lists that `source` selects as `(list_id, sorted_at)` rows, newest first. */
async function listSummaries(
  source: Sql,
  cursor: string | undefined,
  { viewer, publicUrl }: ReadContext,
): Promise<Page<FoodlistSummary>> {
  const after = decodeCursor(cursorSchema, cursor);
  const rows = await selectRows<
    ListRow<FoodlistSummary> & { sortedAt: Date }
  >(sql`
    SELECT ${buildListColumns(viewer)}, sorted_at AS "sortedAt",
      json_build_object('id', cities.id, 'name', cities.name) AS city,
      (SELECT COALESCE(json_agg(
          json_build_object('id', restaurants.id, 'lat', lat, 'lng', lng) ORDER BY position, restaurants.id
        ), '[]') FROM ${VISIBLE_ITEMS} WHERE list_id = foodlists.id) AS pins
    FROM (${source}) AS source (list_id, sorted_at)
    JOIN foodlists ON foodlists.id = source.list_id AND published_at IS NOT NULL
    JOIN cities ON cities.id = foodlists.city_id
    ${after ? sql`WHERE (sorted_at, foodlists.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY sorted_at DESC, foodlists.id DESC LIMIT ${raw(String(PAGE_SIZE + 1))}`);
  return createPage(
    rows,
    list => ({
      ...presentSharedFields(list, publicUrl),
      city: list.city,
      pins: list.pins,
      itemCount: list.pins.length,
    }),
    row => [row.sortedAt.toISOString(), row.id],
  );
}

export function listCityFoodlists(
  cityId: string,
  cursor: string | undefined,
  context: ReadContext,
): Promise<Page<FoodlistSummary>> {
  return listSummaries(
    sql`SELECT id, published_at FROM foodlists WHERE city_id = ${cityId}`,
    cursor,
    context,
  );
}

export function listSavedFoodlists(
  cursor: string | undefined,
  context: ReadContext & { viewer: Viewer },
): Promise<Page<FoodlistSummary>> {
  return listSummaries(
    sql`SELECT target_id, created_at FROM follows WHERE follower_id = ${context.viewer.id} AND target_type = 'list'`,
    cursor,
    context,
  );
}
