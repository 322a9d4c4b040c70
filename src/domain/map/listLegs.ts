import type { City } from '../cities/city';
import type { Point } from './geometry';
import { projectLocation } from './projection';

/** A quadratic Bézier curve in map units. */
export interface Leg {
  start: Point;
  control: Point;
  end: Point;
}

/** Earlier legs are drawn faintly, or a long journey would hide the map. */
export const RECENT_LEG_COUNT = 20;
/** The control point's distance from the straight line, as a fraction of the line's length. */
const CURVATURE = 0.2;

/**
 * One leg for each distinct move between two cities, the most recently travelled last. A leg bends to the
 * traveller's right, so a return journey does not cover the outward one.
 */
export function listLegs(route: City[]): Leg[] {
  const legsByKey = new Map<string, Leg>();
  route.forEach((city, index) => {
    const previousCity = route[index - 1];
    if (previousCity && previousCity.id !== city.id) {
      const key = `${previousCity.id} ${city.id}`;
      legsByKey.delete(key);
      legsByKey.set(key, createLeg(projectLocation(previousCity), projectLocation(city)));
    }
  });
  return [...legsByKey.values()];
}

/** The point of the curve at `progress`, from 0 to 1. */
export function getLegPoint({ start, control, end }: Leg, progress: number): Point {
  const interpolateAxis = (axis: keyof Point) =>
    (1 - progress) ** 2 * start[axis] + 2 * (1 - progress) * progress * control[axis] + progress ** 2 * end[axis];
  return { x: interpolateAxis('x'), y: interpolateAxis('y') };
}

function createLeg(start: Point, end: Point): Leg {
  const control = {
    x: (start.x + end.x) / 2 - (end.y - start.y) * CURVATURE,
    y: (start.y + end.y) / 2 + (end.x - start.x) * CURVATURE,
  };
  return { start, control, end };
}
