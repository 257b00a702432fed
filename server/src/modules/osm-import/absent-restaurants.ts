import type { Position } from '../../domain/distance.js';
import type { Candidate } from './candidates.js';
import type { RestaurantRecord } from './restaurant-record.js';

/** A file that holds less of its area's stored restaurants is a selection, and says nothing about the rest. */
const MIN_COVERED_SHARE = 0.5;

/** Up to this many restaurants outside a file's bounding box are its former edge. More are another area. */
const MAX_EDGE_RESTAURANT_COUNT = 10;

/** Those of `absentRecords` that the file would hold if they were still mapped. `presentCount` stored restaurants are in it. */
export function listMissingRecords(
  absentRecords: RestaurantRecord[],
  presentCount: number,
  candidates: Candidate[],
): RestaurantRecord[] {
  const amenities = new Set(candidates.map(candidate => candidate.amenity));
  const records = absentRecords.filter(
    ({ state, lastImport }) =>
      state.status !== 'removed' &&
      lastImport &&
      (!lastImport.amenity ||
        amenities.has(lastImport.amenity) ||
        absentRecords.length <= MAX_EDGE_RESTAURANT_COUNT),
  );
  const isInBounds = createBoundsCheck(candidates.map(({ fields }) => fields));
  const recordsInBounds = records.filter(({ fields }) => isInBounds(fields));
  const missingRecords =
    records.length - recordsInBounds.length <= MAX_EDGE_RESTAURANT_COUNT
      ? records
      : recordsInBounds;
  const storedCount = presentCount + missingRecords.length;
  return presentCount >= storedCount * MIN_COVERED_SHARE ? missingRecords : [];
}

function createBoundsCheck(
  positions: Position[],
): (position: Position) => boolean {
  const createRangeCheck = (axis: keyof Position) => {
    const values = positions.map(position => position[axis]);
    const min = values.reduce((left, right) => Math.min(left, right), Infinity);
    const max = values.reduce(
      (left, right) => Math.max(left, right),
      -Infinity,
    );
    return (position: Position) =>
      position[axis] >= min && position[axis] <= max;
  };
  const checks = [createRangeCheck('lat'), createRangeCheck('lng')];
  return position => checks.every(isInRange => isInRange(position));
}
