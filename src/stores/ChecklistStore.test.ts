import { autorun } from 'mobx';
import { startTestApp } from '../../test/support/startTestApp';
import { TRIP_TYPES } from '../domain/trip/trip';

it.each(TRIP_TYPES)('puts the visa first on a %s trip', async type => {
  const { checklistStore, tripStore } = await startTestApp();

  await tripStore.createTrip({ type, arrivalDate: '2027-03-01' });

  expect(checklistStore.progress.nextBlockingItem.id).toBe('visa');
});

it.each([
  ['the earliest due date', '2027-03-01', 'vaccinations'],
  ['the lowest order when there is no date', null, 'mobile-data'],
])('chooses the next blocking task by %s', async (_rule, arrivalDate, expectedId) => {
  const { checklistStore, tripStore } = await startTestApp();
  await tripStore.createTrip({ arrivalDate });

  await Promise.all(['visa', 'passport'].map(itemId => checklistStore.setDone(itemId, true)));

  expect(checklistStore.progress.nextBlockingItem.id).toBe(expectedId);
});

it('keeps the tick and notes of an item while the trip type hides it', async () => {
  const { checklistStore, tripStore, services } = await startTestApp();
  await tripStore.createTrip({ type: 'business' });
  await checklistStore.setDone('invitation-letter', true);
  await checklistStore.saveNotes('invitation-letter', 'From Ms Li');

  await tripStore.updateTrip({ type: 'tourist' });

  const restartedStore = (await startTestApp(services)).checklistStore;
  expect([restartedStore.isDone('invitation-letter'), restartedStore.getNotes('invitation-letter')]).toEqual([
    true,
    'From Ms Li',
  ]);
});

it('does not count a hidden item', async () => {
  const { checklistStore } = await startTestApp();

  await checklistStore.setDone('invitation-letter', true);

  expect(checklistStore.progress.percent).toBe(0);
});

it('does not notify the list or another row of a tick', async () => {
  const { checklistStore } = await startTestApp();
  const renderList = jest.fn(() => [checklistStore.items, checklistStore.isDone('passport')]);
  const stopObserving = autorun(renderList);

  await checklistStore.setDone('visa', true);

  expect(renderList).toHaveBeenCalledTimes(1);
  stopObserving();
});
