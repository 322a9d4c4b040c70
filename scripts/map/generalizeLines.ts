import { getBoundingBox, type Point } from '../../src/domain/map/geometry';

/** Rounds the corners of `lines`, then drops the points, and the whole lines, that are finer than `spacing`. */
export function generalizeLines(lines: Point[][], spacing: number): Point[][] {
  return lines
    .filter(line => getDiagonal(line) > 2.5 * spacing)
    .map(line => dropClosePoints(cutCorners(cutCorners(line)), spacing));
}

function getDiagonal(line: Point[]): number {
  const { left, top, right, bottom } = getBoundingBox(line);
  return Math.hypot(right - left, bottom - top);
}

/** One step of Chaikin's algorithm. The end points stay, so rings stay closed and river sections stay joined. */
function cutCorners(line: Point[]): Point[] {
  return line.flatMap((point, index) => {
    const previous = line[index - 1];
    const next = line[index + 1];
    return previous && next
      ? [previous, next].map(({ x, y }) => ({ x: 0.75 * point.x + 0.25 * x, y: 0.75 * point.y + 0.25 * y }))
      : [point];
  });
}

function dropClosePoints(line: Point[], spacing: number): Point[] {
  const keptPoints: Point[] = [];
  line.forEach((point, index) => {
    const previous = keptPoints.at(-1);
    if (!previous || index === line.length - 1 || Math.hypot(point.x - previous.x, point.y - previous.y) >= spacing) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}
