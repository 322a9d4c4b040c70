import { createTextSearch } from './searchText';

const searchTexts = createTextSearch(['Xiangyang', 'Pingxiang', 'Xi’an', 'Ürümqi', 'Please call my hotel'], text => [
  text,
]);

it.each(["xi'an", 'XIAN', 'xī ān', ' ｘｉａｎ '])('ranks exact, prefix, then substring for "%s"', query => {
  expect(searchTexts(query)).toEqual(['Xi’an', 'Xiangyang', 'Pingxiang']);
});

it('ignores accents', () => {
  expect(searchTexts('urumqi')).toEqual(['Ürümqi']);
});

it('matches words in any order', () => {
  expect(searchTexts('hotel call')).toEqual(['Please call my hotel']);
});
