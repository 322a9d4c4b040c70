import { describeAirQuality } from './describeAirQuality';

it.each([
  [50, 'Good', 'Moderate'],
  [100, 'Moderate', 'Unhealthy for sensitive groups'],
  [150, 'Unhealthy for sensitive groups', 'Unhealthy'],
  [200, 'Unhealthy', 'Very unhealthy'],
  [300, 'Very unhealthy', 'Hazardous'],
])('changes after %i from %s to %s', (aqi, name, nextName) => {
  expect([aqi, aqi + 1].map(value => describeAirQuality(value).name)).toEqual([name, nextName]);
});

it.each([
  [0, 0],
  [75, 0.25],
  [250, 0.75],
  [900, 1],
])('positions %i at %d of the scale', (aqi, expected) => {
  expect(describeAirQuality(aqi).scaleFraction).toBe(expected);
});
