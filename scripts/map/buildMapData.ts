import { expandBox, type Box } from '../../src/domain/map/geometry';
import type { MapData, MapTile } from '../../src/domain/map/mapData';
import { projectBounds, UNITS_PER_DEGREE, WORLD_BOUNDS } from '../../src/domain/map/projection';
import { formatClippedPath } from './formatClippedPath';
import { generalizeLines } from './generalizeLines';
import { readNaturalEarth, type MapLines } from './readNaturalEarth';

/** All in map units. */
interface DetailLevel {
  bounds: Box;
  tileSize: number;
  pointSpacing: number;
}

const OVERVIEW_POINT_SPACING = 0.6 * UNITS_PER_DEGREE;
const COARSE_LEVEL: DetailLevel = {
  bounds: WORLD_BOUNDS,
  tileSize: 31 * UNITS_PER_DEGREE,
  pointSpacing: 0.22 * UNITS_PER_DEGREE,
};
const FINE_LEVEL: DetailLevel = {
  bounds: projectBounds({ west: 57, south: 0, east: 152, north: 65 }),
  tileSize: 8 * UNITS_PER_DEGREE,
  pointSpacing: 0.045 * UNITS_PER_DEGREE,
};
/** Neighbouring tiles overlap, or antialiasing would show a seam between them. */
const TILE_OVERLAP = 4;

export function buildMapData(): MapData {
  const lines = readNaturalEarth();
  return {
    overviewLand: formatClippedPath(generalizeLines(lines.land, OVERVIEW_POINT_SPACING), 'Polygon', WORLD_BOUNDS),
    coarseTiles: buildTiles(lines, COARSE_LEVEL),
    fineTiles: buildTiles(lines, FINE_LEVEL),
  };
}

function buildTiles(lines: MapLines, level: DetailLevel): MapTile[] {
  const land = generalizeLines(lines.land, level.pointSpacing);
  const lakes = generalizeLines(lines.lakes, level.pointSpacing);
  const rivers = generalizeLines(lines.rivers, level.pointSpacing);
  return listTileBounds(level)
    .map(bounds => ({
      bounds,
      land: formatClippedPath(land, 'Polygon', bounds),
      lakes: formatClippedPath(lakes, 'Polygon', bounds),
      rivers: formatClippedPath(rivers, 'MultiLineString', bounds),
    }))
    .filter(tile => tile.land !== '');
}

function listTileBounds({ bounds, tileSize }: DetailLevel): Box[] {
  const tileBounds: Box[] = [];
  for (let top = Math.round(bounds.top); top < bounds.bottom; top += tileSize) {
    for (let left = Math.round(bounds.left); left < bounds.right; left += tileSize) {
      tileBounds.push(expandBox({ left, top, right: left + tileSize, bottom: top + tileSize }, TILE_OVERLAP));
    }
  }
  return tileBounds;
}
