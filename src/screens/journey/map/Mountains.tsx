import { Path } from 'react-native-svg';
import { containsPoint, type Box } from '../../../domain/map/geometry';
import { listPeaks } from '../../../domain/map/listPeaks';
import { UNITS_PER_DEGREE } from '../../../domain/map/projection';
import { useMapPalette } from './useMapPalette';

// A start point and cubic Bézier segments, as x and y pairs, in a symbol that is 24 wide.
const SILHOUETTE = [
  -12, 5, -7, 2, -5, -8, -2.5, -8, 0, -8, 1, -2, 3, -1, 4, -1.5, 4.6, -3.5, 6, -3.5, 8, -3.5, 9, 3, 12, 5,
];
const SHADED_SLOPE = [-2.5, -8, 0, -8, 1, -2, 3, -1, 4, 2, 5, 4, 7, 5, 4, 5, 2, 5, 0, 5, -3, 1, -1, -3, -2.5, -8];
const SYMBOL_SPACING = 25;

/** Mountain symbols, which grow more slowly than the map and so multiply as it zooms in. */
export function Mountains({ bounds, scale }: { bounds: Box; scale: number }) {
  const palette = useMapPalette();
  const symbolScale = (0.34 * (scale * UNITS_PER_DEGREE) ** 0.36) / scale;
  const peaks = listPeaks(SYMBOL_SPACING * symbolScale).filter(peak => containsPoint(bounds, peak.position));
  const formatSymbols = (shape: number[]) =>
    peaks
      .map(({ position, size }) => {
        const values = shape.map((value, index) =>
          Math.round(value * size * symbolScale + (index % 2 === 0 ? position.x : position.y)),
        );
        return `M${values.slice(0, 2).join(' ')}C${values.slice(2).join(' ')}Z`;
      })
      .join('');
  return (
    <>
      <Path d={formatSymbols(SILHOUETTE)} fill={palette.peakLight} />
      <Path d={formatSymbols(SHADED_SLOPE)} fill={palette.peakShade} />
    </>
  );
}
