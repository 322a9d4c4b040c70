import { ContentError } from './ContentError';
import type { Located } from './readTable';

/** Throws when a value from `getValues` occurs twice. `valueName` names the values in the message. */
export function assertUnique<Row>(
  rows: readonly Located<Row>[],
  valueName: string,
  getValues: (row: Row) => readonly string[],
): void {
  const locationByValue = new Map<string, string>();
  for (const row of rows) {
    for (const value of getValues(row)) {
      const firstLocation = locationByValue.get(value);
      if (firstLocation !== undefined) {
        throw new ContentError(row.location, `duplicate ${valueName} "${value}", first used at ${firstLocation}`);
      }
      locationByValue.set(value, row.location);
    }
  }
}
