import { bundledCities } from '../../test/support/bundledCities';
import { buildAddress, buildCheckIn, buildOwnCard } from '../../test/support/records';
import { startTestApp } from '../../test/support/startTestApp';

// Each source adds or deletes its record number `index`.
function createCheckInSource(getOverrides) {
  return {
    addRecord: (app, index) => app.checkInStore.saveCheckIn(`${index}`, buildCheckIn(getOverrides(index))),
    deleteRecord: (app, index) => app.checkInStore.deleteCheckIn(`${index}`),
  };
}
const cities = createCheckInSource(index => ({ cityId: bundledCities[index].id }));
const days = createCheckInSource(index => ({ date: `2027-01-0${index + 1}` }));
const checklistTicks = {
  addRecord: ({ checklistStore }, index) => checklistStore.setDone(checklistStore.items[index].id, true),
  deleteRecord: ({ checklistStore }, index) => checklistStore.setDone(checklistStore.items[index].id, false),
};
const scans = {
  addRecord: (app, index) => app.menuScanStore.scanText(`${index}`, '米饭'),
  deleteRecord: (app, index) => app.menuScanStore.deleteScan(`${index}`),
};
const addresses = {
  addRecord: (app, index) => app.addressStore.saveRecord(`${index}`, buildAddress()),
  deleteRecord: (app, index) => app.addressStore.deleteRecord(`${index}`),
};
const ownCards = {
  addRecord: (app, index) => app.ownCardStore.saveRecord(`${index}`, buildOwnCard()),
  deleteRecord: (app, index) => app.ownCardStore.deleteRecord(`${index}`),
};

async function startWithRecords(source, recordCount) {
  const app = await startTestApp();
  for (let index = 0; index < recordCount; index++) {
    await source.addRecord(app, index);
  }
  await new Promise(resolve => setImmediate(resolve));
  return app;
}

describe.each([
  ['dragon', 1, cities],
  ['phoenix', 3, cities],
  ['qilin', 5, cities],
  ['crane', 10, cities],
  ['tiger', 23, checklistTicks],
  ['panda', 1, scans],
  ['lotus', 10, scans],
  ['koi', 5, addresses],
  ['lantern', 5, ownCards],
  ['jade', 7, days],
  ['great_wall', 1, createCheckInSource(() => ({ cityId: 'beijing' }))],
  ['pearl', 1, createCheckInSource(() => ({ cityId: 'shanghai' }))],
])('%s', (badgeId, threshold, source) => {
  it(`unlocks at record ${threshold} and not before`, async () => {
    const app = await startWithRecords(source, threshold - 1);
    const wasUnlocked = app.badgeStore.isUnlocked(badgeId);

    await source.addRecord(app, threshold - 1);
    await new Promise(resolve => setImmediate(resolve));

    expect([wasUnlocked, app.badgeStore.isUnlocked(badgeId)]).toEqual([false, true]);
  });

  it('stays unlocked after a deletion and a restart', async () => {
    const app = await startWithRecords(source, threshold);

    await source.deleteRecord(app, 0);

    expect((await startTestApp(app.services)).badgeStore.isUnlocked(badgeId)).toBe(true);
  });
});

it('counts repeat visits as one city', async () => {
  const { badgeStore } = await startWithRecords(days, 3);

  expect(badgeStore.isUnlocked('phoenix')).toBe(false);
});

it('counts check-ins on one day as one day', async () => {
  const { badgeStore } = await startWithRecords(cities, 7);

  expect(badgeStore.isUnlocked('jade')).toBe(false);
});
