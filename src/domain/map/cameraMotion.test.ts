import { bundledCities } from '../../../test/support/bundledCities';
import { MAX_SCALE } from './camera';
import { panCamera, zoomCamera } from './cameraMotion';
import { getDistance, scalePoint } from './geometry';
import { CHINA_BOUNDS, projectLocation } from './projection';

const limits = { minScale: 0.03, center: { x: 200, y: 300 } };
const camera = { ...limits.center, scale: 0.1 };
const getMapPosition = ({ x, y, scale }, point) => scalePoint({ x: point.x - x, y: point.y - y }, 1 / scale);

it('keeps the position under the focus in place when it zooms', () => {
  const focus = { x: 80, y: 410 };

  const zoomedCamera = zoomCamera(camera, 2, focus, limits);

  expect(getDistance(getMapPosition(zoomedCamera, focus), getMapPosition(camera, focus))).toBeCloseTo(0);
});

it.each([
  [1000, MAX_SCALE],
  [0.001, limits.minScale],
])('limits a zoom by %d to the scale %d', (factor, expectedScale) => {
  expect(zoomCamera(camera, factor, limits.center, limits).scale).toBe(expectedScale);
});

it('can centre every city', () => {
  const unreachablePositions = bundledCities.map(projectLocation).filter(position => {
    const pannedCamera = panCamera(camera, scalePoint(position, -camera.scale), limits);
    return getDistance(getMapPosition(pannedCamera, limits.center), position) > 1;
  });

  expect(unreachablePositions).toEqual([]);
});

it('stops a pan at the edge of China', () => {
  const pannedCamera = panCamera(camera, { x: 100_000, y: 0 }, limits);

  expect(getMapPosition(pannedCamera, limits.center).x).toBeCloseTo(CHINA_BOUNDS.left);
});
