import { screen } from '@testing-library/react-native';
import { renderAppWithDictionary } from '../support/renderApp';
import { enterText, pressButton, pressControl, scanMenu } from '../support/userActions';

const SEARCH_LABEL = 'English, Chinese or pinyin';

describe('the dictionary', () => {
  beforeEach(async () => {
    await renderAppWithDictionary({ trip: { allergenIds: ['peanut'] } });
    await pressButton('Dishes');
  });

  it('finds a dish by pinyin', async () => {
    await enterText(SEARCH_LABEL, 'fuqi feipian');

    expect(screen.getByText('夫妻肺片')).toBeOnTheScreen();
  });

  it('hides a dish that has one of the user’s allergens', async () => {
    await enterText(SEARCH_LABEL, '宫保鸡丁');

    await pressControl('checkbox', 'Hide flagged');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('browses by cuisine', async () => {
    await pressButton('Cuisine');
    await enterText('Search cuisines', 'xin');

    await pressButton('Xinjiang');

    expect(screen.getByText('大盘鸡')).toBeOnTheScreen();
  });

  it('analyses pasted menu text', async () => {
    await pressButton('Paste menu text');
    await enterText('Menu text', '宫保鸡丁38 西红柿炒鸡蛋22\r\n米饭 2元');

    await pressButton('Read this menu');

    expect(screen.getByText('3 dishes, 1 flagged')).toBeOnTheScreen();
  });
});

it('flags a dish that conflicts with the diet', async () => {
  await scanMenu(await renderAppWithDictionary({ trip: { dietId: 'vegetarian' } }), '回锅肉');

  expect(screen.getByText('Contains meat or seafood')).toBeOnTheScreen();
});

describe('an order', () => {
  let services;

  beforeEach(async () => {
    services = await renderAppWithDictionary({ trip: { allergenIds: ['peanut'] } });
    await scanMenu(services, '宫爆鸡丁 38元', '牛肉面 小12 大15');
    await pressButton('Add to order: Kung Pao chicken');
    await pressButton(/Add to order: Beef noodle/);
    await pressButton(/^Beef noodle.*large ¥15$/);
    await pressButton(/Show order/);
  });

  it('totals the chosen sizes and quantities', async () => {
    await pressButton('One more: Kung Pao chicken');

    expect(screen.getByText('¥91')).toBeOnTheScreen();
  });

  it('keeps the warnings of its dishes', () => {
    expect(screen.getByText('Contains peanut')).toBeOnTheScreen();
  });

  it('drops a dish whose quantity reaches zero', async () => {
    await pressButton('One fewer: Kung Pao chicken');

    expect(screen.queryByText('Kung Pao chicken')).not.toBeOnTheScreen();
  });

  it('is shown to the server under the menu’s own names, after the allergy line', async () => {
    await pressButton('Show to server');

    expect(screen.getByText(/过敏.*宫爆鸡丁 × 1 牛肉面（大） × 1/)).toBeOnTheScreen();
  });

  it('copies a Chinese allergy note', async () => {
    await pressButton(/Copy allergy note/);

    expect(services.clipboard.writeText).toHaveBeenCalledWith(expect.stringMatching(/花生.*过敏/));
  });
});
