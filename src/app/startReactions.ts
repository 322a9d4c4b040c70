import { compareStructural, reaction } from 'mobx';
import type { WidgetSnapshot } from '../domain/widget/widgetSnapshot';
import type { Unsubscribe } from '../services/EventSource';
import type { WidgetStorage } from '../services/WidgetStorage';
import type { Stores } from '../stores/createStores';

export function startReactions(stores: Stores, widgetStorage: WidgetStorage): Unsubscribe {
  const { badgeStore } = stores;
  const stopUnlockingBadges = reaction(
    () => badgeStore.counts,
    // A failed unlock is retried at the next change of the counts, and at the next start.
    () => void Promise.allSettled([badgeStore.unlockEarnedBadges()]),
    { fireImmediately: true },
  );
  const stopWritingWidgetSnapshot = reaction(
    () => getWidgetSnapshot(stores),
    snapshot => (snapshot ? widgetStorage.writeSnapshot(snapshot) : widgetStorage.deleteSnapshot()),
    { fireImmediately: true, equals: compareStructural },
  );
  return () => {
    stopUnlockingBadges();
    stopWritingWidgetSnapshot();
  };
}

function getWidgetSnapshot({ tripStore, checklistStore }: Stores): WidgetSnapshot | null {
  if (!tripStore.isOnboarded) {
    return null;
  }
  return {
    formatVersion: 1,
    arrivalDate: tripStore.trip.arrivalDate,
    completionPercent: checklistStore.progress.percent,
    nextTaskTitle: checklistStore.progress.nextBlockingItem?.titleEn ?? null,
  };
}
