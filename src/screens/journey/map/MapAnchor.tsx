import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import type { Camera } from '../../../domain/map/camera';
import type { Box, Point } from '../../../domain/map/geometry';
import { getLabelOpacity, type ClearArea } from '../../../domain/map/getLabelOpacity';

interface MapAnchorProps {
  camera: DerivedValue<Camera>;
  position: Point;
  /** In points, relative to `position`. */
  box: Box;
  /** When given, the view fades out as it leaves this area. */
  clearArea?: ClearArea;
  isInteractive?: boolean;
  children: ReactNode;
}

/** A view that follows a map position on the UI thread and keeps its size at every scale. */
export function MapAnchor({
  camera,
  position: { x, y },
  box,
  clearArea,
  isInteractive = false,
  children,
}: MapAnchorProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const current = camera.get();
    const anchor = { x: x * current.scale + current.x, y: y * current.scale + current.y };
    return {
      opacity: clearArea ? getLabelOpacity(anchor, box, clearArea) : 1,
      transform: [{ translateX: anchor.x }, { translateY: anchor.y }],
    };
  });
  const layout = { left: box.left, top: box.top, width: box.right - box.left, height: box.bottom - box.top };
  return (
    <Animated.View
      aria-hidden={!isInteractive}
      style={[styles.anchor, !isInteractive && styles.inert, layout, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
