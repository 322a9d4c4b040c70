import { buildRoute } from '../../../test/support/bundledCities';
import { listLegs } from './listLegs';
import { projectLocation } from './projection';

it('joins the cities in visit order', () => {
  const route = buildRoute('shanghai', 'beijing', 'xian');
  const [shanghai, beijing, xian] = route.map(projectLocation);

  expect(listLegs(route)).toMatchObject([
    { start: shanghai, end: beijing },
    { start: beijing, end: xian },
  ]);
});

it('has no leg between two days in one city', () => {
  expect(listLegs(buildRoute('beijing', 'beijing'))).toEqual([]);
});

it('lists a repeated move once', () => {
  expect(listLegs(buildRoute('shanghai', 'beijing', 'shanghai', 'beijing'))).toHaveLength(2);
});

it('bends a northward leg east of its return leg', () => {
  const [northward, southward] = listLegs(buildRoute('shanghai', 'beijing', 'shanghai'));

  expect(northward.control.x).toBeGreaterThan(southward.control.x);
});
