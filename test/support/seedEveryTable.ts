import { createDishItem } from '../../src/domain/menu/createDishItem';
import { createOrderLine } from '../../src/domain/order/orderLine';
import { buildAddress, buildCheckIn, buildContact, buildOwnCard, buildRecognitionResult } from './records';

/** Writes a row to every table of `user.db`. It needs a trip, and `services` with a backend. */
export async function seedEveryTable(stores, services) {
  services.textRecognizer.recognizeLines.mockResolvedValue(buildRecognitionResult('宫保鸡丁 38元'));
  await stores.contentStore.loadDictionary();
  const { menuIndex } = stores.contentStore.dictionary;
  const dishItem = createDishItem(menuIndex.dishesById.get('gong-bao-ji-ding'), menuIndex);

  await stores.checklistStore.setDone('visa', true);
  await stores.checklistStore.saveNotes('visa', 'Reference 1234');
  await stores.menuScanStore.scanPhotos(['file:///menu.jpg'], { scanId: 'scan-1' });
  await stores.ownCardStore.saveRecord('card-1', buildOwnCard());
  await stores.addressStore.saveRecord('address-1', buildAddress({ coordinatesText: '31.2393, 121.4895' }));
  await stores.contactStore.saveRecord('contact-1', buildContact());
  await stores.orderStore.changeQuantity(
    createOrderLine(dishItem, { kind: 'fixed', amount: '38', portion: null, unit: null }),
    1,
  );
  await stores.checkInStore.saveCheckIn(
    'check-in-1',
    buildCheckIn({ note: 'Pandas', pickedPhotoUris: ['file:///panda.jpg'] }),
  );
  await stores.preferenceStore.savePreference('allergyCardOptions', { subject: 'child', severity: 'severe' });
  await stores.preferenceStore.savePreference('medicalProfile', {
    conditionIds: ['asthma'],
    drugAllergyIds: ['penicillin'],
    medicines: 'Salbutamol',
    bloodType: 'O-',
  });
  await stores.liveInfoStore.saveOwnRate('GBP', '9.1');
  await stores.liveInfoStore.refreshSnapshot();
}

/** Resolves to the rows of each table that `user.db` has, by table name. */
export async function readUserTables(disk) {
  const tables = await disk.executeSql('user.db', "select name from sqlite_schema where type = 'table'");
  const entries = tables.map(async ({ name }) => [name, await disk.executeSql('user.db', `select * from "${name}"`)]);
  return Object.fromEntries(await Promise.all(entries));
}
