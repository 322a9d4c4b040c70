import { geoContains } from 'd3-geo';
import gcoord from 'gcoord';
import type { Coordinates, CoordinateSystem, LatLng } from '../address';
import { isNearChina, roundLatLng } from './latLng';

// Approximate outlines of the areas that gcoord shifts although their maps are not offset.
// Points are [longitude, latitude], clockwise as d3-geo requires.
// prettier-ignore
const UNSHIFTED_OUTLINES = [
  // Hong Kong
  [
    [113.82, 22.14], [113.85, 22.3], [113.87, 22.43], [113.95, 22.47], [114, 22.505], [114.057, 22.503],
    [114.062, 22.516], [114.075, 22.518], [114.088, 22.533], [114.1, 22.535], [114.113, 22.53], [114.12, 22.532],
    [114.135, 22.541], [114.15, 22.543], [114.163, 22.56], [114.2, 22.556], [114.225, 22.545], [114.29, 22.565],
    [114.43, 22.565], [114.45, 22.47], [114.51, 22.37], [114.51, 22.14], [113.82, 22.14],
  ],
  // Macao
  [
    [113.548, 22.11], [113.55, 22.145], [113.54, 22.155], [113.528, 22.175], [113.528, 22.185], [113.535, 22.203],
    [113.533, 22.213], [113.541, 22.213], [113.544, 22.2165], [113.551, 22.217], [113.563, 22.208],
    [113.582, 22.206], [113.61, 22.17], [113.61, 22.13], [113.58, 22.1], [113.548, 22.11],
  ],
  // Taiwan and Penghu
  [[119.2, 21.7], [119.2, 23.9], [121.2, 25.5], [122.2, 25.7], [122.2, 21.7], [119.2, 21.7]],
  // Kinmen
  [[118.2, 24.38], [118.21, 24.45], [118.3, 24.5], [118.4, 24.535], [118.48, 24.53], [118.49, 24.38], [118.2, 24.38]],
  // Matsu
  [[119.9, 25.93], [119.9, 26.25], [120.03, 26.29], [120.03, 25.93], [119.9, 25.93]],
];

const GCOORD_SYSTEMS = { gcj02: gcoord.GCJ02, wgs84: gcoord.WGS84 };

export function convertCoordinates(
  { lat, lng, coordinateSystem }: Coordinates,
  targetSystem: CoordinateSystem,
): LatLng {
  if (coordinateSystem === targetSystem || !hasMapOffset({ lat, lng })) {
    return { lat, lng };
  }
  const position = gcoord.transform<[number, number]>(
    [lng, lat],
    GCOORD_SYSTEMS[coordinateSystem],
    GCOORD_SYSTEMS[targetSystem],
  );
  return roundLatLng({ lat: position[1], lng: position[0] });
}

/** True where GCJ-02 differs from WGS-84. */
export function hasMapOffset({ lat, lng }: LatLng): boolean {
  return (
    isNearChina({ lat, lng }) &&
    !UNSHIFTED_OUTLINES.some(outline => geoContains({ type: 'Polygon', coordinates: [outline] }, [lng, lat]))
  );
}
