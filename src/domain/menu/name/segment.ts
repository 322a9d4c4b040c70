import type { Dish, Term, TermKind } from '../dictionary';

/** A stretch of a phrase. `quantity` is a number with its unit; `latin` is unknown text in Latin letters. */
export interface Segment {
  kind: TermKind | 'dish' | 'quantity' | 'latin' | 'unknown';
  zh: string;
  start: number;
  end: number;
  /** A name such as 金针菇 is both a term and a dish, and then has the term's kind. */
  term?: Term;
  dish?: Dish;
}

export function isFood({ kind }: Segment): boolean {
  return (
    kind === 'protein' || kind === 'food' || kind === 'part' || kind === 'form' || kind === 'dish' || kind === 'brand'
  );
}

export function isNoun(segment: Segment): boolean {
  return isFood(segment) || segment.kind === 'sauce';
}

/** False for the segments that an exact match disregards. */
export function affectsRecipe({ kind }: Segment): boolean {
  return kind !== 'portion' && kind !== 'marketing' && kind !== 'quantity';
}

/** True for Chinese that is in no known word. A character's literal reading does not rule out a misread allergen. */
export function isUnexplained({ kind }: Segment): boolean {
  return kind === 'unknown' || kind === 'character';
}

export function isLatin({ kind }: Segment): boolean {
  return kind === 'latin' || kind === 'english';
}
