import { computedStruct, makeObservable, observable, runInAction } from 'mobx';
import type { BadgeRepository } from '../database/BadgeRepository';
import {
  BADGES,
  listEarnedBadgeIds,
  type Badge,
  type BadgeCounts,
  type BadgeId,
  type BadgeUnlock,
} from '../domain/badges/badge';
import type { Clock } from '../services/Clock';

export class BadgeStore {
  private readonly unlocksByBadgeId = observable.map<BadgeId, BadgeUnlock>([], { deep: false });

  constructor(
    private readonly repository: BadgeRepository,
    private readonly getCounts: () => BadgeCounts,
    private readonly clock: Clock,
  ) {
    makeObservable(this, { counts: computedStruct, uncelebratedBadges: computedStruct });
  }

  get counts(): BadgeCounts {
    return this.getCounts();
  }

  get unlockedCount(): number {
    return this.unlocksByBadgeId.size;
  }

  get uncelebratedBadges(): Badge[] {
    return BADGES.filter(badge => this.findUnlock(badge.id)?.celebratedAt === null);
  }

  isUnlocked(badgeId: BadgeId): boolean {
    return this.unlocksByBadgeId.has(badgeId);
  }

  findUnlock(badgeId: BadgeId): BadgeUnlock | undefined {
    return this.unlocksByBadgeId.get(badgeId);
  }

  async loadUnlocks(): Promise<void> {
    this.mergeUnlocks(await this.repository.listUnlocks());
  }

  async unlockEarnedBadges(): Promise<void> {
    const badgeIds = listEarnedBadgeIds(this.counts).filter(badgeId => !this.isUnlocked(badgeId));
    if (badgeIds.length > 0) {
      this.mergeUnlocks(await this.repository.createUnlocks(badgeIds, this.clock.getTimestamp()));
    }
  }

  async markCelebrated(badgeIds: readonly BadgeId[]): Promise<void> {
    this.mergeUnlocks(await this.repository.markCelebrated(badgeIds, this.clock.getTimestamp()));
  }

  private mergeUnlocks(unlocks: readonly BadgeUnlock[]): void {
    runInAction(() => unlocks.forEach(unlock => this.unlocksByBadgeId.set(unlock.badgeId, unlock)));
  }
}
