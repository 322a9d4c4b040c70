import type { City } from '../cities/city';
import type { Point } from './geometry';
import { projectLocation } from './projection';

/** A name that helps the user to read the map. */
export interface Place {
  id: string;
  kind: 'majorCity' | 'minorCity' | 'sea' | 'region';
  /** The name of a sea or region has line breaks. */
  name: string;
  position: Point;
}

/** The count of popular cities at the start of content/cities.tsv. */
const POPULAR_CITY_COUNT = 28;
/** Major on the map because no popular city is near them. */
const REMOTE_CITY_IDS = ['kashgar', 'urumqi', 'dunhuang', 'lanzhou', 'hohhot', 'shenyang', 'mohe'];

const AREAS = [
  { kind: 'sea', name: 'East China\nSea', lat: 28.2, lng: 126 },
  { kind: 'sea', name: 'South China\nSea', lat: 17.6, lng: 116 },
  { kind: 'sea', name: 'Yellow\nSea', lat: 35.2, lng: 123.6 },
  { kind: 'sea', name: 'Bay of\nBengal', lat: 16.5, lng: 88.5 },
  { kind: 'region', name: 'Gobi\nDesert', lat: 43.4, lng: 105 },
  { kind: 'region', name: 'Taklamakan\nDesert', lat: 38.9, lng: 83.5 },
  { kind: 'region', name: 'Tibetan\nPlateau', lat: 33.4, lng: 87 },
] as const;

/** The places in order of priority. `cities` has the popular ones first. */
export function listPlaces(cities: City[]): Place[] {
  const cityPlaces = cities.map((city, index): Place => ({
    id: city.id,
    kind: index < POPULAR_CITY_COUNT || REMOTE_CITY_IDS.includes(city.id) ? 'majorCity' : 'minorCity',
    name: city.nameEn,
    position: projectLocation(city),
  }));
  return [
    ...cityPlaces.filter(place => place.kind === 'majorCity'),
    ...AREAS.map(area => ({ id: area.name, kind: area.kind, name: area.name, position: projectLocation(area) })),
    ...cityPlaces.filter(place => place.kind === 'minorCity'),
  ];
}
