import { expandBox, type Box } from '../../src/domain/map/geometry';
import type { MapData, MapTile } from '../../src/domain/map/mapData';
import { projectBounds, UNITS_PER_DEGREE, WORLD_BOUNDS } from '../../src/domain/map/projection';
import { clipMapLines } from './clipMapLines';
import { formatPath } from './formatPath';
import { generalizeMapLines } from './generalizeMapLines';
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
  pointSpacing: 0.32 * UNITS_PER_DEGREE,
};
const FINE_LEVEL: DetailLevel = {
  bounds: projectBounds({ west: 52, south: 0, east: 155, north: 65 }),
  tileSize: 8 * UNITS_PER_DEGREE,
  pointSpacing: 0.07 * UNITS_PER_DEGREE,
};
/** Neighbouring tiles overlap, or antialiasing would show a seam between them. */
const TILE_OVERLAP = 4;

export function buildMapData(): MapData {
  const lines = readNaturalEarth();
  return {
    overviewLand: formatPath(clipMapLines(generalizeMapLines(lines, OVERVIEW_POINT_SPACING), WORLD_BOUNDS).land),
    coarseTiles: buildTiles(lines, COARSE_LEVEL),
    fineTiles: buildTiles(lines, FINE_LEVEL),
  };
}

function buildTiles(lines: MapLines, { bounds, tileSize, pointSpacing }: DetailLevel): MapTile[] {
  const levelLines = generalizeMapLines(lines, pointSpacing);
  const tiles: MapTile[] = [];
  for (let top = Math.round(bounds.top); top < bounds.bottom; top += tileSize) {
    const rowBounds = { ...bounds, top, bottom: top + tileSize };
    // Clipping to the row first saves a pass over all of Eurasia for each tile.
    const rowLines = clipMapLines(levelLines, expandBox(rowBounds, 2 * TILE_OVERLAP));
    for (let left = Math.round(bounds.left); left < bounds.right; left += tileSize) {
      const tileBounds = expandBox({ ...rowBounds, left, right: left + tileSize }, TILE_OVERLAP);
      const { land, lakes, rivers } = clipMapLines(rowLines, tileBounds);
      tiles.push({ bounds: tileBounds, land: formatPath(land), lakes: formatPath(lakes), rivers: formatPath(rivers) });
    }
  }
  return tiles.filter(tile => tile.land !== '');
}
