import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildOwnCard } from '../support/records';
import { renderApp } from '../support/renderApp';
import { emitDeviceEvent, enterText, pressButton, pressControl, pressTab, scanMenu } from '../support/userActions';

describe('an own card in the full view', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({
      async seedData({ ownCardStore }) {
        await ownCardStore.saveRecord('first', buildOwnCard());
        await ownCardStore.saveRecord('second', buildOwnCard({ zh: '不要香菜。', en: 'No coriander' }));
      },
    });
    await pressTab('Cards');
    await pressButton(/Hot water, please/);
  });

  it('check 5: raises the brightness on open and restores it on exit', async () => {
    expect(services.display.setMaxBrightness.mock.calls).toEqual([[true]]);

    await pressButton('Close');

    expect(services.display.setMaxBrightness.mock.calls).toEqual([[true], [false]]);
  });

  it('check 5: copies the Chinese text', async () => {
    await pressButton('Copy');

    expect(services.clipboard.writeText).toHaveBeenCalledWith('请给我一杯热水。');
  });

  it('restores the brightness in the background', async () => {
    await emitDeviceEvent(services.foregroundEvents, false);

    expect(services.display.setMaxBrightness).toHaveBeenLastCalledWith(false);
  });

  it('restores the brightness once after Driver Mode and the card are closed', async () => {
    await pressButton('Rotate');
    await pressButton('Close');
    await pressButton('Close');

    expect(services.display.setMaxBrightness.mock.calls).toEqual([[true], [false]]);
  });

  it('hides the English on a tap in Driver Mode', async () => {
    await pressButton('Rotate');

    await pressButton('请给我一杯热水。');

    expect(screen.queryByText('Hot water, please')).not.toBeOnTheScreen();
  });

  it('moves to the next card on a swipe in Driver Mode', async () => {
    await pressButton('Rotate');

    await act(() => fireGestureHandler(getByGestureTestId('swipe'), [{ translationX: -120 }]));

    expect(screen.getByText('不要香菜。')).toBeOnTheScreen();
  });

  it('says when the phone has no Mandarin voice', async () => {
    services.speech.speakMandarin.mockResolvedValue('noVoice');

    await pressButton('Speak');

    expect(screen.getByText(/no Mandarin voice/)).toBeOnTheScreen();
  });

  it('keeps text of more than 200 characters in the field, with a message', async () => {
    await pressButton('Edit');
    await enterText('Chinese', '请'.repeat(201));

    await pressButton('Save');

    expect(screen.getByText('Keep this to 200 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Chinese')).toHaveDisplayValue('请'.repeat(201));
  });

  it('can be deleted', async () => {
    await pressButton('Edit');

    await pressButton('Delete');
    await pressButton('Yes, delete');

    expect(screen.queryByText('Hot water, please')).not.toBeOnTheScreen();
    expect(screen.getByText('No coriander')).toBeOnTheScreen();
  });
});

it('makes a copy when a built-in card is edited', async () => {
  await renderApp();
  await pressTab('Cards');
  await pressButton(/use the meter/);
  await pressButton('Edit');

  await pressButton('Save as my card');
  await pressControl('radio', 'Taxi');

  expect(screen.getAllByText(/use the meter/)).toHaveLength(2);
});

it('finds a phrase of another category by search', async () => {
  await renderApp();
  await pressTab('Cards');
  await pressButton('Search');

  await enterText('Search phrases', 'AMBULANCE ');

  expect(screen.getAllByText(/救护车/)).not.toHaveLength(0);
});

describe('the allergy card', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ trip: { allergenIds: ['peanut'] } });
    await pressButton('Allergy card');
  });

  it('is worded for a child in one tap', async () => {
    await pressTab('My child');

    expect(screen.getByText(/孩子对花生/)).toBeOnTheScreen();
  });

  it('restores the brightness while the allergens are edited', async () => {
    await pressButton('Card options');

    await pressButton(/^Allergens and diet/);

    expect(services.display.setMaxBrightness).toHaveBeenLastCalledWith(false);
  });

  it('returns with an allergen that was added from it', async () => {
    await pressButton('Card options');
    await pressButton(/^Allergens and diet/);
    await pressControl('checkbox', 'Sesame');

    await pressButton('Save');

    expect(screen.getByText(/allergy to peanuts and sesame/)).toBeOnTheScreen();
  });
});

it('tells the user in English what the server answered about a dish', async () => {
  await scanMenu(await renderApp({ trip: { allergenIds: ['peanut'] } }), '麻婆豆腐');
  await pressButton(/^On the photo/);
  await pressButton('Show to server');

  await pressButton(/^有/);

  expect(screen.getByText('They say yes, it contains this.')).toBeOnTheScreen();
});

it('keeps a yes in view after the server answers no to the next question', async () => {
  await scanMenu(await renderApp({ trip: { allergenIds: ['peanut', 'sesame'] } }), '月下独酌 32元');
  await pressButton('Ask staff');
  await pressButton(/^有/);

  await pressButton(/Next question/);
  await pressButton(/^没有/);

  expect(screen.getByText('They say yes, it contains this.')).toBeOnTheScreen();
  expect(screen.getByText(/They say it doesn’t contain this/)).toBeOnTheScreen();
});
