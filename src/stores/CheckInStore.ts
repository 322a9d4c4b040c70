import { computed, makeObservable, observable, runInAction } from 'mobx';
import type { RecordRepository } from '../database/RecordRepository';
import type { CalendarDate } from '../domain/calendar/calendarDate';
import {
  createCheckInFormSchema,
  getLatestCheckInDate,
  type CheckIn,
  type CheckInFormValues,
} from '../domain/journey/checkIn';
import type { PhotoStorage } from '../services/PhotoStorage';
import type { DeviceStore } from './DeviceStore';
import { deletePhotos, saveWithPhotos } from './photoFiles';

export class CheckInStore {
  private readonly checkInsById = observable.map<string, CheckIn>([], { deep: false });

  constructor(
    private readonly repository: RecordRepository<Omit<CheckIn, 'id'>>,
    private readonly photoStorage: PhotoStorage,
    private readonly deviceStore: DeviceStore,
  ) {
    makeObservable(this, { checkIns: computed, latestDate: computed, cityCount: computed, dayCount: computed });
  }

  /** In visit order: by date, then by creation. */
  get checkIns(): CheckIn[] {
    return [...this.checkInsById.values()].sort(
      (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
    );
  }

  get cityCount(): number {
    return new Set(this.checkIns.map(checkIn => checkIn.cityId)).size;
  }

  get dayCount(): number {
    return new Set(this.checkIns.map(checkIn => checkIn.date)).size;
  }

  get latestDate(): CalendarDate {
    return getLatestCheckInDate(this.deviceStore.timestamp, this.deviceStore.utcOffsetMinutes);
  }

  findCheckIn(id: string): CheckIn | undefined {
    return this.checkInsById.get(id);
  }

  listCityCheckIns(cityId: string): CheckIn[] {
    return this.checkIns.filter(checkIn => checkIn.cityId === cityId);
  }

  createFormSchema(id: string): ReturnType<typeof createCheckInFormSchema> {
    return createCheckInFormSchema(
      this.checkIns.filter(checkIn => checkIn.id !== id),
      this.latestDate,
    );
  }

  async loadCheckIns(): Promise<void> {
    const checkIns = await this.repository.listRecords();
    runInAction(() => this.checkInsById.replace(checkIns.map(checkIn => [checkIn.id, checkIn])));
  }

  /** Creates or updates a check-in. A photo that cannot be copied is left out and counted, and the rest is saved. */
  async saveCheckIn(id: string, values: CheckInFormValues): Promise<{ failedPhotoCount: number }> {
    const { pickedPhotoUris, ...fields } = this.createFormSchema(id).parse(values);
    const removedFileNames = this.findCheckIn(id)?.photoFileNames.filter(name => !fields.photoFileNames.includes(name));
    const newFileNames = await saveWithPhotos(this.photoStorage, pickedPhotoUris, async fileNames => {
      const checkIn = {
        ...fields,
        id,
        photoFileNames: [...fields.photoFileNames, ...fileNames.filter(name => name !== null)],
      };
      await this.repository.saveRecord(id, checkIn);
      runInAction(() => this.checkInsById.set(id, checkIn));
    });
    await deletePhotos(this.photoStorage, removedFileNames ?? []);
    return { failedPhotoCount: newFileNames.filter(name => name === null).length };
  }

  async deleteCheckIn(id: string): Promise<void> {
    const fileNames = this.findCheckIn(id)?.photoFileNames ?? [];
    await this.repository.deleteRecord(id);
    runInAction(() => this.checkInsById.delete(id));
    await deletePhotos(this.photoStorage, fileNames);
  }
}
