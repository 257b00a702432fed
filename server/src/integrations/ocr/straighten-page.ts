import type { TextRegion } from './find-text-regions.js';
import { fitSlopeField, type SlopeField } from './slope-field.js';
import { getMedian } from './statistics.js';
import { mapPoint, transformMesh, warpImage } from './mesh.js';
import type { OrientedPage } from './orient-page.js';
import type { GreyImage, Mesh, Point } from './types.js';

/** The pixel thresholds of text detection suit capitals of this height. */
const TARGET_CAP_HEIGHT = 25;
const MAX_PAGE_PIXELS = 9_000_000;
const CELL_SIZE = 96;
const MIN_SAMPLE_LENGTH_IN_HEIGHTS = 4;
const MIN_SAMPLE_GLYPHS = 5;
const MAX_SAMPLE_COUNT = 150;

function rotatePoint({ x, y }: Point, angle: number): Point {
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

/** Follows the direction of the text from `start` for `stepCount` steps of `step` along x. */
function traceRow(
  field: SlopeField,
  start: Point,
  step: number,
  stepCount: number,
): Point[] {
  let point = start;
  return Array.from({ length: stepCount }, () => {
    const slope = field({ x: point.x + step / 2, y: point.y });
    point = { x: point.x + step, y: point.y + slope * step };
    return point;
  });
}

/**
 * Builds the mesh whose rows follow the text of an image, at a scale that gives the text a standard
 * size. It undoes rotation, the fanning of rows in perspective, and the bend of a curled page.
 */
function buildPageMesh(
  regions: TextRegion[],
  { width, height }: { width: number; height: number },
): Mesh {
  const lines = regions
    .filter(
      ({ left, right, capHeight, glyphs }) =>
        glyphs.length >= MIN_SAMPLE_GLYPHS &&
        right - left >= MIN_SAMPLE_LENGTH_IN_HEIGHTS * capHeight,
    )
    .slice(0, MAX_SAMPLE_COUNT);
  const angle = Math.atan(getMedian(lines.map(line => line.slope)));
  const samples = lines.map(({ left, right, baseline, slope }) => ({
    ...rotatePoint(
      { x: (left + right) / 2, y: baseline + (slope * (right - left)) / 2 },
      -angle,
    ),
    slope: Math.tan(Math.atan(slope) - angle),
    length: right - left,
  }));
  const field = fitSlopeField(samples, Math.max(width, height));

  const corners = [0, width].flatMap(x =>
    [0, height].map(y => rotatePoint({ x, y }, -angle)),
  );
  const left = Math.min(...corners.map(({ x }) => x));
  const right = Math.max(...corners.map(({ x }) => x));
  const top = Math.min(...corners.map(({ y }) => y));
  const bottom = Math.max(...corners.map(({ y }) => y));
  const capHeight = getMedian(
    lines.flatMap(line => line.glyphs.map(() => line.capHeight)),
  );
  const scale = Math.min(
    TARGET_CAP_HEIGHT / (capHeight || TARGET_CAP_HEIGHT),
    Math.sqrt(MAX_PAGE_PIXELS / ((right - left) * (bottom - top))),
  );
  const step = CELL_SIZE / scale;
  const centerX = getMedian(samples.map(({ x }) => x));
  const countSteps = (distance: number) => Math.ceil(distance / step);

  // One more row at each end covers the corners that the bent rows would leave out.
  const nodes = Array.from(
    { length: countSteps(bottom - top) + 3 },
    (_, row) => {
      const center = { x: centerX, y: top + (row - 1) * step };
      return [
        ...traceRow(field, center, -step, countSteps(centerX - left)).reverse(),
        center,
        ...traceRow(field, center, step, countSteps(right - centerX)),
      ].map(node => rotatePoint(node, angle));
    },
  );
  return { nodes, cellSize: CELL_SIZE };
}

/**
 * Redraws `image` with level text of a standard size, and returns the mesh that maps the result
 * back to it. `survey` is the oriented copy of `image` at half its size.
 */
export function straightenPage(
  image: GreyImage,
  survey: Pick<OrientedPage, 'image' | 'regions' | 'toOriginal'>,
): { page: GreyImage; mesh: Mesh } {
  const surveyMesh = buildPageMesh(survey.regions, survey.image);
  const mesh = transformMesh(surveyMesh, node => {
    const { x, y } = survey.toOriginal(node);
    return { x: 2 * x + 0.5, y: 2 * y + 0.5 };
  });
  const origin = mapPoint(surveyMesh, { x: 0, y: 0 });
  const unit = mapPoint(surveyMesh, { x: 1, y: 0 });
  // Sampling the large image at wide steps would alias.
  const isSurveyLargeEnough =
    Math.hypot(unit.x - origin.x, unit.y - origin.y) >= 1;
  return {
    page: isSurveyLargeEnough
      ? warpImage(survey.image, surveyMesh)
      : warpImage(image, mesh),
    mesh,
  };
}
