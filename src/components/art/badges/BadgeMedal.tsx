import { memo, useContext, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import type { BadgeId } from '../../../domain/badges/badge';
import { ColorSchemeContext } from '../../../theme/useColors';
import { CHARACTER_OUTLINES } from './characterOutlines';
import { getMedalFinish } from './getMedalFinish';
import { MEDAL_DESIGNS } from './medalDesigns';

interface BadgeMedalProps {
  badgeId: BadgeId;
  isUnlocked: boolean;
  size: number;
}

const ENAMEL_RADIUS = 38;
const GLOSS = 'M-40 6C-22-16 8-24 40-18V-40H-40Z';

/** Hidden from screen readers: the caller states the badge's name and whether it is unlocked. */
export const BadgeMedal = memo(function BadgeMedal({ badgeId, isUnlocked, size }: BadgeMedalProps) {
  const design = MEDAL_DESIGNS[badgeId];
  const finish = getMedalFinish(design, isUnlocked, useContext(ColorSchemeContext));
  const [highlight, midTone, shade] = finish.metal;
  const gradients = {
    rim: finish.metal,
    backPlate: [midTone, shade],
    bezel: [shade, midTone, highlight],
    enamel: finish.enamel,
  };
  const idPrefix = useId();
  const getUrl = (name: keyof typeof gradients | 'clip') => `url(#${idPrefix}${name})`;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -60 120 120">
        <Defs>
          {Object.entries(gradients).map(([name, colors]) => (
            <LinearGradient key={name} id={`${idPrefix}${name}`} x1="0.2" y1="0" x2="0.8" y2="1">
              {colors.map((color, index) => (
                <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
              ))}
            </LinearGradient>
          ))}
          <ClipPath id={`${idPrefix}clip`}>
            <Circle r={ENAMEL_RADIUS} />
          </ClipPath>
        </Defs>
        <G stroke={finish.edge} strokeWidth={0.6} strokeLinejoin="round">
          {design.backPlate !== undefined && <Path d={design.backPlate} fill={getUrl('backPlate')} />}
          <Path d={design.rim} fill={getUrl('rim')} />
          <Path d={design.rim} transform="scale(0.955)" fill="none" stroke={highlight} strokeOpacity={0.8} />
          {design.studs !== undefined && <Path d={design.studs} fill={finish.stud} />}
          <Circle r={ENAMEL_RADIUS + 3} fill={getUrl('bezel')} strokeOpacity={0.5} />
          <Circle r={ENAMEL_RADIUS} fill={getUrl('enamel')} />
        </G>
        <G clipPath={getUrl('clip')}>
          {design.inlay !== undefined && <Path d={design.inlay} fill={finish.ornament} fillOpacity={0.85} />}
          {design.wire !== undefined && (
            <Path d={design.wire} fill="none" stroke={finish.ornament} strokeOpacity={0.85} strokeWidth={0.9} />
          )}
          <Path d={GLOSS} fill="#FFFFFF" fillOpacity={finish.glossOpacity} />
        </G>
        <Path d={CHARACTER_OUTLINES[badgeId]} transform="translate(0.5 1)" fill={finish.characterShadow} />
        <Path d={CHARACTER_OUTLINES[badgeId]} fill={finish.character} />
      </Svg>
    </View>
  );
});
