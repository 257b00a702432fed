// Values for `selectInCity`. Each reads a bounded sample.
import sql, { type Sql } from 'sql-template-tag';
import { buildLiteralLimit } from '../../../database/planner-workarounds.js';
import { getMealKind, type Scope } from '../scope.js';
import { buildNearestQuery } from './candidates.js';
import {
  buildCategoryCondition,
  buildUnknownHoursCondition,
  CITY_CONDITION,
  PRICED_CONDITION,
} from './conditions.js';
import { buildPricedCandidatesQuery } from './lists.js';

export const MAX_RESTAURANT_COUNT = 50;
const SPREAD_RESTAURANT_COUNT = 50;

export const CURRENCY_DIGITS = sql`cities.currency_digits`;

// Restaurant ids are random, so the first rows in id order are an unbiased sample.

/** The prices of the cheapest meals of some of the city's restaurants. */
export const CITY_PRICE_SAMPLE = sql`array_to_json(ARRAY(
  SELECT cheapest_price FROM restaurant_summaries summaries
  WHERE ${CITY_CONDITION} AND is_listed AND cheapest_price IS NOT NULL ORDER BY restaurant_id LIMIT 50))`;

/** The categories that the city has, most common first. */
export const CITY_CATEGORIES = sql`array_to_json(ARRAY(
  SELECT name FROM (
    SELECT unnest(other_categories || category COLLATE "default") AS name FROM (
      SELECT category, other_categories FROM restaurant_summaries summaries
      WHERE ${CITY_CONDITION} AND is_listed ORDER BY restaurant_id LIMIT 500
    ) sample
  ) names WHERE name <> 'other' GROUP BY name ORDER BY count(*) DESC, name))`;

/** Five evenly spaced prices from each of the nearest menus, so that a long menu weighs no more than a short one. */
export function buildPriceSample(scope: Scope): Sql {
  const { price, prices } = getMealKind(scope);
  const condition = sql`${price} IS NOT NULL AND ${buildCategoryCondition(scope)}`;
  return sql`array_to_json(ARRAY(
    SELECT ${prices}[1 + cardinality(${prices}) * percentile / 100]
    FROM (${buildNearestQuery(scope, PRICED_CONDITION, condition, { limit: SPREAD_RESTAURANT_COUNT })}) summaries,
      unnest('{10,30,50,70,90}'::int[]) percentile))`;
}

/** The number of cards in Cheap eats that pass `condition`, up to `MAX_RESTAURANT_COUNT`. */
export function buildRestaurantCount(scope: Scope, condition?: Sql): Sql {
  const range = { limit: MAX_RESTAURANT_COUNT };
  const candidates = buildPricedCandidatesQuery(
    scope,
    'price',
    range,
    condition,
  );
  return sql`(SELECT count(*)::int FROM (SELECT FROM (${candidates}) candidates LIMIT ${buildLiteralLimit(range.limit)}) counted)`;
}

export function buildUnknownHoursCount(scope: Scope): Sql {
  return buildRestaurantCount(
    { ...scope, filters: { ...scope.filters, openNow: false } },
    buildUnknownHoursCondition(),
  );
}
