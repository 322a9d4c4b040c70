import { useContext, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colorsByScheme } from '../../theme/colors';
import { ColorSchemeContext } from '../../theme/useColors';

// Each gradient is its top and bottom colour.
const PALETTES = {
  light: {
    sun: '#E9BE66',
    sky: [colorsByScheme.light.sky, '#14705F'],
    azurite: ['#62A8D2', '#1B7A70'],
    jade: ['#70D0AE', '#1B7A68'],
    foreground: ['#0B4F48', '#093F3A'],
  },
  dark: {
    sun: '#EAE3CD',
    sky: [colorsByScheme.dark.sky, '#0F3936'],
    azurite: ['#28597D', '#113D40'],
    jade: ['#217A66', '#11423A'],
    foreground: ['#0D302B', '#0C2522'],
  },
} as const;

// Back to front, in a 390 × 200 box.
const RIDGES = [
  {
    gradient: 'azurite',
    outline:
      'M110 200C150 165 170 122 202 122C216 122 222 134 229 130C242 122 246 66 263 66C276 66 283 106 294 106C310 106 314 34 335 34C354 34 360 104 372 104C379 104 381 80 390 78V200Z',
  },
  {
    gradient: 'jade',
    outline:
      'M150 200C185 180 198 128 218 128C236 128 243 156 258 156C278 156 282 88 300 88C316 88 321 140 335 140C348 140 354 110 371 110C379 110 385 117 390 125V200Z',
  },
  {
    gradient: 'foreground',
    outline:
      'M0 156C30 142 58 162 90 160S140 146 176 156S220 162 250 172S316 142 344 142C364 142 376 156 390 164V200H0Z',
  },
] as const;

/** The night or day landscape behind a header. It fills its parent, with the peaks along the bottom edge. */
export function MountainBackdrop() {
  const palette = PALETTES[useContext(ColorSchemeContext)];
  const idPrefix = useId();
  const renderGradient = (name: Exclude<keyof typeof palette, 'sun'>) => (
    <LinearGradient key={name} id={`${idPrefix}${name}`} x1="0" y1="0" x2="0" y2="1">
      <Stop offset="0" stopColor={palette[name][0]} />
      <Stop offset="1" stopColor={palette[name][1]} />
    </LinearGradient>
  );
  return (
    <View aria-hidden style={styles.sky}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>{renderGradient('sky')}</Defs>
        <Rect width={100} height={100} fill={`url(#${idPrefix}sky)`} />
      </Svg>
      <View style={styles.ridges}>
        <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="xMaxYMax meet">
          <Defs>{RIDGES.map(ridge => renderGradient(ridge.gradient))}</Defs>
          <Circle cx={300} cy={40} r={30} fill={palette.sun} />
          {RIDGES.map(({ gradient, outline }) => (
            <Path key={gradient} d={outline} fill={`url(#${idPrefix}${gradient})`} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { position: 'absolute', inset: 0, overflow: 'hidden' },
  ridges: { position: 'absolute', right: 0, bottom: -1, width: '100%', maxWidth: 480, aspectRatio: 390 / 200 },
});
