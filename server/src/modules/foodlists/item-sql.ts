import sql, { type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import { buildCheapestMealId } from '../summaries/queries.js';
import { buildMealVisibilityCondition } from '../visibility/queries.js';

/** The items that lists show, with their restaurants, for a FROM clause. */
export const VISIBLE_ITEMS = sql`list_items JOIN restaurants
  ON restaurants.id = list_items.restaurant_id AND restaurants.status = 'active' AND list_items.removed_at IS NULL`;

/**
 * The id of the meal on an item's row, for a query that joins `list_items` and `restaurant_summaries AS summaries`:
 * none if the thread gave a price, else the item's dish, else the cheapest meal.
 */
export function buildItemMealId(viewer: Viewer | null): Sql {
  return sql`CASE WHEN list_items.thread_price IS NULL THEN COALESCE(
    (SELECT id FROM meals WHERE restaurant_id = list_items.restaurant_id
      AND search_text = list_items.dish_search_text AND ${buildMealVisibilityCondition(viewer)}),
    ${buildCheapestMealId(viewer)}
  ) END`;
}
