import type { Coordinates, CoordinateSystem } from './address';
import { roundLatLng } from './coordinates/latLng';
import { parseLatLng } from './coordinates/parseLatLng';
import { isShortLink, listLinks, parseMapLink } from './coordinates/parseMapLink';

export const MAX_COORDINATES_LENGTH = 2000;

export type CoordinatesFailure = 'shortLink' | 'linkWithoutCoordinates' | 'outOfRange' | 'unreadable';
export type CoordinatesResult = { status: 'parsed'; coordinates: Coordinates } | { status: CoordinatesFailure };

/** Reads typed coordinates, which are in `typedSystem`, or a map link, which determines its own system. */
export function parseCoordinates(text: string, typedSystem: CoordinateSystem = 'gcj02'): CoordinatesResult {
  if (text.length > MAX_COORDINATES_LENGTH) {
    return { status: 'unreadable' };
  }
  const [link] = listLinks(text);
  if (link === undefined) {
    const point = parseLatLng(text);
    return point === null ? { status: 'unreadable' } : checkRange({ ...point, coordinateSystem: typedSystem });
  }
  const coordinates = parseMapLink(link);
  if (coordinates === null) {
    return { status: isShortLink(link) ? 'shortLink' : 'linkWithoutCoordinates' };
  }
  return checkRange(coordinates);
}

function checkRange(coordinates: Coordinates): CoordinatesResult {
  return Math.abs(coordinates.lat) <= 90 && Math.abs(coordinates.lng) <= 180
    ? { status: 'parsed', coordinates: { ...coordinates, ...roundLatLng(coordinates) } }
    : { status: 'outOfRange' };
}
