import { startApp } from '../src/app/startApp';
import { addDays } from '../src/domain/calendar/calendarDate';
import type { Services } from '../src/services/Services';
import type { Stores } from '../src/stores/createStores';
import type { PreviewOptions } from './previewOptions';

/** Fills an empty app through its own stores. An app that already has a trip is left as it is. */
export async function seedSampleData(services: Services, sample: NonNullable<PreviewOptions['sample']>): Promise<void> {
  const { stores, stopApp } = await startApp(services);
  if (!stores.tripStore.isOnboarded) {
    await seedTrip(stores, sample === 'planning' ? 10 : -8);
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
  for (const item of checklistStore.items.filter(({ dueOffsetDays }) => dueOffsetDays > Math.max(3, 2 * daysUntilArrival))) {
    await checklistStore.setDone(item.id, true);
  }
}
