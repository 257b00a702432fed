import type { Transaction } from 'sequelize';
import sql, { empty, type Sql } from 'sql-template-tag';
import { avoidNullParameter } from '../../database/planner-workarounds.js';
import { selectRows } from '../../database/query.js';
import type { Viewer } from '../../http/authentication.js';
import { PAGE_SIZE } from '../../http/pagination.js';
import type { MealRow } from '../cards/meal-response.js';
import { MEAL_COLUMNS } from '../cards/queries.js';
import { CITY_JSON } from '../cities/queries.js';
import { buildCheapestMealId } from '../summaries/meal-queries.js';
import { buildMealVisibilityCondition } from '../visibility/queries.js';
import type {
  FoodlistItem,
  FoodlistResponse,
  FoodlistSummary,
} from './schemas.js';

export type ListRow<Response> = Omit<
  Response,
  'shareUrl' | 'itemCount' | 'updatedAt' | 'items'
> & { updatedAt: Date };

export type ItemRow = FoodlistItem['restaurant'] &
  Pick<FoodlistItem, 'netVotes' | 'myVote'> & {
    threadPrice: string | null;
    threadDishName: string | null;
  } & (MealRow | { mealId: null });

/** The items that lists show, with their restaurants, for a FROM clause. */
export const VISIBLE_ITEMS = sql`list_items JOIN restaurants
  ON restaurants.id = list_items.restaurant_id AND restaurants.status = 'active' AND list_items.removed_at IS NULL`;

/**
 * The id of the meal on an item's row, for a query that joins `list_items` and `restaurant_summaries AS summaries`:
 * none if the thread gave a price, else the item's dish, else the cheapest meal. The team can name a dessert or a
 * drink, but a dish whose price is held back or stale never stands for its restaurant.
 */
export function buildItemMealId(viewer: Viewer | null): Sql {
  return sql`CASE WHEN list_items.thread_price IS NULL THEN COALESCE(
    (SELECT id FROM meals WHERE id = list_items.meal_id AND ${buildMealVisibilityCondition(viewer)}
      AND (exclusion_reason IS NULL OR exclusion_reason = 'not_a_meal')),
    ${buildCheapestMealId(viewer)}
  ) END`;
}

export async function hasVisibleItems(
  listId: string,
  transaction: Transaction,
): Promise<boolean> {
  const rows = await selectRows(
    sql`SELECT FROM ${VISIBLE_ITEMS} WHERE list_id = ${listId} LIMIT 1`,
    transaction,
  );
  return rows.length > 0;
}

function buildListColumns(viewer: Viewer | null): Sql {
  const isFollowing = avoidNullParameter(
    viewer,
    ({ id }) =>
      sql`EXISTS (SELECT FROM follows WHERE follower_id = ${id} AND target_type = 'list' AND target_id = foodlists.id)`,
    sql`false`,
  );
  return sql`foodlists.id, title, official, from_thread AS "fromThread", follower_count AS "followerCount",
    updated_at AS "updatedAt", ${isFollowing} AS "isFollowing"`;
}

function buildMyVote(viewer: Viewer | null): Sql {
  return avoidNullParameter(
    viewer,
    ({ id }) => sql`COALESCE((
        SELECT value FROM votes WHERE restaurant_id = restaurants.id AND user_id = ${id} AND list_id = list_items.list_id
      ), 0)`,
    sql`0`,
  );
}

export async function findListRow(
  listId: string,
  viewer: Viewer | null,
): Promise<ListRow<FoodlistResponse> | undefined> {
  const [row] = await selectRows<ListRow<FoodlistResponse>>(sql`
    SELECT ${buildListColumns(viewer)}, ${CITY_JSON} AS city,
      CASE WHEN thread_url IS NOT NULL OR thread_posted_on IS NOT NULL
        THEN json_build_object('url', thread_url, 'postedOn', thread_posted_on) END AS "threadPost"
    FROM foodlists JOIN cities ON cities.id = foodlists.city_id
    WHERE foodlists.id = ${listId} AND published_at IS NOT NULL`);
  return row;
}

export function listItemRows(
  listId: string,
  viewer: Viewer | null,
): Promise<ItemRow[]> {
  return selectRows(sql`
    SELECT restaurants.id, restaurants.name, restaurants.category, address, lat, lng, ${MEAL_COLUMNS},
      thread_price AS "threadPrice", list_items.dish_name AS "threadDishName", upvote_count - downvote_count AS "netVotes",
      ${buildMyVote(viewer)} AS "myVote"
    FROM ${VISIBLE_ITEMS}
    JOIN restaurant_summaries AS summaries ON summaries.restaurant_id = restaurants.id
    LEFT JOIN meals ON meals.id = ${buildItemMealId(viewer)}
    WHERE list_id = ${listId} ORDER BY list_items.position, restaurants.id`);
}

/** One more than a page of the published lists that `source` selects as `(list_id, sorted_at)` rows, newest first. */
export function listSummaryRows(
  source: Sql,
  after: [sortedAt: string, listId: string] | undefined,
  viewer: Viewer | null,
): Promise<(ListRow<FoodlistSummary> & { sortedAt: Date })[]> {
  return selectRows(sql`
    SELECT ${buildListColumns(viewer)}, sorted_at AS "sortedAt",
      json_build_object('id', cities.id, 'name', cities.name) AS city,
      (SELECT COALESCE(json_agg(
          json_build_object('id', restaurants.id, 'lat', lat, 'lng', lng) ORDER BY position, restaurants.id
        ), '[]') FROM ${VISIBLE_ITEMS} WHERE list_id = foodlists.id) AS pins
    FROM (${source}) AS source (list_id, sorted_at)
    JOIN foodlists ON foodlists.id = source.list_id AND published_at IS NOT NULL
    JOIN cities ON cities.id = foodlists.city_id
    ${after ? sql`WHERE (sorted_at, foodlists.id) < (${after[0]}, ${after[1]})` : empty}
    ORDER BY sorted_at DESC, foodlists.id DESC LIMIT ${PAGE_SIZE + 1}`);
}

export function buildCityListsQuery(cityId: string): Sql {
  return sql`SELECT id, published_at FROM foodlists WHERE city_id = ${cityId}`;
}

export function buildFollowedListsQuery(userId: string): Sql {
  return sql`SELECT target_id, created_at FROM follows WHERE follower_id = ${userId} AND target_type = 'list'`;
}
