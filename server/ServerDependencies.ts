import type { PublishedPack } from './readPublishedPack';
import type { Settings } from './settingsSchema';

export interface ServerDependencies {
  settings: Settings;
  pack: PublishedPack;
  /** Monotonic, in milliseconds. */
  clock: { now: () => number };
  /** `message` never holds a client's address or text. */
  logError: (message: string) => void;
}
