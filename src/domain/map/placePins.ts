import type { CollisionGrid } from './CollisionGrid';
import { estimateTextWidth } from './estimateTextWidth';
import { createBox, expandBox, scalePoint, type Box } from './geometry';
import type { Stop } from './listStops';
import { UNITS_PER_DEGREE } from './projection';

/** The boxes are in points, relative to the position of the stop. */
export interface Pin {
  stop: Stop;
  text: string;
  box: Box;
  labelBox?: Box;
}

export const PIN_SIZE = 28;
export const PIN_FONT_SIZE = 12;
const LABEL_HEIGHT = 20;
const LABEL_PADDING = 10;
const LABEL_GAP = 3;

export const MAX_SPARSE_STOP_COUNT = 20;
const MIN_SPARSE_SCALE = 60 / UNITS_PER_DEGREE;
const CROWDED_PIN_GAP = 24;

const ORIGIN = { x: 0, y: 0 };
/** The stop's own position, then two rings around it. */
const PIN_OFFSETS = [
  ORIGIN,
  ...[22, 38].flatMap(radius =>
    Array.from({ length: 12 }, (_, index) =>
      scalePoint({ x: Math.cos((index * Math.PI) / 6), y: Math.sin((index * Math.PI) / 6) }, radius),
    ),
  ),
];

/**
 * Places pins and then their labels without overlap, and adds them to `grid`. A pin whose position is occupied moves
 * aside. On a crowded map it is omitted until the scale is larger. The latest stop always has a pin.
 */
export function placePins(stops: Stop[], scale: number, grid: CollisionGrid): Pin[] {
  const isCrowded = stops.length > MAX_SPARSE_STOP_COUNT && scale < MIN_SPARSE_SCALE;
  const offsets = isCrowded ? [ORIGIN] : PIN_OFFSETS;
  const gap = isCrowded ? CROWDED_PIN_GAP : 0;
  const pins: Pin[] = [];
  for (const stop of [...stops.filter(({ isLatest }) => isLatest), ...stops.filter(({ isLatest }) => !isLatest)]) {
    const anchor = scalePoint(stop.position, scale);
    const text = formatVisitNumbers(stop.visitNumbers);
    const width = Math.max(PIN_SIZE, 12 + 7.5 * text.length);
    const box = grid.reserveFirstFree(
      anchor,
      offsets.map(offset => createBox(offset, width, PIN_SIZE)),
      gap,
    );
    if (box) {
      pins.push({ stop, text, box });
    }
  }
  return pins.map(pin => ({
    ...pin,
    labelBox: grid.reserveFirstFree(scalePoint(pin.stop.position, scale), listLabelBoxes(pin), 1),
  }));
}

/** "3", "1·4", or the first number and the count of further visits: "1+2". */
function formatVisitNumbers(visitNumbers: number[]): string {
  return visitNumbers.length <= 2 ? visitNumbers.join('·') : `${visitNumbers[0]}+${visitNumbers.length - 1}`;
}

function listLabelBoxes({ stop, box }: Pin): Box[] {
  const width = estimateTextWidth(stop.city.nameEn, PIN_FONT_SIZE) + LABEL_PADDING;
  const { left, top, right, bottom } = expandBox(box, LABEL_GAP);
  const xs = { center: (left + right) / 2, right: right + width / 2, left: left - width / 2 };
  const ys = { center: (top + bottom) / 2, below: bottom + LABEL_HEIGHT / 2, above: top - LABEL_HEIGHT / 2 };
  const centers = [
    { x: xs.center, y: ys.below },
    { x: xs.center, y: ys.above },
    { x: xs.right, y: ys.center },
    { x: xs.left, y: ys.center },
  ];
  return centers.map(center => createBox(center, width, LABEL_HEIGHT));
}
