import { getDistance, type Point } from './geometry';
import { projectLocation } from './projection';

/** A mountain symbol. `position` is in map units, and `size` is a factor near 1. */
export interface Peak {
  position: Point;
  size: number;
}

type Coordinates = [lng: number, lat: number];

// Approximate ridge lines, for illustration only.
const RIDGE_COORDINATES: Record<string, Coordinates[]> = {
  himalaya: [
    [74.5, 35.3],
    [79.5, 31],
    [86.9, 28.1],
    [95, 28.8],
  ],
  kunlun: [
    [77.5, 36.4],
    [88, 36.4],
    [99, 35.2],
  ],
  tianShan: [
    [75, 41.5],
    [81, 42.5],
    [90, 43],
  ],
  altai: [
    [87, 49.6],
    [96, 45.8],
  ],
  qilian: [
    [96, 39.2],
    [102, 37.5],
  ],
  hengduan: [
    [103.4, 33],
    [101.5, 30.2],
    [98.6, 28.2],
  ],
  qinling: [
    [105.5, 33.9],
    [112, 33.4],
  ],
  taihang: [
    [114, 39.4],
    [112.8, 35.8],
  ],
  greaterKhingan: [
    [122.6, 51.4],
    [120.6, 47],
    [117.6, 43.6],
  ],
  changbai: [
    [129.4, 43.6],
    [125.8, 41.5],
  ],
  wuling: [
    [110.2, 30],
    [107.6, 27],
  ],
  nanling: [
    [110.8, 25.5],
    [114.8, 24.9],
  ],
  wuyi: [
    [118.4, 28.8],
    [116.4, 26],
  ],
};

const RIDGES = Object.values(RIDGE_COORDINATES).map(ridge => ridge.map(([lng, lat]) => projectLocation({ lng, lat })));

/** Peaks about `spacing` map units apart along China's main mountain ranges. */
export function listPeaks(spacing: number): Peak[] {
  const positions = RIDGES.flatMap(ridge =>
    ridge.flatMap((end, index) => {
      const start = ridge[index - 1];
      return start ? sampleSegment(start, end, spacing) : [];
    }),
  );
  // The sines vary the peaks in a way that looks irregular and is the same on every render.
  return positions.map(({ x, y }, index) => ({
    position: { x: x + 0.12 * spacing * Math.sin(index * 1.7), y: y + 0.16 * spacing * Math.sin(index * 2.6) },
    size: 1 + 0.18 * Math.sin(index * 4.1),
  }));
}

function sampleSegment(start: Point, end: Point, spacing: number): Point[] {
  const count = Math.round(getDistance(start, end) / spacing);
  return Array.from({ length: count }, (_, index) => {
    const fraction = (index + 0.5) / count;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}
