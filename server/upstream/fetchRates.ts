import Big from 'big.js';
import { z } from 'zod';
import { liveInfoSchema, type LiveInfo } from '../../src/domain/liveInfo/liveInfo';
import { requestUpstream } from './requestUpstream';
import { UpstreamError } from './UpstreamError';

const SIGNIFICANT_DIGIT_COUNT = 7;

/** `rate` is the units of `quote` for one US dollar. */
const rowsSchema = z.array(z.object({ quote: z.string(), rate: z.number() }));

/** Reads every currency from Frankfurter, because asking for one that it lacks fails the whole request. */
export async function fetchRates(baseUrl: string): Promise<Pick<LiveInfo, 'usdCny' | 'cnyRates'>> {
  const allRows = await requestUpstream('Frankfurter', `${baseUrl}/v2/rates?base=USD`, rowsSchema);
  const rows = allRows.filter(({ rate }) => rate > 0);
  const cnyRow = rows.find(({ quote }) => quote === 'CNY');
  if (!cnyRow) {
    throw new UpstreamError('Frankfurter responded with no CNY rate.');
  }
  const usdCny = new Big(cnyRow.rate);
  const crossRates = rows
    .filter(row => row !== cnyRow)
    .map(({ quote, rate }) => [quote, usdCny.div(rate).prec(SIGNIFICANT_DIGIT_COUNT).toFixed()] as const)
    // Frankfurter also lists assets that are not currencies. One of those must not invalidate the reply.
    .filter(([code, rate]) => liveInfoSchema.shape.cnyRates.safeParse({ [code]: rate }).success);
  return { usdCny: usdCny.toFixed(), cnyRates: Object.fromEntries(crossRates) };
}
