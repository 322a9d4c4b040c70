import type { Box } from './geometry';

/** SVG path data in map units. */
export interface MapShapes {
  land: string;
  lakes: string;
  rivers: string;
}

export interface MapTile extends MapShapes {
  bounds: Box;
}

/** The format of generated/map.json. */
export interface MapData {
  /** All land in few points. */
  overviewLand: string;
  coarseTiles: MapTile[];
  /** China and its surroundings only. */
  fineTiles: MapTile[];
}
