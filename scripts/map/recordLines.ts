import type { GeoContext } from 'd3-geo';
import type { Point } from '../../src/domain/map/geometry';

/** Returns the lines that `draw` sends to a d3 path context. A closed ring ends with its first point. */
export function recordLines(draw: (context: GeoContext) => void): Point[][] {
  const lines: Point[][] = [];
  let line: Point[] = [];
  const context: Pick<GeoContext, 'moveTo' | 'lineTo' | 'closePath'> = {
    moveTo(x, y) {
      line = [{ x, y }];
      lines.push(line);
    },
    lineTo: (x, y) => line.push({ x, y }),
    closePath: () => line.push(...line.slice(0, 1)),
  };
  // d3 calls no other method for lines and polygons.
  draw(context as GeoContext);
  return lines;
}
