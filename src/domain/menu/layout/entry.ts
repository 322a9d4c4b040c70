import type { NameAnalysis } from '../name/analyzeName';
import type { Cell } from './splitLine';

/** A cell while the page is being grouped into items. */
export interface Entry {
  cell: Cell;
  /** Null for a cell that has only prices. */
  name: NameAnalysis | null;
  /** The entry that this one is a price or a description of. */
  owner: Entry | null;
  /** The entries whose `owner` this is. */
  parts: Entry[];
}

export function hasPrice({ cell, parts }: Entry): boolean {
  return cell.prices.length > 0 || parts.some(hasPrice);
}

export function attachEntry(part: Entry, owner: Entry): void {
  part.owner = owner;
  owner.parts.push(part);
}
