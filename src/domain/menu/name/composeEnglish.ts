import type { MenuIndex } from '../buildMenuIndex';
import { isFood, type Segment } from './segment';
import { translateSegment } from './translateSegment';

interface Noun {
  kind: Segment['kind'];
  en: string;
}

/** The words between two connectors, sorted into the positions that they take in English. */
interface Clause {
  connector: string;
  adjectives: string[];
  /** Modifiers that wait for the next noun. */
  modifiers: string[];
  nouns: Noun[];
  sauces: string[];
  closings: string[];
}

// The first match applies. The first row holds the words that keep their s before a noun: "pickled greens soup".
const SINGULAR_ENDINGS: [RegExp, string][] = [
  [/(ss|us|greens|fries|chips)$/, '$1'],
  [/(chilli|tomato|potato|ch|sh)es$/, '$1'],
  [/(rr|v)ies$/, '$1y'],
  [/leaves$/, 'leaf'],
  [/s$/, ''],
];
const REPEATED_WORD = /\b([a-z]{4,}) (?=\1\b)/g;
const PREPOSITION = / (?:with|in|over|on) |,/;

/** Puts the words of one phrase in English order: 芹菜炒牛肉盖饭 is "stir-fried beef with celery, over rice". */
export function composeEnglish(segments: readonly Segment[], menuIndex: MenuIndex): string {
  let clause = createClause('');
  const clauses = [clause];
  const hasFood = segments.some(isFood);
  segments.forEach((segment, index) => {
    const en = translateSegment(segment, menuIndex);
    // Beside a food, a lone poetic character only garbles the name. The word-by-word reading keeps it.
    if (en === null || (hasFood && segment.kind === 'word' && segment.zh.length === 1)) {
      return;
    }
    if (segment.kind === 'connector') {
      clause = createClause(en);
      clauses.push(clause);
    } else {
      addWord(clause, segment, en, segments[index - 1]);
    }
  });
  // 农家小炒 names no food, but its adjectives need a noun.
  if (!hasFood && segments.length > 1 && segments.at(-1)?.kind === 'method') {
    clause.nouns.push({ kind: 'form', en: 'dish' });
  }
  return joinWords(clauses.map(formatClause)).replace(REPEATED_WORD, '');
}

function createClause(connector: string): Clause {
  return { connector, adjectives: [], modifiers: [], nouns: [], sauces: [], closings: [] };
}

function addWord(clause: Clause, segment: Segment, en: string, previous: Segment | undefined): void {
  const { kind } = segment;
  const previousNoun = previous && isFood(previous) ? clause.nouns.at(-1) : undefined;
  if ((kind === 'part' || kind === 'heading') && previousNoun) {
    previousNoun.en = `${toSingular(previousNoun.en)} ${en}`;
  } else if (isFood(segment)) {
    clause.nouns.push({ kind, en: prependAdjectives(clause.modifiers.splice(0), en) });
  } else if (kind === 'cut' && previousNoun) {
    previousNoun.en = prependAdjectives([en], previousNoun.en);
  } else if (kind === 'sauce' && previousNoun && segment.zh.length === 1) {
    // A bare 酱 or 油 is made of the food before it.
    clause.nouns.pop();
    clause.sauces.push(`${toSingular(previousNoun.en)} ${en}`);
  } else if (kind === 'sauce') {
    clause.sauces.push(prependAdjectives(clause.modifiers.splice(0), en));
  } else if (kind === 'base' || kind === 'portion' || kind === 'quantity') {
    clause.closings.push(en);
  } else if (
    kind === 'method' ||
    kind === 'marketing' ||
    (clause.nouns.length === 0 && (kind === 'flavour' || kind === 'place' || kind === 'substitute'))
  ) {
    clause.adjectives.push(...clause.modifiers.splice(0), en);
  } else {
    clause.modifiers.push(en);
  }
}

function formatClause({ connector, adjectives, modifiers, nouns, sauces, closings }: Clause): string {
  const food = formatNouns(
    [...adjectives, ...modifiers],
    nouns.filter((noun, index) => noun.en !== nouns[index + 1]?.en),
  );
  const preposition = food.includes(' in ') ? 'with' : 'in';
  const body = joinWords([food, nouns.length > 0 && sauces.length > 0 ? preposition : '', formatList(sauces)]);
  const text = body === '' ? closings.join(' ') : [body, ...closings].join(', ');
  return text && joinWords([connector, text]);
}

function formatNouns(adjectives: string[], nouns: Noun[]): string {
  const last = nouns.at(-1);
  if (!last) {
    return adjectives.join(' ');
  }
  if (last.kind === 'form' && nouns.length > 1) {
    const fillings = nouns.slice(0, -1);
    const isShort =
      fillings.length <= (adjectives.length > 0 ? 1 : 2) &&
      fillings.every(({ kind, en }) => kind !== 'dish' && !PREPOSITION.test(en));
    return isShort
      ? prependAdjectives(adjectives, `${formatList(fillings.map(({ en }) => toSingular(en)))} ${last.en}`)
      : `${last.en} with ${formatNouns(adjectives, fillings).replace(' with ', fillings.length > 2 ? ', ' : ' and ')}`;
  }
  const main = nouns.filter(({ kind }) => kind === 'dish' || kind === 'protein').at(-1) ?? last;
  const sides = formatList(nouns.filter(({ en }) => !hasWords(main.en, en)).map(({ en }) => en));
  const conjunction = main.en.includes(' with ') ? ', plus ' : ' with ';
  return prependAdjectives(adjectives, main.en) + (sides && conjunction + sides);
}

function prependAdjectives(adjectives: string[], noun: string): string {
  return adjectives.reduceRight(
    (text, adjective, index) =>
      adjective === adjectives[index + 1] || hasWords(noun, adjective) ? text : `${adjective} ${text}`,
    noun,
  );
}

function hasWords(text: string, words: string): boolean {
  return ` ${text} `.includes(` ${words} `);
}

function toSingular(noun: string): string {
  const ending = noun.endsWith('s') && SINGULAR_ENDINGS.find(([pattern]) => pattern.test(noun));
  return ending ? noun.replace(...ending) : noun;
}

function formatList(values: string[]): string {
  return values.length > 1 ? `${values.slice(0, -1).join(', ')} and ${values.at(-1)}` : (values[0] ?? '');
}

function joinWords(words: string[]): string {
  return words.filter(word => word !== '').join(' ');
}
