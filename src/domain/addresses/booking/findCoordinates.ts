import type { Coordinates } from '../address';
import { isNearChina } from '../coordinates/latLng';
import { listLinks, removeLinks } from '../coordinates/parseMapLink';
import { parseCoordinates } from '../parseCoordinates';

// Prices and dotted booking numbers have at most three digits after a dot.
const PRECISE_ANGLE = /\d[.,]\d{4}|\d ?°/;
const DECIMAL_PAIRS = /\b\d{2,3}\.\d{4,20}[ ,]{1,3}\d{2,3}\.\d{4,20}/g;

/** Finds a point in China in a map link, on one or two lines of its own, or inside a sentence. */
export function findCoordinates(bookingText: string): Coordinates | null {
  const text = removeLinks(bookingText);
  const lines = text.split('\n');
  const candidates = [
    ...listLinks(bookingText),
    ...lines.flatMap((line, index) => (PRECISE_ANGLE.test(line) ? [line, `${line} ${lines[index + 1] ?? ''}`] : [])),
    ...(text.match(DECIMAL_PAIRS) ?? []),
  ];
  const typedSystem = /\bGPS\b|\bWGS/i.test(text) ? 'wgs84' : 'gcj02';
  for (const candidate of candidates) {
    const result = parseCoordinates(candidate, typedSystem);
    if (result.status === 'parsed' && isNearChina(result.coordinates)) {
      return result.coordinates;
    }
  }
  return null;
}
