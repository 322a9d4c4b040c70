import { formatDecimal } from '../money/formatMoney';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatDecimal(count, 0)} ${count === 1 ? singular : plural}`;
}
