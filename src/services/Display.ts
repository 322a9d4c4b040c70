export interface Display {
  /** `true` sets maximum brightness and keeps the screen awake; `false` restores both. Idempotent. */
  setMaxBrightness(isEnabled: boolean): void;
}
