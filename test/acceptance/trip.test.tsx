import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../support/createTestServices';
import { launchApp, renderApp } from '../support/renderApp';
import {
  chooseDate,
  emitDeviceEvent,
  enterText,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../support/userActions';

const BUSINESS_TRIP = { type: 'business', arrivalDate: '2027-01-19' };

describe('onboarding', () => {
  it('check 1: a business trip in 10 days opens Home on 10 days, 0% and the visa task', async () => {
    await launchApp();

    await pressButton('Set up my trip');
    await pressControl('radio', /Business/);
    await pressButton('Continue');
    await chooseDate(/^Arrival date/, '2027-01-19');
    await pressButton('Continue');
    await pressButton('Continue');
    await pressButton('Finish');

    expect(screen.getByText('10 days')).toBeOnTheScreen();
    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /Confirm your visa/ })).not.toBeChecked();
  });

  it('opens a tourist trip with no countdown when skipped', async () => {
    await launchApp();

    await pressButton('Skip for now');

    expect(screen.getByText('Tourist trip')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add arrival date' })).toBeOnTheScreen();
  });

  describe('after the first answer', () => {
    beforeEach(async () => {
      await launchApp();
      await pressButton('Set up my trip');
      await pressControl('radio', /Student/);
      await pressButton('Continue');
    });

    it('keeps the answer on Back', async () => {
      await pressButton('Back');

      expect(screen.getByRole('radio', { name: /Student/ })).toBeChecked();
    });

    it('keeps the answer on Skip', async () => {
      await pressButton('Skip');

      expect(screen.getByText('Student trip')).toBeOnTheScreen();
    });

    it('explains a departure before the arrival', async () => {
      await chooseDate(/^Departure date/, '2027-01-15');

      await chooseDate(/^Arrival date/, '2027-01-19');

      expect(screen.getByText('Choose a day on or after your arrival.')).toBeOnTheScreen();
    });

    it('suggests the currency of the nationality', async () => {
      await pressButton('Continue');
      await pressButton(/^Nationality/);
      await enterText('Search countries and regions', 'uk');

      await pressButton('United Kingdom');

      expect(screen.getByRole('button', { name: /^Home currency: GBP/ })).toBeOnTheScreen();
    });

    it('keeps a ticked allergen on Skip', async () => {
      await pressButton('Continue');
      await pressButton('Continue');
      await pressControl('checkbox', 'Peanut');

      await pressButton('Skip');
      await pressButton('Settings');

      expect(screen.getByText('Peanut')).toBeOnTheScreen();
    });
  });

  it('dials an emergency number from the welcome', async () => {
    const { linkOpener } = await launchApp();
    await pressButton('Emergency numbers');

    await pressButton('Call 110, Police');

    expect(linkOpener.openUrl).toHaveBeenCalledWith('tel:110');
  });
});

describe('Home', () => {
  it('changes to Arrived after a flight into the next day, with no restart', async () => {
    const services = createTestServices();
    services.clock.utcOffsetMinutes = -480;
    await renderApp({ services, trip: { arrivalDate: '2027-01-09' } });
    expect(screen.getByText('1 day')).toBeOnTheScreen();

    services.clock.utcOffsetMinutes = 480;
    await emitDeviceEvent(services.foregroundEvents, true);

    expect(screen.getByText('Arrived')).toBeOnTheScreen();
  });

  it('moves on to the next blocking task when one is ticked', async () => {
    await renderApp({ trip: BUSINESS_TRIP });

    await pressControl('checkbox', /Confirm your visa/);

    expect(await screen.findByText('Check your passport’s expiry date', {}, { timeout: 10_000 })).toBeOnTheScreen();
  });

  it('keeps a dismissed reminder away after a restart', async () => {
    const services = await renderApp({ trip: { arrivalDate: '2027-01-09' } });

    await pressButton('Dismiss: Not staying in a hotel?');
    await restartApp(services);

    expect(screen.queryByText('Not staying in a hotel?')).not.toBeOnTheScreen();
  });

  it('opens the checklist from a widget tap', async () => {
    const { deepLinkEvents } = await renderApp();

    await emitDeviceEvent(deepLinkEvents, 'travelsurvivalkit://checklist');

    expect(screen.getByText('Visa and entry')).toBeOnTheScreen();
  });
});

describe('checklist', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp({ trip: { ...BUSINESS_TRIP, nationality: 'US' } });
    await pressButton(/Trip checklist/);
  });

  it('shows only unfinished blocking items under Blocking', async () => {
    await pressControl('checkbox', /Confirm your visa/);

    await pressTab('Blocking 5');

    expect(screen.getAllByRole('checkbox')).toHaveLength(5);
  });

  it('opens the visa hint on a long press', async () => {
    await fireEvent(screen.getByRole('checkbox', { name: /Confirm your visa/ }), 'longPress');

    expect(screen.getByText(/240-hour visa-free transit.*confirm this with a Chinese embassy/)).toBeOnTheScreen();
  });

  it('shows saved notes on the row', async () => {
    await pressButton('Details: Link a card to Alipay');
    await enterText('Notes', 'Use the blue card');

    await pressButton('Save notes');

    expect(screen.getByText('Note: Use the blue card')).toBeOnTheScreen();
  });

  it('asks before unsaved notes are lost', async () => {
    await pressButton('Details: Link a card to Alipay');
    await enterText('Notes', 'Use the blue card');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves an item unticked and says so when the write fails', async () => {
    services.disk.failStatements(/checklistState/);

    await pressControl('checkbox', /Link a card to Alipay/);

    expect(screen.getByRole('checkbox', { name: /Link a card to Alipay/ })).not.toBeChecked();
    expect(screen.getByText(/That change was not saved/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressButton('Settings');
  });

  it('applies a new arrival date to Home', async () => {
    await pressButton(/Trip details/);
    await chooseDate(/^Arrival date/, '2027-01-12');

    await pressButton('Save');
    await pressButton('Back');

    expect(screen.getByText('3 days')).toBeOnTheScreen();
  });

  it('opens the mail composer with no recipient', async () => {
    await pressButton(/Send feedback/);

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:\?subject=/));
  });

  it('offers another way when there is no mail app', async () => {
    services.linkOpener.openUrl.mockResolvedValue(false);

    await pressButton(/Send feedback/);

    expect(screen.getByText('No mail app found')).toBeOnTheScreen();
  });
});

describe('partner offers', () => {
  it('opens an offer in the in-app browser', async () => {
    const { linkOpener } = await renderApp();
    await pressButton('Offers');

    await pressButton(/Hotels/);

    expect(linkOpener.openInAppBrowser).toHaveBeenCalledWith('https://www.trip.com/hotels/');
  });

  it('says that the links need a connection when offline', async () => {
    const { connectivityEvents } = await renderApp();
    await pressButton('Offers');

    await emitDeviceEvent(connectivityEvents, false);

    expect(screen.getByText('You are offline')).toBeOnTheScreen();
  });
});
