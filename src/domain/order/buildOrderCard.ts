import type { CardContent } from '../cards/cardContent';
import type { OrderLine } from './orderLine';

/** The allergy line comes first, so that a long order cannot push it off the screen. */
export function buildOrderCard(lines: readonly OrderLine[], allergyNote: CardContent | null): CardContent {
  const texts = [
    ...(allergyNote ? [allergyNote] : []),
    { zh: '我要点：', en: 'I’d like to order:' },
    ...lines.map(describeLine),
  ];
  return {
    zh: texts.map(text => text.zh).join('\n'),
    en: texts.map(text => text.en).join('\n'),
    highlights: allergyNote?.highlights,
  };
}

function describeLine({ nameZh, nameEn, price, quantity }: OrderLine): { zh: string; en: string } {
  const portion = price?.kind === 'fixed' ? price.portion : null;
  return {
    zh: `${nameZh}${portion ? `（${portion.zh}）` : ''} × ${quantity}`,
    en: `${nameEn || nameZh}${portion ? ` (${portion.en})` : ''} × ${quantity}`,
  };
}
