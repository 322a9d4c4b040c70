import { memo, useId } from 'react';
import { Defs, Path, RadialGradient, Stop } from 'react-native-svg';
import { projectLocation, UNITS_PER_DEGREE } from '../../../domain/map/projection';
import { useMapPalette } from './useMapPalette';

const DESERT_CENTER = projectLocation({ lat: 41, lng: 90 });
const GRADIENT_RADIUS = 34 * UNITS_PER_DEGREE;

/** Fills the path `outline` with a gradient from the dry north-west to the green coast. */
export const Land = memo(function Land({ outline }: { outline: string }) {
  const palette = useMapPalette();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          cx={DESERT_CENTER.x}
          cy={DESERT_CENTER.y}
          fx={DESERT_CENTER.x}
          fy={DESERT_CENTER.y}
          r={GRADIENT_RADIUS}
        >
          <Stop offset="0.2" stopColor={palette.desert} />
          <Stop offset="0.58" stopColor={palette.steppe} />
          <Stop offset="1" stopColor={palette.lowland} />
        </RadialGradient>
      </Defs>
      <Path d={outline} fill={`url(#${gradientId})`} />
    </>
  );
});
