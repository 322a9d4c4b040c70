import { buildRoute } from '../../../test/support/bundledCities';
import { getRouteDistanceKm } from './getRouteDistanceKm';

it.each([[[]], [['beijing']], [['beijing', 'beijing']]])('is 0 for the route %j', cityIds => {
  expect(getRouteDistanceKm(buildRoute(...cityIds))).toBeCloseTo(0);
});

it('measures about 1,070 km from Shanghai to Beijing', () => {
  expect(getRouteDistanceKm(buildRoute('shanghai', 'beijing'))).toBeCloseTo(1070, -1);
});

it('counts a return journey', () => {
  expect(getRouteDistanceKm(buildRoute('shanghai', 'beijing', 'shanghai'))).toBeCloseTo(2140, -1);
});
