import { geoIdentity, geoPath, type GeoGeometryObjects } from 'd3-geo';
import type { Box, Point } from '../../src/domain/map/geometry';
import type { MapLines } from './readNaturalEarth';
import { recordLines } from './recordLines';

export function clipMapLines({ land, lakes, rivers }: MapLines, bounds: Box): MapLines {
  return {
    land: clipLines(land, 'Polygon', bounds),
    lakes: clipLines(lakes, 'Polygon', bounds),
    rivers: clipLines(rivers, 'MultiLineString', bounds),
  };
}

function clipLines(lines: Point[][], type: 'Polygon' | 'MultiLineString', bounds: Box): Point[][] {
  const geometry: GeoGeometryObjects = { type, coordinates: lines.map(line => line.map(({ x, y }) => [x, y])) };
  const clip = geoIdentity().clipExtent([
    [bounds.left, bounds.top],
    [bounds.right, bounds.bottom],
  ]);
  return recordLines(context => geoPath(clip, context)(geometry));
}
