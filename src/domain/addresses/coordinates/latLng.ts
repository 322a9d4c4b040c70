import type { LatLng } from '../address';

/** True inside China's bounding box, where every longitude is greater than every latitude. */
export function isNearChina({ lat, lng }: LatLng): boolean {
  return lat >= 15 && lat <= 54 && lng >= 73 && lng <= 136;
}

/** Six decimal places are about 0.1 m. */
export function roundLatLng({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) };
}
