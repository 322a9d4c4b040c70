import { analyzeItem, menuIndex } from '../../../test/support/menuAnalysis';
import { createOrderLine } from './orderLine';

it('does not merge a dish into a line of the same name that lacks one of its ingredients', () => {
  const plainItem = analyzeItem('米饭');
  const peanutItem = { ...plainItem, ingredients: { usual: [menuIndex.ingredientsById.get('peanut')], optional: [] } };

  expect(createOrderLine(peanutItem, null).id).not.toBe(createOrderLine(plainItem, null).id);
});
