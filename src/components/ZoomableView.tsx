import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Size } from '../hooks/useLayoutSize';
import { useSwipeGesture } from '../hooks/useSwipeGesture';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 3;

interface ZoomableViewProps {
  size: Size;
  /** Called for a horizontal swipe while not zoomed: 1 for the next item, −1 for the previous one. */
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Centres `children`, with pinch, pan and double-tap zoom on the UI thread. */
export function ZoomableView({ size: { width, height }, onSwipe, children }: ZoomableViewProps) {
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });

  const setTransform = (x: number, y: number, scale: number) => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({ x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale });
  };
  // The content under the focal point stays there.
  const zoomAround = (focalX: number, focalY: number, targetScale: number) => {
    'worklet';
    const { x, y, scale } = transform.get();
    const nextScale = clamp(targetScale, 1, MAX_SCALE);
    const growth = nextScale / scale - 1;
    setTransform(x - (focalX - width / 2 - x) * growth, y - (focalY - height / 2 - y) * growth, nextScale);
  };

  const pinch = usePinchGesture({
    onUpdate: event => zoomAround(event.focalX, event.focalY, transform.get().scale * event.scaleChange),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: event => {
      const { x, y, scale } = transform.get();
      setTransform(x + event.changeX, y + event.changeY, scale);
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 16,
    onActivate: event => zoomAround(event.x, event.y, transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE),
  });
  const swipe = useSwipeGesture(step => transform.get().scale === 1 && onSwipe(step));
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap, swipe);
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { position: 'absolute', inset: 0, overflow: 'hidden' },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
