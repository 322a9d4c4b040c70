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

/** False for the segments that an exact match disregards. */
export function affectsRecipe({ kind }: Segment): boolean {
  return kind !== 'portion' && kind !== 'marketing' && kind !== 'quantity';
}

export function isLatin({ kind }: Segment): boolean {
  return kind === 'latin' || kind === 'english';
}
