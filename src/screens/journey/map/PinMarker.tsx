import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Camera } from '../../../domain/map/camera';
import { expandBox } from '../../../domain/map/geometry';
import { PIN_FONT_SIZE, PIN_SIZE, type Pin } from '../../../domain/map/placePins';
import { MIN_TOUCH_SIZE, radii } from '../../../theme/spacing';
import { useColors } from '../../../theme/useColors';
import { MapAnchor } from './MapAnchor';
import { useMapPalette } from './useMapPalette';

interface PinMarkerProps {
  camera: DerivedValue<Camera>;
  pin: Pin;
  onPress: (cityId: string) => void;
}

const TOUCH_MARGIN = (MIN_TOUCH_SIZE - PIN_SIZE) / 2;

export const PinMarker = memo(function PinMarker({
  camera,
  pin: { stop, text, box, labelBox },
  onPress,
}: PinMarkerProps) {
  const { city, position, visitNumbers, isLatest } = stop;
  const colors = useColors();
  const palette = useMapPalette();
  const isRepeated = visitNumbers.length > 1;
  const discColors = {
    backgroundColor: colors.primary,
    borderColor: palette.pinOutline,
    boxShadow: `0 2px 5px ${palette.pinShadow}`,
  };
  return (
    <>
      <MapAnchor camera={camera} position={position} box={expandBox(box, TOUCH_MARGIN)} isInteractive>
        <Touchable
          aria-label={`${isRepeated ? 'Pins' : 'Pin'} ${visitNumbers.join(', ')}: ${city.nameEn}`}
          onPress={() => onPress(city.id)}
          style={styles.target}
        >
          {isLatest && <View style={[styles.halo, { backgroundColor: palette.latestPinHalo }]} />}
          {isRepeated && <View style={[styles.disc, discColors, styles.lowerDisc]} />}
          <View style={[styles.disc, discColors, isLatest && { backgroundColor: colors.accent }]}>
            <Text
              variant="tag"
              color="onPrimary"
              allowFontScaling={false}
              style={[styles.text, isLatest && { color: palette.latestPinText }]}
            >
              {text}
            </Text>
          </View>
        </Touchable>
      </MapAnchor>
      {labelBox && (
        <MapAnchor camera={camera} position={position} box={labelBox}>
          <View
            style={[styles.label, { backgroundColor: palette.pinOutline, boxShadow: `0 1px 3px ${palette.pinShadow}` }]}
          >
            <Text variant="tag" allowFontScaling={false} numberOfLines={1} style={styles.text}>
              {city.nameEn}
            </Text>
          </View>
        </MapAnchor>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  target: { position: 'absolute', inset: 0 },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill },
  disc: {
    position: 'absolute',
    inset: TOUCH_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
  },
  lowerDisc: { transform: [{ translateX: 3 }, { translateY: -5 }] },
  label: { flex: 1, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  text: { fontSize: PIN_FONT_SIZE },
});
