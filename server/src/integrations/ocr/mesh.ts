import { interpolate, samplePixel } from './resample.js';
import type { GreyImage, Mesh, Point } from './types.js';

const ORIGIN = { x: 0, y: 0 };

function interpolatePoint(from = ORIGIN, to = ORIGIN, fraction: number): Point {
  return {
    x: interpolate(from.x, to.x, fraction),
    y: interpolate(from.y, to.y, fraction),
  };
}

/** Returns where `point` of the straightened page lies in the image. */
export function mapPoint({ nodes, cellSize }: Mesh, { x, y }: Point): Point {
  const getCellIndex = (position: number, nodeCount: number) =>
    Math.max(0, Math.min(Math.floor(position / cellSize), nodeCount - 2));
  const row = getCellIndex(y, nodes.length);
  const column = getCellIndex(x, nodes[0]?.length ?? 0);
  const interpolateRow = (rowNodes: Point[] = []) =>
    interpolatePoint(
      rowNodes[column],
      rowNodes[column + 1],
      x / cellSize - column,
    );
  return interpolatePoint(
    interpolateRow(nodes[row]),
    interpolateRow(nodes[row + 1]),
    y / cellSize - row,
  );
}

export function transformMesh(
  mesh: Mesh,
  transform: (node: Point) => Point,
): Mesh {
  return { ...mesh, nodes: mesh.nodes.map(row => row.map(transform)) };
}

/** Draws the page that `mesh` maps to `image`. */
export function warpImage(image: GreyImage, mesh: Mesh): GreyImage {
  const { nodes, cellSize } = mesh;
  const width = ((nodes[0]?.length ?? 1) - 1) * cellSize;
  const height = (nodes.length - 1) * cellSize;
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let left = 0; left < width; left += cellSize) {
      const start = mapPoint(mesh, { x: left, y });
      const end = mapPoint(mesh, { x: left + cellSize, y });
      const stepX = (end.x - start.x) / cellSize;
      const stepY = (end.y - start.y) / cellSize;
      for (let offset = 0; offset < cellSize; offset++) {
        pixels[y * width + left + offset] = samplePixel(
          image,
          start.x + offset * stepX,
          start.y + offset * stepY,
        );
      }
    }
  }
  return { pixels, width, height };
}
