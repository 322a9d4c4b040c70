import { MAX_SCALE, type Camera } from './camera';
import type { Point } from './geometry';
import { CHINA_BOUNDS } from './projection';

// These functions run on the UI thread. A worklet is not hoisted, so each one stands above its callers.

export interface CameraLimits {
  minScale: number;
  /** The point of the view that always stays over `CHINA_BOUNDS`. */
  center: Point;
}

type Range = [min: number, max: number];

function clampValue(value: number, [min, max]: Range): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getPanRanges(scale: number, { center }: CameraLimits): { x: Range; y: Range } {
  'worklet';
  return {
    x: [center.x - CHINA_BOUNDS.right * scale, center.x - CHINA_BOUNDS.left * scale],
    y: [center.y - CHINA_BOUNDS.bottom * scale, center.y - CHINA_BOUNDS.top * scale],
  };
}

export function panCamera({ x, y, scale }: Camera, offset: Point, limits: CameraLimits): Camera {
  'worklet';
  const ranges = getPanRanges(scale, limits);
  return { x: clampValue(x + offset.x, ranges.x), y: clampValue(y + offset.y, ranges.y), scale };
}

/** Multiplies the scale by `factor`, and keeps the map position under the view's point `focus` in place. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, limits: CameraLimits): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, [limits.minScale, MAX_SCALE]);
  const growth = scale / camera.scale - 1;
  const offset = { x: (camera.x - focus.x) * growth, y: (camera.y - focus.y) * growth };
  return panCamera({ x: camera.x, y: camera.y, scale }, offset, limits);
}
