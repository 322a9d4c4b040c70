import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Also keeps the screen awake. Both apply only while the app is in the foreground. */
  setMaxBrightness(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('ScreenBrightness');
