import { analyzeItem, analyzeLines, summarizeItems } from '../../../../test/support/menuAnalysis';

describe('names on a line', () => {
  it.each([
    ['prices', '宫保鸡丁38 西红柿炒鸡蛋22', ['宫保鸡丁 38', '西红柿炒鸡蛋 22']],
    ['a price before a character that is also a unit', '宫保鸡丁38锅包肉42', ['宫保鸡丁 38', '锅包肉 42']],
    ['a price before a name that starts with 元', '宫保鸡丁38 元宵12', ['宫保鸡丁 38', '元宵 12']],
    ['prices that come first', '¥18 凉皮 ¥12 肉夹馍', ['凉皮 18', '肉夹馍 12']],
    ['a space', '宫保鸡丁 鱼香肉丝', ['宫保鸡丁', '鱼香肉丝']],
    ['a gap wider than the letter spacing', '宫 保 鸡 丁  回 锅 肉', ['宫 保 鸡 丁', '回 锅 肉']],
    ['a space between a letter-spaced dish and another', '宫 保 鸡 丁 麻婆豆腐', ['宫 保 鸡 丁', '麻婆豆腐']],
    ['prices in Chinese numerals', '回锅肉三十八元米饭两元', ['回锅肉 38', '米饭 2']],
    ['commas between dishes', '宫保鸡丁，麻婆豆腐', ['宫保鸡丁', '麻婆豆腐']],
    ['numbering', '1.拍黄瓜 2.麻婆豆腐', ['拍黄瓜', '麻婆豆腐']],
    ['circled numbering', '①拍黄瓜 ②麻婆豆腐', ['拍黄瓜', '麻婆豆腐']],
  ])('splits at %s', (_case, text, expected) => {
    expect(summarizeItems(analyzeLines(text))).toEqual(expected);
  });

  it.each([
    ['a dish with a space in it', '麻婆 豆腐'],
    ['a name whose letter spacing stops', '花 生 碎拌黄瓜'],
    ['a name whose letter spacing starts late', '腰果 凉 拌 黄瓜'],
    ['a food and its cut', '花生 碎拌黄瓜'],
    ['a set meal', '宫保鸡丁 + 米饭'],
    ['a dish and its garnish', '蛋炒饭 配花生碎'],
    ['a dish and its ingredients', '凉皮 黄瓜、花生、面筋'],
  ])('keeps %s as one item', (_case, text) => {
    expect(summarizeItems(analyzeLines(text))).toEqual([text]);
  });
});

describe('prices', () => {
  it.each([
    ['回锅肉 38元', '38'],
    ['回锅肉￥３８', '38'],
    ['回锅肉 RMB 38.5', '38.5'],
    ['回锅肉……38', '38'],
    ['回锅肉一一一38/元', '38'],
    ['回锅肉 三十八元', '38'],
    ['回锅肉 十二元五角', '12.5'],
    ['回锅肉 一百二元', '120'],
    ['回锅肉 1,280元', '1280'],
    ['回锅肉 月售200 ¥38 原价¥48', '38'],
  ])('reads %s', (text, amount) => {
    expect(summarizeItems(analyzeLines(text))).toEqual([`回锅肉 ${amount}`]);
  });

  it.each(['牛肉面 小12 大15', '牛肉面小12大15', '牛肉面（小）12元（大）15元', '牛肉面12元小/15元大'])(
    'reads the sizes of %s',
    text => {
      expect(analyzeItem(text).prices).toMatchObject([
        { amount: '12', portion: { zh: '小', en: 'small' } },
        { amount: '15', portion: { zh: '大', en: 'large' } },
      ]);
    },
  );

  it.each([
    ['基围虾 68/斤', { en: 'per 500 g', isWeight: true }],
    ['基围虾 68元一斤', { en: 'per 500 g', isWeight: true }],
    ['基围虾 六十八元一斤', { en: 'per 500 g', isWeight: true }],
    ['基围虾 每斤68元', { en: 'per 500 g', isWeight: true }],
    ['基围虾（斤） 68', { en: 'per 500 g', isWeight: true }],
    ['基围虾 18元/50g', { en: 'per 50 g', isWeight: true }],
    ['羊肉串 10元/3串', { en: 'for 3', isWeight: false }],
  ])('reads the unit of %s', (text, unit) => {
    expect(analyzeItem(text).prices).toMatchObject([{ unit }]);
  });

  it('reads 时价 as a market price', () => {
    expect(analyzeItem('龙虾 时价').prices).toEqual([{ kind: 'market' }]);
  });

  it('does not take the end of a name for a size', () => {
    expect(summarizeItems(analyzeLines('鸡翅中12'))).toEqual(['鸡翅中 12']);
  });

  it.each(['羊肉串10串', '可乐330ml', '澳洲M9和牛', '102回锅肉', '三元牛奶', '十三香龙虾', '回锅肉 13800138000'])(
    'finds no price in %s',
    text => {
      expect(analyzeItem(text).prices).toEqual([]);
    },
  );
});
