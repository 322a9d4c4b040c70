import { computed, makeObservable, observable, observableRef, runInAction } from 'mobx';
import type { TripRepository } from '../database/TripRepository';
import { getTripPhase, type TripPhase } from '../domain/trip/getTripPhase';
import { DEFAULT_TRIP, getDepartureDateError, type Trip } from '../domain/trip/trip';
import type { DeviceStore } from './DeviceStore';

export class TripStore {
  trip = DEFAULT_TRIP;
  /** False until onboarding is finished or skipped. */
  isOnboarded = false;

  constructor(
    private readonly repository: TripRepository,
    private readonly deviceStore: DeviceStore,
  ) {
    makeObservable(this, { trip: observableRef, isOnboarded: observable, phase: computed });
  }

  get phase(): TripPhase {
    return getTripPhase(this.trip, this.deviceStore.today);
  }

  async loadTrip(): Promise<void> {
    const trip = await this.repository.readTrip();
    if (trip) {
      this.setTrip(trip);
    }
  }

  async createTrip(answers: Partial<Trip>): Promise<void> {
    const trip = { ...DEFAULT_TRIP, ...answers };
    assertValidDates(trip);
    await this.repository.createTrip(trip, this.deviceStore.timestamp);
    this.setTrip(trip);
  }

  async updateTrip(changes: Partial<Trip>): Promise<void> {
    assertValidDates({ ...this.trip, ...changes });
    await this.repository.updateTrip(changes);
    this.setTrip({ ...this.trip, ...changes });
  }

  private setTrip(trip: Trip): void {
    runInAction(() => {
      this.trip = trip;
      this.isOnboarded = true;
    });
  }
}

function assertValidDates(trip: Trip): void {
  if (getDepartureDateError(trip) !== undefined) {
    throw new RangeError(`departureDate ${trip.departureDate} is before arrivalDate ${trip.arrivalDate}.`);
  }
}
