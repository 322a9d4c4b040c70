import { createBox } from './geometry';
import { getLabelOpacity } from './getLabelOpacity';

const clearArea = {
  frame: { left: 0, top: 100, right: 390, bottom: 500 },
  controls: { left: 340, top: 350, right: 384, bottom: 490 },
};

it.each([
  ['in the clear area', { x: 360, y: 200 }, 1],
  ['under the title', { x: 200, y: 80 }, 0],
  ['cut by the edge of the screen', { x: 0, y: 200 }, 0],
  ['under the controls', { x: 340, y: 400 }, 0],
])('gives a label %s at %j the opacity %d', (_, anchor, expectedOpacity) => {
  expect(getLabelOpacity(anchor, createBox({ x: 0, y: 0 }, 40, 20), clearArea)).toBe(expectedOpacity);
});
