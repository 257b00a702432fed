import sql, { empty, type Sql } from 'sql-template-tag';
import type { Viewer } from '../../http/authentication.js';
import { buildPoint, type Position } from '../geo/position.js';
import type { NearbyFilters } from './schemas.js';

export const RADIUS_METERS = 5_000;

/** Whose list it is, where, and with which filters. With no position it covers the whole city. */
export interface Scope {
  viewer: Viewer | null;
  cityId: string;
  position: Position | null;
  filters: NearbyFilters;
}

/**
 * `condition`, in a form that the planner expects half of all rows to pass. Where it expects a single row, it reads and
 * sorts a whole grid cell instead of the head of the cell's index.
 */
export function hideSelectivity(condition: Sql): Sql {
  return sql`COALESCE(${condition}, false)`;
}

/** A condition on `summaries`. A radius crosses city borders, but never a currency border. */
export function buildAreaCondition({ cityId, position }: Scope): Sql {
  return position
    ? sql`(summaries.position <-> ${buildPoint(position)} <= ${RADIUS_METERS}
        AND summaries.currency = (SELECT currency COLLATE "C" FROM cities WHERE id = ${cityId}))`
    : sql`summaries.city_id = ${cityId}`;
}

function buildOpenAtCondition(time: Date): Sql {
  // The epoch fell on a Thursday, 4320 minutes into a week that starts on Monday.
  const localMinutes = sql`floor(date_part('epoch', ${time}::timestamptz AT TIME ZONE summaries.time_zone) / 60)::int`;
  return sql`summaries.open_minutes @> ((${localMinutes} + 4320) % 10080)`;
}

/** The filters that concern the restaurant rather than its meal, each preceded by AND. */
export function buildRestaurantFilters({
  category,
  openNow,
}: NearbyFilters): Sql {
  return sql`${category ? sql`AND summaries.category = ${category}` : empty}
    ${openNow ? sql`AND ${hideSelectivity(buildOpenAtCondition(new Date()))}` : empty}`;
}
