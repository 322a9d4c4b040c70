import { buildRoute, bundledCities } from '../../../test/support/bundledCities';
import { fitCamera, getVisibleBounds, MAX_SCALE } from './camera';
import { containsPoint } from './geometry';
import { projectLocation } from './projection';

const frame = { left: 0, top: 100, right: 390, bottom: 480 };
const listHiddenCities = (cities, camera) =>
  cities.filter(city => !containsPoint(getVisibleBounds(camera, frame), projectLocation(city)));

it('shows every city when there is no check-in', () => {
  expect(listHiddenCities(bundledCities, fitCamera([], frame))).toEqual([]);
});

it.each([[['sansha']], [['shanghai', 'beijing', 'xian']], [['kashgar', 'mohe', 'harbin', 'sanya', 'sansha']]])(
  'fits %j inside the frame',
  cityIds => {
    const route = buildRoute(...cityIds);

    expect(listHiddenCities(route, fitCamera(route.map(projectLocation), frame))).toEqual([]);
  },
);

it('leaves room to zoom in on neighbouring cities', () => {
  expect(fitCamera(buildRoute('macao', 'zhuhai').map(projectLocation), frame).scale).toBeLessThan(MAX_SCALE);
});

it('has a positive scale when the padding covers the whole view', () => {
  expect(fitCamera([], { ...frame, bottom: 50 }).scale).toBeGreaterThan(0);
});
