import { getBoundingBox, getDistance, type Point } from '../../src/domain/map/geometry';
import type { MapLines } from './readNaturalEarth';

/** Rounds the corners of each line, then drops the points, and the whole lines, that are finer than `spacing`. */
export function generalizeMapLines({ land, lakes, rivers }: MapLines, spacing: number): MapLines {
  return {
    land: generalizeLines(land, spacing),
    lakes: generalizeLines(lakes, spacing),
    rivers: generalizeLines(rivers, spacing),
  };
}

function generalizeLines(lines: Point[][], spacing: number): Point[][] {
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
    if (!previous || index === line.length - 1 || getDistance(previous, point) >= spacing) {
      keptPoints.push(point);
    }
  });
  return keptPoints;
}
