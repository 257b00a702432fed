import type { Coordinates } from '../location';

/** About 400 m, so that a single pin does not zoom the map in fully. */
const MIN_SPAN_DEGREES = 0.004;

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

function getRange(values: number[]): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, MIN_SPAN_DEGREES - (max - min)) / 2;
  return [min - margin, max + margin];
}

/** `points` must not be empty. */
export function getBounds(points: readonly Coordinates[]): Bounds {
  const [south, north] = getRange(points.map(point => point.lat));
  const [west, east] = getRange(points.map(point => point.lng));
  return { south, north, west, east };
}
