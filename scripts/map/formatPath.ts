import type { Point } from '../../src/domain/map/geometry';

/** Compact SVG path data: relative integer steps. */
export function formatPath(lines: Point[][]): string {
  return lines.map(formatLine).join('').replaceAll(' -', '-');
}

function formatLine(line: Point[]): string {
  const points = line.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) }));
  const steps = points.map(({ x, y }, index) => {
    const previous = points[index - 1];
    const separator = index === 1 ? 'l' : ' ';
    return previous ? `${separator}${x - previous.x} ${y - previous.y}` : `M${x} ${y}`;
  });
  return steps.join('');
}
