import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { enterText, pressButton, pressControl, pressTab } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await renderApp({ trip: { nationality: 'FR' } });
  await pressTab('Emergency');
});

it('check 8: opens the dialler with 120 entered', async () => {
  await pressButton('Call 120, Ambulance');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:120');
});

it('offers the number to copy on a device that cannot call', async () => {
  services.linkOpener.openUrl.mockResolvedValue(false);
  await pressButton('Call 119, Fire');

  await pressButton('Copy number');

  expect(services.clipboard.writeText).toHaveBeenCalledWith('119');
});

it('has a card that asks a bystander to call', async () => {
  await pressButton('Ambulance');

  expect(screen.getByText(/请.*120/)).toBeOnTheScreen();
});

it('calls an embassy whose name came from the nationality', async () => {
  await pressButton(/Add your embassy/);
  await enterText('Phone', '＋86 (10) 5550.0100');
  await pressButton('Save');

  await pressButton(/^Call .*France/);

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:+861055500100');
});

it('has a card for the police in the lost-passport guide', async () => {
  await pressButton('Lost passport');

  await pressButton('Show the card for step 1');

  expect(screen.getByText(/报案回执/)).toBeOnTheScreen();
});

it('calls a saved embassy from the lost-passport guide', async () => {
  await pressButton(/Add your embassy/);
  await enterText('Phone', '010-55500100');
  await pressButton('Save');
  await pressButton('Lost passport');

  await pressButton(/^Call .*France/);

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith('tel:01055500100');
});

it('states a drug allergy in Chinese on the medical card', async () => {
  await pressButton('My medical card');
  await pressButton('Fill it in');
  await pressControl('checkbox', /Penicillin/);

  await pressButton('Save');

  expect(screen.getAllByText(/青霉素/)).not.toHaveLength(0);
});

it('returns to the medical card after it is edited', async () => {
  await pressButton('My medical card');
  await pressButton('Fill it in');
  await pressControl('checkbox', /Penicillin/);
  await pressButton('Save');
  await pressButton('Edit');
  await pressControl('checkbox', 'Asthma');

  await pressButton('Save');

  expect(screen.getByText(/Conditions: Asthma/)).toBeOnTheScreen();
});
