import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';
import { Text } from '../../../components/Text';
import type { Camera } from '../../../domain/map/camera';
import type { ClearArea } from '../../../domain/map/getLabelOpacity';
import { DOT_SIZE, PLACE_FONT_SIZE, PLACE_LINE_HEIGHT, type PlaceLabel } from '../../../domain/map/layOutMarkers';
import { MapAnchor } from './MapAnchor';
import { useMapPalette } from './useMapPalette';

interface PlaceMarkerProps {
  camera: DerivedValue<Camera>;
  label: PlaceLabel;
  clearArea: ClearArea;
}

export const PlaceMarker = memo(function PlaceMarker({ camera, label: { place, box }, clearArea }: PlaceMarkerProps) {
  const { cityText, seaText, regionText, pinOutline } = useMapPalette();
  const color = { majorCity: cityText, minorCity: cityText, sea: seaText, region: regionText }[place.kind];
  const isCity = place.kind === 'majorCity' || place.kind === 'minorCity';
  return (
    <MapAnchor camera={camera} position={place.position} box={box} clearArea={clearArea}>
      <Text
        variant={isCity ? 'tab' : 'heading'}
        align="center"
        allowFontScaling={false}
        style={[styles.name, { color }]}
      >
        {place.name}
      </Text>
      {isCity && <View style={[styles.dot, { borderColor: color, backgroundColor: pinOutline }]} />}
    </MapAnchor>
  );
});

const styles = StyleSheet.create({
  name: { fontSize: PLACE_FONT_SIZE, lineHeight: PLACE_LINE_HEIGHT, letterSpacing: 0 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 1.25 },
});
