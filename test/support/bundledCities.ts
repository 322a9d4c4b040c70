import { buildCities } from '../../scripts/content/buildCities';

export const bundledCities = buildCities('content');

export function buildRoute(...cityIds: string[]) {
  return cityIds.flatMap(cityId => bundledCities.filter(city => city.id === cityId));
}

/** Visits every city before it repeats one. */
export function buildLongRoute(checkInCount: number) {
  return Array.from({ length: checkInCount }, (_, index) => bundledCities[index % bundledCities.length]);
}
