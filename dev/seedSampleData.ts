import { startApp } from '../src/app/startApp';
import { toAddressFormValues } from '../src/domain/addresses/addressForm';
import { BADGES } from '../src/domain/badges/badge';
import { addDays } from '../src/domain/calendar/calendarDate';
import { createId } from '../src/domain/createId';
import type { Services } from '../src/services/Services';
import type { Stores } from '../src/stores/createStores';
import type { PreviewOptions } from './previewOptions';

const SAMPLE_VISITS = [
  { cityId: 'beijing', note: 'Snow on the Great Wall' },
  { cityId: 'xian', note: 'Cycled the city wall at dusk' },
  { cityId: 'shanghai', note: 'First soup dumplings' },
];

/** Fills an empty app through its own stores. An app that already has a trip is left as it is. */
export async function seedSampleData(services: Services, sample: NonNullable<PreviewOptions['sample']>): Promise<void> {
  const { stores, stopApp } = await startApp(services);
  if (!stores.tripStore.isOnboarded) {
    const popularCityIds = stores.contentStore.guide.cities.slice(0, 25).map(city => city.id);
    const manyVisits = Array.from({ length: 20 }, () => popularCityIds.map(cityId => ({ cityId, note: '' }))).flat();
    await seedTrip(stores, sample === 'planning' ? 10 : -2);
    if (sample !== 'planning') {
      await seedStay(stores, sample === 'large' ? manyVisits : SAMPLE_VISITS);
    }
  }
  await stopApp();
}

async function seedTrip({ deviceStore, tripStore, checklistStore }: Stores, daysUntilArrival: number) {
  const arrivalDate = addDays(deviceStore.today, daysUntilArrival);
  await tripStore.createTrip({
    type: 'business',
    arrivalDate,
    departureDate: addDays(arrivalDate, 14),
    cityId: 'shanghai',
    nationality: 'GB',
    homeCurrency: 'GBP',
    allergenIds: ['peanut', 'shellfish'],
  });
  for (const item of checklistStore.items.filter(({ dueOffsetDays }) => dueOffsetDays >= daysUntilArrival)) {
    await checklistStore.setDone(item.id, true);
  }
}

async function seedStay(stores: Stores, visits: typeof SAMPLE_VISITS) {
  const { addressStore, badgeStore, checkInStore, deviceStore, preferenceStore, tripStore } = stores;
  await addressStore.saveRecord(createId(), {
    ...toAddressFormValues(undefined),
    nameZh: '和平饭店',
    addressZh: '上海市黄浦区南京东路20号',
    nameEn: 'Peace Hotel',
    addressEn: '20 East Nanjing Road, Huangpu',
    phone: '021-5550 0100',
  });
  for (const [index, visit] of visits.entries()) {
    const date = addDays(deviceStore.today, index + 1 - visits.length);
    await checkInStore.saveCheckIn(createId(), { ...visit, date, photoFileNames: [], pickedPhotoUris: [] });
  }
  await preferenceStore.savePreference('registrationReminderDismissedFor', tripStore.trip.arrivalDate);
  await preferenceStore.savePreference('residencePermitReminderDismissedFor', tripStore.trip.arrivalDate);
  await badgeStore.markCelebrated(BADGES.map(badge => badge.id));
}
