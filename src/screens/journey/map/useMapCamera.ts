import { useCallback, useEffect } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures, useTapGesture } from 'react-native-gesture-handler';
import { Easing, useDerivedValue, useSharedValue, withDecay, withTiming } from 'react-native-reanimated';
import type { Camera } from '../../../domain/map/camera';
import { getPanRanges, panCamera, zoomCamera, type CameraLimits } from '../../../domain/map/cameraMotion';

const ZOOM_STEP = 2;
const DECELERATION = 0.99;
const TIMING = { duration: 280, easing: Easing.out(Easing.cubic) };

/** A camera that gestures move on the UI thread. It returns to `homeCamera` whenever that one's values change. */
export function useMapCamera(homeCamera: Camera, limits: CameraLimits) {
  const x = useSharedValue(homeCamera.x);
  const y = useSharedValue(homeCamera.y);
  const scale = useSharedValue(homeCamera.scale);
  const camera = useDerivedValue(() => ({ x: x.get(), y: y.get(), scale: scale.get() }));

  // Pan and pinch both update within one frame, and `camera` is derived only once a frame.
  const readCamera = (): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };
  const setCamera = (target: Camera) => {
    'worklet';
    x.set(target.x);
    y.set(target.y);
    scale.set(target.scale);
  };
  const animateCamera = useCallback(
    (target: Camera) => {
      'worklet';
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
      scale.set(withTiming(target.scale, TIMING));
    },
    [x, y, scale],
  );

  const recenter = useCallback(
    () => animateCamera({ x: homeCamera.x, y: homeCamera.y, scale: homeCamera.scale }),
    [animateCamera, homeCamera.x, homeCamera.y, homeCamera.scale],
  );
  useEffect(recenter, [recenter]);

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      setCamera(panCamera(readCamera(), { x: changeX, y: changeY }, limits));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      const ranges = getPanRanges(scale.get(), limits);
      x.set(withDecay({ velocity: velocityX, clamp: ranges.x, deceleration: DECELERATION }));
      y.set(withDecay({ velocity: velocityY, clamp: ranges.y, deceleration: DECELERATION }));
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      setCamera(zoomCamera(readCamera(), scaleChange, { x: focalX, y: focalY }, limits));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: event => {
      'worklet';
      animateCamera(zoomCamera(readCamera(), ZOOM_STEP, event, limits));
    },
  });

  return {
    camera,
    gesture: useSimultaneousGestures(pan, pinch, doubleTap),
    recenter,
    zoomIn: () => animateCamera(zoomCamera(readCamera(), ZOOM_STEP, limits.center, limits)),
    zoomOut: () => animateCamera(zoomCamera(readCamera(), 1 / ZOOM_STEP, limits.center, limits)),
  };
}
