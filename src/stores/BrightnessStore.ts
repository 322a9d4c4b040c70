import type { Display } from '../services/Display';

/** Counts the screens that need maximum brightness, so closing Driver Mode over a card keeps the card bright. */
export class BrightnessStore {
  private lockCount = 0;

  constructor(private readonly display: Display) {}

  /** Returns the function that releases the lock. */
  acquireLock(): () => void {
    if (++this.lockCount === 1) {
      this.display.setMaxBrightness(true);
    }
    return () => {
      if (--this.lockCount === 0) {
        this.display.setMaxBrightness(false);
      }
    };
  }
}
