import { expandBox, hasOverlap, translateBox, type Box, type Point } from './geometry';

const CELL_SIZE = 64;
/** Larger than the count of rows at the maximum scale, so that each cell has its own key. */
const COLUMN_STRIDE = 1024;

/** A spatial hash of the boxes, in points, that markers already occupy. */
export class CollisionGrid {
  private readonly boxesByCell = new Map<number, Box[]>();

  /** Adds and returns the first of `candidates`, which are relative to `anchor`, with `gap` free on every side. */
  reserveFirstFree(anchor: Point, candidates: Box[], gap: number): Box | undefined {
    const box = candidates.find(candidate => this.isFree(expandBox(translateBox(candidate, anchor), gap)));
    if (box) {
      this.addBox(translateBox(box, anchor));
    }
    return box;
  }

  addBox(box: Box): void {
    for (const key of listCellKeys(box)) {
      const boxes = this.boxesByCell.get(key) ?? [];
      boxes.push(box);
      this.boxesByCell.set(key, boxes);
    }
  }

  private isFree(box: Box): boolean {
    return !listCellKeys(box).some(key => this.boxesByCell.get(key)?.some(other => hasOverlap(box, other)));
  }
}

function listCellKeys({ left, top, right, bottom }: Box): number[] {
  const keys: number[] = [];
  for (let column = Math.floor(left / CELL_SIZE); column * CELL_SIZE <= right; column++) {
    for (let row = Math.floor(top / CELL_SIZE); row * CELL_SIZE <= bottom; row++) {
      keys.push(column * COLUMN_STRIDE + row);
    }
  }
  return keys;
}
