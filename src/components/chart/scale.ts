/** The values at the start and the end of an axis. `start` may be the larger one. */
export type Extent = readonly [start: number, end: number];

export interface Point {
  x: number;
  y: number;
}

/** Returns the linear map from `domain` to `range`. An empty `domain` maps to the middle. */
export function createScale(domain: Extent, range: Extent): (value: number) => number {
  const domainSpan = domain[1] - domain[0];
  const rangeSpan = range[1] - range[0];
  return (value) =>
    range[0] + rangeSpan * (domainSpan === 0 ? 0.5 : (value - domain[0]) / domainSpan);
}

/**
 * Returns ascending multiples of one step that enclose `min` and `max`. The step is the first of
 * `steps` (ascending) that gives at most `maxCount` values, or else the last of them.
 */
export function createTickValues(
  [min, max]: Extent,
  steps: readonly number[],
  maxCount = 4,
): number[] {
  const countTicks = (step: number): number => Math.ceil(max / step) - Math.floor(min / step) + 1;
  const step = steps.find((candidate) => countTicks(candidate) <= maxCount) ?? Math.max(...steps);
  const firstIndex = Math.floor(min / step);
  return Array.from({ length: countTicks(step) }, (_, index) => (firstIndex + index) * step);
}

/** Returns the path data of straight lines through `points`. */
export function createLinePath(points: readonly Point[]): string {
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}

/** Returns the one of `points` that is nearest to `target` and within `maxDistance`, or null. */
export function findNearestPoint<Candidate extends Point>(
  points: readonly Candidate[],
  target: Point,
  maxDistance: number,
): Candidate | null {
  let nearestPoint: Candidate | null = null;
  let nearestDistance = maxDistance;
  for (const point of points) {
    const distance = Math.hypot(point.x - target.x, point.y - target.y);
    if (distance <= nearestDistance) [nearestPoint, nearestDistance] = [point, distance];
  }
  return nearestPoint;
}
