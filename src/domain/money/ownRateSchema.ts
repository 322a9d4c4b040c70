import Big from 'big.js';
import { z } from 'zod';
import { parseAmount, type ParsedAmount } from './parseAmount';

/** No currency unit is worth this many yuan, so a higher rate is inverted or lacks its decimal point. */
const MAX_CNY_PER_UNIT = 100;

const rateTextSchema = z
  .string()
  .transform(text => getDecimalReading(parseAmount(text)))
  .pipe(
    z
      .string('Enter the rate as a number, such as 7.25.')
      .refine(rate => new Big(rate).gt(0), 'Enter a rate above zero.')
      .refine(rate => new Big(rate).lte(MAX_CNY_PER_UNIT), 'That’s too high. Enter the yuan you get for one unit.'),
  );

export const ownRateSchema = z
  .object({ rateText: rateTextSchema })
  .transform(({ rateText }) => ({ cnyPerUnit: rateText }));

/** A rate is never in the thousands, so the ambiguous "7.231" is its lower candidate. */
function getDecimalReading(parsed: ParsedAmount): string | undefined {
  if (parsed.kind === 'ambiguous') {
    return parsed.candidates.at(-1);
  }
  return parsed.kind === 'amount' ? parsed.amount : undefined;
}
