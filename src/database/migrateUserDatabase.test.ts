import { readFileSync } from 'node:fs';
import { createTestDisk } from '../../test/support/createTestDisk';
import { createTestServices } from '../../test/support/createTestServices';
import { startTestApp } from '../../test/support/startTestApp';
import { createDatabase } from './createDatabase';
import { migrateUserDatabase, NewerDatabaseError } from './migrateUserDatabase';

const FIRST_MIGRATION = ['create table first (id)'];

async function openMigratedDatabase() {
  const disk = createTestDisk();
  const database = createDatabase(await disk.openDatabase('user.db'));
  await migrateUserDatabase(database, [FIRST_MIGRATION]);
  return { database, listTables: () => disk.executeSql('user.db', 'select name from sqlite_schema') };
}

it('applies only the pending migrations', async () => {
  const { database, listTables } = await openMigratedDatabase();

  await migrateUserDatabase(database, [FIRST_MIGRATION, ['create table second (id)']]);

  expect(await listTables()).toEqual([{ name: 'first' }, { name: 'second' }]);
});

it('undoes a migration that fails part-way', async () => {
  const { database, listTables } = await openMigratedDatabase();

  await Promise.allSettled([
    migrateUserDatabase(database, [FIRST_MIGRATION, ['create table second (id)', 'invalid sql']]),
  ]);

  expect(await listTables()).toEqual([{ name: 'first' }]);
});

it('refuses a database from a newer version', async () => {
  const { database } = await openMigratedDatabase();

  await expect(migrateUserDatabase(database, [])).rejects.toBeInstanceOf(NewerDatabaseError);
});

it('opens every record of a version 1 database', async () => {
  const services = createTestServices();
  await services.disk.executeSql('user.db', readFileSync('test/fixtures/user-v1.sql', 'utf8'));

  const stores = await startTestApp(services);

  expect({
    trip: stores.tripStore.trip,
    visaNotes: stores.checklistStore.getNotes('visa'),
    isVisaDone: stores.checklistStore.isDone('visa'),
    scanPages: await stores.menuScanStore.loadPages(stores.menuScanStore.scans[0].id),
    ownCards: stores.ownCardStore.records,
    addresses: stores.addressStore.records,
    contacts: stores.contactStore.records,
    orderLines: stores.orderStore.lines,
    checkIns: stores.checkInStore.checkIns,
    preferences: { ...stores.preferenceStore.preferences },
    snapshot: stores.liveInfoStore.snapshot,
    dragonUnlock: stores.badgeStore.findUnlock('dragon'),
  }).toMatchObject({
    trip: {
      type: 'student',
      arrivalDate: '2027-01-08',
      nationality: 'GB',
      allergenIds: ['peanut', 'egg'],
      dietId: 'vegetarian',
    },
    visaNotes: 'Reference 1234',
    isVisaDone: true,
    scanPages: [{ photoFileName: 'photo-1.jpg', lines: [{ text: '宫保鸡丁 38元', frame: { left: 40 } }] }],
    ownCards: [{ zh: '请给我一杯热水。', category: 'food' }],
    addresses: [{ nameZh: '和平饭店', coordinates: { lat: 31.2393, lng: 121.4895, coordinateSystem: 'gcj02' } }],
    contacts: [{ kind: 'insurance', phone: '+44 20 7946 0000' }],
    orderLines: [{ nameZh: '宫保鸡丁', price: { amount: '38' }, quantity: 1 }],
    checkIns: [{ cityId: 'chengdu', note: 'Pandas', photoFileNames: ['photo-2.jpg'] }],
    preferences: {
      allergyCardOptions: { subject: 'child' },
      medicalProfile: { drugAllergyIds: ['penicillin'] },
      ownRates: [{ cnyPerUnit: '9.1' }],
    },
    snapshot: { info: { usdCny: '7.2315' } },
    dragonUnlock: { unlockedAt: Date.parse('2027-01-09T01:00:00Z') },
  });
});
