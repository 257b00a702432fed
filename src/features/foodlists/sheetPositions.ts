export type SheetPosition = 'expanded' | 'half' | 'collapsed';

/** For each position, how far the sheet sits below its expanded position, in points. */
export type SheetOffsets = Record<SheetPosition, number>;

/** The duration over which the release velocity is projected. */
const MOMENTUM_SECONDS = 0.15;

/** Returns the position nearest to where a drag released at `offset` with `velocity` (points/s) would stop. */
export function findNearestPosition(
  offsets: SheetOffsets,
  offset: number,
  velocity: number,
): SheetPosition {
  'worklet';
  const projectedOffset = offset + velocity * MOMENTUM_SECONDS;
  if (projectedOffset < (offsets.expanded + offsets.half) / 2) {
    return 'expanded';
  }
  return projectedOffset < (offsets.half + offsets.collapsed) / 2
    ? 'half'
    : 'collapsed';
}
