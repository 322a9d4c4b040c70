import { expandBox, getBoundingBox, getCenter, type Box, type Point } from './geometry';
import { CHINA_BOUNDS, UNITS_PER_DEGREE } from './projection';

/** A map position `p` appears at `p * scale + (x, y)` in the view, in points. */
export interface Camera extends Point {
  scale: number;
}

export const MAX_SCALE = 160 / UNITS_PER_DEGREE;
/** A short route opens with enough of its surroundings to be recognised. */
const MIN_FIT_SPAN = 2.5 * UNITS_PER_DEGREE;
const SINGLE_CITY_MARGIN = 5 * UNITS_PER_DEGREE;
/** Room, in points, for the outermost pins and their labels, and on the right for the map's buttons. */
const FIT_MARGIN = { left: 46, top: 36, right: 94, bottom: 52 };
const CHINA_MARGIN = 8;
/** Keeps the scale positive when large text leaves the map next to no room. */
const MIN_FRAME_SIZE = 90;

/** The camera that shows all of `positions` inside the part `frame` of the view, or China when there are none. */
export function fitCamera(positions: Point[], frame: Box): Camera {
  if (positions.length === 0) {
    return fitBounds(CHINA_BOUNDS, expandBox(frame, -CHINA_MARGIN));
  }
  const bounds = getBoundingBox(positions);
  const isSingleCity = bounds.left === bounds.right && bounds.top === bounds.bottom;
  return fitBounds(isSingleCity ? expandBox(bounds, SINGLE_CITY_MARGIN) : bounds, {
    left: frame.left + FIT_MARGIN.left,
    top: frame.top + FIT_MARGIN.top,
    right: frame.right - FIT_MARGIN.right,
    bottom: frame.bottom - FIT_MARGIN.bottom,
  });
}

/** The map area that `camera` shows in the part `box` of the view. */
export function getVisibleBounds({ x, y, scale }: Camera, box: Box): Box {
  return {
    left: (box.left - x) / scale,
    top: (box.top - y) / scale,
    right: (box.right - x) / scale,
    bottom: (box.bottom - y) / scale,
  };
}

function fitBounds(bounds: Box, frame: Box): Camera {
  const scale = Math.min(
    Math.max(frame.right - frame.left, MIN_FRAME_SIZE) / Math.max(bounds.right - bounds.left, MIN_FIT_SPAN),
    Math.max(frame.bottom - frame.top, MIN_FRAME_SIZE) / Math.max(bounds.bottom - bounds.top, MIN_FIT_SPAN),
  );
  const mapCenter = getCenter(bounds);
  const frameCenter = getCenter(frame);
  return { x: frameCenter.x - mapCenter.x * scale, y: frameCenter.y - mapCenter.y * scale, scale };
}
