import { geoIdentity, geoPath, type GeoGeometryObjects } from 'd3-geo';
import type { Box, Point } from '../../src/domain/map/geometry';
import { recordLines } from './recordLines';

/** SVG path data, in relative integer steps, for the parts of `lines` inside `bounds`. */
export function formatClippedPath(lines: Point[][], type: 'Polygon' | 'MultiLineString', bounds: Box): string {
  const geometry: GeoGeometryObjects = { type, coordinates: lines.map(line => line.map(({ x, y }) => [x, y])) };
  const clip = geoIdentity().clipExtent([
    [bounds.left, bounds.top],
    [bounds.right, bounds.bottom],
  ]);
  return recordLines(context => geoPath(clip, context)(geometry))
    .map(line => formatLine(line) + (type === 'Polygon' ? 'z' : ''))
    .join('');
}

function formatLine(line: Point[]): string {
  const points = line.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const steps = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    const separator = index === 1 ? 'l' : ' ';
    return previous ? `${separator}${x - previous.x} ${y - previous.y}` : `M${x} ${y}`;
  });
  return steps.join('').replaceAll(' -', '-');
}
