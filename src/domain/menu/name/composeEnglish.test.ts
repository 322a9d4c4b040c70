import { analyzeItem } from '../../../../test/support/menuAnalysis';

it.each([
  ['leads with the protein and ends with the base', '芹菜炒鹅肉盖饭', 'Stir-fried goose with celery, over rice'],
  ['puts a cut before its food', '芹菜鹅丁', 'Diced goose with celery'],
  ['puts a sauce after the food', '豉汁蒸鹅', 'Steamed goose in black bean sauce'],
  ['makes fillings singular before a form', '核桃腰果汤', 'Walnut and cashew soup'],
  ['lists many fillings after the form', '核桃腰果鹅肉披萨', 'Pizza with goose, walnuts and cashews'],
  ['joins a part to its food', '烤南瓜皮', 'Grilled pumpkin skin'],
  ['leaves out a lone poetic character', '仙鹅肉', 'Goose'],
  [
    'keeps the capital of a proper noun only',
    '米饭+宫保鸡丁+回锅肉',
    'Steamed rice + Kung Pao chicken + twice-cooked pork',
  ],
  ['supplies a noun when no food is named', '农家小炒', 'Farmhouse stir-fried dish'],
  ['gives no name to unknown characters beside no food', '丯地', ''],
  ['converts a weight to grams', '核桃鹅肉（2斤）', 'Goose with walnuts (1000 g)'],
  ['leaves an English line as it is', 'Peanut noodles', 'Peanut noodles'],
])('%s', (_rule, text, en) => {
  expect(analyzeItem(text).en).toBe(en);
});
