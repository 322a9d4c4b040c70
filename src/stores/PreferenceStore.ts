import { observable, runInAction } from 'mobx';
import type { PreferenceRepository } from '../database/PreferenceRepository';
import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';

export class PreferenceStore {
  readonly preferences: Preferences = observable.object(DEFAULT_PREFERENCES, {}, { deep: false });

  constructor(private readonly repository: PreferenceRepository) {}

  async loadPreferences(): Promise<void> {
    const savedPreferences = await this.repository.readPreferences();
    runInAction(() => Object.assign(this.preferences, savedPreferences));
  }

  async savePreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]): Promise<void> {
    await this.repository.savePreference(key, value);
    runInAction(() => (this.preferences[key] = value));
  }
}
