import type { MenuIndex } from '../buildMenuIndex';
import { hasWords } from './hasWords';
import { isFood, isNoun, type Segment } from './segment';
import { toSingular } from './toSingular';
import { translateSegment } from './translateSegment';

export interface Word {
  kind: Segment['kind'];
  en: string;
}

/** The words between two connectors, sorted into the positions that they take in English. */
export interface Clause {
  connector: string;
  /** Describe the whole clause. */
  adjectives: Word[];
  /** Adjectives that wait for the next noun. */
  modifiers: Word[];
  nouns: Word[];
  sauces: string[];
  bases: string[];
  portions: string[];
}

export function buildClauses(segments: readonly Segment[], menuIndex: MenuIndex): Clause[] {
  let clause = createClause('');
  const clauses = [clause];
  segments.forEach((segment, index) => {
    const en = translateSegment(segment, menuIndex);
    if (en === null) {
      return;
    }
    const previous = segments[index - 1];
    if (segment.kind === 'connector') {
      clause = createClause(en);
      clauses.push(clause);
    } else {
      const word = {
        kind: getRole(segment, index, segments),
        en: previous?.kind === 'place' && isFood(segment) ? removePlace(en, menuIndex) : en,
      };
      addWord(clause, word, segment, previous);
    }
  });
  // 农家小炒 names no food, but its adjectives need a noun.
  if (segments.length > 1 && segments.at(-1)?.kind === 'method' && !segments.some(isFood)) {
    clause.nouns.push({ kind: 'form', en: 'dish' });
  }
  return clauses;
}

function createClause(connector: string): Clause {
  return { connector, adjectives: [], modifiers: [], nouns: [], sauces: [], bases: [], portions: [] };
}

/** The kind whose position in English the segment at `index` takes. */
function getRole({ kind }: Segment, index: number, segments: readonly Segment[]): Word['kind'] {
  // A brand describes a food after it (双汇火腿), and is otherwise all or part of the head noun (草莓养乐多).
  if (kind === 'brand') {
    return segments.slice(index + 1).some(other => isNoun(other) && other.kind !== 'form') ? 'marketing' : 'form';
  }
  // A heading labels a food after it (配菜娃娃菜), but describes a form (小食拼盘).
  if (kind === 'heading' && index === 0 && segments.some(isFood) && segments[1]?.kind !== 'form') {
    return 'portion';
  }
  return kind;
}

/** The menu's place replaces the dictionary's: 潮式卤肉饭 is not "Teochew Taiwanese braised pork rice". */
function removePlace(en: string, { placeAdjectives }: MenuIndex): string {
  const [firstWord = '', ...otherWords] = en.split(' ');
  return placeAdjectives.has(firstWord) && otherWords.length > 1 ? otherWords.join(' ') : en;
}

function addWord(clause: Clause, word: Word, segment: Segment, previous: Segment | undefined): void {
  const { kind, en } = word;
  const previousNoun = previous?.end === segment.start && isFood(previous) ? clause.nouns.at(-1) : undefined;
  if (previousNoun && (kind === 'part' || kind === 'heading')) {
    previousNoun.en = `${toSingular(previousNoun.en)} ${en}`;
  } else if (previousNoun && kind === 'cut') {
    previousNoun.en = prependModifiers([word], previousNoun.en);
  } else if (previousNoun && kind === 'sauce' && segment.zh.length === 1) {
    // A bare 酱 or 油 is made of the food before it.
    clause.nouns.pop();
    clause.sauces.push(`${toSingular(previousNoun.en)} ${en}`);
  } else if (kind === 'sauce') {
    // Only a flavour describes a sauce: in 大瑞士汁鸡腿 the chicken leg is large.
    clause.sauces.push(prependModifiers(previous?.kind === 'flavour' ? clause.modifiers.splice(-1) : [], en));
  } else if (kind === 'form') {
    clause.adjectives.push(...clause.modifiers.splice(0));
    clause.nouns.push(word);
  } else if (kind === 'method' || kind === 'marketing' || (kind === 'place' && clause.nouns.length === 0)) {
    clause.adjectives.push(...clause.modifiers.splice(0), word);
  } else if (isFood(segment)) {
    addFood(clause, word);
  } else if (kind === 'base') {
    clause.bases.push(en);
  } else if (kind === 'portion' || kind === 'quantity') {
    clause.portions.push(en);
  } else {
    clause.modifiers.push(word);
  }
}

function addFood({ adjectives, modifiers, nouns }: Clause, { kind, en }: Word): void {
  // A flavour before the first food is that of the whole dish.
  if (nouns.length === 0 && modifiers.some(word => word.kind === 'flavour' || word.kind === 'substitute')) {
    adjectives.push(...modifiers.splice(0));
  }
  nouns.push({ kind, en: prependModifiers(modifiers.splice(0), en) });
}

function prependModifiers(modifiers: Word[], noun: string): string {
  return modifiers.reduceRight((text, { en }) => (hasWords(text, en) ? text : `${en} ${text}`), noun);
}
