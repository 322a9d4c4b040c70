import fc from 'fast-check';
import { buildLongRoute, buildRoute, bundledCities } from '../../../test/support/bundledCities';
import { MAX_SCALE } from './camera';
import { hasOverlap, scalePoint, translateBox } from './geometry';
import { layOutMarkers } from './layOutMarkers';
import { listLegs } from './listLegs';
import { listPlaces } from './listPlaces';
import { listStops } from './listStops';

const CHINA_SCALE = 0.03;
const places = listPlaces(bundledCities);
const layOutRoute = (route, scale) => layOutMarkers(listStops(route), listLegs(route), places, scale);
const listLabelIds = (route, scale) => layOutRoute(route, scale).labels.map(label => label.place.id);

it('never overlaps two markers', () => {
  const routes = fc.array(fc.constantFrom(...bundledCities), { maxLength: 60, size: 'max' });
  const scales = fc.integer({ min: 2, max: 80 }).map(percent => percent / 100);
  fc.assert(
    fc.property(routes, scales, (route, scale) => {
      const { pins, labels } = layOutRoute(route, scale);

      const boxes = [
        ...pins.flatMap(pin =>
          [pin.box, pin.labelBox].filter(Boolean).map(box => translateBox(box, scalePoint(pin.stop.position, scale))),
        ),
        ...labels.map(label => translateBox(label.box, scalePoint(label.place.position, scale))),
      ];
      expect(boxes.filter((box, index) => boxes.slice(0, index).some(other => hasOverlap(box, other)))).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('gives neighbouring cities a pin each when all of China is shown', () => {
  expect(
    layOutRoute(buildRoute('hong-kong', 'shenzhen', 'macao', 'zhuhai', 'guangzhou'), CHINA_SCALE).pins,
  ).toHaveLength(5);
});

it('keeps the pin of the latest check-in on a crowded map', () => {
  const { pins } = layOutRoute(buildLongRoute(500), CHINA_SCALE);

  expect(pins.flatMap(pin => pin.stop.visitNumbers)).toContain(500);
});

it('gives every visited city a pin at the maximum scale', () => {
  expect(layOutRoute(buildLongRoute(500), MAX_SCALE).pins).toHaveLength(bundledCities.length);
});

it('labels more places at a larger scale', () => {
  expect(listLabelIds([], 0.3).length).toBeGreaterThan(listLabelIds([], CHINA_SCALE).length);
});

it('has no reference label for a visited city', () => {
  expect(listLabelIds(buildRoute('beijing'), MAX_SCALE)).not.toContain('beijing');
});

it('omits a label that the route would cross', () => {
  expect(listLabelIds(buildRoute('shanghai', 'beijing'), 0.1)).not.toContain('qingdao');
});
