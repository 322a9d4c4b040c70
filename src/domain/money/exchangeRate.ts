import Big, { type BigSource } from 'big.js';
import type { LiveSnapshot } from '../liveInfo/liveInfo';
import { sortNewestFirst } from '../liveInfo/snapshotAge';
import { formatDecimal } from './formatMoney';

/** A rate that the user typed. */
export interface OwnRate {
  currencyCode: string;
  /** Yuan for one unit of the currency, as a decimal string above zero. */
  cnyPerUnit: string;
}

export interface ExchangeRate extends OwnRate {
  source: 'provider' | 'own';
}

/** The user's own rate for `currencyCode`, or else that of the newest snapshot, of any city, that has one. */
export function findExchangeRate(
  currencyCode: string,
  snapshots: Iterable<LiveSnapshot>,
  ownRate: OwnRate | null,
): ExchangeRate | null {
  if (ownRate?.currencyCode === currencyCode) {
    return { ...ownRate, source: 'own' };
  }
  const cnyPerUnit = sortNewestFirst(snapshots)
    .map(({ info }) => (currencyCode === 'USD' ? info.usdCny : info.cnyRates?.[currencyCode]))
    .find(rate => rate !== undefined);
  return cnyPerUnit === undefined ? null : { currencyCode, cnyPerUnit, source: 'provider' };
}

/** Returns two decimals, rounded half up. */
export function convertFromCny(amount: BigSource, { cnyPerUnit }: ExchangeRate): string {
  return new Big(amount).div(cnyPerUnit).toFixed(2);
}

/** Returns two decimals, rounded half up. */
export function convertToCny(amount: BigSource, { cnyPerUnit }: ExchangeRate): string {
  return new Big(amount).times(cnyPerUnit).toFixed(2);
}

/** "1 USD = 7.2315 CNY · 1 CNY = 0.1383 USD" */
export function formatRate({ currencyCode, cnyPerUnit }: ExchangeRate): string {
  const cnyText = formatRateValue(new Big(cnyPerUnit));
  const unitText = formatRateValue(new Big(1).div(cnyPerUnit));
  return `1 ${currencyCode} = ${cnyText} CNY · 1 CNY = ${unitText} ${currencyCode}`;
}

/** Yuan for one unit, to three significant digits: "¥7.23", "¥0.0478". */
export function formatShortRate({ cnyPerUnit }: ExchangeRate): string {
  return `¥${formatDecimal(cnyPerUnit, Math.max(2, 2 - new Big(cnyPerUnit).e))}`;
}

/** Keeps at least four significant digits. `value.e` is the decimal exponent. */
function formatRateValue(value: Big): string {
  return formatDecimal(value, value.gte(10) ? 2 : Math.max(4, 3 - value.e));
}
