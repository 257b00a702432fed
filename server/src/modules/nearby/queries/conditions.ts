// Conditions on `restaurant_summaries AS summaries`, for a subquery of `selectInCity`, which provides `cities`.
import sql, { type Sql } from 'sql-template-tag';
import {
  hideFromPlanner,
  hideSelectivity,
} from '../../../database/planner-workarounds.js';
import { MINUTES_PER_WEEK } from '../../../domain/opening-status.js';
import { buildPoint } from '../../geo/queries.js';
import { getRadiusMeters, type Scope } from '../scope.js';

export const CITY_CONDITION = sql`summaries.city_id = cities.id COLLATE "C"`;
export const PRICED_CONDITION = sql`summaries.cheapest_price IS NOT NULL`;

/** The position, or the city's center. */
export function buildCenter({ position }: Scope): Sql {
  return position
    ? buildPoint(position)
    : hideFromPlanner(sql`to_cartesian(cities.lat, cities.lng)`);
}

/** In metres. */
export function buildDistance(scope: Scope): Sql {
  return sql`(summaries.position <-> ${buildCenter(scope)})`;
}

/** A radius crosses city borders, but never a currency border. */
export function buildAreaCondition(scope: Scope): Sql {
  return scope.position
    ? sql`(${buildDistance(scope)} <= ${getRadiusMeters(scope)} AND summaries.currency = cities.currency COLLATE "C")`
    : CITY_CONDITION;
}

function buildMinuteOfWeek(time: Date, timeZone: Sql): Sql {
  // The epoch fell on a Thursday, 4320 minutes into a week that starts on Monday.
  const localMinutes = sql`floor(date_part('epoch', ${time}::timestamptz AT TIME ZONE ${timeZone}) / 60)::int`;
  return sql`((${localMinutes} + 4320) % ${MINUTES_PER_WEEK})`;
}

/** The minute of the week in the restaurant's time zone. Nearly every row shares the city's, which is converted once. */
function buildCurrentMinute(): Sql {
  const now = new Date();
  return sql`CASE WHEN summaries.time_zone = cities.time_zone COLLATE "C"
    THEN ${hideFromPlanner(buildMinuteOfWeek(now, sql`cities.time_zone`))}
    ELSE ${buildMinuteOfWeek(now, sql`summaries.time_zone`)} END`;
}

export function buildOpenCondition({ filters }: Scope): Sql {
  return filters.openNow
    ? hideSelectivity(sql`summaries.open_minutes @> ${buildCurrentMinute()}`)
    : sql`true`;
}

export function buildUnknownHoursCondition(): Sql {
  return hideSelectivity(
    sql`summaries.unknown_minutes @> ${buildCurrentMinute()}`,
  );
}

export function buildCategoryCondition({ filters: { category } }: Scope): Sql {
  return category
    ? hideSelectivity(
        sql`(summaries.category = ${category} OR ${category} = ANY(summaries.other_categories))`,
      )
    : sql`true`;
}

/** The filters that concern the restaurant rather than its meals. */
export function buildRestaurantCondition(scope: Scope): Sql {
  return sql`${buildCategoryCondition(scope)} AND ${buildOpenCondition(scope)}`;
}

export function buildPriceCondition(
  price: Sql,
  { filters: { maxPrice } }: Scope,
): Sql {
  return maxPrice === undefined
    ? sql`${price} IS NOT NULL`
    : sql`${price} <= ${maxPrice}`;
}
