import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import type { Camera } from '../../../domain/map/camera';
import type { Box } from '../../../domain/map/geometry';

interface MapCanvasProps {
  camera: DerivedValue<Camera>;
  bounds: Box;
  /** The camera scale at which the drawing is pixel-sharp. */
  scale: number;
  /** SVG elements in map units. */
  children: ReactNode;
}

/**
 * Draws the map area `bounds`, and moves the drawing with `camera` on the UI thread. Android rasterises an Svg into a
 * bitmap of its view's size, so `bounds` at `scale` must stay near the size of the screen.
 */
export function MapCanvas({ camera, bounds, scale, children }: MapCanvasProps) {
  const width = bounds.right - bounds.left;
  const height = bounds.bottom - bounds.top;
  const mapToView = useAnimatedStyle(() => {
    const current = camera.get();
    return { transform: [{ translateX: current.x }, { translateY: current.y }, { scale: current.scale }] };
  });
  // Not part of the animated style: it must change in the same commit as the drawing, or the map jumps for a frame.
  const drawingToMap = { transform: [{ translateX: bounds.left }, { translateY: bounds.top }, { scale: 1 / scale }] };
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return (
    <Animated.View aria-hidden style={[styles.layer, size, mapToView]}>
      <View style={[styles.layer, size, drawingToMap]}>
        <Svg {...size} viewBox={`${bounds.left} ${bounds.top} ${size.width / scale} ${size.height / scale}`}>
          {children}
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, transformOrigin: 'left top', pointerEvents: 'none' },
});
