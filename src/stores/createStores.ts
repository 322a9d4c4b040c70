import { BadgeRepository } from '../database/BadgeRepository';
import { ChecklistRepository } from '../database/ChecklistRepository';
import type { ContentRepository } from '../database/ContentRepository';
import { createAddressRepository } from '../database/createAddressRepository';
import { createCheckInRepository } from '../database/createCheckInRepository';
import { createTableRepository } from '../database/createTableRepository';
import { LiveSnapshotRepository } from '../database/LiveSnapshotRepository';
import { MenuScanRepository } from '../database/MenuScanRepository';
import { OrderRepository } from '../database/OrderRepository';
import { PreferenceRepository } from '../database/PreferenceRepository';
import { TripRepository } from '../database/TripRepository';
import type { UserDatabase } from '../database/userSchema';
import { addressFormSchema } from '../domain/addresses/addressForm';
import type { BadgeCounts } from '../domain/badges/badge';
import { ownCardFormSchema } from '../domain/cards/ownCard';
import { contactFormSchema } from '../domain/emergency/emergencyContact';
import type { Services } from '../services/Services';
import { BadgeStore } from './BadgeStore';
import { BrightnessStore } from './BrightnessStore';
import { CheckInStore } from './CheckInStore';
import { ChecklistStore } from './ChecklistStore';
import { ContentStore } from './ContentStore';
import { ContentUpdateStore } from './ContentUpdateStore';
import { DeviceStore } from './DeviceStore';
import { LiveInfoStore } from './LiveInfoStore';
import { MenuScanStore } from './MenuScanStore';
import { OrderStore } from './OrderStore';
import { PreferenceStore } from './PreferenceStore';
import { RecordStore } from './RecordStore';
import { TripStore } from './TripStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Resolves when every store has loaded. */
export async function createStores(database: UserDatabase, contentRepository: ContentRepository, services: Services) {
  const { backend, clock } = services;
  const deviceStore = new DeviceStore(services);
  const contentStore = new ContentStore(contentRepository, services);
  const preferenceStore = new PreferenceStore(new PreferenceRepository(database));
  const tripStore = new TripStore(new TripRepository(database), deviceStore);
  const checklistStore = new ChecklistStore(new ChecklistRepository(database), contentStore, tripStore, clock);
  const menuScanStore = new MenuScanStore(new MenuScanRepository(database), services);
  const ownCardStore = new RecordStore(createTableRepository(database, 'ownCard'), ownCardFormSchema);
  const addressStore = new RecordStore(createAddressRepository(database), addressFormSchema);
  const contactStore = new RecordStore(createTableRepository(database, 'emergencyContact'), contactFormSchema);
  const brightnessStore = new BrightnessStore(services.display);
  const orderStore = new OrderStore(new OrderRepository(database));
  const liveInfoStore = new LiveInfoStore(
    new LiveSnapshotRepository(database),
    backend?.liveInfoProvider,
    deviceStore,
    tripStore,
    preferenceStore,
  );
  const contentUpdateStore = new ContentUpdateStore(
    backend?.contentPackProvider,
    contentStore,
    deviceStore,
    preferenceStore,
  );
  const checkInStore = new CheckInStore(createCheckInRepository(database), services.photoStorage, deviceStore);
  const getBadgeCounts = (): BadgeCounts => ({
    checkIns: checkInStore.checkIns.length,
    cities: checkInStore.cityCount,
    checkInDays: checkInStore.dayCount,
    beijingCheckIns: checkInStore.listCityCheckIns('beijing').length,
    shanghaiCheckIns: checkInStore.listCityCheckIns('shanghai').length,
    checklistPercent: checklistStore.progress.percent,
    menuScans: menuScanStore.scans.length,
    addresses: addressStore.records.length,
    ownCards: ownCardStore.records.length,
  });
  const badgeStore = new BadgeStore(new BadgeRepository(database), getBadgeCounts, clock);

  await Promise.all([
    contentStore.loadGuide(),
    preferenceStore.loadPreferences(),
    tripStore.loadTrip(),
    checklistStore.loadStates(),
    menuScanStore.loadScans(),
    ownCardStore.loadRecords(),
    addressStore.loadRecords(),
    contactStore.loadRecords(),
    orderStore.loadLines(),
    liveInfoStore.loadSnapshots(),
    checkInStore.loadCheckIns(),
    badgeStore.loadUnlocks(),
  ]);

  return {
    deviceStore,
    contentStore,
    preferenceStore,
    tripStore,
    checklistStore,
    menuScanStore,
    ownCardStore,
    addressStore,
    contactStore,
    brightnessStore,
    orderStore,
    liveInfoStore,
    contentUpdateStore,
    checkInStore,
    badgeStore,
  };
}
