import { geoLength } from 'd3-geo';
import type { City } from '../cities/city';

const MEAN_EARTH_RADIUS_KM = 6371;

/** The sum of the great-circle distances between consecutive cities of `route`, not rounded. */
export function getRouteDistanceKm(route: City[]): number {
  return MEAN_EARTH_RADIUS_KM * geoLength({ type: 'LineString', coordinates: route.map(city => [city.lng, city.lat]) });
}
