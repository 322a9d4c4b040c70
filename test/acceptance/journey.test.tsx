import { fireEvent, screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/calendar/calendarDate';
import { buildLongRoute } from '../support/bundledCities';
import { buildCheckIn } from '../support/records';
import { flushPromises, renderApp } from '../support/renderApp';
import { enterText, pressButton, pressTab, scanMenu } from '../support/userActions';

async function checkInToCity(cityName) {
  await pressButton('Check in');
  await pressButton(/^City:/);
  await enterText('Search cities', cityName);
  await pressButton(new RegExp(`^${cityName}`));
  await pressButton('Save');
}

function listUnlockedBadgeNames() {
  return screen.getAllByLabelText(/, unlocked\./).map(tile => tile.props.accessibilityLabel.split(',')[0]);
}

it('check 2: a finished checklist shows 100% and unlocks Tiger', async () => {
  await renderApp({ trip: { type: 'business', arrivalDate: '2027-01-19' } });
  await pressButton(/Trip checklist/);

  for (const checkbox of screen.getAllByRole('checkbox')) {
    await fireEvent.press(checkbox);
  }
  await flushPromises();

  await pressButton('Back');
  expect(screen.getByText('100%')).toBeOnTheScreen();
  await pressButton('Badges');
  expect(listUnlockedBadgeNames()).toEqual(['Tiger']);
});

it('check 10: Shanghai and two more cities give three pins, Dragon, Pearl and Phoenix', async () => {
  await renderApp();
  await pressTab('Journey');

  await checkInToCity('Shanghai');
  await checkInToCity('Chengdu');
  await checkInToCity('Guilin');

  expect(screen.getAllByRole('button', { name: /^Pin \d/ })).toHaveLength(3);
  await pressButton('3 of 12 badges');
  expect(listUnlockedBadgeNames()).toEqual(['Dragon', 'Phoenix', 'Pearl']);
});

it('holds a celebration back until the scan result is left', async () => {
  await scanMenu(await renderApp(), '宫保鸡丁');
  expect(screen.queryByText('Badge unlocked')).not.toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByText('Badge unlocked')).toBeOnTheScreen();
});

it('saves a check-in without photos when photo access is denied, and says so', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });
  await pressTab('Journey');
  await pressButton('Check in');

  await pressButton('Add photos');
  expect(screen.getByText(/saved without new photos/)).toBeOnTheScreen();
  await pressButton('Save');

  expect(screen.getByText('1 city')).toBeOnTheScreen();
});

describe('with one check-in', () => {
  beforeEach(async () => {
    const checkIn = buildCheckIn({ note: 'Pandas', pickedPhotoUris: ['file:///panda.jpg'] });
    await renderApp({ seedData: ({ checkInStore }) => checkInStore.saveCheckIn('first', checkIn) });
    await pressTab('Journey');
  });

  it('opens it from its pin', async () => {
    await pressButton('Pin 1: Chengdu');

    expect(screen.getByText('Pandas')).toBeOnTheScreen();
  });

  it('says why a second check-in to the city on that day is refused', async () => {
    await checkInToCity('Chengdu');

    expect(screen.getByText(/already checked in to this city/)).toBeOnTheScreen();
  });

  it('shows a placeholder for a missing photo file', async () => {
    await fireEvent(screen.getByLabelText('Cover photo'), 'error');

    expect(screen.getByLabelText('Photo missing')).toBeOnTheScreen();
  });
});

it('sums up 500 check-ins and renders only the first rows', async () => {
  await renderApp({
    async seedData({ checkInStore }) {
      for (const [index, city] of buildLongRoute(500).entries()) {
        await checkInStore.saveCheckIn(
          `visit-${index}`,
          buildCheckIn({ cityId: city.id, date: addDays('2027-01-09', -index), note: 'A visit' }),
        );
      }
    },
  });

  await pressTab('Journey');

  expect(screen.getByText(/^500 days/)).toBeOnTheScreen();
  expect(screen.getAllByText(/A visit/).length).toBeLessThan(30);
});
