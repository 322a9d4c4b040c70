import { joinRecognizedLines } from './joinRecognizedLines';

const buildLine = (text, left, top) => ({ text, frame: { left, top, width: 80, height: 30 } });

it('puts each value after its label', () => {
  const lines = [
    buildLine('地址', 0, 2),
    buildLine('电话', 0, 50),
    buildLine('南京东路20号', 100, 0),
    buildLine('021-55500100', 100, 53),
  ];

  expect(joinRecognizedLines(lines)).toBe('地址 南京东路20号\n电话 021-55500100');
});
