import { buildCities } from './buildCities';
import { buildDestinations } from './buildDestinations';

const cityIds = buildCities('content').map(city => city.id);

it('has a destination in each of the 25 most visited cities', () => {
  const destinations = buildDestinations('content', cityIds);

  expect(destinations.map(destination => destination.cityId)).toEqual(expect.arrayContaining(cityIds.slice(0, 25)));
});

it('names the line of a destination whose city is unknown', () => {
  expect(() => buildDestinations('content', ['shanghai'])).toThrow('destinations.tsv:2: unknown city "beijing"');
});
