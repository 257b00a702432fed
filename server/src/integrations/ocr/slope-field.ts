import { getMedian } from './statistics.js';
import type { Point } from './types.js';

/** The direction of a piece of text. */
export interface SlopeSample extends Point {
  slope: number;
  /** A longer piece gives a more exact slope. */
  length: number;
}

export type SlopeField = (point: Point) => number;

/** The radius within which samples count, as a fraction of the page's size. */
const BANDWIDTH = 0.14;
/** A sample that differs from its neighbours by this slope is a picture or slanted lettering. */
const MAX_RESIDUAL = 0.04;
const NEIGHBOUR_COUNT = 7;
/** Distant samples still count a little, which extends the trend to where there are none. */
const MIN_WEIGHT = 0.002;
// How strongly the trend in each direction is damped. Perspective changes the slope from row to
// row, whereas only a fold or a curl changes it along a row.
const X_DAMPING = 0.3;
const Y_DAMPING = 0.03;

function removeOutliers(samples: SlopeSample[]): SlopeSample[] {
  return samples.filter(sample => {
    const getDistance = ({ x, y }: Point) =>
      Math.hypot(x - sample.x, y - sample.y);
    const neighbours = samples
      .toSorted((a, b) => getDistance(a) - getDistance(b))
      .slice(0, NEIGHBOUR_COUNT);
    const localSlope = getMedian(neighbours.map(({ slope }) => slope));
    return Math.abs(sample.slope - localSlope) <= MAX_RESIDUAL;
  });
}

/** Fits the slope of the text at every point of a page by locally weighted linear regression. */
export function fitSlopeField(
  allSamples: SlopeSample[],
  pageSize: number,
): SlopeField {
  const samples = removeOutliers(allSamples);
  if (samples.length === 0) return () => 0;
  const radius = BANDWIDTH * pageSize;

  return point => {
    const terms = samples.map(({ x, y, slope, length }) => {
      const dx = (x - point.x) / radius;
      const dy = (y - point.y) / radius;
      const kernel = Math.exp(-(dx * dx + dy * dy) / 2) + MIN_WEIGHT;
      return { dx, dy, slope, weight: kernel * length ** 2 };
    });
    const totalWeight = terms.reduce((sum, { weight }) => sum + weight, 0);
    const getMean = (getValue: (term: (typeof terms)[number]) => number) =>
      terms.reduce((sum, term) => sum + term.weight * getValue(term), 0) /
      totalWeight;
    const meanX = getMean(({ dx }) => dx);
    const meanY = getMean(({ dy }) => dy);
    const meanSlope = getMean(({ slope }) => slope);
    const xx = getMean(({ dx }) => (dx - meanX) ** 2) + X_DAMPING;
    const yy = getMean(({ dy }) => (dy - meanY) ** 2) + Y_DAMPING;
    const xy = getMean(({ dx, dy }) => (dx - meanX) * (dy - meanY));
    const xSlope = getMean(({ dx, slope }) => (dx - meanX) * slope);
    const ySlope = getMean(({ dy, slope }) => (dy - meanY) * slope);
    const determinant = xx * yy - xy * xy;
    const gradientX = (yy * xSlope - xy * ySlope) / determinant;
    const gradientY = (xx * ySlope - xy * xSlope) / determinant;
    return meanSlope - gradientX * meanX - gradientY * meanY;
  };
}
