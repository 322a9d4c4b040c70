/** Joins `values` as English does: "a", "a and b", "a, b and c". Hermes has no `Intl.ListFormat`. */
export function formatList(values: readonly string[], conjunction: 'and' | 'or' = 'and'): string {
  const leadingValues = values.slice(0, -1).join(', ');
  const lastValue = values.at(-1) ?? '';
  return values.length > 1 ? `${leadingValues} ${conjunction} ${lastValue}` : lastValue;
}
