import type { Transaction } from 'sequelize';
import sql, { raw, type Sql } from 'sql-template-tag';
import { readInIndexOrder } from '../../database/planner-workarounds.js';
import { selectRows } from '../../database/query.js';
import type { Position } from '../geo/position.js';
import { buildPoint } from '../geo/queries.js';
import { RADIUS_METERS_FACTOR } from './city-radius.js';
import type { CityResponse } from './city-response.js';
import { findCountryCode } from './countries.js';
import { CITY_JSON } from './queries.js';

/** A listed restaurant, or the city that a user chose, decides the city of a position up to this far away. */
const MAX_DISTANCE_METERS = 25_000;

/** A town is a suburb when a larger city has a restaurant this close to its center. It is Near me's radius. */
const MAX_SUBURB_DISTANCE_METERS = 5_000;

const SUGGESTION_COUNT = 5;

// Literals, so that one plan serves every position.
const CANDIDATE_COUNT = raw('40');
const MIN_RADIUS_METERS = raw('1500');
const MAX_RADIUS_METERS = raw('15000');
const CORE_RADIUS_SHARE = raw('0.8');
const OTHER_REGION_PENALTY = raw('3');

/** The city of the listed restaurant nearest to `point`, among those whose row in `cities` passes `cityCondition`. */
function buildNearestListedCityId(
  point: Sql,
  maxDistanceMeters: number,
  cityCondition: Sql,
): Sql {
  const nearestFirst = sql`SELECT city_id COLLATE "default", position <-> ${point} AS distance FROM restaurant_summaries
    WHERE is_listed AND position <@ cube_enlarge(${point}, ${maxDistanceMeters}, 3) ORDER BY distance`;
  return sql`(SELECT city_id FROM ${readInIndexOrder(nearestFirst)} nearest
    WHERE distance <= ${maxDistanceMeters} AND (SELECT ${cityCondition} FROM cities WHERE cities.id = city_id)
    ORDER BY distance LIMIT 1)`;
}

/**
 * The city that a local would name. Towns and neighbourhoods are circles, and a borough's or a neighbourhood's stands
 * for its city. The nearest wins if `point` is in its core; otherwise the one that is nearest relative to its radius.
 */
function buildLocalCityId(point: Sql, cityCondition: Sql): Sql {
  return sql`(SELECT COALESCE(parent_id, id) FROM (
      SELECT id, parent_id, distance / radius AS radii, row_number() OVER nearest AS rank,
        region IS NOT DISTINCT FROM first_value(region) OVER nearest AS is_same_region
      FROM (
        (SELECT id AS city_id, to_cartesian(lat, lng) <-> ${point} AS distance,
            LEAST(GREATEST(${raw(String(RADIUS_METERS_FACTOR))} * sqrt(population), ${MIN_RADIUS_METERS}), ${MAX_RADIUS_METERS}) AS radius
          FROM cities WHERE NOT is_retired ORDER BY distance LIMIT ${CANDIDATE_COUNT})
        UNION ALL
        (SELECT city_id, position <-> ${point} AS distance, ${MIN_RADIUS_METERS}
          FROM city_districts ORDER BY distance LIMIT 1)
      ) circles JOIN cities ON cities.id = city_id
      WHERE ${cityCondition} WINDOW nearest AS (ORDER BY distance)
    ) candidates
    ORDER BY rank = 1 AND radii <= ${CORE_RADIUS_SHARE} DESC,
      radii * CASE WHEN is_same_region THEN 1 ELSE ${OTHER_REGION_PENALTY} END
    LIMIT 1)`;
}

function buildNearestCityId(point: Sql, cityCondition: Sql): Sql {
  return sql`(SELECT COALESCE(parent_id, id) FROM cities WHERE NOT is_retired AND ${cityCondition}
    ORDER BY to_cartesian(lat, lng) <-> ${point} LIMIT 1)`;
}

/** A condition on `cities`. At sea any country passes. */
function buildCountryCondition(position: Position): Sql {
  const countryCode = findCountryCode(position);
  return countryCode ? sql`cities.country_code = ${countryCode}` : sql`true`;
}

/** Ignores restaurants. Only a territory with no city at all falls back on another country. */
function buildMappedCityId(position: Position): Sql {
  const point = buildPoint(position);
  const isInCountry = buildCountryCondition(position);
  return sql`COALESCE(${buildLocalCityId(point, isInCountry)}, ${buildNearestCityId(point, isInCountry)},
    ${buildNearestCityId(point, sql`true`)})`;
}

/** The current city: in the position's country, that of the nearest listed restaurant, else the one that a local would name. */
export function buildCityIdAt(position: Position): Sql {
  return sql`COALESCE(
    ${buildNearestListedCityId(buildPoint(position), MAX_DISTANCE_METERS, buildCountryCondition(position))},
    ${buildMappedCityId(position)})`;
}

/**
 * The city for a restaurant at `position`: that of the nearest listed restaurant, so never a suburb of a city with
 * restaurants there; else the larger of the city that a local would name and, if it is near, `chosenCity`. A city with the currency
 * of `chosenCity` is preferred.
 */
export async function findRestaurantCity(
  position: Position,
  chosenCity: Pick<CityResponse, 'id' | 'currency'>,
  transaction?: Transaction,
): Promise<CityResponse | undefined> {
  const point = buildPoint(position);
  const isInCountry = buildCountryCondition(position);
  const currencyCondition = sql`cities.currency = ${chosenCity.currency}`;
  const [row] = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities WHERE id = COALESCE(
      ${buildNearestListedCityId(point, MAX_DISTANCE_METERS, sql`${isInCountry} AND ${currencyCondition}`)},
      (SELECT id FROM cities WHERE id = ANY(ARRAY[
          ${buildMappedCityId(position)},
          (SELECT COALESCE(parent_id, id) FROM cities
            WHERE id = ${chosenCity.id} AND ${isInCountry} AND to_cartesian(lat, lng) <-> ${point} <= ${MAX_DISTANCE_METERS})])
        ORDER BY ${currencyCondition} DESC, population DESC, id = ${chosenCity.id} DESC LIMIT 1))`,
    transaction,
  );
  return row?.city;
}

/** Undefined for an unknown `cityId`. `hostCityId` is null unless the city is a suburb with no restaurants of its own. */
export async function findHostCity(
  cityId: string,
): Promise<(Position & { hostCityId: string | null }) | undefined> {
  const hostCityId = buildNearestListedCityId(
    sql`to_cartesian(suburb.lat, suburb.lng)`,
    MAX_SUBURB_DISTANCE_METERS,
    sql`cities.country_code = suburb.country_code AND cities.population > suburb.population`,
  );
  const [row] = await selectRows<Position & { hostCityId: string | null }>(
    sql`SELECT lat, lng, CASE
        WHEN NOT EXISTS (SELECT FROM restaurants WHERE city_id = suburb.id AND status = 'active') THEN ${hostCityId}
      END AS "hostCityId"
      FROM cities suburb WHERE id = ${cityId}`,
  );
  return row;
}

/** The cities to suggest for `position`, largest first, without boroughs. */
export async function listLargestCitiesNear(
  position: Position | null,
): Promise<CityResponse[]> {
  const point = buildPoint(position);
  const rows = await selectRows<{ city: CityResponse }>(
    sql`SELECT ${CITY_JSON} AS city FROM cities
      WHERE to_cartesian(lat, lng) <@ cube_enlarge(${point}, ${MAX_DISTANCE_METERS}, 3)
        AND to_cartesian(lat, lng) <-> ${point} <= ${MAX_DISTANCE_METERS} AND parent_id IS NULL AND NOT is_retired
      ORDER BY population DESC LIMIT ${SUGGESTION_COUNT}`,
  );
  return rows.map(row => row.city);
}
