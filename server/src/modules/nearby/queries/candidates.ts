// Each query selects listed summaries in the scope's area with a `rank` column, and reads only the head of an index, so
// its cost does not grow with the number of restaurants. The result can be unsorted and longer than the limit.
import sql, { empty, type Sql } from 'sql-template-tag';
import {
  buildLiteralLimit,
  buildOptionalUpperBound,
  hideSelectivity,
  readInIndexOrder,
} from '../../../database/planner-workarounds.js';
import { getGridCell, listGridCells } from '../../geo/grid.js';
import { getRadiusMeters, type Scope } from '../scope.js';
import {
  buildAreaCondition,
  buildCenter,
  buildDistance,
  CITY_CONDITION,
} from './conditions.js';

/** The first `limit` rows after `cursor`. */
export interface Range {
  limit: number;
  cursor?: [rank: string, restaurantId: string];
}

function buildCursorCondition(rank: Sql, { cursor }: Range): Sql {
  return cursor
    ? sql`(${rank}, summaries.restaurant_id) > (${cursor[0]}, ${cursor[1]})`
    : sql`true`;
}

/** The summaries that pass `condition`, listed or not and anywhere, by ascending `rank`. */
export function buildRankedQuery(rank: Sql, condition: Sql, range: Range): Sql {
  return sql`SELECT summaries.*, ${rank} AS rank FROM restaurant_summaries summaries
    WHERE ${condition} AND ${buildCursorCondition(rank, range)} ORDER BY rank, restaurant_id LIMIT ${range.limit}`;
}

/** Ranks by the distance from the position, or from the city's center. `indexCondition` selects a partial GiST index. */
export function buildNearestQuery(
  scope: Scope,
  indexCondition: Sql,
  condition: Sql,
  range: Range,
): Sql {
  // The box ends the scan, which would otherwise continue past the radius until the page is full.
  const boundCondition = scope.position
    ? sql`summaries.position <@ cube_enlarge(${buildCenter(scope)}, ${getRadiusMeters(scope)}, 3)`
    : CITY_CONDITION;
  const nearestFirst = sql`SELECT summaries.*, ${buildDistance(scope)} AS rank FROM restaurant_summaries summaries
    WHERE summaries.is_listed AND ${indexCondition} AND ${boundCondition} ORDER BY rank`;
  // A GiST index cannot order by id as well, so every row at the last distance is kept for the caller to sort.
  return sql`SELECT * FROM ${readInIndexOrder(nearestFirst)} summaries
    WHERE ${buildAreaCondition(scope)} AND ${condition} AND ${buildCursorCondition(sql`rank`, range)}
    ORDER BY rank FETCH FIRST ${buildLiteralLimit(range.limit)} ROWS WITH TIES`;
}

/**
 * Ranks by `rank`, which is indexed by grid cell and by city. With a position, rows that pass `secondCondition`
 * are included too. It must be disjoint from `condition`, and have an index of its own.
 */
export function buildLowestRankQuery(
  scope: Scope,
  rank: Sql,
  [condition, secondCondition]: [Sql, Sql?],
  range: Range,
): Sql {
  const { position } = scope;
  const areaCondition = position
    ? hideSelectivity(buildAreaCondition(scope))
    : buildAreaCondition(scope);
  const buildHead = (rowCondition: Sql) =>
    buildRankedQuery(
      rank,
      sql`summaries.is_listed AND ${areaCondition} AND ${rowCondition}`,
      range,
    );
  if (!position) {
    return buildHead(condition);
  }
  // A full page from the center's cell bounds the other scans, which would read a cell whole where few rows pass.
  const boundCondition = sql`(${rank}, summaries.restaurant_id) < ${buildOptionalUpperBound(sql`bound.rank`, sql`bound.restaurant_id`)}`;
  const buildBoundedHeads = (cells: number[], rowCondition: Sql) => sql`
    UNION ALL SELECT candidates.* FROM unnest(${cells}::int[]) cell
    LEFT JOIN (SELECT * FROM center ORDER BY rank, restaurant_id OFFSET ${buildLiteralLimit(range.limit - 1)}) bound ON true,
    LATERAL (${buildHead(sql`summaries.grid_cell = cell AND ${boundCondition} AND ${rowCondition}`)}) candidates`;
  const centerCell = getGridCell(position);
  const cells = listGridCells(position, getRadiusMeters(scope));
  const otherCells = cells.filter(cell => cell !== centerCell);
  return sql`WITH center AS (${buildHead(sql`summaries.grid_cell = ${centerCell} AND ${condition}`)})
    SELECT * FROM center
    ${buildBoundedHeads(otherCells, condition)}
    ${secondCondition ? buildBoundedHeads(cells, secondCondition) : empty}`;
}
