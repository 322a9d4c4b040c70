import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Camera } from '../../../domain/map/camera';

const SETTLE_DELAY_MS = 80;

/** The value of `camera` when it was last at rest. React renders for this one, and never while the map moves. */
export function useSettledCamera(camera: DerivedValue<Camera>, initialCamera: Camera): Camera {
  const [settledCamera, setSettledCamera] = useState(initialCamera);
  const timeout = useRef<ReturnType<typeof setTimeout>>(undefined);

  const debounceUpdate = useCallback((latestCamera: Camera) => {
    clearTimeout(timeout.current);
    timeout.current = setTimeout(() => setSettledCamera(latestCamera), SETTLE_DELAY_MS);
  }, []);
  useEffect(() => () => clearTimeout(timeout.current), []);

  useAnimatedReaction(
    () => camera.get(),
    (current, previous) => {
      if (previous && (current.x !== previous.x || current.y !== previous.y || current.scale !== previous.scale)) {
        scheduleOnRN(debounceUpdate, current);
      }
    },
  );
  return settledCamera;
}
