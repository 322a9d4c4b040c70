import type { WidgetSnapshot } from '../domain/widget/widgetSnapshot';

export interface WidgetStorage {
  /** Stores `snapshot` where the home-screen widgets read it, and redraws them. */
  writeSnapshot(snapshot: WidgetSnapshot): void;
  deleteSnapshot(): void;
}
