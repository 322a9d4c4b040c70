import { Path, Rect } from 'react-native-svg';
import mapData from '../../../../generated/map.json';
import { hasOverlap, type Box } from '../../../domain/map/geometry';
import type { MapShapes, MapTile } from '../../../domain/map/mapData';
import { UNITS_PER_DEGREE } from '../../../domain/map/projection';
import { Land } from './Land';
import { Mountains } from './Mountains';
import { useMapPalette } from './useMapPalette';

/** A wider area has too many fine points to draw quickly, and can reach past the fine tiles. */
const MAX_FINE_WIDTH = 44 * UNITS_PER_DEGREE;

/** Sea, land, mountains, rivers and lakes inside `bounds`, with line widths for `scale`. */
export function Terrain({ bounds, scale }: { bounds: Box; scale: number }) {
  const palette = useMapPalette();
  const isFine = bounds.right - bounds.left <= MAX_FINE_WIDTH;
  const tiles: MapTile[] = (isFine ? mapData.fineTiles : mapData.coarseTiles).filter(tile =>
    hasOverlap(tile.bounds, bounds),
  );
  const joinPaths = (layer: keyof MapShapes) => tiles.map(tile => tile[layer]).join('');
  const land = joinPaths('land');
  return (
    <>
      <Rect
        x={bounds.left}
        y={bounds.top}
        width={bounds.right - bounds.left}
        height={bounds.bottom - bounds.top}
        fill={palette.sea}
      />
      {/* The coast is stroked below the land, which hides the strokes along the edges of tiles. */}
      <Path
        d={land}
        fill="none"
        stroke={palette.shallows}
        strokeWidth={(isFine ? 14 : 7) / scale}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <Path d={land} fill="none" stroke={palette.coast} strokeWidth={1.6 / scale} strokeLinejoin="bevel" />
      <Land outline={land} />
      <Mountains bounds={bounds} scale={scale} />
      <Path
        d={joinPaths('rivers')}
        fill="none"
        stroke={palette.river}
        strokeWidth={(isFine ? 1.2 : 0.7) / scale}
        strokeLinejoin="bevel"
      />
      <Path d={joinPaths('lakes')} fill={palette.sea} />
    </>
  );
}
