import type { BadgeId, BadgeUnlock } from '../domain/badges/badge';
import type { UserDatabase } from './userSchema';

export class BadgeRepository {
  constructor(private readonly database: UserDatabase) {}

  async listUnlocks(): Promise<BadgeUnlock[]> {
    return this.database.selectFrom('badgeUnlock').selectAll().execute();
  }

  /** Resolves to the new rows. A badge that is already unlocked keeps its date. */
  createUnlocks(badgeIds: readonly BadgeId[], unlockedAt: number): Promise<BadgeUnlock[]> {
    const rows = badgeIds.map(badgeId => ({ badgeId, unlockedAt, celebratedAt: null }));
    return this.database.insertInto('badgeUnlock').orIgnore().values(rows).returningAll().execute();
  }

  markCelebrated(badgeIds: readonly BadgeId[], celebratedAt: number): Promise<BadgeUnlock[]> {
    return this.database
      .updateTable('badgeUnlock')
      .set({ celebratedAt })
      .where('badgeId', 'in', badgeIds)
      .returningAll()
      .execute();
  }
}
