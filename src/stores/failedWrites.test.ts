import { createFakeBackend } from '../../test/support/createFakeBackend';
import { createTestServices } from '../../test/support/createTestServices';
import { buildAddress, buildCheckIn } from '../../test/support/records';
import { readUserTables, seedEveryTable } from '../../test/support/seedEveryTable';
import { startTestApp } from '../../test/support/startTestApp';

const addScan = app => app.menuScanStore.scanPhotos(['file:///menu.jpg']);
const removeOrderLine = ({ orderStore }) => orderStore.changeQuantity(orderStore.lines[0], -1);

async function readState(app) {
  return {
    tables: await readUserTables(app.services.disk),
    photoFileNames: await app.services.photoStorage.listFileNames(),
    observables: [
      app.tripStore.trip,
      app.checklistStore.progress,
      app.menuScanStore.scans,
      app.addressStore.records,
      app.orderStore.lines,
      app.checkInStore.checkIns,
      { ...app.preferenceStore.preferences },
    ],
  };
}

it.each([
  [/update "trip"/, app => app.tripStore.updateTrip({ allergenIds: ['egg'] })],
  [/into "checklistState"/, app => app.checklistStore.setDone('visa', false)],
  [/into "preference"/, app => app.liveInfoStore.saveOwnRate('GBP', null)],
  [/^begin/, addScan],
  [/into "menuScan"/, addScan],
  [/into "menuScanPage"/, addScan],
  [/^commit/, addScan],
  [/delete from "menuScan"/, app => app.menuScanStore.deleteScan('scan-1')],
  [/into "address"/, app => app.addressStore.saveRecord('address-1', buildAddress({ label: 'Changed' }))],
  [/delete from "address"/, app => app.addressStore.deleteRecord('address-1')],
  [/into "orderLine"/, removeOrderLine],
  [/delete from "orderLine"/, removeOrderLine],
  [
    /into "checkIn"/,
    app => app.checkInStore.saveCheckIn('check-in-1', buildCheckIn({ pickedPhotoUris: ['file:///new.jpg'] })),
  ],
  [/delete from "checkIn"/, app => app.checkInStore.deleteCheckIn('check-in-1')],
])('a write that fails at %s rejects and changes no row, file or store', async (statementPattern, performWrite) => {
  const app = await startTestApp(createTestServices({ backend: createFakeBackend() }));
  await app.tripStore.createTrip({});
  await seedEveryTable(app, app.services);
  const expectedState = await readState(app);
  app.services.disk.failStatements(statementPattern);

  await expect(performWrite(app)).rejects.toThrow('disk is full');

  expect(await readState(app)).toEqual(expectedState);
});
