import Big from 'big.js';
import type { OrderLine } from './orderLine';

export interface OrderTotal {
  dishCount: number;
  /** Yuan, as a decimal string. */
  amount: string;
  /** Lines left out of `amount`: those with no price, a market price or a price by weight. */
  unpricedLineCount: number;
}

export function getOrderTotal(lines: readonly OrderLine[]): OrderTotal {
  const lineAmounts = lines.flatMap(({ price, quantity }) =>
    price?.kind === 'fixed' && !price.unit?.isWeight ? [new Big(price.amount).times(quantity)] : [],
  );
  return {
    dishCount: lines.reduce((count, line) => count + line.quantity, 0),
    amount: lineAmounts.reduce((sum, amount) => sum.plus(amount), new Big(0)).toFixed(),
    unpricedLineCount: lines.length - lineAmounts.length,
  };
}

/** "¥54", or "¥54+" when some lines are left out. Null when no line has a fixed price. */
export function formatOrderTotal({ amount, unpricedLineCount }: OrderTotal): string | null {
  return amount === '0' ? null : `¥${amount}${unpricedLineCount > 0 ? '+' : ''}`;
}
