import { millisecondsInDay } from 'date-fns/constants';
import { action, makeObservable, observableRef } from 'mobx';
import { checkManifest, type ManifestStatus } from '../domain/content/checkManifest';
import { parseContentPack } from '../domain/content/parseContentPack';
import type { ContentPackProvider } from '../services/Backend';
import type { ContentStore } from './ContentStore';
import type { DeviceStore } from './DeviceStore';
import type { PreferenceStore } from './PreferenceStore';

const AUTOMATIC_CHECK_INTERVAL_MS = millisecondsInDay;

type UpdateOutcome = Exclude<ManifestStatus, 'available'> | 'installed' | 'unreachable' | 'damaged' | 'installFailed';

/** `unavailable` is a build with no backend. */
export type ContentUpdateState =
  { status: 'unavailable' | 'idle' | 'checking' | UpdateOutcome } | { status: 'downloading'; fraction: number };

export class ContentUpdateStore {
  state: ContentUpdateState;

  constructor(
    private readonly provider: ContentPackProvider | undefined,
    private readonly contentStore: ContentStore,
    private readonly deviceStore: DeviceStore,
    private readonly preferenceStore: PreferenceStore,
  ) {
    this.state = { status: provider ? 'idle' : 'unavailable' };
    makeObservable<this, 'setState'>(this, { state: observableRef, setState: action });
  }

  get canCheck(): boolean {
    return !['unavailable', 'checking', 'downloading'].includes(this.state.status);
  }

  async checkIfDue(): Promise<void> {
    // The absolute value keeps checks going after the device's clock is set back.
    const elapsedMs = Math.abs(this.deviceStore.timestamp - this.preferenceStore.preferences.lastContentCheckAt);
    if (this.deviceStore.isOnline && elapsedMs >= AUTOMATIC_CHECK_INTERVAL_MS) {
      await this.checkForUpdate();
    }
  }

  /** Never rejects: the outcome shows in `state`. */
  async checkForUpdate(): Promise<void> {
    if (!this.provider || !this.canCheck) {
      return;
    }
    this.setState({ status: 'checking' });
    try {
      await this.preferenceStore.savePreference('lastContentCheckAt', this.deviceStore.timestamp);
      this.setState({ status: await this.installLatestPack(this.provider) });
    } catch {
      this.setState({ status: 'installFailed' });
    }
  }

  /** Rejects only when a write fails. */
  private async installLatestPack(provider: ContentPackProvider): Promise<UpdateOutcome> {
    const manifest = await provider.fetchManifest().catch(() => null);
    if (!manifest) {
      return 'unreachable';
    }
    const manifestStatus = checkManifest(manifest, this.contentStore.version);
    if (manifestStatus !== 'available') {
      return manifestStatus;
    }
    const packJson = await provider
      .downloadPack(manifest, fraction => this.setState({ status: 'downloading', fraction }))
      .catch(() => null);
    const pack = packJson === null ? null : parseContentPack(packJson, manifest, this.contentStore.citiesById.keys());
    if (!pack) {
      return 'damaged';
    }
    await this.contentStore.installPack(pack);
    return 'installed';
  }

  private setState(state: ContentUpdateState): void {
    this.state = state;
  }
}
