import { joinLines, type BilingualText } from '../cards/bilingualText';
import type { CardContent } from '../cards/cardContent';
import type { OrderLine } from './orderLine';

/** The allergy line comes first, so that a long order cannot push it off the screen. */
export function buildOrderCard(lines: readonly OrderLine[], allergyNote: CardContent | null): CardContent {
  const text = joinLines([allergyNote, { zh: '我要点：', en: 'I’d like to order:' }, ...lines.map(describeLine)]);
  return { ...text, highlights: allergyNote?.highlights };
}

function describeLine({ nameZh, nameEn, price, quantity }: OrderLine): BilingualText {
  const portion = price?.kind === 'fixed' ? price.portion : null;
  return {
    zh: `${nameZh}${portion ? `（${portion.zh}）` : ''}\u00a0×\u00a0${quantity}`,
    en: `${nameEn || nameZh}${portion ? ` (${portion.en})` : ''}\u00a0×\u00a0${quantity}`,
  };
}
