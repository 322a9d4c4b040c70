import { makeAutoObservable } from 'mobx';
import { getCalendarDate, type CalendarDate } from '../domain/calendar/calendarDate';
import type { Unsubscribe } from '../services/EventSource';
import type { Services } from '../services/Services';

const CLOCK_POLL_INTERVAL_MS = 15_000;

/** The device's time, connection and foreground state, as observables. */
export class DeviceStore {
  timestamp = 0;
  utcOffsetMinutes = 0;
  isOnline = true;
  isForeground = true;

  constructor(private readonly services: Pick<Services, 'clock' | 'connectivityEvents' | 'foregroundEvents'>) {
    makeAutoObservable<this, 'services'>(this, { services: false });
    this.readClock();
  }

  get today(): CalendarDate {
    return getCalendarDate(this.timestamp, this.utcOffsetMinutes);
  }

  startObserving(): Unsubscribe {
    // Neither midnight nor a change of time zone sends an event to JavaScript.
    const timer = setInterval(() => this.readClock(), CLOCK_POLL_INTERVAL_MS);
    const stopConnectivity = this.services.connectivityEvents.subscribe(isOnline => this.setOnline(isOnline));
    const stopForeground = this.services.foregroundEvents.subscribe(isForeground => this.setForeground(isForeground));
    return () => {
      clearInterval(timer);
      stopConnectivity();
      stopForeground();
    };
  }

  private readClock(): void {
    this.timestamp = this.services.clock.getTimestamp();
    this.utcOffsetMinutes = this.services.clock.getUtcOffsetMinutes();
  }

  private setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.readClock();
  }

  private setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.readClock();
  }
}
