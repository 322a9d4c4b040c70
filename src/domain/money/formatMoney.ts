import Big, { type BigSource } from 'big.js';

/** `symbol` precedes the amount, and includes any space. */
export function formatMoney(amount: BigSource, symbol: string): string {
  return symbol + formatDecimal(amount, 2);
}

/** Rounds half up, and separates thousands with commas. */
export function formatDecimal(value: BigSource, decimalCount: number): string {
  return new Big(value).toFixed(decimalCount).replace(/\d+/, digits => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}
