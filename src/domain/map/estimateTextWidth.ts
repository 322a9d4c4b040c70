/** An upper estimate, in points, for a place name in Inter. Measuring would take a native layout pass for each label. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[ijlI’ ]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW]/g)?.length ?? 0;
  return Math.ceil(fontSize * (0.3 + 0.62 * text.length - 0.3 * narrowCount + 0.3 * wideCount));
}
