import type { Position } from './position.js';

// Cells of 0.05 degrees, numbered row by row from the south pole and the antimeridian. Stored summaries depend on it.
export const CELLS_PER_DEGREE = 20;
export const COLUMN_COUNT = 360 * CELLS_PER_DEGREE;
const EARTH_RADIUS_METERS = 6_371_008.8;
const DEGREES_PER_RADIAN = 180 / Math.PI;

/** The cell that `buildGridCell` gives a row at `position`. */
export function getGridCell({ lat, lng }: Position): number {
  const row = Math.floor((lat + 90) * CELLS_PER_DEGREE);
  const column = Math.floor((lng + 180) * CELLS_PER_DEGREE) % COLUMN_COUNT;
  return row * COLUMN_COUNT + column;
}

function listIndexes(minDegrees: number, maxDegrees: number): number[] {
  const firstIndex = Math.floor(minDegrees * CELLS_PER_DEGREE);
  const count = Math.floor(maxDegrees * CELLS_PER_DEGREE) - firstIndex + 1;
  return Array.from(
    { length: Math.min(count, COLUMN_COUNT) },
    (_, offset) => firstIndex + offset,
  );
}

/** The cells that cover the circle of `radiusMeters` around `center`. */
export function listGridCells(
  center: Position,
  radiusMeters: number,
): number[] {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const latitudeSpan = angularRadius * DEGREES_PER_RADIAN;
  const containsPole = Math.abs(center.lat) + latitudeSpan >= 90;
  const longitudeSpan = containsPole
    ? 180
    : Math.asin(
        Math.sin(angularRadius) / Math.cos(center.lat / DEGREES_PER_RADIAN),
      ) * DEGREES_PER_RADIAN;
  const rows = listIndexes(
    Math.max(center.lat + 90 - latitudeSpan, 0),
    Math.min(center.lat + 90 + latitudeSpan, 180),
  );
  const columns = listIndexes(
    center.lng + 180 - longitudeSpan,
    center.lng + 180 + longitudeSpan,
  );
  return rows.flatMap(row =>
    columns.map(
      column => row * COLUMN_COUNT + ((column + COLUMN_COUNT) % COLUMN_COUNT),
    ),
  );
}
