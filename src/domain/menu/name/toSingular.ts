// The first match applies. The first row holds the words that keep their s before a noun: "pickled greens soup".
const SINGULAR_ENDINGS: [RegExp, string][] = [
  [/(ss|us|’s|greens|fries|chips|tears|cordyceps)$/, '$1'],
  [/(chilli|tomato|potato|ch|sh)es$/, '$1'],
  [/(rr|v|tr)ies$/, '$1y'],
  [/leaves$/, 'leaf'],
  [/s$/, ''],
];

/** The form that `noun` takes before another noun. */
export function toSingular(noun: string): string {
  const ending = noun.endsWith('s') && SINGULAR_ENDINGS.find(([pattern]) => pattern.test(noun));
  return ending ? noun.replace(...ending) : noun;
}
