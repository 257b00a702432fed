import sql, { type Sql } from 'sql-template-tag';
import { buildPoint, type Position } from './position.js';

const MAX_RESTAURANT_DISTANCE_METERS = 25_000;

/** The id of the city of the nearest listed restaurant within 25 km, else of the nearest city. */
export function buildCityIdAt(position: Position): Sql {
  return sql`COALESCE(
    (SELECT city_id COLLATE "default" FROM (
      SELECT city_id, position <-> ${buildPoint(position)} AS distance
      FROM restaurant_summaries WHERE is_listed ORDER BY distance LIMIT 1
    ) nearest WHERE distance <= ${MAX_RESTAURANT_DISTANCE_METERS}),
    (SELECT id FROM cities ORDER BY to_cartesian(lat, lng) <-> ${buildPoint(position)} LIMIT 1))`;
}
