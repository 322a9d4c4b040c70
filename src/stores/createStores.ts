import { RecordStore } from './RecordStore';
import { BrightnessStore } from './BrightnessStore';
import { createTableRepository } from '../database/createTableRepository';
import { createAddressRepository } from '../database/createAddressRepository';
import { ownCardFormSchema } from '../domain/cards/ownCard';
import { addressFormSchema } from '../domain/addresses/addressForm';
import { contactFormSchema } from '../domain/emergency/emergencyContact';
import { ChecklistRepository } from '../database/ChecklistRepository';
import type { ContentRepository } from '../database/ContentRepository';
import { MenuScanRepository } from '../database/MenuScanRepository';
import { PreferenceRepository } from '../database/PreferenceRepository';
import { TripRepository } from '../database/TripRepository';
import type { UserDatabase } from '../database/userSchema';
import type { Services } from '../services/Services';
import { ChecklistStore } from './ChecklistStore';
import { ContentStore } from './ContentStore';
import { DeviceStore } from './DeviceStore';
import { MenuScanStore } from './MenuScanStore';
import { PreferenceStore } from './PreferenceStore';
import { TripStore } from './TripStore';

export type Stores = Awaited<ReturnType<typeof createStores>>;

/** Resolves when every store has loaded. */
export async function createStores(database: UserDatabase, contentRepository: ContentRepository, services: Services) {
  const { clock } = services;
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

  await Promise.all([
    contentStore.loadGuide(),
    preferenceStore.loadPreferences(),
    tripStore.loadTrip(),
    checklistStore.loadStates(),
    menuScanStore.loadScans(),
    ownCardStore.loadRecords(),
    addressStore.loadRecords(),
    contactStore.loadRecords(),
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
  };
}
