/** A position on a map's surface, in points. */
export interface Point {
  x: number;
  y: number;
}

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** The distance between neighboring candidates, as a fraction of a pin. */
const CANDIDATE_STEP = 0.35;
/** Reaches about four pins' widths. Beyond it, a pin may leave the pins' bounds. */
const BOUNDED_CANDIDATE_COUNT = 130;

/** Candidates lie on a sunflower spiral, which covers the plane evenly from `origin` outward. */
function getCandidate(origin: Point, index: number, pinSize: number): Point {
  const radius = pinSize * CANDIDATE_STEP * Math.sqrt(index);
  return {
    x: origin.x + radius * Math.cos(index * GOLDEN_ANGLE),
    y: origin.y + radius * Math.sin(index * GOLDEN_ANGLE),
  };
}

function createRangeTest(values: number[], margin: number) {
  const min = Math.min(...values) - margin;
  const max = Math.max(...values) + margin;
  return (value: number) => min <= value && value <= max;
}

/**
 * Moves each of `pins` that overlaps an earlier one to the nearest free position. It prefers positions within the pins'
 * bounds, which a fitted map shows.
 */
export function separatePins<Pin extends Point>(
  pins: readonly Pin[],
  pinSize: number,
): Pin[] {
  const isWithinWidth = createRangeTest(
    pins.map(pin => pin.x),
    pinSize / 2,
  );
  const isWithinHeight = createRangeTest(
    pins.map(pin => pin.y),
    pinSize / 2,
  );
  const separatedPins: Pin[] = [];
  const isFree = ({ x, y }: Point) =>
    separatedPins.every(pin => Math.hypot(pin.x - x, pin.y - y) >= pinSize);

  function findBoundedPosition(pin: Point): Point | undefined {
    for (let index = 0; index < BOUNDED_CANDIDATE_COUNT; index++) {
      const point = getCandidate(pin, index, pinSize);
      if (isWithinWidth(point.x) && isWithinHeight(point.y) && isFree(point)) {
        return point;
      }
    }
    return undefined;
  }

  function findPosition(pin: Point): Point {
    let index = 0;
    while (!isFree(getCandidate(pin, index, pinSize))) {
      index++;
    }
    return getCandidate(pin, index, pinSize);
  }

  for (const pin of pins) {
    const position = findBoundedPosition(pin) ?? findPosition(pin);
    separatedPins.push({ ...pin, ...position });
  }
  return separatedPins;
}
