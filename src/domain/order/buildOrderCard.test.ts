import { analyzeItem } from '../../../test/support/menuAnalysis';
import { buildOrderCard } from './buildOrderCard';
import { createOrderLine } from './orderLine';

it.each([
  ['牛肉面 12', '牛肉面\u00a0×\u00a01'],
  ['牛肉面 小12 大15', '牛肉面（小）\u00a0×\u00a01'],
  ['牛肉面 12/15', '牛肉面（12元）\u00a0×\u00a01'],
  ['北京烤鸭 98元/半只 188元/只', '北京烤鸭（半只）\u00a0×\u00a01'],
  ['清蒸鲈鱼 68/斤', '清蒸鲈鱼\u00a0×\u00a01'],
])('orders the first price of %s as %s', (menuText, expectedLine) => {
  const item = analyzeItem(menuText);

  const card = buildOrderCard([createOrderLine(item, item.prices[0])], null);

  expect(card.zh).toBe(`我要点：\n${expectedLine}`);
});
