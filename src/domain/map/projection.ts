import { geoMercator } from 'd3-geo';
import { getBoundingBox, type Box, type Point } from './geometry';

/** Map units in one degree of longitude: fine enough for the bundled paths to use integers. */
export const UNITS_PER_DEGREE = 200;

const mercator = geoMercator()
  .scale((UNITS_PER_DEGREE * 180) / Math.PI)
  .center([105, 35])
  .translate([0, 0]);

/** Converts WGS-84 degrees to map units, whose origin is in central China and whose y axis points south. */
export function projectLocation({ lat, lng }: { lat: number; lng: number }): Point {
  // The type allows null for composite projections. Mercator always returns a point.
  const [x, y] = mercator([lng, lat]) as [number, number];
  return { x, y };
}

export function projectBounds({ west, south, east, north }: Record<'west' | 'south' | 'east' | 'north', number>): Box {
  return getBoundingBox([projectLocation({ lat: north, lng: west }), projectLocation({ lat: south, lng: east })]);
}

/** Contains every city that a check-in can name. */
export const CHINA_BOUNDS = projectBounds({ west: 72, south: 16, east: 135, north: 54 });

/** The area with bundled shapes. It fills a tall screen on which all of China fits a short strip. */
export const WORLD_BOUNDS = projectBounds({ west: 25, south: -45, east: 179, north: 78 });
