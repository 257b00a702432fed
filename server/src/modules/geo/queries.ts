import sql, { raw, type Sql } from 'sql-template-tag';
import { hideFromPlanner } from '../../database/planner-workarounds.js';
import type { Position } from '../../domain/distance.js';
import { CELLS_PER_DEGREE, COLUMN_COUNT } from './grid.js';

/** `position` as a `cube` that PostgreSQL computes once per query. `<->` between two gives metres. */
export function buildPoint(position: Position | null): Sql {
  return hideFromPlanner(
    sql`to_cartesian(${position?.lat ?? null}, ${position?.lng ?? null})`,
  );
}

/** The cell of the row in `tableName`, from its `lat` and `lng`. */
export function buildGridCell(tableName: string): Sql {
  return raw(`floor((${tableName}.lat + 90) * ${CELLS_PER_DEGREE})::int * ${COLUMN_COUNT}
    + floor((${tableName}.lng + 180) * ${CELLS_PER_DEGREE})::int % ${COLUMN_COUNT}`);
}
