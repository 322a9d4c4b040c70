import { avoidShortLastLines } from './avoidShortLastLines';

it('shrinks nine characters onto one line instead of eight and one', () => {
  expect(avoidShortLastLines([{ text: '我对花生严重过敏。', scale: 1 }], 360, 44)).toBe(40);
});

it('keeps a size whose last line is long enough', () => {
  expect(avoidShortLastLines([{ text: '我对花生严重过敏。', scale: 1 }], 360, 70)).toBe(70);
});
