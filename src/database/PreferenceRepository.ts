import type { Preferences } from '../domain/preferences';
import type { UserDatabase } from './userSchema';

export class PreferenceRepository {
  constructor(private readonly database: UserDatabase) {}

  async readPreferences(): Promise<Partial<Preferences>> {
    const rows = await this.database.selectFrom('preference').selectAll().execute();
    return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
  }

  async savePreference<Key extends keyof Preferences>(key: Key, value: Preferences[Key]): Promise<void> {
    await this.database
      .replaceInto('preference')
      .values({ key, value: JSON.stringify(value) })
      .execute();
  }
}
