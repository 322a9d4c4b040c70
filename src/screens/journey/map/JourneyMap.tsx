import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import mapData from '../../../../generated/map.json';
import type { City } from '../../../domain/cities/city';
import { fitCamera, getVisibleBounds, MAX_SCALE } from '../../../domain/map/camera';
import { containsPoint, expandBox, getCenter } from '../../../domain/map/geometry';
import { layOutMarkers } from '../../../domain/map/layOutMarkers';
import { listLegs } from '../../../domain/map/listLegs';
import { listPlaces } from '../../../domain/map/listPlaces';
import { listStops } from '../../../domain/map/listStops';
import { MAX_SPARSE_STOP_COUNT } from '../../../domain/map/placePins';
import { UNITS_PER_DEGREE, WORLD_BOUNDS } from '../../../domain/map/projection';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { Land } from './Land';
import { MapCanvas } from './MapCanvas';
import { getControlsBox, MapControls } from './MapControls';
import { PinMarker } from './PinMarker';
import { PlaceMarker } from './PlaceMarker';
import { RouteLine } from './RouteLine';
import { Terrain } from './Terrain';
import { useMapCamera } from './useMapCamera';
import { useMapPalette } from './useMapPalette';
import { useSettledCamera } from './useSettledCamera';

interface JourneyMapProps {
  /** The city of each check-in, in visit order. */
  route: City[];
  /** All cities, the popular ones first. */
  referenceCities: City[];
  /** The heights that other views cover. The map extends below them, and fits the route between them. */
  padding: { top: number; bottom: number };
  onPressCity: (cityId: string) => void;
}

/** How far the sharp drawing extends past the view, in points. A longer drag shows the overview until it rests. */
const OVERSCAN = 140;
const OVERVIEW_SCALE = 3 / UNITS_PER_DEGREE;

export function JourneyMap({ route, referenceCities, padding, onPressCity }: JourneyMapProps) {
  const palette = useMapPalette();
  const { size, onLayout } = useLayoutSize();
  const stops = useMemo(() => listStops(route), [route]);
  const legs = useMemo(() => listLegs(route), [route]);
  const places = useMemo(() => listPlaces(referenceCities), [referenceCities]);

  const frame = useMemo(
    () => ({ left: 0, top: padding.top, right: size.width, bottom: size.height - padding.bottom }),
    [padding.top, padding.bottom, size.width, size.height],
  );
  const clearArea = useMemo(() => ({ frame, controls: getControlsBox(frame) }), [frame]);
  const homeCamera = fitCamera(
    stops.map(stop => stop.position),
    frame,
  );
  const minScale = Math.min(homeCamera.scale, fitCamera([], frame).scale);
  const { camera, gesture, recenter, zoomIn, zoomOut } = useMapCamera(homeCamera, {
    minScale,
    center: getCenter(frame),
  });

  const settledCamera = useSettledCamera(camera, homeCamera);
  const { scale } = settledCamera;
  const drawnBox = expandBox({ ...frame, top: 0, bottom: Math.max(frame.bottom, size.height - OVERSCAN) }, OVERSCAN);
  const bounds = getVisibleBounds(settledCamera, drawnBox);
  const { pins, labels } = useMemo(() => layOutMarkers(stops, legs, places, scale), [stops, legs, places, scale]);
  // Each marker is an animated view, so those far outside the view are not mounted. A short route keeps all its pins.
  const mountedLabels = labels.filter(label => containsPoint(bounds, label.place.position));
  const mountedPins = pins.filter(
    pin => stops.length <= MAX_SPARSE_STOP_COUNT || containsPoint(bounds, pin.stop.position),
  );

  return (
    <View onLayout={onLayout} style={[styles.map, { backgroundColor: palette.sea }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.gestureArea}>
          <MapCanvas camera={camera} bounds={WORLD_BOUNDS} scale={OVERVIEW_SCALE}>
            <Land outline={mapData.overviewLand} />
          </MapCanvas>
          <MapCanvas camera={camera} bounds={bounds} scale={scale}>
            <Terrain bounds={bounds} scale={scale} />
            <RouteLine legs={legs} stops={stops} pins={pins} scale={scale} />
          </MapCanvas>
          {mountedLabels.map(label => (
            <PlaceMarker key={label.place.id} camera={camera} label={label} clearArea={clearArea} />
          ))}
          {mountedPins.map(pin => (
            <PinMarker key={pin.stop.city.id} camera={camera} pin={pin} onPress={onPressCity} />
          ))}
        </View>
      </GestureDetector>
      <MapControls
        box={clearArea.controls}
        canZoomIn={scale < MAX_SCALE}
        canZoomOut={scale > minScale}
        onZoomIn={zoomIn}
        onZoomOut={zoomOut}
        onRecenter={recenter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  gestureArea: { flex: 1 },
});
