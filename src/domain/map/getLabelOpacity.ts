import type { Box, Point } from './geometry';

/** The part of the view that nothing covers: `frame` without `controls`, which is in its bottom right corner. */
export interface ClearArea {
  frame: Box;
  controls: Box;
}

const FADE_DISTANCE = 8;

/** 1 for a label inside the clear area, and 0 when it reaches `FADE_DISTANCE` points out. `box` is relative to `anchor`. */
export function getLabelOpacity(anchor: Point, box: Box, { frame, controls }: ClearArea): number {
  'worklet';
  const right = anchor.x + box.right;
  const bottom = anchor.y + box.bottom;
  const overflow = Math.max(
    0,
    frame.left - (anchor.x + box.left),
    frame.top - (anchor.y + box.top),
    right - frame.right,
    bottom - frame.bottom,
    Math.min(right - controls.left, bottom - controls.top),
  );
  return Math.max(0, 1 - overflow / FADE_DISTANCE);
}
