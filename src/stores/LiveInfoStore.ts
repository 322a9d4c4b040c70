import { computed, computedStruct, makeObservable, observable, runInAction } from 'mobx';
import type { LiveSnapshotRepository } from '../database/LiveSnapshotRepository';
import type { LiveSnapshot } from '../domain/liveInfo/liveInfo';
import { isRefreshDue, isStale, sortNewestFirst } from '../domain/liveInfo/snapshotAge';
import { findExchangeRate, type ExchangeRate } from '../domain/money/exchangeRate';
import type { LiveInfoProvider } from '../services/Backend';
import type { DeviceStore } from './DeviceStore';
import type { PreferenceStore } from './PreferenceStore';
import type { TripStore } from './TripStore';

/** `unavailable` is a build with no backend. */
export type LiveInfoStatus = 'unavailable' | 'refreshing' | 'offline' | 'failed' | 'idle';

export class LiveInfoStore {
  private readonly snapshotsByCityId = observable.map<string, LiveSnapshot>([], { deep: false });
  private readonly requestsByCityId = observable.map<string, 'refreshing' | 'failed'>();

  constructor(
    private readonly repository: LiveSnapshotRepository,
    private readonly provider: LiveInfoProvider | undefined,
    private readonly deviceStore: DeviceStore,
    private readonly tripStore: TripStore,
    private readonly preferenceStore: PreferenceStore,
  ) {
    makeObservable(this, { isStale: computed, preferredRate: computedStruct });
  }

  /** The selected city's snapshot. */
  get snapshot(): LiveSnapshot | undefined {
    return this.snapshotsByCityId.get(this.tripStore.trip.cityId);
  }

  /** The snapshot whose age is shown: the selected city's or, when it has none, the one that supplies the rate. */
  get displayedSnapshot(): LiveSnapshot | undefined {
    return this.snapshot ?? sortNewestFirst(this.snapshotsByCityId.values())[0];
  }

  get isStale(): boolean {
    return this.displayedSnapshot !== undefined && isStale(this.displayedSnapshot, this.deviceStore.timestamp);
  }

  get status(): LiveInfoStatus {
    if (!this.provider) {
      return 'unavailable';
    }
    const requestStatus = this.requestsByCityId.get(this.tripStore.trip.cityId) ?? 'idle';
    return requestStatus === 'refreshing' || this.deviceStore.isOnline ? requestStatus : 'offline';
  }

  /** The home currency, then USD. */
  get currencyCodes(): [string, ...string[]] {
    const { homeCurrency } = this.tripStore.trip;
    return homeCurrency === 'USD' || homeCurrency === 'CNY' ? ['USD'] : [homeCurrency, 'USD'];
  }

  /** The rate of the first of `currencyCodes` that has one. */
  get preferredRate(): ExchangeRate | null {
    return this.currencyCodes.map(code => this.findRate(code)).find(rate => rate !== null) ?? null;
  }

  findRate(currencyCode: string): ExchangeRate | null {
    const ownRate = this.preferenceStore.preferences.ownRates.find(rate => rate.currencyCode === currencyCode);
    return findExchangeRate(currencyCode, this.snapshotsByCityId.values(), ownRate ?? null);
  }

  /** Null removes the user's own rate. */
  saveOwnRate(currencyCode: string, cnyPerUnit: string | null): Promise<void> {
    const otherRates = this.preferenceStore.preferences.ownRates.filter(rate => rate.currencyCode !== currencyCode);
    return this.preferenceStore.savePreference(
      'ownRates',
      cnyPerUnit === null ? otherRates : [...otherRates, { currencyCode, cnyPerUnit }],
    );
  }

  async loadSnapshots(): Promise<void> {
    const snapshots = await this.repository.listSnapshots();
    runInAction(() => this.snapshotsByCityId.replace(snapshots.map(snapshot => [snapshot.info.city, snapshot])));
  }

  async refreshIfDue(): Promise<void> {
    if (this.deviceStore.isOnline && isRefreshDue(this.snapshot, this.deviceStore.timestamp)) {
      await this.refreshSnapshot();
    }
  }

  /** Never rejects: a failure keeps the last snapshot and shows in `status`. */
  async refreshSnapshot(): Promise<void> {
    if (!this.provider || this.status === 'refreshing') {
      return;
    }
    const { cityId } = this.tripStore.trip;
    runInAction(() => this.requestsByCityId.set(cityId, 'refreshing'));
    try {
      const snapshot = { info: await this.provider.fetchLiveInfo(cityId), fetchedAt: this.deviceStore.timestamp };
      await this.repository.saveSnapshot(snapshot);
      runInAction(() => {
        this.snapshotsByCityId.set(cityId, snapshot);
        this.requestsByCityId.delete(cityId);
      });
    } catch {
      runInAction(() => this.requestsByCityId.set(cityId, 'failed'));
    }
  }
}
