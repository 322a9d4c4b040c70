import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 50;

/** Calls `onSwipe` after a horizontal swipe: with 1 for the next item and −1 for the previous one. */
export function useSwipeGesture(onSwipe: (step: 1 | -1) => void): PanGesture {
  return usePanGesture({
    testID: 'swipe',
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onDeactivate: event => {
      if (!event.canceled && Math.abs(event.translationX) > MIN_SWIPE_DISTANCE) {
        onSwipe(event.translationX < 0 ? 1 : -1);
      }
    },
  });
}
