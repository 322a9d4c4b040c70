import { CollisionGrid } from './CollisionGrid';
import { estimateTextWidth } from './estimateTextWidth';
import { createBox, getDistance, scalePoint, type Box, type Point } from './geometry';
import { getLegPoint, RECENT_LEG_COUNT, type Leg } from './listLegs';
import type { Place } from './listPlaces';
import type { Stop } from './listStops';
import { placePins, type Pin } from './placePins';
import { UNITS_PER_DEGREE } from './projection';

export interface PlaceLabel {
  place: Place;
  /** In points, relative to the position of the place. A city's box has its name above its dot. */
  box: Box;
}

export const PLACE_FONT_SIZE = 11;
export const PLACE_LINE_HEIGHT = 14;
export const DOT_SIZE = 6;

/** The free space, in points, that a label needs around it. */
const GAPS: Record<Place['kind'], number> = { majorCity: 6, minorCity: 30, sea: 2, region: 2 };
/** In points: less than the height of a label with its gaps, so that no leg crosses a label between two samples. */
const LEG_SAMPLE_SPACING = 20;
const MIN_MINOR_CITY_SCALE = 34 / UNITS_PER_DEGREE;

/**
 * Chooses the pins and labels that fit at `scale` without overlap, and keeps places off the route.
 * `places` is in order of priority. The result does not depend on the camera's position,
 * so nothing jumps after a pan.
 */
export function layOutMarkers(
  stops: Stop[],
  legs: Leg[],
  places: Place[],
  scale: number,
): { pins: Pin[]; labels: PlaceLabel[] } {
  const grid = new CollisionGrid();
  const pins = placePins(stops, scale, grid);
  const routePoints = [
    ...stops.map(stop => stop.position),
    ...legs.slice(-RECENT_LEG_COUNT).flatMap(leg => sampleLeg(leg, scale)),
  ];
  routePoints.forEach(point => grid.addBox(createBox(scalePoint(point, scale), 0, 0)));
  const visitedCityIds = new Set(stops.map(stop => stop.city.id));
  const labels = places
    .filter(place => !visitedCityIds.has(place.id) && (place.kind !== 'minorCity' || scale >= MIN_MINOR_CITY_SCALE))
    .flatMap(place => {
      const box = grid.reserveFirstFree(scalePoint(place.position, scale), [getLabelBox(place)], GAPS[place.kind]);
      return box ? [{ place, box }] : [];
    });
  return { pins, labels };
}

function sampleLeg(leg: Leg, scale: number): Point[] {
  const count = Math.ceil((getDistance(leg.start, leg.end) * scale) / LEG_SAMPLE_SPACING);
  return Array.from({ length: count }, (_, index) => getLegPoint(leg, index / count));
}

function getLabelBox({ kind, name }: Place): Box {
  const lines = name.split('\n');
  const width = Math.max(...lines.map(line => estimateTextWidth(line, PLACE_FONT_SIZE)));
  return kind === 'sea' || kind === 'region'
    ? createBox({ x: 0, y: 0 }, width, lines.length * PLACE_LINE_HEIGHT)
    : createBox({ x: 0, y: -PLACE_LINE_HEIGHT / 2 }, width, PLACE_LINE_HEIGHT + DOT_SIZE);
}
