/** Whether `text` has `query` at `start`, but for one wrong, extra or missing character or one transposed pair. */
export function startsWithOneTypo(text: string, query: string, start = 0): boolean {
  let queryIndex = 0;
  while (queryIndex < query.length && query[queryIndex] === text[start + queryIndex]) {
    queryIndex += 1;
  }
  const textIndex = start + queryIndex;
  const remainder = query.slice(queryIndex + 1);
  if (text.startsWith(remainder, textIndex + 1) || text.startsWith(remainder, textIndex)) {
    return true;
  }
  return (
    query[queryIndex] === text[textIndex + 1] &&
    (text.startsWith(remainder, textIndex + 2) ||
      (query[queryIndex + 1] === text[textIndex] && text.startsWith(remainder.slice(1), textIndex + 2)))
  );
}
