import type { City } from '../cities/city';
import type { Point } from './geometry';
import { projectLocation } from './projection';

/** A city of the route, with all its check-ins. */
export interface Stop {
  city: City;
  position: Point;
  /** Ascending, and counted from 1 along the whole route. */
  visitNumbers: number[];
  isLatest: boolean;
}

/** Groups `route` by city, in order of first visit. */
export function listStops(route: City[]): Stop[] {
  const latestCityId = route.at(-1)?.id;
  const stopsByCityId = new Map<string, Stop>();
  route.forEach((city, index) => {
    const stop: Stop = stopsByCityId.get(city.id) ?? {
      city,
      position: projectLocation(city),
      visitNumbers: [],
      isLatest: city.id === latestCityId,
    };
    stop.visitNumbers.push(index + 1);
    stopsByCityId.set(city.id, stop);
  });
  return [...stopsByCityId.values()];
}
