import type { Frame } from '../recognizedPage';

// The next line of a column follows within this many boxes, in order of `top`.
const MAX_COLUMN_COUNT = 8;

/** How far rows descend for each pixel to the right in a tilted photo, from the lean of the left margins. */
export function estimateRowSlope(frames: Frame[]): number {
  const sortedFrames = [...frames].sort((first, second) => first.top - second.top);
  let totalShift = 0;
  let totalDescent = 0;
  sortedFrames.forEach(({ left, top, height }, index) => {
    const next = sortedFrames
      .slice(index + 1, index + 1 + MAX_COLUMN_COUNT)
      .find(frame => Math.abs(frame.left - left) < height / 3 && frame.top - top < height * 4);
    if (next) {
      totalShift += left - next.left;
      totalDescent += next.top - top;
    }
  });
  return totalDescent > 0 ? totalShift / totalDescent : 0;
}
